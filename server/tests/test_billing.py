import time
from datetime import datetime, timedelta
from functools import partial

import pytest
from harness import APP_ORIGIN, at_once, refusal, run_command
from outside import DAY, signed_event

from money_habits_server import jobs


@pytest.fixture
def stripe(outside, _start_afresh):
    return outside.stripe


def plan(person):
    return person.get("/me")["plan"]


def time_left(plan):
    return datetime.fromisoformat(plan["endsAt"]) - datetime.fromisoformat(plan["serverTime"])


def notify(api, subject, **options):
    return api.post("/billing/stripe-webhook", **signed_event(subject, **options))


def open_checkout(person, stripe, **form):
    reply = person.call("POST", "/billing/checkout", {"period": "monthly"} | form)
    return stripe.checkout_at(reply["url"])


def subscribe(person, stripe):
    subscription = stripe.pay(open_checkout(person, stripe))
    notify(person.api, subscription).raise_for_status()
    return subscription


def end_periods(database, ago):
    database.execute(
        f"""
        UPDATE subscriptions SET ends_at = now() - interval '{ago}';
        UPDATE profiles SET plan_ends_at = now() - interval '{ago}' WHERE plan <> 'free'
        """
    )


def test_the_trial_is_granted_once_across_processes(apis, ana):
    replies = at_once([partial(ana.send, "POST", "/billing/trial", api=api) for api in apis * 5])
    (granted,) = [reply.json() for reply in replies if reply.is_success]
    assert {refusal(reply) for reply in replies if reply.is_error} == {"trial_already_used"}
    assert granted["name"] == "trial"
    # The reply is dated after the commit, a moment into the trial.
    assert timedelta(days=7, seconds=-30) < time_left(granted) <= timedelta(days=7)
    assert granted["trialEndsAt"] == granted["endsAt"]


def test_a_cancelled_trial_runs_to_its_end_and_cannot_be_had_again(ana, database):
    assert ana.refusal("POST", "/billing/cancel") == "nothing_to_cancel"
    ana.call("POST", "/billing/trial")
    cancelled = ana.call("POST", "/billing/cancel")
    assert (cancelled["name"], cancelled["cancelled"]) == ("trial", True)
    jobs.end_lapsed_plans()
    assert database.value("SELECT plan FROM profiles") == "trial"
    end_periods(database, "1 second")
    assert plan(ana)["name"] == "free"
    jobs.end_lapsed_plans()
    assert database.value("SELECT plan FROM profiles") == "free"
    assert ana.refusal("POST", "/billing/trial") == "trial_already_used"


