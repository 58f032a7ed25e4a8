"""The app keeps the reply with the latest serverTime, so that one must hold the latest state."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest
from harness import wait_until


@pytest.mark.usefixtures("confirmed")
@pytest.mark.parametrize(
    ("write", "read"),
    [
        (("POST", "/billing/trial"), "/billing/plan"),
        (("POST", "/billing/cancel"), "/billing/plan"),
        (("PUT", "/league/enabled", {"enabled": False}), "/league"),
    ],
)
def test_a_slow_write_is_newer_than_a_read_that_overtook_it(ana, database, write, read):
    if "/billing/cancel" in write:
        ana.call("POST", "/billing/trial")
    with ThreadPoolExecutor(1) as thread:
        with database.holding("SELECT FROM users FOR UPDATE"):
            writing = thread.submit(ana.call, *write)
            wait_until(lambda: database.rows("SELECT FROM pg_locks WHERE NOT granted"))
            overtaking = ana.get(read)
        written = writing.result()
    assert datetime.fromisoformat(written["serverTime"]) >= datetime.fromisoformat(
        overtaking["serverTime"]
    )
