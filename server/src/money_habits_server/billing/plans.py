"""Subscriptions are the facts. A profile's plan is settled from them after every change."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from money_habits_server.accounts.locks import lock_accounts, lock_own_account
from money_habits_server.billing.schemas import Period, Plan, Source
from money_habits_server.database import Connection, Pool, Queryable, transaction
from money_habits_server.errors import ErrorCode, RefusalError

TRIAL_DAYS = 7

# News of a renewal comes after the old period has ended, so a renewing plan gets a day's grace.
# One that was never paid for ends as it starts, and gets none.
_ACCESS_ENDS_AT = """
    ends_at + CASE WHEN source = 'stripe' AND NOT cancelled AND ends_at > starts_at
                   THEN interval '1 day' ELSE '0' END
"""


@dataclass(frozen=True, slots=True)
class Subscription:
    user_id: UUID
    id: str
    source: Source
    period: Period | None
    starts_at: datetime
    ends_at: datetime
    cancelled: bool = False
    # A payment is under way, such as a bank debit, which takes days. It is not stored.
    is_being_paid: bool = False


async def read_plan(database: Queryable, user_id: UUID) -> Plan:
    """Goes by the clock, so a plan ends on time even while no worker runs.

    The app keeps the plan with the latest time. So a write reads its reply after the commit, or a
    read that overtook it would look newer.
    """
    row = await database.fetchrow(
        f"""
        SELECT trial_ends_at, now() AS now, source, period, ends_at, cancelled,
               EXISTS (
                   SELECT FROM subscriptions
                   WHERE user_id = $1 AND source = 'stripe' AND NOT cancelled
               ) AS is_subscribed
        FROM profiles
        LEFT JOIN LATERAL (
            SELECT * FROM subscriptions
            WHERE user_id = $1 AND {_ACCESS_ENDS_AT} > now()
            ORDER BY source = 'trial', (source = 'stripe' AND NOT cancelled) DESC, ends_at DESC
            LIMIT 1
        ) AS best ON true
        WHERE profiles.user_id = $1
        """,
        user_id,
    )
    if row is None:
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    source = row["source"]
    return Plan(
        name="free" if source is None else "trial" if source == "trial" else "pro",
        source=source,
        period=row["period"],
        ends_at=row["ends_at"],
        renews=source == "stripe" and not row["cancelled"],
        cancelled=bool(row["cancelled"]),
        renewal_unpaid=source is None and row["is_subscribed"],
        trial_available=row["trial_ends_at"] is None,
        trial_ends_at=row["trial_ends_at"],
        server_time=row["now"],
    )


async def settle_plan(connection: Connection, user_id: UUID) -> Plan:
    plan = await read_plan(connection, user_id)
    await connection.execute(
        "UPDATE profiles SET plan = $2, plan_ends_at = $3 WHERE user_id = $1",
        user_id,
        plan.name,
        plan.ends_at,
    )
    return plan


async def save_subscription(connection: Connection, subscription: Subscription) -> Plan:
    await connection.execute(
        """
        INSERT INTO subscriptions (user_id, id, source, period, starts_at, ends_at, cancelled)
        VALUES ($1, $2, $3, $4, $5, $6, $7)
        ON CONFLICT (user_id, id) DO UPDATE
        SET period = $4, starts_at = $5, ends_at = $6, cancelled = $7
        """,
        subscription.user_id,
        subscription.id,
        subscription.source,
        subscription.period,
        subscription.starts_at,
        subscription.ends_at,
        subscription.cancelled,
    )
    return await settle_plan(connection, subscription.user_id)


async def start_trial(pool: Pool, user_id: UUID) -> Plan:
    async with transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        plan = await read_plan(connection, user_id)
        if not plan.trial_available:
            raise RefusalError(ErrorCode.TRIAL_ALREADY_USED)
        if plan.name == "pro":
            raise RefusalError(ErrorCode.ALREADY_SUBSCRIBED)
        ends_at = plan.server_time + timedelta(days=TRIAL_DAYS)
        await connection.execute(
            "UPDATE profiles SET trial_ends_at = $2 WHERE user_id = $1", user_id, ends_at
        )
        trial = Subscription(user_id, "trial", "trial", None, plan.server_time, ends_at)
        await save_subscription(connection, trial)
    return await read_plan(pool, user_id)


async def grant_plan(pool: Pool, account: str, period: Period, days: int | None) -> Plan:
    """Gives Pro from now, in place of any earlier grant. The account is an email or a handle."""
    async with transaction(pool) as connection:
        row = await connection.fetchrow(
            """
            SELECT id, now() AS now, now() + coalesce(
                make_interval(days => $3),
                CASE $2 WHEN 'yearly' THEN interval '1 year' ELSE interval '1 month' END
            ) AS ends_at
            FROM (
                SELECT id FROM users WHERE email = $1 AND email_status <> 'lost'
                UNION SELECT user_id FROM profiles WHERE lower(handle) = $1
            ) AS found
            """,
            account.strip().removeprefix("@").lower(),
            period,
            days,
        )
        if row is None or not await lock_accounts(connection, row["id"]):
            raise RefusalError(ErrorCode.USER_NOT_FOUND)
        grant = Subscription(row["id"], "operator", "operator", period, row["now"], row["ends_at"])
        return await save_subscription(connection, grant)
