from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from harness import Person, at_once, xp_event


def handles(people):
    return [person["handle"] for person in people]


def search(person, text):
    return [(found["handle"], found["relation"]) for found in person.get(f"/people?handle={text}")]


def test_search_goes_by_prefix_and_takes_the_text_literally(api, ana, ben):
    for handle in ("Ben_2", "benito", "abend"):
        Person(api, handle)
    ana.call("POST", f"/friends/{ben.id}/request")
    assert search(ana, "@BEN ") == [("ben", "outgoing"), ("Ben_2", "none"), ("benito", "none")]
    assert search(ana, "ben_") == [("Ben_2", "none")]
    assert search(ana, "ana") == search(ana, "%25%25") == search(ana, "be%00") == []


def test_a_request_shows_only_a_handle_until_the_other_side_accepts(ana, ben):
    ben.upload(xp_event(15))
    circle = ana.call("POST", f"/friends/{ben.id}/request")
    assert circle["outgoing"] == [{"userId": str(ben.id), "handle": "ben"}]
    assert ana.refusal("POST", f"/friends/{ben.id}/accept") == "request_not_found"
    assert ana.refusal("POST", f"/friends/{ben.id}/nudge") == "not_friends"
    assert ana.refusal("POST", f"/friends/{ana.id}/request") == "user_not_found"
    assert handles(ben.get("/friends")["incoming"]) == ["Ana"]
    ben.call("POST", f"/friends/{ana.id}/accept")
    assert ana.get("/friends")["friends"] == [
        {
            "userId": str(ben.id),
            "handle": "ben",
            "totalXp": 15,
            "weeklyXp": 15,
            "streak": 0,
            "streakFrequency": "daily",
            "activeToday": True,
            "nudgedToday": False,
        }
    ]


def test_declining_and_removing_clear_both_sides(ana, ben):
    ana.call("POST", f"/friends/{ben.id}/request")
    ben.call("DELETE", f"/friends/{ana.id}")
    assert not any(ana.get("/friends").values())
    ana.befriend(ben)
    ana.call("DELETE", f"/friends/{ben.id}")
    assert not any(ben.get("/friends").values())


def test_crossed_requests_accept_each_other(apis, ana, ben, database):
    at_once(
        [
            partial(ana.call, "POST", f"/friends/{ben.id}/request", api=apis[0]),
            partial(ben.call, "POST", f"/friends/{ana.id}/request", api=apis[1]),
        ]
    )
    assert database.rows("SELECT status FROM friendships") == [("accepted",)]


def test_a_block_ends_the_friendship_and_only_its_maker_can_lift_it(ana, ben):
    ana.befriend(ben)
    ben.call("POST", f"/friends/{ana.id}/nudge")
    circle = ana.call("PUT", f"/blocks/{ben.id}")
    assert (circle["friends"], circle["nudges"], handles(circle["blocked"])) == ([], [], ["ben"])
    assert not any(ben.call("DELETE", f"/blocks/{ana.id}").values())
    assert search(ana, "ben") == search(ben, "ana") == []
    assert ben.refusal("POST", f"/friends/{ana.id}/request") == "user_not_found"
    ana.call("DELETE", f"/blocks/{ben.id}")
    assert search(ben, "ana") == [("Ana", "none")]


def test_one_nudge_per_friend_a_day(ana, ben, database):
    ana.befriend(ben)
    assert ana.call("POST", f"/friends/{ben.id}/nudge")["friends"][0]["nudgedToday"]
    (nudge,) = ben.get("/friends")["nudges"]
    ben.call("POST", "/nudges/seen", {"upTo": "2020-01-01T00:00:00Z"})
    assert ben.get("/friends")["nudges"] == [nudge]
    ben.call("POST", "/nudges/seen", {"upTo": nudge["sentAt"]})
    assert ben.get("/friends")["nudges"] == []
    ana.call("DELETE", f"/friends/{ben.id}")
    ana.befriend(ben)
    assert ana.refusal("POST", f"/friends/{ben.id}/nudge") == "already_nudged"
    database.execute("UPDATE nudges SET day = day - 1")
    ana.call("POST", f"/friends/{ben.id}/nudge")
    assert handles(ben.get("/friends")["nudges"]) == ["Ana"]
    database.execute("UPDATE nudges SET sent_at = sent_at - interval '2 days'")
    assert ben.get("/friends")["nudges"] == []


@pytest.mark.parametrize("local_hour", [1, 22])
def test_streak_and_activity_go_by_the_friends_own_day(ana, ben, local_hour):
    now = datetime.now(UTC)
    offset = timedelta(hours=(local_hour - now.hour + 12) % 24 - 12)
    midnight = (now + offset).replace(hour=0, minute=0, second=0, microsecond=0) - offset
    ana.befriend(ben)

    def seen_after(moment):
        ben.upload(xp_event(at=moment.isoformat()))
        streak = {
            "length": 12,
            "frequency": "daily",
            "holdsUntil": str((moment + offset).date()),
            "utcOffsetMinutes": offset // timedelta(minutes=1),
        }
        ben.call("PUT", "/me/streak", streak)
        (friend,) = ana.get("/friends")["friends"]
        return friend["streak"], friend["activeToday"]

    assert seen_after(midnight - timedelta(seconds=1)) == (0, False)
    assert seen_after(midnight) == (12, True)


def test_a_second_device_with_no_habits_leaves_the_streak_standing(ana, ben):
    def seen_after(tokens, length):
        ben.tokens = tokens
        streak = {"length": length, "frequency": "daily", "utcOffsetMinutes": 0}
        ben.call("PUT", "/me/streak", streak | {"holdsUntil": "2999-01-01" if length else None})
        return ana.get("/friends")["friends"][0]["streak"]

    ana.befriend(ben)
    phone, tablet = ben.tokens, ben.sign_in().json()["tokens"]
    steps = [(phone, 12), (tablet, 0), (phone, 11), (tablet, 12), (tablet, 0)]
    assert [seen_after(*step) for step in steps] == [12, 12, 11, 12, 0]


def test_the_list_of_friends_has_a_limit(ana, ben, database):
    database.seat_members(500)
    database.execute(
        "INSERT INTO friendships SELECT $1, id, 'accepted' FROM users WHERE password_hash = ''",
        ana.id,
    )
    assert len(ana.get("/friends")["friends"]) == 500
    assert ana.refusal("POST", f"/friends/{ben.id}/request") == "too_many_friends"
