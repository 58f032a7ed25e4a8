"""Paid plans. Stripe is asked under the account's lock, so the last answer saved is the newest."""

import logging
from datetime import UTC, datetime
from uuid import UUID

from money_habits_server.accounts.locks import lock_accounts, lock_own_account
from money_habits_server.billing.gateway import StripeGateway, SubscriptionNews
from money_habits_server.billing.plans import (
    Subscription,
    read_plan,
    save_subscription,
    settle_plan,
)
from money_habits_server.billing.schemas import Checkout, CheckoutRequest, Plan
from money_habits_server.database import Connection, Pool, transaction
from money_habits_server.errors import ErrorCode, RefusalError

logger = logging.getLogger(__name__)

_LAPSES_PER_PAGE = 1000


async def _stripe_subscription_ids(connection: Connection, user_id: UUID) -> list[str]:
    rows = await connection.fetch(
        "SELECT id FROM subscriptions WHERE user_id = $1 AND source = 'stripe'", user_id
    )
    return [row["id"] for row in rows]


async def _refresh(
    connection: Connection, stripe: StripeGateway, user_id: UUID, subscription_id: str
) -> None:
    await save_subscription(connection, await stripe.fetch_subscription(user_id, subscription_id))


async def _close_last_checkout(
    connection: Connection, stripe: StripeGateway, user_id: UUID
) -> None:
    checkout_id = await connection.fetchval(
        "SELECT stripe_checkout_id FROM profiles WHERE user_id = $1", user_id
    )
    if checkout_id is not None and (subscription_id := await stripe.close_checkout(checkout_id)):
        await _refresh(connection, stripe, user_id, subscription_id)


async def stop_all_payments(connection: Connection, stripe: StripeGateway, user_id: UUID) -> None:
    await _close_last_checkout(connection, stripe, user_id)
    for subscription_id in await _stripe_subscription_ids(connection, user_id):
        await stripe.cancel_now(subscription_id)


async def start_checkout(
    pool: Pool, stripe: StripeGateway, user_id: UUID, form: CheckoutRequest
) -> Checkout:
    async with transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        # One checkout is open at a time, so that two tabs cannot buy two subscriptions.
        await _close_last_checkout(connection, stripe, user_id)
        if (await read_plan(connection, user_id)).name != "pro":
            # An earlier subscription whose card is still being retried must not charge as well.
            for subscription_id in await _stripe_subscription_ids(connection, user_id):
                await stripe.cancel_now(subscription_id)
            checkout_id, url = await stripe.open_checkout(user_id, form.period)
            await connection.execute(
                "UPDATE profiles SET stripe_checkout_id = $2 WHERE user_id = $1",
                user_id,
                checkout_id,
            )
            return Checkout(url)
    # Raised after the commit, which keeps a payment that was found just now.
    raise RefusalError(ErrorCode.ALREADY_SUBSCRIBED)


async def apply_news(pool: Pool, stripe: StripeGateway, news: SubscriptionNews) -> None:
    """An event only says where to look, so repeats and the order of arrival do not matter."""
    async with transaction(pool) as connection:
        if await lock_accounts(connection, news.user_id):
            await _refresh(connection, stripe, news.user_id, news.subscription_id)


async def _stop_charging(
    stripe: StripeGateway, user_id: UUID, subscription_id: str
) -> Subscription:
    """Cancelling at the period's end would leave Stripe retrying a renewal that failed."""
    subscription = await stripe.fetch_subscription(user_id, subscription_id)
    if subscription.ends_at > datetime.now(UTC):
        return await stripe.stop_renewing(user_id, subscription_id)
    await stripe.cancel_now(subscription_id)
    return subscription


async def cancel_plan(pool: Pool, stripe: StripeGateway | None, user_id: UUID) -> Plan:
    async with transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        plan = await read_plan(connection, user_id)
        renewing = await connection.fetch(
            """
            SELECT id FROM subscriptions WHERE user_id = $1 AND source = 'stripe' AND NOT cancelled
            """,
            user_id,
        )
        if plan.name == "free" and not renewing:
            raise RefusalError(ErrorCode.NOTHING_TO_CANCEL)
        for row in renewing:
            if stripe is None:
                raise RefusalError(ErrorCode.PURCHASE_NOT_SET_UP)
            await save_subscription(connection, await _stop_charging(stripe, user_id, row["id"]))
        await connection.execute(
            "UPDATE subscriptions SET cancelled = true WHERE user_id = $1", user_id
        )
        await settle_plan(connection, user_id)
    return await read_plan(pool, user_id)


async def _end_lapsed_plan(pool: Pool, stripe: StripeGateway | None, user_id: UUID) -> None:
    async with transaction(pool) as connection:
        if not await lock_accounts(connection, user_id):
            return
        if stripe is not None:
            # The webhook for a renewal may have been lost.
            try:
                for subscription_id in await _stripe_subscription_ids(connection, user_id):
                    await _refresh(connection, stripe, user_id, subscription_id)
            except RefusalError:
                logger.exception("Stripe could not be asked about a plan that is due")
                return
        await settle_plan(connection, user_id)


async def end_lapsed_plans(pool: Pool, stripe: StripeGateway | None) -> None:
    last_seen = UUID(int=0)
    while rows := await pool.fetch(
        """
        SELECT user_id FROM profiles
        WHERE plan <> 'free' AND plan_ends_at <= now() AND user_id > $1
        ORDER BY user_id LIMIT $2
        """,
        last_seen,
        _LAPSES_PER_PAGE,
    ):
        for row in rows:
            await _end_lapsed_plan(pool, stripe, row["user_id"])
        last_seen = rows[-1]["user_id"]
