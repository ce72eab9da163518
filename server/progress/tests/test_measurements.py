import pytest

from sync.tests.payloads import build_measurement, get_rejected_fields, get_stored, post_sync

CIRCUMFERENCE_FIELDS = ["waistCm", "hipsCm", "chestCm", "thighCm", "armCm"]


@pytest.mark.parametrize(
    ("field", "maximum"), [("weightKg", 300), *((field, 250) for field in CIRCUMFERENCE_FIELDS)]
)
def test_only_values_within_the_limits_are_stored(user_client, field, maximum):
    values = [19.9, 20, maximum, maximum + 0.1]

    post_sync(user_client, measurements=[build_measurement(**{field: value}) for value in values])

    assert [record[field] for record in get_stored(user_client, "measurements")] == [20, maximum]


def test_measurement_needs_one_value(user_client):
    reply = post_sync(user_client, measurements=[build_measurement(waistCm=None)])

    [rejected_record] = reply["rejectedRecords"]
    assert rejected_record["fieldErrors"] == {"nonFieldErrors": ["Enter at least one measurement."]}


def test_weight_converted_from_151_pounds_is_stored_unrounded(user_client):
    post_sync(user_client, measurements=[build_measurement(weightKg=68.49244787)])

    assert get_stored(user_client, "measurements")[0]["weightKg"] == 68.49244787


def test_impossible_date_is_rejected(user_client):
    reply = post_sync(user_client, measurements=[build_measurement(date="2027-02-30")])

    assert get_rejected_fields(reply) == ["date"]
