"""Paid plans. Stripe is asked under the account's lock, so the last answer saved is the newest."""

from datetime import UTC, datetime
from uuid import UUID

from money_habits_server.accounts.locks import lock_accounts, lock_own_account
from money_habits_server.billing.gateway import StripeGateway, SubscriptionNews, deadline
from money_habits_server.billing.plans import (
    Subscription,
    read_plan,
    save_subscription,
    settle_plan,
)
from money_habits_server.billing.schemas import Checkout, CheckoutRequest, Plan
from money_habits_server.database import Connection, Pool, transaction
from money_habits_server.errors import ErrorCode, RefusalError


async def _stripe_subscription_ids(
    connection: Connection, user_id: UUID, condition: str = "true"
) -> list[str]:
    rows = await connection.fetch(
        f"SELECT id FROM subscriptions WHERE user_id = $1 AND source = 'stripe' AND {condition}",
        user_id,
    )
    return [row["id"] for row in rows]


async def _refresh(
    connection: Connection, stripe: StripeGateway, user_id: UUID, subscription_id: str
) -> Subscription | None:
    subscription = await stripe.fetch_subscription(user_id, subscription_id)
    if subscription is not None:
        await save_subscription(connection, subscription)
    else:
        # What Stripe no longer knows will never renew. The period that was paid for stays.
        await connection.execute(
            "UPDATE subscriptions SET cancelled = true WHERE user_id = $1 AND id = $2",
            user_id,
            subscription_id,
        )
    return subscription


async def refresh_subscriptions(
    connection: Connection, stripe: StripeGateway, user_id: UUID
) -> list[Subscription]:
    refreshed = [
        await _refresh(connection, stripe, user_id, subscription_id)
        for subscription_id in await _stripe_subscription_ids(connection, user_id)
    ]
    return [subscription for subscription in refreshed if subscription is not None]


async def look_at_checkout(
    connection: Connection, stripe: StripeGateway, user_id: UUID, *, close: bool = False
) -> None:
    """Saves what the last checkout bought, and forgets the checkout once it cannot be paid."""
    checkout_id = await connection.fetchval(
        "SELECT stripe_checkout_id FROM profiles WHERE user_id = $1", user_id
    )
    if checkout_id is None:
        return
    is_open, subscription_id = await stripe.read_checkout(checkout_id)
    if subscription_id is not None:
        await _refresh(connection, stripe, user_id, subscription_id)
    if is_open:
        if not close:
            return
        await stripe.expire_checkout(checkout_id)
    await connection.execute(
        "UPDATE profiles SET stripe_checkout_id = NULL WHERE user_id = $1", user_id
    )


async def stop_all_payments(connection: Connection, stripe: StripeGateway, user_id: UUID) -> None:
    async with deadline():
        await look_at_checkout(connection, stripe, user_id, close=True)
        for subscription_id in await _stripe_subscription_ids(connection, user_id):
            await stripe.cancel_now(subscription_id)


async def start_checkout(
    pool: Pool, stripe: StripeGateway, user_id: UUID, form: CheckoutRequest
) -> Checkout:
    async with deadline(), transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        # One checkout is open at a time, so that two tabs cannot buy two subscriptions.
        await look_at_checkout(connection, stripe, user_id, close=True)
        earlier = await refresh_subscriptions(connection, stripe, user_id)
        plan = await read_plan(connection, user_id)
        if plan.name != "pro" and not any(each.is_being_paid for each in earlier):
            # An earlier subscription whose card is still being retried must not charge as well.
            for subscription in earlier:
                await stripe.cancel_now(subscription.id)
                await _refresh(connection, stripe, user_id, subscription.id)
            free_until = plan.ends_at if plan.name == "trial" else None
            checkout_id, url = await stripe.open_checkout(user_id, form.period, free_until)
            await connection.execute(
                "UPDATE profiles SET stripe_checkout_id = $2 WHERE user_id = $1",
                user_id,
                checkout_id,
            )
            return Checkout(url)
    # Raised after the commit, which keeps a payment that was found just now.
    is_pro = plan.name == "pro"
    raise RefusalError(ErrorCode.ALREADY_SUBSCRIBED if is_pro else ErrorCode.PAYMENT_PENDING)


async def apply_news(pool: Pool, stripe: StripeGateway, news: SubscriptionNews) -> None:
    """An event only says where to look, so repeats and the order of arrival do not matter."""
    async with deadline(), transaction(pool) as connection:
        if await lock_accounts(connection, news.user_id):
            await _refresh(connection, stripe, news.user_id, news.subscription_id)


async def _stop_charging(
    connection: Connection, stripe: StripeGateway, user_id: UUID, subscription_id: str
) -> None:
    subscription = await _refresh(connection, stripe, user_id, subscription_id)
    if subscription is None or subscription.cancelled:
        return
    if subscription.ends_at > datetime.now(UTC):
        await stripe.set_renewal(subscription_id, renews=False)
    else:
        # Cancelling at the period's end would leave Stripe retrying a renewal that failed.
        await stripe.cancel_now(subscription_id)


async def cancel_plan(pool: Pool, stripe: StripeGateway | None, user_id: UUID) -> Plan:
    async with deadline(), transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        plan = await read_plan(connection, user_id)
        renewing = await _stripe_subscription_ids(connection, user_id, "NOT cancelled")
        if plan.name == "free" and not renewing:
            raise RefusalError(ErrorCode.NOTHING_TO_CANCEL)
        for subscription_id in renewing:
            if stripe is None:
                raise RefusalError(ErrorCode.PURCHASE_NOT_SET_UP)
            await _stop_charging(connection, stripe, user_id, subscription_id)
        await connection.execute(
            "UPDATE subscriptions SET cancelled = true WHERE user_id = $1", user_id
        )
        await settle_plan(connection, user_id)
    return await read_plan(pool, user_id)


async def resume_plan(pool: Pool, stripe: StripeGateway | None, user_id: UUID) -> Plan:
    """Takes a cancellation back, for as long as the plan still runs."""
    async with deadline(), transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        await connection.execute(
            "UPDATE subscriptions SET cancelled = false WHERE user_id = $1 AND source <> 'stripe'",
            user_id,
        )
        if stripe is not None:
            for subscription in await refresh_subscriptions(connection, stripe, user_id):
                if subscription.cancelled and subscription.ends_at > datetime.now(UTC):
                    await stripe.set_renewal(subscription.id, renews=True)
                    await _refresh(connection, stripe, user_id, subscription.id)
        await settle_plan(connection, user_id)
    plan = await read_plan(pool, user_id)
    if plan.name == "free" or plan.cancelled:
        raise RefusalError(ErrorCode.NOTHING_TO_RESUME)
    return plan
