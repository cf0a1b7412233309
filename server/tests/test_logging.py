from dev.uvicorn_process import LOOPBACK_HOST, run_uvicorn

FORWARDED_ADDRESS = "203.0.113.7"
WEBSOCKET_HEADERS = {"Connection": "Upgrade", "Upgrade": "websocket"}


def test_no_log_line_holds_a_client_address(empty_engine, database_url, tmp_path):
    log_path = tmp_path / "uvicorn.log"
    with log_path.open("wb") as log, run_uvicorn("app.main:app", database_url, log) as server:
        statuses = [
            server.fetch_status("/openapi.json"),
            server.fetch_status("/missing", WEBSOCKET_HEADERS),
            server.fetch_status("/catalog/parts?updatedAfter=invalid"),
            server.fetch_status("/catalog/parts", {"X-Forwarded-For": FORWARDED_ADDRESS}),
        ]

    lines = [line for line in log_path.read_text().splitlines() if "running on" not in line]
    assert statuses == [200, 404, 422, 503]
    assert any("Catalog unavailable" in line for line in lines)
    assert [line for line in lines if LOOPBACK_HOST in line or FORWARDED_ADDRESS in line] == []
