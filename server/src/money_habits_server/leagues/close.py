"""The weekly close. Each statement closes whole groups, so it can be stopped or repeated freely."""

from datetime import date
from uuid import UUID

from money_habits_server.database import Pool, Queryable, transaction
from money_habits_server.leagues.rules import GROUP_SIZE, RANK_ORDER, TIER_CHANGE

GROUPS_PER_STEP = 200
_CLOSE_LOCK = 1

# Members go straight into the current week: nobody drops a tier for weeks that were never run.
_CLOSE_GROUPS = f"""
    WITH locked AS MATERIALIZED (
        SELECT user_id, enabled, tier, seat, weekly_xp, reached_at, result_seen,
               result_week_start, result_rank, result_group_size, result_xp, result_tier
        FROM league_memberships
        WHERE week_start = $1 AND tier = $2 AND seat >= $3 AND seat < $4
        ORDER BY seat
        FOR NO KEY UPDATE
    ), unseen AS (
        INSERT INTO earlier_league_results
            (user_id, week_start, rank, group_size, weekly_xp, from_tier, to_tier)
        SELECT user_id, result_week_start, result_rank, result_group_size, result_xp, result_tier,
               tier
        FROM locked WHERE NOT result_seen
        ON CONFLICT DO NOTHING
    ), ranked AS (
        -- A week that was joined counts, also for a member who has switched leagues off since.
        SELECT user_id, enabled, tier, weekly_xp,
               row_number() OVER whole_group AS rank, count(*) OVER whole_group AS size
        FROM locked
        WINDOW whole_group AS (
            PARTITION BY seat / {GROUP_SIZE} ORDER BY {RANK_ORDER}
            ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
        )
    ), judged AS (
        SELECT *, enabled AND weekly_xp > 0 AS plays_on, tier + {TIER_CHANGE} AS next_tier
        FROM ranked
    ), queued AS (
        -- Places count back from the tier's last seat. The hash deals people new rivals.
        SELECT *, row_number() OVER (
            PARTITION BY next_tier, plays_on
            ORDER BY uuid_hash_extended(user_id, $5::date - date '2000-01-01')
        ) AS place
        FROM judged
    ), seats AS (
        INSERT INTO league_seats (week_start, tier, taken)
        SELECT $5, next_tier, count(*) FROM judged WHERE plays_on
        GROUP BY next_tier ORDER BY next_tier
        ON CONFLICT (week_start, tier) DO UPDATE SET taken = league_seats.taken + excluded.taken
        RETURNING tier, taken
    )
    UPDATE league_memberships AS member
    SET tier = next_tier,
        week_start = CASE WHEN plays_on THEN $5 END,
        seat = CASE WHEN plays_on THEN seats.taken - place END,
        weekly_xp = 0,
        reached_at = NULL,
        result_week_start = $1,
        result_tier = $2,
        result_rank = rank,
        result_group_size = size,
        result_xp = queued.weekly_xp,
        result_seen = false
    FROM queued LEFT JOIN seats ON seats.tier = next_tier
    WHERE member.user_id = queued.user_id
"""


async def _close_from_first(
    database: Queryable, current_week: date, groups: int, condition: str, *arguments: UUID
) -> bool:
    first = await database.fetchrow(
        f"""
        SELECT week_start, tier, seat - seat % {GROUP_SIZE} AS first_seat FROM league_memberships
        WHERE week_start < $1 AND {condition}
        ORDER BY week_start, tier, seat LIMIT 1
        """,
        current_week,
        *arguments,
    )
    if first is None:
        return False
    week_start, tier, first_seat = first
    end_seat = first_seat + groups * GROUP_SIZE
    await database.execute(_CLOSE_GROUPS, week_start, tier, first_seat, end_seat, current_week)
    return True


async def close_own_group(pool: Pool, user_id: UUID, current_week: date) -> None:
    """Someone who arrives before the job has reached their group does not wait for it."""
    await _close_from_first(pool, current_week, 1, "user_id = $2", user_id)


async def close_overdue_weeks(pool: Pool, current_week: date) -> None:
    has_more = True
    while has_more:
        async with transaction(pool) as connection:
            # Workers take turns, so that seats are dealt in the same order however many there are.
            await connection.execute("SELECT pg_advisory_xact_lock($1)", _CLOSE_LOCK)
            has_more = await _close_from_first(connection, current_week, GROUPS_PER_STEP, "true")
