"""A stand-in for Yahoo! Shopping's itemSearch v3, written from its documentation.

As a command, it prints its URL and serves one listing until it is stopped.
"""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Any, Literal
from urllib.parse import parse_qsl, urlsplit

import typer

from dev.uvicorn_process import LOOPBACK_HOST

# An HTTP status, or a way to fail without one.
Failure = int | Literal["html", "timeout", "dropped"]


def create_hit(
    jan_code: str, price: int = 31_000, seller_id: str = "joshin", **overrides: Any
) -> dict[str, Any]:
    return {
        "name": "Test part BOX",
        "price": price,
        "premiumPrice": 1,
        "priceLabel": {"taxable": True},
        "janCode": jan_code,
        "condition": "new",
        "inStock": True,
        "seller": {"sellerId": seller_id},
    } | overrides


class YahooStandIn(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__((LOOPBACK_HOST, 0), SearchHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}/itemSearch"
        self.hits: list[dict[str, Any]] = []
        # For the next requests in turn. None lets one succeed.
        self.failures: list[Failure | None] = []
        self.failure_headers: dict[str, str] = {}
        self.queries: list[dict[str, str]] = []
        self.closing_event = Event()


class SearchHandler(BaseHTTPRequestHandler):
    server: YahooStandIn

    def do_GET(self) -> None:
        query = dict(parse_qsl(urlsplit(self.path).query))
        self.server.queries.append(query)
        # Failures echo the request, client id included, as a real error page may.
        match self.server.failures.pop(0) if self.server.failures else None:
            case None:
                self.send_body(200, json.dumps(self.search_hits(query)), {})
            case "html":
                self.send_body(200, f"<html>Maintenance: {self.path}</html>", {})
            case "timeout":
                self.server.closing_event.wait()
            case "dropped":
                self.close_connection = True
            case int(status):
                body = json.dumps({"Error": {"Message": f"Refused: {self.path}"}})
                self.send_body(status, body, self.server.failure_headers)

    def search_hits(self, query: dict[str, str]) -> dict[str, Any]:
        hits = [hit for hit in self.server.hits if hit.get("janCode") in {query["jan_code"], None}]
        page = hits[int(query["start"]) - 1 :][: int(query["results"])]
        return {"totalResultsAvailable": len(hits), "hits": page}

    def send_body(self, status: int, text: str, headers: dict[str, str]) -> None:
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(text.encode())

    def log_message(self, format: str, *args: Any) -> None:
        """Keep request lines, which hold the client id, out of the tests' output."""


@contextmanager
def run_yahoo_stand_in() -> Iterator[YahooStandIn]:
    with YahooStandIn() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.closing_event.set()
            server.shutdown()


def serve_listing(jan_code: str, price_jpy: int) -> None:
    with YahooStandIn() as server:
        server.hits = [create_hit(jan_code, price_jpy)]
        print(server.url, flush=True)
        server.serve_forever()


if __name__ == "__main__":
    typer.run(serve_listing)
