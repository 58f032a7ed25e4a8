"""Finds out from Stripe what a lost webhook would have said."""

import logging
from collections.abc import AsyncIterator
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from money_habits_server.accounts.locks import lock_accounts
from money_habits_server.billing.gateway import StripeGateway, deadline
from money_habits_server.billing.plans import settle_plan
from money_habits_server.billing.purchases import look_at_checkout, refresh_subscriptions
from money_habits_server.database import Pool, transaction
from money_habits_server.errors import RefusalError
from money_habits_server.services import Services

logger = logging.getLogger(__name__)

_ACCOUNTS_PER_PAGE = 1000
_BRIEF_SECONDS = 2

_AWAITING_PAYMENT = """
    SELECT user_id FROM profiles WHERE stripe_checkout_id IS NOT NULL
    UNION ALL
    SELECT user_id FROM subscriptions WHERE source = 'stripe' AND NOT cancelled AND ends_at <= now()
"""
_DUE = "SELECT user_id FROM profiles WHERE plan <> 'free' AND plan_ends_at <= now()"


async def _catch_up(pool: Pool, stripe: StripeGateway | None, user_id: UUID) -> None:
    async with transaction(pool) as connection:
        if not await lock_accounts(connection, user_id):
            return
        if stripe is not None:
            await refresh_subscriptions(connection, stripe, user_id)
            await look_at_checkout(connection, stripe, user_id)
        await settle_plan(connection, user_id)


async def catch_up_briefly(services: Services, user_id: UUID) -> None:
    """For someone who is looking at their plan. If Stripe is slow, they get what is known."""
    if services.stripe is None or not await services.pool.fetchval(
        f"SELECT true FROM ({_AWAITING_PAYMENT}) AS awaiting WHERE user_id = $1", user_id
    ):
        return
    with suppress(RefusalError):
        await services.throttle.count(f"catch-up:{user_id}", 2, timedelta(seconds=_BRIEF_SECONDS))
        async with deadline(_BRIEF_SECONDS):
            await _catch_up(services.pool, services.stripe, user_id)


async def _accounts(pool: Pool, query: str) -> AsyncIterator[UUID]:
    last_seen = UUID(int=0)
    while rows := await pool.fetch(
        f"SELECT DISTINCT user_id FROM ({query}) AS found WHERE user_id > $1 ORDER BY 1 LIMIT $2",
        last_seen,
        _ACCOUNTS_PER_PAGE,
    ):
        for (last_seen,) in rows:
            yield last_seen


async def _catch_up_all(pool: Pool, stripe: StripeGateway | None, query: str) -> None:
    async for user_id in _accounts(pool, query):
        try:
            await _catch_up(pool, stripe, user_id)
        except RefusalError:
            logger.exception("Stripe could not be asked about a plan")


async def end_lapsed_plans(pool: Pool, stripe: StripeGateway | None) -> None:
    await _catch_up_all(pool, stripe, _DUE)


async def find_payments(pool: Pool, stripe: StripeGateway | None) -> None:
    if stripe is not None:
        await _catch_up_all(pool, stripe, _AWAITING_PAYMENT)