def test_the_operator_grants_and_ends_pro(ana):
    ana.call("POST", "/billing/trial")
    assert run_command("grant", "ANA@example.com", "yearly").stdout.startswith("The plan is pro")
    assert (plan(ana)["source"], time_left(plan(ana)).days // 10) == ("operator", 36)
    run_command("grant", "@ana", "--days", "0")
    assert plan(ana)["name"] == "trial"
    missing = run_command("grant", "nobody")
    assert (missing.returncode, "No account" in missing.stderr) == (1, True)


def test_only_a_signed_webhook_activates_a_checkout(api, ana, stripe):
    checkout = open_checkout(ana, stripe, period="yearly")
    offer = api.get("/billing/offer").json()
    assert checkout["form"]["line_items[0][price_data][unit_amount]"] == str(offer["yearlyPrice"])
    assert ana.email not in str(checkout["form"])
    stripe.pay(checkout)
    assert refusal(notify(api, checkout, secret="whsec_other")) == "invalid_signature"
    assert refusal(notify(api, checkout, age=3600)) == "invalid_signature"
    assert refusal(api.post("/billing/stripe-webhook", json=checkout)) == "invalid_signature"
    assert ana.refusal("PUT", "/me/handle", {"handle": "Ana", "plan": "pro"}) == "invalid_request"
    assert plan(ana)["name"] == "free"
    assert notify(api, checkout).status_code == 204
    assert [plan(ana)[key] for key in ("name", "period", "renews")] == ["pro", "yearly", True]
    assert ana.refusal("POST", "/billing/checkout", {"period": "monthly"}) == "already_subscribed"


def test_repeated_and_late_events_cannot_bring_back_an_ended_plan(apis, ana, stripe):
    subscription = subscribe(ana, stripe)
    while_active = dict(subscription)
    subscription["status"] = "canceled"
    for api, subject in zip(apis * 2, [subscription, while_active] * 2, strict=True):
        assert notify(api, subject).status_code == 204
        assert plan(ana)["name"] == "free"


@pytest.mark.parametrize("status", ["incomplete", "incomplete_expired", "unpaid", "paused"])
def test_an_unpaid_subscription_gives_nothing(api, ana, stripe, status):
    subscription = stripe.pay(open_checkout(ana, stripe))
    subscription["status"] = status
    subscription["items"]["data"][0]["current_period_start"] += 60
    notify(api, subscription).raise_for_status()
    assert plan(ana)["name"] == "free"


def test_events_about_other_things_are_acknowledged(api):
    for subject in (
        {"object": "invoice"},
        {"object": "subscription", "id": "sub_1", "metadata": {}},
    ):
        assert notify(api, subject).status_code == 204


def test_cancelling_keeps_access_to_the_end_of_the_period(ana, stripe, database):
    subscription = subscribe(ana, stripe)
    cancelled = ana.call("POST", "/billing/cancel")
    assert (cancelled["name"], cancelled["renews"], time_left(cancelled).days) == ("pro", False, 29)
    assert subscription["cancel_at_period_end"]
    end_periods(database, "1 second")
    assert plan(ana)["name"] == "free"


def test_the_job_finds_a_renewal_whose_webhook_was_lost(ana, ben, stripe, database):
    subscribe(ana, stripe)
    failed = subscribe(ben, stripe)
    failed["status"] = "past_due"
    failed["items"]["data"][0]["current_period_start"] = int(time.time()) - 2 * DAY
    end_periods(database, "1 hour")
    assert plan(ana)["name"] == "pro"
    end_periods(database, "2 days")
    jobs.end_lapsed_plans()
    assert (plan(ana)["name"], plan(ben)["name"]) == ("pro", "free")
    open_checkout(ben, stripe)
    assert failed["status"] == "canceled"


@pytest.mark.parametrize(("days_overdue", "name"), [(0.5, "pro"), (2, "free")])
def test_cancelling_stops_the_retries_of_a_failed_renewal(api, ana, stripe, days_overdue, name):
    failed = subscribe(ana, stripe)
    failed["status"] = "past_due"
    failed["items"]["data"][0]["current_period_start"] = int(time.time() - days_overdue * DAY)
    notify(api, failed).raise_for_status()
    assert (plan(ana)["name"], plan(ana)["renewalUnpaid"]) == (name, name == "free")
    cancelled = ana.call("POST", "/billing/cancel")
    assert (failed["status"], cancelled["renewalUnpaid"]) == ("canceled", False)


def test_two_checkouts_cannot_both_be_paid(ana, stripe):
    first = open_checkout(ana, stripe)
    second = open_checkout(ana, stripe)
    assert first["status"] == "expired"
    assert second["form"]["success_url"] == f"{APP_ORIGIN}/checkout-done.html"
    stripe.pay(second)
    assert ana.refusal("POST", "/billing/checkout", {"period": "monthly"}) == "already_subscribed"
    assert plan(ana)["name"] == "pro"


def test_deleting_the_account_stops_its_payments_first(api, ana, ben, stripe):
    subscription = stripe.pay(open_checkout(ana, stripe))
    unpaid = open_checkout(ben, stripe)
    stripe.is_down = True
    assert ana.refusal("DELETE", "/me") == "payment_provider_unavailable"
    stripe.is_down = False
    ana.call("DELETE", "/me")
    ben.call("DELETE", "/me")
    assert (subscription["status"], unpaid["status"]) == ("canceled", "expired")
    assert notify(api, subscription).status_code == 204


def test_an_account_whose_payments_stripe_no_longer_knows_can_be_deleted(ana, stripe):
    subscribe(ana, stripe)
    stripe.objects.clear()
    assert ana.send("DELETE", "/me").status_code == 204
