import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from http.client import HTTPConnection
from typing import IO

from app.config import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
REQUEST_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class UvicornProcess:
    pid: int
    port: int

    def fetch_status(self, path: str, headers: dict[str, str] | None = None) -> int:
        """Send a GET request and read its whole body, without decompressing it."""
        connection = HTTPConnection(LOOPBACK_HOST, self.port, timeout=REQUEST_TIMEOUT_SECONDS)
        with closing(connection):
            connection.request("GET", path, headers=headers or {"Accept-Encoding": "gzip"})
            response = connection.getresponse()
            response.read()
            return response.status


@contextmanager
def run_uvicorn(
    import_path: str, database_url: str, log_file: IO[bytes] | int = subprocess.DEVNULL
) -> Iterator[UvicornProcess]:
    """Run one worker with default options on a free loopback port.

    The socket listens before the worker starts, so an early request waits instead of failing.
    """
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port = listener.getsockname()[1]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", import_path, "--fd", str(listener.fileno())],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"DATABASE_URL": database_url},
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    with process:
        try:
            yield UvicornProcess(process.pid, port)
        finally:
            process.terminate()
