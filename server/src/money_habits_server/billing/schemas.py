from typing import Annotated, Literal

from msgspec import Meta

from money_habits_server.wire import Body, Instant, StrictBody

Period = Literal["monthly", "yearly"]
Source = Literal["trial", "stripe", "operator"]


class Plan(Body):
    name: Literal["free", "trial", "pro"]
    source: Source | None
    period: Period | None
    ends_at: Annotated[Instant, Meta(description="When the plan ends or renews.")] | None
    renews: bool
    cancelled: bool
    renewal_unpaid: Annotated[
        bool, Meta(description="Access has ended, but Stripe may still collect. Can be cancelled.")
    ]
    trial_available: bool
    trial_ends_at: Instant | None
    server_time: Instant


class Offer(Body):
    currency: str
    monthly_price: Annotated[int, Meta(description="In minor units.")]
    yearly_price: Annotated[int, Meta(description="In minor units.")]
    trial_days: int
    purchase_available: bool


class CheckoutRequest(StrictBody):
    period: Period


class Checkout(Body):
    url: str
