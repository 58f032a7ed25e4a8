"""Every call to Stripe. Its library takes a second to import, so it loads only when set up."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TYPE_CHECKING
from uuid import UUID

from money_habits_server.billing.plans import Subscription
from money_habits_server.billing.schemas import Period
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.settings import Settings

if TYPE_CHECKING:
    import stripe

OWNER_KEY = "money_habits_user_id"
_PAID_STATES = ("active", "trialing")
_FINAL_STATES = ("canceled", "incomplete_expired")


@dataclass(frozen=True, slots=True)
class SubscriptionNews:
    user_id: UUID
    subscription_id: str


@contextmanager
def _calling_stripe(*, may_be_gone: bool = False) -> Iterator[None]:
    import stripe

    try:
        yield
    except stripe.StripeError as error:
        # What was made with test keys is unknown to live ones, and must not block a deletion.
        if may_be_gone and error.code == "resource_missing":
            return
        raise RefusalError(ErrorCode.PAYMENT_PROVIDER_UNAVAILABLE) from error


def _to_subscription(user_id: UUID, remote: "stripe.Subscription") -> Subscription:
    item = remote["items"].data[0]
    is_paid = remote.status in _PAID_STATES
    # An unpaid period gives no access. Only a renewal that is being retried keeps its grace.
    ends_at = item.current_period_end if is_paid else min(item.current_period_start, time.time())
    is_running = is_paid or remote.status == "past_due"
    stops_at = remote.cancel_at
    stops_this_period = remote.cancel_at_period_end or (stops_at or ends_at + 1) <= ends_at
    return Subscription(
        user_id=user_id,
        id=remote.id,
        source="stripe",
        period="yearly" if item.price.recurring.interval == "year" else "monthly",
        starts_at=datetime.fromtimestamp(item.current_period_start, UTC),
        ends_at=datetime.fromtimestamp(min(ends_at, stops_at or ends_at), UTC),
        cancelled=stops_this_period or not is_running,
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
        id_field = {"subscription": "id", "checkout.session": "subscription"}.get(subject["object"])
        owner = (subject.get("metadata") or {}).get(OWNER_KEY)
        if id_field is None or owner is None or subject.get(id_field) is None:
            return None
        return SubscriptionNews(UUID(owner), subject[id_field])

    async def open_checkout(self, user_id: UUID, period: Period) -> tuple[str, str]:
        """Returns the checkout's id and address. The price charged is the price shown."""
        settings = self._settings
        is_yearly = period == "yearly"
        owner = {OWNER_KEY: str(user_id)}
        with _calling_stripe():
            session = await self._client.v1.checkout.sessions.create_async(
                {
                    "mode": "subscription",
                    "success_url": settings.page_after_checkout,
                    "cancel_url": settings.page_after_checkout,
                    "metadata": owner,
                    "subscription_data": {"metadata": owner},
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

    async def close_checkout(self, checkout_id: str) -> str | None:
        """Stops a checkout from being paid. If it already was, returns its subscription's id."""
        sessions = self._client.v1.checkout.sessions
        subscription = None
        with _calling_stripe(may_be_gone=True):
            session = await sessions.retrieve_async(checkout_id)
            subscription = session.subscription
            if session.status == "open":
                await sessions.expire_async(checkout_id)
        return subscription if isinstance(subscription, str) else None

    async def fetch_subscription(self, user_id: UUID, subscription_id: str) -> Subscription:
        with _calling_stripe():
            remote = await self._client.v1.subscriptions.retrieve_async(subscription_id)
        return _to_subscription(user_id, remote)

    async def stop_renewing(self, user_id: UUID, subscription_id: str) -> Subscription:
        with _calling_stripe():
            remote = await self._client.v1.subscriptions.update_async(
                subscription_id, {"cancel_at_period_end": True}
            )
        return _to_subscription(user_id, remote)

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
