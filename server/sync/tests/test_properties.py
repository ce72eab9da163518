from dataclasses import dataclass, field
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from accounts.tests.factories import UserFactory
from sync import services
from sync.tests.payloads import build_measurement, build_tombstone, post_sync

# Examples share the test's transaction, so each one creates its own user or ignores stored rows.
property_settings = settings(
    max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture]
)

record_ids = st.integers(1, 4).map(lambda number: str(UUID(int=number)))
instants = st.integers(0, 5).map(lambda second: f"2027-01-10T08:00:0{second}.000Z")
changes = st.builds(build_tombstone, record_ids, instants) | st.builds(
    build_measurement, id=record_ids, updatedAt=instants, waistCm=st.integers(20, 250)
)
# (device index, its changes, whether the reply is lost)
requests = st.tuples(st.integers(0, 1), st.lists(changes, max_size=4), st.booleans())

json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | st.text(st.characters(exclude_categories=())),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=3,
)


@dataclass
class Device:
    cursor: int = 0
    records: dict = field(default_factory=dict)

    def apply_reply(self, reply):
        self.cursor = reply["cursor"]
        self.records |= {item["id"]: item for item in reply["changes"].get("measurements", [])}

    def download_all(self, client):
        has_more = True
        while has_more:
            reply = post_sync(client, cursor=self.cursor)
            self.apply_reply(reply)
            has_more = reply["hasMore"]


@property_settings
@given(history=st.lists(requests, min_size=2, max_size=8))
def test_devices_converge_on_the_first_of_the_latest_versions(create_client, monkeypatch, history):
    monkeypatch.setattr(services, "PAGE_SIZE", 2)
    client = create_client(UserFactory())
    devices = [Device(), Device()]
    expected_records = {}

    for device_index, items, is_reply_lost in history:
        device = devices[device_index]
        reply = post_sync(client, cursor=device.cursor, measurements=items)
        if not is_reply_lost:
            device.apply_reply(reply)
        for item in items:
            if item["updatedAt"] > expected_records.get(item["id"], {}).get("updatedAt", ""):
                expected_records[item["id"]] = item

    for device in devices:
        device.download_all(client)
        assert device.records == expected_records


@property_settings
@given(value=json_values)
def test_no_field_value_blocks_another_record(user_client, record_of_each_type, value):
    valid_measurement = build_measurement()
    corrupted_changes = {
        key: [record | {name: value} for name in record]
        for key, record in record_of_each_type.items()
    }
    corrupted_changes["measurements"].append(valid_measurement)

    reply = post_sync(user_client, **corrupted_changes)

    assert valid_measurement in reply["changes"]["measurements"]
