from datetime import datetime, timedelta
from functools import partial

import pytest
from fake_stripe import signed_event
from harness import APP_ORIGIN, at_once, refusal, run_command

from money_habits_server import jobs

pytestmark = pytest.mark.usefixtures("confirmed")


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
        UPDATE subscriptions SET ends_at = now() - interval '{ago}', starts_at = '2020-01-01';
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
    assert not ana.call("POST", "/billing/resume")["cancelled"]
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


def test_only_a_signed_webhook_activates_a_checkout(api, ana, stripe, database):
    checkout = open_checkout(ana, stripe, period="yearly")
    offer = api.get("/billing/offer").json()
    assert stripe.forms[checkout["id"]]["line_items[0][price_data][unit_amount]"] == str(
        offer["yearlyPrice"]
    )
    assert ana.email not in str(stripe.forms[checkout["id"]])
    stripe.pay(checkout)
    assert refusal(notify(api, checkout, secret="whsec_other")) == "invalid_signature"
    assert refusal(notify(api, checkout, age=3600)) == "invalid_signature"
    assert refusal(api.post("/billing/stripe-webhook", json=checkout)) == "invalid_signature"
    assert ana.refusal("PUT", "/me/handle", {"handle": "Ana", "plan": "pro"}) == "invalid_request"
    assert database.value("SELECT plan FROM profiles") == "free"
    assert notify(api, checkout).status_code == 204
    assert database.value("SELECT plan FROM profiles") == "pro"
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
    subscription["status"] = "canceled"
    end_periods(database, "1 second")
    assert plan(ana)["name"] == "free"
    assert ana.refusal("POST", "/billing/resume") == "nothing_to_resume"


def test_a_payment_whose_webhook_was_lost_is_found_by_a_look_or_by_the_job(
    ana, ben, stripe, database
):
    checkout = open_checkout(ana, stripe)
    assert (plan(ana)["name"], checkout["status"]) == ("free", "open")
    stripe.pay(checkout)
    stripe.pay(open_checkout(ben, stripe))
    assert ana.get("/billing/plan")["name"] == "pro"
    jobs.find_payments()
    assert database.rows("SELECT plan, stripe_checkout_id FROM profiles") == [("pro", None)] * 2


@pytest.mark.parametrize(("days_left", "free_days"), [(6.5, 6), (0.5, 2)])
def test_buying_during_the_trial_loses_no_day_and_a_cancellation_can_be_taken_back(
    ana, stripe, database, days_left, free_days
):
    ana.call("POST", "/billing/trial")
    end_periods(database, f"{-days_left} days")
    subscription = subscribe(ana, stripe)
    assert (plan(ana)["name"], time_left(plan(ana)).days) == ("pro", free_days)
    cancelled = ana.call("POST", "/billing/cancel")
    assert (cancelled["cancelled"], time_left(cancelled).days) == (True, free_days)
    resumed = ana.call("POST", "/billing/resume")
    assert (resumed["renews"], subscription["cancel_at_period_end"]) == (True, False)


def test_a_renewal_keeps_pro_while_its_invoice_is_drafted_and_extends_it_once_paid(
    api, ana, stripe
):
    subscription = subscribe(ana, stripe)
    stripe.renew(subscription, days_ago=0.01, invoice_status="draft")
    notify(api, subscription).raise_for_status()
    assert (plan(ana)["name"], time_left(plan(ana)).days) == ("pro", -1)
    stripe.invoice_of(subscription)["status"] = "paid"
    jobs.find_payments()
    assert (plan(ana)["renews"], time_left(plan(ana)).days) == (True, 29)


@pytest.mark.parametrize(("outcome", "name"), [("paid", "pro"), ("void", "free")])
def test_a_delayed_payment_gives_pro_only_once_it_has_arrived(api, ana, stripe, outcome, name):
    subscription = stripe.pay(open_checkout(ana, stripe), invoice_status="open")
    notify(api, subscription).raise_for_status()
    assert (plan(ana)["name"], plan(ana)["renewalUnpaid"]) == ("free", True)
    assert ana.refusal("POST", "/billing/checkout", {"period": "monthly"}) == "payment_pending"
    stripe.invoice_of(subscription)["status"] = outcome
    notify(api, {"object": "invoice", "parent": {"subscription_details": about(subscription)}})
    assert (subscription["status"], plan(ana)["name"]) == ("active", name)
    assert ana.send("POST", "/billing/checkout", {"period": "monthly"}).is_success == (
        name == "free"
    )


def about(subscription):
    return {"subscription": subscription["id"], "metadata": subscription["metadata"]}


def test_a_subscription_that_stripe_no_longer_knows_runs_out_and_blocks_nothing(
    api, ana, ben, stripe, database
):
    subscription = subscribe(ana, stripe)
    subscribe(ben, stripe)
    stripe.objects.clear()
    assert ana.call("POST", "/billing/cancel")["name"] == "pro"
    assert ana.refusal("POST", "/billing/resume") == "nothing_to_resume"
    assert notify(api, subscription).status_code == 204
    end_periods(database, "1 hour")
    jobs.end_lapsed_plans()
    assert database.rows("SELECT plan FROM profiles") == [("free",)] * 2
    assert open_checkout(ben, stripe)["status"] == "open"


def test_a_stripe_that_hangs_is_blamed_before_the_app_stops_waiting(ana, stripe):
    open_checkout(ana, stripe)
    stripe.hangs = True
    try:
        assert plan(ana)["name"] == "free"
        form = {"period": "monthly"}
        reply = ana.api.post("/billing/checkout", json=form, headers=ana.headers, timeout=15)
    finally:
        stripe.hangs = False
    assert refusal(reply) == "payment_provider_unavailable"


def test_the_job_finds_a_renewal_whose_webhook_was_lost(ana, ben, stripe, database):
    subscribe(ana, stripe)
    failed = subscribe(ben, stripe)
    stripe.renew(failed, days_ago=2, status="past_due", invoice_status="open")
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
    stripe.renew(failed, days_ago=days_overdue, status="past_due", invoice_status="open")
    notify(api, failed).raise_for_status()
    assert (plan(ana)["name"], plan(ana)["renewalUnpaid"]) == (name, name == "free")
    cancelled = ana.call("POST", "/billing/cancel")
    assert (failed["status"], cancelled["renewalUnpaid"]) == ("canceled", False)


def test_two_checkouts_cannot_both_be_paid(ana, stripe):
    first = open_checkout(ana, stripe)
    second = open_checkout(ana, stripe)
    assert first["status"] == "expired"
    assert stripe.forms[second["id"]]["success_url"] == f"{APP_ORIGIN}/checkout-done.html"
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
