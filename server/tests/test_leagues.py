from collections import Counter
from datetime import UTC, date, datetime, timedelta
from functools import partial

import pytest
from harness import Person, at_once, run_command, running, wait_until, xp_event

from money_habits_server import jobs
from money_habits_server.leagues.close import close_overdue_weeks
from money_habits_server.leagues.rules import week_of


def table(person):
    return [
        (row["handle"], row["weeklyXp"], row["zone"]) for row in person.get("/league")["members"]
    ]


def close(database):
    database.run(close_overdue_weeks(database.pool, week_of(datetime.now(UTC))))


def tiers_by_rank(database):
    return [
        tier
        for (tier,) in database.rows("SELECT tier FROM league_memberships ORDER BY result_rank")
    ]


@pytest.mark.parametrize(
    ("size", "up", "down"),
    [(1, 1, 0), (2, 1, 0), (3, 1, 1), (4, 2, 1), (8, 3, 2), (9, 3, 3), (10, 5, 5), (30, 5, 5)],
)
def test_zones_by_group_size(database, size, up, down):
    database.seat_members(size)
    close(database)
    assert tiers_by_rank(database) == [6] * up + [5] * (size - up - down) + [4] * down


@pytest.mark.parametrize(("tier", "expected"), [(1, [2, 1, 1]), (10, [10, 10, 9])])
def test_tiers_stay_within_1_to_10(database, tier, expected):
    database.seat_members(3, tier)
    close(database)
    assert tiers_by_rank(database) == expected


def test_zero_xp_never_goes_up_and_is_left_out_of_the_next_week(database):
    database.seat_members(10, weekly_xp="(seat = 3)::int")
    close(database)
    assert tiers_by_rank(database) == [6] + [5] * 4 + [4] * 5
    assert database.rows("SELECT tier FROM league_memberships WHERE seat IS NOT NULL") == [(6,)]


def test_a_tie_goes_to_whoever_got_there_first(ana, ben):
    ana.upload(xp_event(5))
    first = xp_event(10)
    ben.upload(first)
    ana.upload(xp_event(5))
    ben.upload(first)
    assert table(ana) == table(ben) == [("ben", 10, "up"), ("Ana", 10, "stay")]


def test_a_week_through_its_close_shows_the_result_once(ana, ben, database):
    ana.upload(xp_event(20))
    ben.upload(xp_event(10))
    standing = ana.get("/league")
    monday = date.fromisoformat(standing["weekStart"])
    assert (monday.weekday(), standing["result"]) == (0, None)
    assert standing["endsAt"] == f"{monday + timedelta(days=7)}T00:00:00Z"
    database.age_leagues()
    jobs.close_leagues()
    last_monday = str(monday - timedelta(days=7))
    assert ana.get("/league")["result"] == {
        "weekStart": last_monday,
        "rank": 1,
        "groupSize": 2,
        "weeklyXp": 20,
        "fromTier": 1,
        "toTier": 2,
        "outcome": "up",
    }
    ana.call("POST", "/league/result/seen", {"weekStart": last_monday})
    assert ana.get("/league")["result"] is None
    assert ben.get("/league")["result"]["outcome"] == "stay"
    late = ana.upload(xp_event(15, at=f"{last_monday}T12:00:00Z"))
    assert (late["totalXp"], table(ana)) == (35, [("Ana", 0, "stay")])


def test_xp_sent_before_the_job_has_run_counts_in_the_new_tier(ana, ben, database):
    ana.upload(xp_event(20))
    ben.upload(xp_event(10))
    database.age_leagues()
    ben.upload(xp_event(50))
    close(database)
    assert (ana.get("/league")["tier"], ben.get("/league")["tier"]) == (2, 1)
    assert table(ben) == [("ben", 50, "up")]


def test_the_close_catches_up_and_a_returner_keeps_their_tier(ana, database):
    ana.upload(xp_event())
    database.age_leagues(weeks=3)
    close(database)
    database.age_leagues()
    assert table(ana) == []
    ana.upload(xp_event())
    assert (ana.get("/league")["tier"], table(ana)) == (2, [("Ana", 5, "up")])


