import gzip
from concurrent.futures import ThreadPoolExecutor

from hypothesis import given
from hypothesis import strategies as st

from app.catalog.gzip_prefixes import GzipPrefixes
from app.catalog.response_cache import ResponseCache
from app.catalog.service import remove_parts
from app.database import create_snapshot_sessionmaker
from tests.database import commit_change


def test_concurrent_requests_share_one_encoding(engine):
    cache = ResponseCache(create_snapshot_sessionmaker(engine))

    with ThreadPoolExecutor(20) as executor:
        catalogs = set(executor.map(lambda _: cache.get_catalog(), range(20)))

    assert len(catalogs) == 1


def test_encodes_a_new_revision(engine):
    cache = ResponseCache(create_snapshot_sessionmaker(engine))
    cache.get_catalog()

    commit_change(engine, remove_parts, ["cpu-a"])

    assert cache.get_catalog().version == 2


@given(chunks=st.lists(st.binary() | st.just(b"repeated" * 50)), suffix=st.binary())
def test_every_prefix_is_a_valid_gzip_file(chunks, suffix):
    prefixes = GzipPrefixes(chunks)

    for chunk_count in range(len(chunks) + 1):
        expected = b"".join(chunks[:chunk_count]) + suffix
        assert gzip.decompress(prefixes.create_gzip(chunk_count, suffix)) == expected
