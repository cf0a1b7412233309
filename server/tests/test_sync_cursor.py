from datetime import datetime

from hypothesis import seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, precondition, rule, run_state_machine_as_test

from app.catalog.files.price_file import parse_price_csv
from app.catalog.part_import import ImportMode, import_parts
from app.catalog.price_import import import_prices
from app.catalog.service import remove_parts, seed_catalog
from tests.database import (
    commit_change,
    delete_all_rows,
    dump_rows,
    read_committed_catalog,
    restore_rows,
)
from tests.factories import SEED_TIME, create_catalog, create_cpu, create_unpriced_cpu

part_ids = st.sampled_from(["cpu-a", "cpu-b", "cpu-c", "cpu-d"])
prices = st.sampled_from([20_000, 30_000, 40_000])


class Client:
    def __init__(self, http_client, params):
        self.http_client = http_client
        self.parts_by_id = {}
        self.removed_ids = set()
        self.fetch_changes(params)

    def fetch_changes(self, params):
        changes = self.http_client.get("/catalog/parts", params=params).json()
        self.revision = changes["revision"]
        if changes["isFull"]:
            self.parts_by_id, self.removed_ids = {}, set()
        for part in changes["parts"]:
            self.parts_by_id[part["id"]] = part
            self.removed_ids.discard(part["id"])
        for part_id in changes["removedIds"]:
            self.parts_by_id.pop(part_id, None)
            self.removed_ids.add(part_id)

    def get_newest_update_time(self):
        times = (part["updatedAt"] for part in self.parts_by_id.values())
        return max(times, key=datetime.fromisoformat, default=SEED_TIME)


class SyncMachine(RuleBasedStateMachine):
    """Syncs a client of the whole catalog by revision, and one of the priced by updatedAfter."""

    def __init__(self, engine, http_client):
        super().__init__()
        self.engine = engine
        self.http_client = http_client
        self.seed_database(create_catalog(removed_ids=["cpu-d"]))
        self.revision_client = Client(http_client, {"includeUnpriced": True})
        self.dump_database()

    def seed_database(self, snapshot):
        delete_all_rows(self.engine)
        commit_change(self.engine, seed_catalog, snapshot)
        self.expected_prices = {part.id: part.price_jpy for part in snapshot.parts}
        self.reinstall_cursor_client()

    def reinstall_cursor_client(self):
        """updatedAfter alone cannot follow a database that went back."""
        self.cursor_client = Client(self.http_client, {})

    def draw_existing_id(self, data):
        return data.draw(st.sampled_from(sorted(self.expected_prices)))

    @rule(prices_by_id=st.dictionaries(part_ids, prices | st.none(), min_size=1))
    def import_parts(self, prices_by_id):
        parts = [
            create_cpu(part_id, priceJpy=price) if price else create_unpriced_cpu(part_id)
            for part_id, price in prices_by_id.items()
        ]
        commit_change(self.engine, import_parts, parts, ImportMode.KEEP_NOTHING)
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
    def dump_database(self):
        self.backup = (dump_rows(self.engine), self.expected_prices.copy())

    @rule()
    def restore_database(self):
        rows, expected_prices = self.backup
        restore_rows(self.engine, rows)
        self.expected_prices = expected_prices.copy()
        self.reinstall_cursor_client()

    @precondition(lambda self: self.expected_prices)
    @rule()
    def seed_from_an_export(self):
        self.seed_database(read_committed_catalog(self.engine))

    @rule()
    def sync_and_compare(self):
        revision = self.revision_client.revision
        self.revision_client.fetch_changes({"includeUnpriced": True, "revision": revision})
        updated_after = self.cursor_client.get_newest_update_time()
        self.cursor_client.fetch_changes({"updatedAfter": updated_after})

        catalog = read_committed_catalog(self.engine).model_dump(mode="json")
        parts = catalog["parts"]
        assert {part["id"]: part["priceJpy"] for part in parts} == self.expected_prices
        assert self.revision_client.parts_by_id == {part["id"]: part for part in parts}
        assert self.revision_client.removed_ids == set(catalog["removedIds"])
        priced_parts_by_id = {part["id"]: part for part in parts if part["priceJpy"]}
        assert self.cursor_client.parts_by_id == priced_parts_by_id

    def teardown(self):
        self.sync_and_compare()


def test_one_sync_gives_each_client_the_servers_catalog(empty_engine, client):
    @seed(1)
    def create_machine():
        return SyncMachine(empty_engine, client)

    run_state_machine_as_test(
        create_machine, settings=settings(max_examples=10, stateful_step_count=25, deadline=None)
    )