def test_switching_leagues_off_hides_the_member_and_keeps_their_xp(ana, ben, database):
    ana.upload(xp_event(20))
    ben.upload(xp_event(10))
    assert ana.call("PUT", "/league/enabled", {"enabled": False})["members"] == []
    ana.upload(xp_event(5))
    assert table(ben) == [("ben", 10, "stay")]
    ana.call("PUT", "/league/enabled", {"enabled": True})
    assert table(ben) == [("Ana", 25, "up"), ("ben", 10, "stay")]
    ana.call("PUT", "/league/enabled", {"enabled": False})
    database.age_leagues()
    close(database)
    ana.upload(xp_event(5))
    assert (ana.get("/league")["tier"], ben.get("/league")["tier"]) == (2, 1)
    assert ana.call("PUT", "/league/enabled", {"enabled": True})["members"][0]["weeklyXp"] == 5


def test_switching_off_just_before_the_close_does_not_escape_relegation(api, ana, ben, database):
    cam = Person(api, "cam")
    database.execute("UPDATE league_memberships SET tier = 3")
    for person, amount in ((ana, 5), (ben, 10), (cam, 20)):
        person.upload(xp_event(amount))
    ana.call("PUT", "/league/enabled", {"enabled": False})
    database.age_leagues()
    standing = ana.get("/league")
    assert (standing["tier"], standing["result"]["outcome"], standing["members"]) == (2, "down", [])


def test_a_promotion_and_the_week_away_after_it_are_both_told_in_order(ana, database):
    ana.upload(xp_event())
    database.age_leagues()
    close(database)
    database.seat_members(2, tier=2)
    database.execute(
        """
        UPDATE league_memberships SET week_start = week_start + 7, seat = seat + 1
        WHERE weekly_xp > 0
        """
    )
    database.age_leagues()
    close(database)
    told = []
    while result := ana.get("/league")["result"]:
        told.append((result["outcome"], result["toTier"]))
        ana.call("POST", "/league/result/seen", {"weekStart": result["weekStart"]})
    assert told == [("up", 2), ("down", 1)]


def test_a_block_either_way_takes_away_the_offer_of_friendship(ana, ben):
    ana.upload(xp_event())
    ben.upload(xp_event())
    assert ana.get("/league")["cannotAdd"] == []
    ana.call("PUT", f"/blocks/{ben.id}")
    assert ana.get("/league")["cannotAdd"] == [str(ben.id)]
    assert ben.get("/league")["cannotAdd"] == [str(ana.id)]


def test_concurrent_joins_through_two_processes_never_overfill_a_group(apis):
    people = at_once([partial(Person, apis[index % 2], f"user{index}") for index in range(65)])
    at_once([partial(person.upload, xp_event()) for person in people])
    groups = Counter(frozenset(table(person)) for person in people)
    assert sorted(groups.values()) == sorted(map(len, groups)) == [5, 30, 30]


def test_uploads_during_the_close_are_all_counted(apis, database):
    people = at_once([partial(Person, apis[index % 2], f"user{index}") for index in range(12)])
    for index, person in enumerate(people):
        person.upload(xp_event(index + 1))
    database.age_leagues()
    at_once([jobs.close_leagues, *(partial(person.upload, xp_event(7)) for person in people)])
    rows = database.rows(
        "SELECT result_xp, tier, weekly_xp FROM league_memberships ORDER BY result_rank"
    )
    assert rows == [(xp, 2 if xp > 7 else 1, 7) for xp in range(12, 0, -1)]


def test_a_close_that_is_killed_midway_or_run_twice_gives_the_same_result(database, log_file):
    def fill():
        database.execute("TRUNCATE users, league_seats CASCADE")
        for tier in (1, 2, 3):
            database.seat_members(6100 if tier == 1 else 100, tier, weekly_xp="seat * 7 % 23")

    def outcome():
        return database.rows("SELECT * FROM league_memberships ORDER BY user_id")

    fill()
    close(database)
    expected = outcome()

    fill()
    # A lock on one member holds the close in the middle, so that it is killed there for certain.
    with (
        database.holding("SELECT FROM league_memberships WHERE tier = 3 FOR UPDATE"),
        running(log_file, "worker") as first,
        running(log_file, "worker") as second,
    ):
        wait_until(lambda: database.value("SELECT count(*) FROM pg_locks WHERE NOT granted"))
        first.kill()
        second.kill()
    assert (
        database.value("SELECT count(*) FROM league_memberships WHERE result_rank IS NULL") == 100
    )

    runs = at_once([partial(run_command, "worker", "--once")] * 2)
    assert [run.returncode for run in runs] == [0, 0]
    assert outcome() == expected
    seats = database.rows(
        "SELECT min(seat), max(seat) + 1 - count(seat) FROM league_memberships GROUP BY tier"
    )
    assert set(seats) == {(0, 0)}
