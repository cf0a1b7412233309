from datetime import datetime

from hypothesis import seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, precondition, rule, run_state_machine_as_test

from app.catalog.files.price_file import parse_price_csv
from app.catalog.price_import import import_prices
from app.catalog.service import import_parts, remove_parts, seed_catalog
from tests.database import commit_change, delete_all_rows, read_committed_catalog
from tests.factories import SEED_TIME, create_catalog, create_cpu

part_ids = st.sampled_from(["cpu-a", "cpu-b", "cpu-c", "cpu-d"])
prices = st.sampled_from([20_000, 30_000, 40_000])


class CursorClient:
    """Follows the app's rule: updatedAfter is the newest updatedAt that it has received."""

    def __init__(self, snapshot):
        self.version = 0
        self.cursor = SEED_TIME
        self.parts_by_id = {}
        self.removed_ids = set()
        self.apply_changes(snapshot.model_dump(mode="json"))

    def apply_changes(self, changes):
        if changes["version"] <= self.version:
            return
        self.version = changes["version"]
        for part in changes["parts"]:
            self.parts_by_id[part["id"]] = part
            self.removed_ids.discard(part["id"])
            self.cursor = max(self.cursor, part["updatedAt"], key=datetime.fromisoformat)
        for part_id in changes["removedIds"]:
            self.parts_by_id.pop(part_id, None)
            self.removed_ids.add(part_id)


class SyncMachine(RuleBasedStateMachine):
    def __init__(self, engine, http_client):
        super().__init__()
        self.engine = engine
        self.http_client = http_client
        snapshot = create_catalog(removed_ids=["cpu-d"])
        delete_all_rows(engine)
        commit_change(engine, seed_catalog, snapshot)
        self.cursor_client = CursorClient(snapshot)
        self.expected_prices = {part.id: part.price_jpy for part in snapshot.parts}

    def draw_existing_id(self, data):
        return data.draw(st.sampled_from(sorted(self.expected_prices)))

    @rule(prices_by_id=st.dictionaries(part_ids, prices, min_size=1))
    def import_parts(self, prices_by_id):
        parts = [create_cpu(part_id, priceJpy=price) for part_id, price in prices_by_id.items()]
        commit_change(self.engine, import_parts, parts)
        self.expected_prices |= prices_by_id

    @precondition(lambda self: self.expected_prices)
    @rule(data=st.data(), price=prices)
    def import_price(self, data, price):
        part_id = self.draw_existing_id(data)
        price_file = parse_price_csv(f"id,price,date\n{part_id},{price},2025-01-01")
        commit_change(self.engine, import_prices, price_file)
        self.expected_prices[part_id] = price

    @precondition(lambda self: self.expected_prices)
    @rule(data=st.data())
    def remove_part(self, data):
        part_id = self.draw_existing_id(data)
        commit_change(self.engine, remove_parts, [part_id])
        del self.expected_prices[part_id]

    @rule()
    def install_exported_snapshot(self):
        self.cursor_client = CursorClient(read_committed_catalog(self.engine))

    @rule()
    def sync_and_compare(self):
        params = {"updatedAfter": self.cursor_client.cursor}
        self.cursor_client.apply_changes(
            self.http_client.get("/catalog/parts", params=params).json()
        )

        catalog = read_committed_catalog(self.engine).model_dump(mode="json")
        assert {part["id"]: part["priceJpy"] for part in catalog["parts"]} == self.expected_prices
        assert self.cursor_client.parts_by_id == {part["id"]: part for part in catalog["parts"]}
        assert self.cursor_client.removed_ids == set(catalog["removedIds"])
        assert self.cursor_client.version == catalog["version"]


def test_a_client_that_follows_the_cursor_rule_holds_the_servers_catalog(empty_engine, client):
    @seed(1)
    def create_machine():
        return SyncMachine(empty_engine, client)

    run_state_machine_as_test(
        create_machine, settings=settings(max_examples=50, stateful_step_count=25, deadline=None)
    )
