from datetime import UTC, datetime

import pytest
import time_machine


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def read_entitlement(create_client, user):
    """Returns a function that signs in afresh, since the clock may have outrun a token."""
    return lambda: create_client(user).get("/billing/entitlement").json()
