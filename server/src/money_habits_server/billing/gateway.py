"""Every call to Stripe. Its library takes a second to import, so it loads only when set up."""

import asyncio
import math
import time
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import TYPE_CHECKING
from uuid import UUID

from money_habits_server.billing.plans import Subscription
from money_habits_server.billing.schemas import Period
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.settings import Settings

if TYPE_CHECKING:
    import stripe
    from stripe.params.checkout import SessionCreateParamsSubscriptionData

OWNER_KEY = "money_habits_user_id"
_FINAL_STATES = ("canceled", "incomplete_expired")
# Stripe wants 48 hours before a first charge that is put off.
_SHORTEST_FREE_START = timedelta(hours=49)
# Shorter than the app waits for a reply, so that it can tell a slow Stripe from being offline.
_SECONDS_PER_REQUEST = 10


@dataclass(frozen=True, slots=True)
class SubscriptionNews:
    user_id: UUID
    subscription_id: str


@asynccontextmanager
async def deadline(seconds: float = _SECONDS_PER_REQUEST) -> AsyncIterator[None]:
    """Bounds all of one request's calls to Stripe together."""
    limit = asyncio.timeout(seconds)
    try:
        async with limit:
            yield
    except TimeoutError as error:
        if limit.expired():
            raise RefusalError(ErrorCode.PAYMENT_PROVIDER_UNAVAILABLE) from error
        raise


@contextmanager
def _calling_stripe(*, may_be_gone: bool = False) -> Iterator[None]:
    import stripe

    try:
        yield
    except stripe.StripeError as error:
        # What was made with test keys is unknown to live ones, and must block nothing.
        if may_be_gone and error.code == "resource_missing":
            return
        raise RefusalError(ErrorCode.PAYMENT_PROVIDER_UNAVAILABLE) from error


def _to_subscription(user_id: UUID, remote: "stripe.Subscription") -> Subscription:
    item = remote["items"].data[0]
    # A subscription is `active` while a delayed payment is under way, and also after it has failed.
    invoice = remote.latest_invoice
    invoice_status = None if invoice is None or isinstance(invoice, str) else invoice.status
    is_active = remote.status == "active"
    is_paid = remote.status == "trialing" or (is_active and invoice_status == "paid")
    # An unpaid period gives no access. Only a renewal that is being retried keeps its grace.
    ends_at = item.current_period_end if is_paid else min(item.current_period_start, time.time())
    is_running = remote.status in ("trialing", "active", "past_due")
    stops_at = remote.cancel_at
    stops_this_period = remote.cancel_at_period_end or (stops_at or ends_at + 1) <= ends_at
    return Subscription(
        user_id=user_id,
        id=remote.id,
        source="stripe",
        period="yearly" if item.price.recurring.interval == "year" else "monthly",
        starts_at=datetime.fromtimestamp(remote.start_date, UTC),
        ends_at=datetime.fromtimestamp(min(ends_at, stops_at or ends_at), UTC),
        cancelled=stops_this_period or not is_running,
        is_being_paid=is_active and invoice_status in ("draft", "open"),
    )


class StripeGateway:
    def __init__(self, settings: Settings, secret_key: str, webhook_secret: str) -> None:
        import stripe

        self._settings = settings
        self._webhook_secret = webhook_secret
        self._client = stripe.StripeClient(
            secret_key,
            base_addresses={"api": settings.stripe_api_url} if settings.stripe_api_url else None,
            http_client=stripe.HTTPXClient(timeout=10),
            max_network_retries=1,
        )

    def read_webhook(self, payload: bytes, signature: str) -> SubscriptionNews | None:
        """Says which subscription a signed event is about, if it is one of this server's."""
        import stripe

        try:
            event = self._client.construct_event(payload, signature, self._webhook_secret)
        except (stripe.SignatureVerificationError, ValueError):
            raise RefusalError(ErrorCode.INVALID_SIGNATURE) from None
        subject = event.to_dict()["data"]["object"]
        if subject["object"] == "invoice":
            # A delayed payment changes only its invoice, which repeats the subscription's metadata.
            subject = (subject.get("parent") or {}).get("subscription_details") or {}
        is_subscription = subject.get("object") == "subscription"
        subscription_id = subject.get("id" if is_subscription else "subscription")
        owner = (subject.get("metadata") or {}).get(OWNER_KEY)
        if owner is None or subscription_id is None:
            return None
        return SubscriptionNews(UUID(owner), subscription_id)

    async def open_checkout(
        self, user_id: UUID, period: Period, free_until: datetime | None
    ) -> tuple[str, str]:
        """Returns the checkout's id and address. The price charged is the price shown."""
        settings = self._settings
        is_yearly = period == "yearly"
        owner = {OWNER_KEY: str(user_id)}
        subscription: SessionCreateParamsSubscriptionData = {"metadata": owner}
        if free_until is not None:
            first_charge = max(free_until, datetime.now(UTC) + _SHORTEST_FREE_START)
            subscription["trial_end"] = math.ceil(first_charge.timestamp())
        with _calling_stripe():
            session = await self._client.v1.checkout.sessions.create_async(
                {
                    "mode": "subscription",
                    "success_url": settings.page_after_checkout,
                    "cancel_url": settings.page_after_checkout,
                    "metadata": owner,
                    "subscription_data": subscription,
                    "line_items": [
                        {
                            "quantity": 1,
                            "price_data": {
                                "currency": settings.price_currency.lower(),
                                "unit_amount": (
                                    settings.price_yearly if is_yearly else settings.price_monthly
                                ),
                                "recurring": {"interval": "year" if is_yearly else "month"},
                                "product_data": {"name": "Money Habits Pro"},
                            },
                        }
                    ],
                }
            )
        if session.url is None:
            raise RefusalError(ErrorCode.PAYMENT_PROVIDER_UNAVAILABLE)
        return session.id, session.url

    async def read_checkout(self, checkout_id: str) -> tuple[bool, str | None]:
        """Whether it can still be paid, and the id of the subscription that it bought."""
        with _calling_stripe(may_be_gone=True):
            session = await self._client.v1.checkout.sessions.retrieve_async(checkout_id)
            bought = session.subscription
            return session.status == "open", bought if isinstance(bought, str) else None
        return False, None

    async def expire_checkout(self, checkout_id: str) -> None:
        with _calling_stripe(may_be_gone=True):
            await self._client.v1.checkout.sessions.expire_async(checkout_id)

    async def fetch_subscription(self, user_id: UUID, subscription_id: str) -> Subscription | None:
        """None if Stripe does not know it."""
        with _calling_stripe(may_be_gone=True):
            remote = await self._client.v1.subscriptions.retrieve_async(
                subscription_id, {"expand": ["latest_invoice"]}
            )
            return _to_subscription(user_id, remote)
        return None

    async def set_renewal(self, subscription_id: str, *, renews: bool) -> None:
        with _calling_stripe(may_be_gone=True):
            await self._client.v1.subscriptions.update_async(
                subscription_id, {"cancel_at_period_end": not renews}
            )

    async def cancel_now(self, subscription_id: str) -> None:
        subscriptions = self._client.v1.subscriptions
        with _calling_stripe(may_be_gone=True):
            remote = await subscriptions.retrieve_async(subscription_id)
            if remote.status not in _FINAL_STATES:
                await subscriptions.cancel_async(subscription_id)


def open_gateway(settings: Settings) -> StripeGateway | None:
    if settings.stripe_secret_key is None or settings.stripe_webhook_secret is None:
        return None
    return StripeGateway(
        settings,
        settings.stripe_secret_key.get_secret_value(),
        settings.stripe_webhook_secret.get_secret_value(),
    )
