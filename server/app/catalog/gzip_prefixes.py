import struct
import zlib
from collections.abc import Iterable
from typing import NamedTuple

# RFC 1952: the magic number, deflate, no flags, no modification time, an unknown system.
GZIP_HEADER = b"\x1f\x8b\x08\x00\x00\x00\x00\x00\x00\xff"
RAW_DEFLATE_WBITS = -zlib.MAX_WBITS


class Prefix(NamedTuple):
    compressed_size: int
    size: int
    crc: int


class GzipPrefixes:
    """Compresses chunks once, and then gzips any number of leading chunks for the cost of a copy.

    Concatenated gzip files would be simpler, but browsers and OkHttp read only the first.
    """

    def __init__(self, chunks: Iterable[bytes]) -> None:
        compressor = zlib.compressobj(wbits=RAW_DEFLATE_WBITS)
        self._compressed = bytearray(GZIP_HEADER)
        self._prefixes = [Prefix(len(GZIP_HEADER), size=0, crc=0)]
        for chunk in chunks:
            # A sync flush ends at a byte boundary, where other deflate blocks can follow.
            self._compressed += compressor.compress(chunk) + compressor.flush(zlib.Z_SYNC_FLUSH)
            _, size, crc = self._prefixes[-1]
            self._prefixes.append(
                Prefix(len(self._compressed), size + len(chunk), zlib.crc32(chunk, crc))
            )

    def create_gzip(self, chunk_count: int, suffix: bytes) -> bytes:
        """Return a gzip file of the first `chunk_count` chunks followed by `suffix`."""
        compressed_size, size, crc = self._prefixes[chunk_count]
        return b"".join(
            [
                memoryview(self._compressed)[:compressed_size],
                zlib.compress(suffix, wbits=RAW_DEFLATE_WBITS),
                struct.pack("<II", zlib.crc32(suffix, crc), size + len(suffix)),
            ]
        )
