"""A stand-in for Yahoo! Shopping's itemSearch v3, written from its documentation."""

import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from urllib.parse import parse_qsl, urlsplit

from dev.uvicorn_process import LOOPBACK_HOST


def create_hit(jan_code, price=31_000, seller_id="joshin", **overrides):
    return {
        "name": "Maker Test CPU BOX",
        "price": price,
        "premiumPrice": 1,
        "priceLabel": {"taxable": True},
        "janCode": jan_code,
        "condition": "new",
        "inStock": True,
        "seller": {"sellerId": seller_id},
    } | overrides


class YahooStandIn(ThreadingHTTPServer):
    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), SearchHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}/itemSearch"
        self.hits = []
        # For the next requests in turn: a status, "html", "timeout", "dropped" or None for success.
        self.failures = []
        self.failure_headers = {}
        self.queries = []
        self.is_closing = Event()


class SearchHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        query = dict(parse_qsl(urlsplit(self.path).query))
        self.server.queries.append(query)
        match self.server.failures.pop(0) if self.server.failures else None:
            case None:
                self.send_body(200, json.dumps(self.search_hits(query)))
            case "html":
                self.send_body(200, f"<html>Maintenance: {self.path}</html>")
            case "timeout":
                self.server.is_closing.wait()
            case int(status):
                body = json.dumps({"Error": {"Message": f"Refused: {self.path}"}})
                self.send_body(status, body, self.server.failure_headers)

    def search_hits(self, query):
        hits = [hit for hit in self.server.hits if hit.get("janCode") in {query["jan_code"], None}]
        page = hits[int(query["start"]) - 1 :][: int(query["results"])]
        return {"totalResultsAvailable": len(hits), "hits": page}

    def send_body(self, status, text, headers=None):
        self.send_response(status)
        for name, value in (headers or {}).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(text.encode())

    def log_message(self, *_):
        pass


@contextmanager
def run_yahoo_stand_in():
    with YahooStandIn() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.is_closing.set()
            server.shutdown()
