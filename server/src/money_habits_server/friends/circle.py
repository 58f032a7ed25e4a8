"""What people see of each other. Only friends see more than a handle."""

import re
from uuid import UUID

from money_habits_server.accounts.sessions import Caller
from money_habits_server.database import Pool
from money_habits_server.friends.schemas import Circle, FoundPerson, Friend, Nudge, Person, Streak
from money_habits_server.leagues.rules import week_of, weekly_xp_sql

MAX_SEARCH_RESULTS = 20

# Everyone linked to the account $1, and how.
RELATIONS = """(
    SELECT addressee_id AS user_id,
           CASE status WHEN 'accepted' THEN 'friends' ELSE 'outgoing' END AS relation
    FROM friendships WHERE requester_id = $1
    UNION ALL
    SELECT requester_id, CASE status WHEN 'accepted' THEN 'friends' ELSE 'incoming' END
    FROM friendships WHERE addressee_id = $1
) AS relations"""

_OFFSET = "make_interval(mins => utc_offset_minutes)"
LOCAL_DAY = f"(now() + {_OFFSET})::date"

_READ_FRIENDS = f"""
    SELECT user_id, handle, total_xp, streak_frequency,
           {weekly_xp_sql("profiles.user_id", "$2::date")} AS weekly_xp,
           CASE WHEN streak_holds_until >= {LOCAL_DAY} THEN streak ELSE 0 END AS streak,
           EXISTS (
               SELECT FROM xp_events
               WHERE user_id = profiles.user_id AND NOT voided
                 AND earned_at >= {LOCAL_DAY} - {_OFFSET}
           ) AS active_today,
           EXISTS (
               SELECT FROM nudges
               WHERE sender_id = $1 AND recipient_id = profiles.user_id
                 AND day >= (SELECT {LOCAL_DAY} FROM profiles WHERE user_id = $1)
           ) AS nudged_today
    FROM {RELATIONS} JOIN profiles USING (user_id)
    WHERE relation = 'friends'
    ORDER BY weekly_xp DESC, lower(handle)
"""

_READ_OTHERS = f"""
    SELECT user_id, handle, relation
    FROM (
        SELECT * FROM {RELATIONS} WHERE relation <> 'friends'
        UNION ALL SELECT blocked_id, 'blocked' FROM blocks WHERE blocker_id = $1
    ) AS others JOIN profiles USING (user_id)
    ORDER BY lower(handle)
"""

_READ_NUDGES = """
    SELECT user_id, handle, date_trunc('milliseconds', sent_at) AS sent_at
    FROM nudges JOIN profiles ON user_id = sender_id
    WHERE recipient_id = $1 AND NOT seen AND sent_at > now() - interval '2 days'
    ORDER BY nudges.sent_at DESC
"""

_SEARCH = f"""
    SELECT user_id, handle, coalesce(relation, 'none') AS relation
    FROM (
        SELECT user_id, handle FROM profiles
        WHERE lower(handle) >= $2 AND lower(handle) < $2 || '~' AND user_id <> $1
          AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = user_id)
          AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = user_id AND blocked_id = $1)
        ORDER BY lower(handle) LIMIT {MAX_SEARCH_RESULTS}
    ) AS found LEFT JOIN {RELATIONS} USING (user_id)
    ORDER BY lower(handle)
"""


async def read_circle(pool: Pool, caller: Caller) -> Circle:
    async with pool.acquire() as connection:
        friends = await connection.fetch(_READ_FRIENDS, caller.id, week_of(caller.now))
        others = await connection.fetch(_READ_OTHERS, caller.id)
        nudges = await connection.fetch(_READ_NUDGES, caller.id)

    def people(relation: str) -> list[Person]:
        return [Person(row[0], row[1]) for row in others if row["relation"] == relation]

    return Circle(
        friends=[Friend(**row) for row in friends],
        incoming=people("incoming"),
        outgoing=people("outgoing"),
        blocked=people("blocked"),
        nudges=[Nudge(**row) for row in nudges],
    )


async def search_people(pool: Pool, user_id: UUID, query: str) -> list[FoundPerson]:
    prefix = query.strip().removeprefix("@").lower()
    if not re.fullmatch("[a-z0-9_]{2,}", prefix):
        return []
    return [FoundPerson(**row) for row in await pool.fetch(_SEARCH, user_id, prefix)]


async def publish_streak(pool: Pool, caller: Caller, streak: Streak) -> None:
    """While a streak holds, another device can only better it: that one may have no habits."""
    await pool.execute(
        "UPDATE profiles SET utc_offset_minutes = $2 WHERE user_id = $1",
        caller.id,
        streak.utc_offset_minutes,
    )
    await pool.execute(
        f"""
        UPDATE profiles
        SET streak_session_id = $2, streak = $3, streak_frequency = $4, streak_holds_until = $5
        WHERE user_id = $1 AND (
            streak_session_id = $2 OR streak <= $3
            OR (streak_holds_until >= {LOCAL_DAY}) IS NOT TRUE
        )
        """,
        caller.id,
        caller.session_id,
        streak.length,
        streak.frequency,
        streak.holds_until,
    )
