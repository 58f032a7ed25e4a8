from datetime import timedelta

from litestar import get, post
from litestar.params import JSONBody

from money_habits_server.access import Call
from money_habits_server.accounts.addresses import require_confirmed
from money_habits_server.billing import plans, purchases
from money_habits_server.billing.catch_up import catch_up_briefly
from money_habits_server.billing.gateway import StripeGateway
from money_habits_server.billing.schemas import Checkout, CheckoutRequest, Offer, Plan
from money_habits_server.errors import ErrorCode, RefusalError

CHECKOUTS_PER_HOUR = 20


def _require_stripe(request: Call) -> StripeGateway:
    if request.services.stripe is None:
        raise RefusalError(ErrorCode.PURCHASE_NOT_SET_UP)
    return request.services.stripe


@get("/billing/offer", operation_id="getOffer")
async def get_offer(request: Call) -> Offer:
    settings = request.services.settings
    return Offer(
        currency=settings.price_currency,
        monthly_price=settings.price_monthly,
        yearly_price=settings.price_yearly,
        trial_days=plans.TRIAL_DAYS,
        purchase_available=request.services.stripe is not None,
    )


@post("/billing/stripe-webhook", operation_id="receiveStripeEvent", status_code=204)
async def receive_stripe_event(request: Call) -> None:
    """For Stripe alone. Refusals: invalid_signature, purchase_not_set_up."""
    stripe = _require_stripe(request)
    news = stripe.read_webhook(await request.body(), request.headers.get("stripe-signature", ""))
    if news is not None:
        await purchases.apply_news(request.pool, stripe, news)


@get("/billing/plan", operation_id="getPlan")
async def get_plan(request: Call) -> Plan:
    await catch_up_briefly(request.services, request.user.id)
    return await plans.read_plan(request.pool, request.user.id)


@post("/billing/trial", operation_id="startTrial", status_code=200)
async def start_trial(request: Call) -> Plan:
    """Refusals: email_not_confirmed, trial_already_used, already_subscribed."""
    await require_confirmed(request.services, request.user.id)
    return await plans.start_trial(request.pool, request.user.id)


@post("/billing/checkout", operation_id="startCheckout", status_code=200)
async def start_checkout(request: Call, data: JSONBody[CheckoutRequest]) -> Checkout:
    """During a trial, the first charge waits for its end.

    Refusals: purchase_not_set_up, already_subscribed, payment_pending,
    payment_provider_unavailable.
    """
    stripe = _require_stripe(request)
    services = request.services
    user_id = request.user.id
    await services.throttle.count(f"checkout:{user_id}", CHECKOUTS_PER_HOUR, timedelta(hours=1))
    return await purchases.start_checkout(services.pool, stripe, user_id, data)


@post("/billing/cancel", operation_id="cancelPlan", status_code=200)
async def cancel_plan(request: Call) -> Plan:
    """Access stays until endsAt. Refusals: nothing_to_cancel, payment_provider_unavailable."""
    return await purchases.cancel_plan(request.pool, request.services.stripe, request.user.id)


@post("/billing/resume", operation_id="resumePlan", status_code=200)
async def resume_plan(request: Call) -> Plan:
    """Takes a cancellation back. Refusals: nothing_to_resume, payment_provider_unavailable."""
    return await purchases.resume_plan(request.pool, request.services.stripe, request.user.id)


public_routes = [get_offer, receive_stripe_event]
routes = [get_plan, start_trial, start_checkout, cancel_plan, resume_plan]
