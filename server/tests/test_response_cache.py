import gzip
import json
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

from hypothesis import given
from hypothesis import strategies as st

from app.catalog.files.snapshot_file import Snapshot
from app.catalog.gzip_prefixes import GzipPrefixes
from app.catalog.models import PartRecord
from app.catalog.part_import import import_parts
from app.catalog.response_cache import ResponseCache
from app.catalog.service import seed_catalog
from app.database import create_snapshot_sessionmaker
from tests.database import commit_change, delete_all_rows
from tests.factories import create_cpu


def test_concurrent_requests_share_one_encoding(engine):
    cache = ResponseCache(create_snapshot_sessionmaker(engine))

    with ThreadPoolExecutor(20) as executor:
        catalogs = set(executor.map(lambda _: cache.get_catalog(), range(20)))

    assert len(catalogs) == 1


def test_a_new_revision_encodes_only_its_changed_parts(engine):
    cache = ResponseCache(create_snapshot_sessionmaker(engine))
    cache.get_catalog()
    commit_change(engine, import_parts, [create_cpu("cpu-b", priceJpy=25_000)])

    with patch.object(PartRecord, "to_part", autospec=True, side_effect=PartRecord.to_part) as spy:
        cache.get_catalog()

    assert [call.args[0].id for call in spy.call_args_list] == ["cpu-b"]


def test_reuses_no_part_of_a_revision_that_the_database_never_had(engine):
    cache = ResponseCache(create_snapshot_sessionmaker(engine))
    cache.get_catalog()
    delete_all_rows(engine)
    commit_change(engine, seed_catalog, Snapshot(1, [], [create_cpu("cpu-a", priceJpy=25_000)]))

    response = cache.get_catalog().get_response(cursor=None, include_unpriced=False)

    assert json.loads(gzip.decompress(response.gzip_body))["parts"][0]["priceJpy"] == 25_000


@given(chunks=st.lists(st.binary() | st.just(b"repeated" * 50)), suffix=st.binary())
def test_every_prefix_is_a_valid_gzip_file(chunks, suffix):
    prefixes = GzipPrefixes(chunks)

    for chunk_count in range(len(chunks) + 1):
        expected = b"".join(chunks[:chunk_count]) + suffix
        assert gzip.decompress(prefixes.create_gzip(chunk_count, suffix)) == expected
