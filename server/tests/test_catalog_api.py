from unittest.mock import ANY

import pytest

from app.catalog.part_import import import_parts
from app.catalog.service import remove_parts
from tests.database import commit_change
from tests.factories import SEED_TIME, create_cpu, create_cpu_json

pytestmark = pytest.mark.usefixtures("engine")


def fetch_changes(client, updated_after):
    return client.get("/catalog/parts", params={"updatedAfter": updated_after})


def test_returns_the_whole_catalog_without_updated_after(client):
    assert client.get("/catalog/parts").json() == {
        "version": 1,
        "revision": ANY,
        "isFull": True,
        "removedIds": [],
        "parts": [create_cpu_json("cpu-a"), create_cpu_json("cpu-b")],
    }


def test_omits_parts_updated_exactly_at_updated_after(client):
    assert fetch_changes(client, SEED_TIME).json()["parts"] == []


@pytest.mark.parametrize(
    ("updated_after", "expected_part_count"),
    [
        ("2025-01-10T08:59:59.999+09:00", 2),
        ("2025-01-10T09:00:00+09:00", 0),
        ("0001-01-01T00:00:00+23:59", 2),
        ("9999-12-31T23:59:59-23:59", 0),
    ],
)
def test_compares_updated_after_as_an_instant(client, updated_after, expected_part_count):
    assert len(fetch_changes(client, updated_after).json()["parts"]) == expected_part_count


def test_returns_only_the_changed_part(client, engine):
    commit_change(engine, import_parts, [create_cpu("cpu-b", priceJpy=25_000)])

    assert [part["id"] for part in fetch_changes(client, SEED_TIME).json()["parts"]] == ["cpu-b"]


def test_lists_a_removed_part_in_removed_ids(client, engine):
    commit_change(engine, remove_parts, ["cpu-a"])

    assert fetch_changes(client, SEED_TIME).json()["removedIds"] == ["cpu-a"]


@pytest.mark.parametrize(
    "updated_after",
    ["", "yesterday", "2025-01-10", "2025-01-10T00:00:00", "20250110", "2025-13-01T00:00:00Z"],
)
def test_rejects_an_invalid_updated_after(client, updated_after):
    response = fetch_changes(client, updated_after)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", "updatedAfter"]


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
def test_rejects_a_write_method(client, method):
    assert client.request(method, "/catalog/parts").status_code == 405


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_encodes_the_body_as_the_client_accepts(client, accepted, expected):
    response = client.get("/catalog/parts", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert len(response.json()["parts"]) == 2


def test_lets_only_shared_caches_reuse_a_response(client):
    headers = client.get("/catalog/parts").headers

    assert headers["Cache-Control"] == "public, max-age=0, s-maxage=60"
    assert "Accept-Encoding" in headers["Vary"]


def test_answers_304_to_the_current_etag(client):
    etag = client.get("/catalog/parts").headers["ETag"]

    response = client.get("/catalog/parts", headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content) == (304, b"")


def test_answers_the_new_version_to_an_outdated_etag(client, engine):
    etag = client.get("/catalog/parts").headers["ETag"]
    commit_change(engine, remove_parts, ["cpu-a"])

    assert client.get("/catalog/parts", headers={"If-None-Match": etag}).json()["version"] == 2


def test_allows_any_origin(client):
    response = client.get("/catalog/parts", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"
