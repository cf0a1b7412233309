import json
import re

import pytest

from app.catalog.errors import CatalogError
from app.catalog.files import part_file
from app.catalog.files.part_file import read_part_file
from app.catalog.files.snapshot_file import read_snapshot_file
from tests.factories import create_cpu_json


@pytest.mark.parametrize("document", [[create_cpu_json()], {"parts": [create_cpu_json()]}])
def test_reads_an_array_or_an_object_with_parts(write_json, document):
    assert [part.id for part in read_part_file(write_json(document))] == ["cpu-a"]


def test_reads_a_file_with_a_byte_order_mark(write_file):
    assert len(read_part_file(write_file("\ufeff" + json.dumps([create_cpu_json()])))) == 1


def test_reads_a_part_without_updated_at(write_json):
    part = create_cpu_json()
    del part["updatedAt"]

    assert len(read_part_file(write_json([part]))) == 1


def test_normalizes_whitespace_in_text(write_json):
    [part] = read_part_file(write_json([create_cpu_json(name=" Ryzen\u00a05  7600X ")]))

    assert part.name == "Ryzen 5 7600X"


def test_reads_a_whole_number_with_a_decimal_point(write_json):
    [part] = read_part_file(write_json([create_cpu_json(priceJpy=39_800.0)]))

    assert part.price_jpy == 39_800


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"priceJpy": 0}, "part 1 (cpu-a), priceJpy: Input should be greater than or equal to 1"),
        ({"priceJpy": True}, "priceJpy: Input should be a valid integer"),
        ({"priceJpy": 39.8}, "priceJpy: Input should be a valid integer"),
        ({"price": 100}, "price: Extra inputs are not permitted"),
        ({"name": "A\0B"}, "name: Value error, text must not contain"),
        ({"amazonUrl": "http://example.com/"}, "amazonUrl: URL scheme should be 'https'"),
        ({"specs": {"memoryTypes": ["DDR3"]}}, "specs.memoryTypes.0: Input should be 'DDR4'"),
        ({"priceJpy": None}, "priceJpy and priceDate must both be set or both be null"),
        ({"category": "monitor"}, "part 1: Input tag 'monitor'"),
        ({"id": "gpu-a"}, "id 'gpu-a' must start with its category: 'cpu-'"),
    ],
)
def test_names_the_invalid_field(write_json, overrides, expected_message):
    with pytest.raises(CatalogError, match=re.escape(expected_message)):
        read_part_file(write_json([create_cpu_json(**overrides)]))


def test_lists_every_invalid_part(write_json):
    parts = [create_cpu_json("cpu-a", name=""), create_cpu_json("cpu-b", perfScore=101)]

    with pytest.raises(CatalogError, match=r"(?s)part 1 \(cpu-a\).*part 2 \(cpu-b\)"):
        read_part_file(write_json(parts))


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        pytest.param("[\n{", "is not valid JSON: .* line 2", id="truncated"),
        pytest.param("[" * 100_000, "is not valid JSON", id="deeply nested"),
        pytest.param('[{"id": "a", "id": "b"}]', "repeats the key 'id'", id="repeated key"),
        pytest.param("{}", "must hold an array of parts", id="no array"),
        pytest.param("[]", "holds no parts", id="empty array"),
        pytest.param("[1]", "part 1: Input should be an object", id="not an object"),
        pytest.param(json.dumps([create_cpu_json()] * 2), "more than once", id="repeated id"),
    ],
)
def test_names_the_cause_of_an_unreadable_file(write_file, text, expected_message):
    with pytest.raises(CatalogError, match=expected_message):
        read_part_file(write_file(text))


def test_rejects_a_snapshot_that_holds_a_removed_part(write_json):
    snapshot = {"version": 1, "removedIds": ["cpu-a"], "parts": [create_cpu_json("cpu-a")]}

    with pytest.raises(CatalogError, match="id 'cpu-a' is listed more than once"):
        read_snapshot_file(write_json(snapshot))


def test_abridges_a_long_list_of_problems(write_json):
    with pytest.raises(CatalogError, match="Only the first 20 problems") as error_info:
        read_part_file(write_json([{"category": "cpu"}] * 1_000))

    assert len(str(error_info.value).splitlines()) == 22


def test_rejects_a_file_over_the_part_limit(write_json):
    with pytest.raises(CatalogError, match="limit of 50,000 parts"):
        read_part_file(write_json([{}] * (part_file.MAX_PART_COUNT + 1)))
