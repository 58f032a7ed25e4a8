from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

from harness import at_once, xp_event
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from money_habits_server.accounts.sessions import Caller
from money_habits_server.leagues.schemas import XpEvent
from money_habits_server.leagues.xp import upload_events


def totals(receipt):
    return receipt["totalXp"], receipt["weeklyXp"]


def test_acceptance_8_five_tasks_add_25_however_often_they_are_sent(apis, ana):
    events = [xp_event(5) for _ in range(5)]
    receipts = at_once([partial(ana.upload, *events, api=api) for api in apis * 4])
    assert {totals(receipt) for receipt in receipts} == {(25, 25)}
    assert [member["weeklyXp"] for member in ana.get("/league")["members"]] == [25]


def test_an_old_retry_cannot_revive_undone_xp(ana):
    earned = xp_event(10)
    ana.upload(earned)
    assert totals(ana.upload(earned | {"revision": 2, "voided": True})) == (0, 0)
    assert totals(ana.upload(earned)) == (0, 0)
    assert totals(ana.upload(earned | {"revision": 3})) == (10, 10)


def test_solo_xp_joins_the_total_but_not_the_league(ana):
    old = [xp_event(10, at="2020-02-03T10:00:00Z"), xp_event(5, at="0001-01-01T00:00:00+14:00")]
    assert totals(ana.upload(*old)) == (15, 0)
    assert ana.get("/league")["members"] == []
    assert totals(ana.upload(xp_event(5), *old)) == (20, 5)


def test_faulty_events_are_refused_singly(ana):
    oversized = xp_event(51)
    early = xp_event(at=(datetime.now(UTC) + timedelta(hours=1)).isoformat())
    fast_clock = xp_event(7, at=(datetime.now(UTC) + timedelta(minutes=2)).isoformat())
    assert ana.upload(oversized, early, fast_clock) == {
        "totalXp": 7,
        "weeklyXp": 7,
        "rejected": [
            {"id": oversized["id"], "code": "amount_too_large"},
            {"id": early["id"], "code": "in_the_future"},
        ],
    }


def test_uploads_have_limits(ana, database):
    events = [xp_event(1) for _ in range(1001)]
    assert ana.refusal("POST", "/xp", {"events": events}) == "invalid_request"
    database.execute("UPDATE profiles SET xp_event_count = 999000")
    assert totals(ana.upload(*events[:1000])) == (1000, 500)
    assert ana.refusal("POST", "/xp", {"events": events[1000:]}) == "too_many_xp_events"
    assert ana.upload(events[0] | {"voided": True})["totalXp"] == 999


def test_the_cap_is_500_per_utc_day_and_the_week_starts_on_monday_utc(ana, database):
    def events(count, moment):
        at = datetime.fromisoformat(moment)
        return [XpEvent(uuid4().hex, 1, 50, at, False) for _ in range(count)]

    caller = Caller(ana.id, uuid4(), datetime(2027, 1, 6, 12, tzinfo=UTC))
    batch = [
        *events(1, "2027-01-04T00:59:59+01:00"),
        *events(11, "2027-01-04T00:00:00Z"),
        *events(1, "2027-01-04T19:00:00-05:00"),
    ]
    receipt = database.run(upload_events(database.pool, caller, batch))
    assert (receipt.total_xp, receipt.weekly_xp) == (650, 550)


versions = st.tuples(st.integers(0, 3), st.integers(0, 3), st.booleans())


@settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
@given(st.lists(st.lists(versions, max_size=6), min_size=1, max_size=4))
def test_any_order_and_repetition_gives_the_sum_of_the_newest_versions(ana, database, uploads):
    database.execute("DELETE FROM xp_events; UPDATE profiles SET total_xp = 0")
    for upload in uploads:
        receipt = ana.upload(
            *(
                xp_event(1 + number * 4 + revision, id=f"event-{number:02}", revision=revision)
                | {"voided": voided}
                for number, revision, voided in upload
            )
        )
    newest = {version[0]: version for version in sorted(sum(uploads, []))}  # noqa: RUF017
    expected = sum(
        1 + number * 4 + revision for number, revision, void in newest.values() if not void
    )
    assert totals(receipt) == (expected, expected)
