"""XP arrives as events, so that retries and second devices count once."""

from datetime import datetime, timedelta

from money_habits_server.accounts.locks import lock_own_account
from money_habits_server.accounts.sessions import Caller
from money_habits_server.database import Pool, transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.leagues.close import close_own_group
from money_habits_server.leagues.membership import recount_week
from money_habits_server.leagues.rules import week_of
from money_habits_server.leagues.schemas import RejectedXpEvent, Rejection, XpEvent, XpReceipt
from money_habits_server.wire import clamp_to_past

MAX_AMOUNT = 50
MAX_EVENTS_PER_USER = 1_000_000
CLOCK_TOLERANCE = timedelta(minutes=10)

# The account is locked, so `previous` is exactly what the upsert replaces.
_SAVE_EVENTS = """
    WITH saved AS (
        INSERT INTO xp_events AS known (user_id, id, revision, amount, earned_at, voided)
        SELECT $1, *
        FROM unnest($2::text[], $3::bigint[], $4::smallint[], $5::timestamptz[], $6::boolean[])
        ON CONFLICT (user_id, id) DO UPDATE
        SET revision = excluded.revision, amount = excluded.amount,
            earned_at = excluded.earned_at, voided = excluded.voided
        WHERE (excluded.revision, excluded.voided) > (known.revision, known.voided)
        RETURNING id, amount * (NOT voided)::int AS worth
    ), compared AS MATERIALIZED (
        SELECT worth, (
            SELECT amount * (NOT voided)::int FROM xp_events WHERE user_id = $1 AND id = saved.id
        ) AS previous
        FROM saved
    ), change AS (
        SELECT coalesce(sum(worth - coalesce(previous, 0)), 0) AS xp,
               count(*) FILTER (WHERE previous IS NULL) AS events
        FROM compared
    )
    UPDATE profiles SET total_xp = total_xp + xp, xp_event_count = xp_event_count + events
    FROM change WHERE user_id = $1
    RETURNING total_xp, xp_event_count, events
"""


def _find_fault(event: XpEvent, now: datetime) -> Rejection | None:
    if event.amount > MAX_AMOUNT:
        return "amount_too_large"
    if event.at > now + CLOCK_TOLERANCE:
        return "in_the_future"
    return None


async def upload_events(pool: Pool, caller: Caller, events: list[XpEvent]) -> XpReceipt:
    """Faulty events are refused singly, so that one cannot hold up a device's whole queue."""
    rejected = []
    newest: dict[str, XpEvent] = {}
    for event in sorted(events, key=lambda event: (event.revision, event.voided)):
        if fault := _find_fault(event, caller.now):
            rejected.append(RejectedXpEvent(event.id, fault))
        else:
            newest[event.id] = event
    accepted = newest.values()
    week = week_of(caller.now)
    await close_own_group(pool, caller.id, week)
    async with transaction(pool) as connection:
        await lock_own_account(connection, caller.id)
        (totals,) = await connection.fetch(
            _SAVE_EVENTS,
            caller.id,
            [event.id for event in accepted],
            [event.revision for event in accepted],
            [event.amount for event in accepted],
            [clamp_to_past(event.at, caller.now) for event in accepted],
            [event.voided for event in accepted],
        )
        if totals["events"] and totals["xp_event_count"] > MAX_EVENTS_PER_USER:
            raise RefusalError(ErrorCode.TOO_MANY_XP_EVENTS)
        weekly_xp = await recount_week(connection, caller.id, week)
    return XpReceipt(totals["total_xp"], weekly_xp, rejected)
