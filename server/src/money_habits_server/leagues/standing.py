import asyncpg

from money_habits_server.accounts.sessions import Caller
from money_habits_server.database import Pool
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.leagues.close import close_own_group
from money_habits_server.leagues.rules import GROUP_SIZE, RANK_ORDER, TIER_CHANGE, week_end, week_of
from money_habits_server.leagues.schemas import LeagueMember, LeagueResult, Movement, Standing

_MOVEMENTS: dict[int, Movement] = {1: "up", 0: "stay", -1: "down"}

# One round trip and one snapshot: the caller's row, with their group as an array of records.
# A member who has switched leagues off keeps their rank, and is left out of the list.
_READ_STANDING = f"""
    SELECT own.*, ARRAY(
        SELECT (rank, user_id, handle, weekly_xp, total_xp, {TIER_CHANGE})
        FROM (
            SELECT user_id, enabled, tier, weekly_xp, handle, total_xp,
                   row_number() OVER whole_group AS rank, count(*) OVER whole_group AS size
            FROM league_memberships JOIN profiles USING (user_id)
            WHERE own.enabled AND week_start = own.week_start AND tier = own.tier
              AND seat >= own.seat - own.seat % {GROUP_SIZE}
              AND seat < own.seat - own.seat % {GROUP_SIZE} + {GROUP_SIZE}
            WINDOW whole_group AS (
                ORDER BY {RANK_ORDER} ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
            )
        ) AS ranked
        WHERE enabled
        ORDER BY rank
    ) AS members, ARRAY(
        SELECT blocked_id FROM blocks WHERE blocker_id = $1
        UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1
    ) AS blocked, CASE WHEN NOT result_seen THEN coalesce(
        (
            SELECT (week_start, rank, group_size, weekly_xp, from_tier, to_tier)
            FROM earlier_league_results WHERE user_id = $1 ORDER BY week_start LIMIT 1
        ),
        (result_week_start, result_rank, result_group_size, result_xp, result_tier, tier)
    ) END AS oldest_unseen_result
    FROM league_memberships AS own WHERE user_id = $1
"""


def _unseen_result(own: asyncpg.Record) -> LeagueResult | None:
    if own["oldest_unseen_result"] is None:
        return None
    week_start, rank, group_size, weekly_xp, from_tier, to_tier = own["oldest_unseen_result"]
    outcome = _MOVEMENTS[to_tier - from_tier]
    return LeagueResult(week_start, rank, group_size, weekly_xp, from_tier, to_tier, outcome)


async def read_standing(pool: Pool, caller: Caller) -> Standing:
    week = week_of(caller.now)
    own = await pool.fetchrow(_READ_STANDING, caller.id)
    if own is None:
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    week_start = own["week_start"] or week
    if week_start < week:
        await close_own_group(pool, caller.id, week)
        return await read_standing(pool, caller)
    blocked = set(own["blocked"])
    return Standing(
        enabled=own["enabled"],
        tier=own["tier"],
        week_start=week_start,
        ends_at=week_end(week_start),
        members=[
            LeagueMember(rank, user_id, handle, weekly_xp, total_xp, _MOVEMENTS[change])
            for rank, user_id, handle, weekly_xp, total_xp, change in own["members"]
        ],
        cannot_add=[member[1] for member in own["members"] if member[1] in blocked],
        result=_unseen_result(own),
        server_time=caller.now,
    )
