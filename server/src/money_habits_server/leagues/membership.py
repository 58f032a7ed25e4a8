from datetime import date
from uuid import UUID

from money_habits_server.accounts.locks import lock_own_account
from money_habits_server.accounts.sessions import Caller
from money_habits_server.database import Connection, Pool, transaction
from money_habits_server.leagues.close import close_own_group
from money_habits_server.leagues.rules import week_of, weekly_xp_sql


async def _take_seat(connection: Connection, user_id: UUID, week: date, tier: int) -> None:
    await connection.execute(
        """
        WITH seats AS (
            INSERT INTO league_seats (week_start, tier, taken) VALUES ($2, $3, 1)
            ON CONFLICT (week_start, tier) DO UPDATE SET taken = league_seats.taken + 1
            RETURNING taken
        )
        UPDATE league_memberships SET week_start = $2, seat = taken - 1
        FROM seats WHERE user_id = $1
        """,
        user_id,
        week,
        tier,
    )


async def recount_week(connection: Connection, user_id: UUID, week: date) -> int:
    """Brings the member's weekly XP up to date, and seats them with their first."""
    (member,) = await connection.fetch(
        f"""
        SELECT enabled, tier, week_start, weekly_xp, result_week_start,
               {weekly_xp_sql("$1", "$2::date")} AS earned
        FROM league_memberships WHERE user_id = $1 FOR NO KEY UPDATE
        """,
        user_id,
        week,
    )
    earned: int = member["earned"]
    # A request that began just before Monday may find its week already closed.
    if member["result_week_start"] == week or earned == member["weekly_xp"]:
        return earned
    if member["week_start"] is None:
        if not member["enabled"]:
            return earned
        await _take_seat(connection, user_id, week, member["tier"])
    await connection.execute(
        """
        UPDATE league_memberships SET weekly_xp = $3, reached_at = clock_timestamp()
        WHERE user_id = $1 AND week_start = $2
        """,
        user_id,
        week,
        earned,
    )
    return earned


async def switch_leagues(pool: Pool, caller: Caller, enabled: bool) -> None:
    """The seat is kept until the week closes, so switching off does not escape its result."""
    week = week_of(caller.now)
    await close_own_group(pool, caller.id, week)
    async with transaction(pool) as connection:
        await lock_own_account(connection, caller.id)
        await connection.execute(
            "UPDATE league_memberships SET enabled = $2 WHERE user_id = $1", caller.id, enabled
        )
        await recount_week(connection, caller.id, week)


async def mark_result_seen(pool: Pool, user_id: UUID, week_start: date) -> None:
    await pool.execute(
        """
        WITH earlier AS (
            DELETE FROM earlier_league_results WHERE user_id = $1 AND week_start <= $2
        )
        UPDATE league_memberships SET result_seen = true
        WHERE user_id = $1 AND result_week_start = $2
        """,
        user_id,
        week_start,
    )
