"""What an operator relies on: settings, health, limits and logs."""

import os

import pytest
from harness import (
    APP_ORIGIN,
    PASSWORD,
    Person,
    free_port,
    refusal,
    run_command,
    running,
    serving,
    wait_for,
    wait_until,
)
from outside import Relay


def test_there_is_no_default_secret_and_a_weak_one_is_not_echoed():
    for secret in ("", "hunter2"):
        run = run_command("serve", SECRET=secret)
        assert (run.returncode, "MONEY_HABITS_SECRET" in run.stderr) == (1, True)
        assert "hunter2" not in run.stderr


def test_half_of_stripes_settings_are_refused():
    run = run_command("serve", STRIPE_WEBHOOK_SECRET="")
    assert (run.returncode, "set all or none" in run.stderr) == (1, True)
    run = run_command("serve", APP_ORIGINS="")
    assert (run.returncode, "STRIPE_RETURN_URL" in run.stderr) == (1, True)


@pytest.fixture(scope="module")
def plain_api(database, log_file):
    """No Stripe and no mail, low limits, and this machine as its proxy."""
    unset = ["STRIPE_SECRET_KEY", "STRIPE_WEBHOOK_SECRET", "SMTP_HOST"]
    with serving(
        log_file,
        **dict.fromkeys([*unset, "MAIL_FROM"], ""),
        REQUESTS_PER_MINUTE="20",
        ADDRESS_ATTEMPTS_PER_HOUR="3",
        TRUSTED_PROXIES="127.0.0.1",
        PRICE_MONTHLY="250",
    ) as api:
        yield wait_for(api)


def test_without_keys_the_trial_works_and_purchase_is_not_set_up(plain_api):
    ana = Person(plain_api, "Ana")
    offer = ana.get("/billing/offer")
    assert (offer["purchaseAvailable"], offer["monthlyPrice"]) == (False, 250)
    assert ana.refusal("POST", "/billing/checkout", {"period": "yearly"}) == "purchase_not_set_up"
    assert ana.refusal("POST", "/billing/stripe-webhook") == "purchase_not_set_up"
    assert ana.call("POST", "/billing/trial")["name"] == "trial"
    reset = {"email": ana.email, "language": "en"}
    assert ana.refusal("POST", "/auth/password-reset", reset) == "mail_not_set_up"
    move = {"email": "new@example.com", "currentPassword": PASSWORD, "language": "en"}
    assert ana.call("PUT", "/me/email", move) == {"awaitsCode": False}
    assert ana.get("/me")["email"] == "new@example.com"


def test_each_account_has_a_ceiling_on_requests(plain_api, ana, ben):
    # One more than two windows allow, in case the minute turns meanwhile.
    statuses = [ana.send("GET", "/me", api=plain_api).status_code for _ in range(41)]
    assert (set(statuses[:20]), 429 in statuses) == ({200}, True)
    assert ben.send("GET", "/me", api=plain_api).is_success


def guess(api, forwarded_for):
    form = {"email": "ana@example.com", "password": "wrong"}
    return refusal(api.post("/auth/sign-in", json=form, headers={"X-Forwarded-For": forwarded_for}))


def test_a_forwarded_address_counts_only_from_a_trusted_proxy(api, plain_api):
    assert [guess(plain_api, "192.0.2.1") for _ in range(4)][2:] == [
        "invalid_credentials",
        "rate_limited",
    ]
    assert guess(plain_api, "192.0.2.2") == "invalid_credentials"
    assert [guess(api, f"192.0.2.{index}") for index in range(11)][-1] == "rate_limited"


def test_oversized_and_deeply_nested_bodies_are_refused(api):
    assert refusal(api.post("/auth/sign-in", content=b" " * 600_000)) == "too_large"
    for content in (
        b"[" * 100_000,
        b'{"email":' + b"[" * 100_000,
        b'{"email":"\xff"}',
        b"",
        b"null",
    ):
        assert refusal(api.post("/auth/sign-in", content=content)) == "invalid_request"


def test_only_the_apps_origins_may_call_from_a_browser(api):
    def preflight(origin):
        headers = {
            "Origin": origin,
            "Access-Control-Request-Method": "PUT",
            "Access-Control-Request-Headers": "authorization,content-type",
        }
        return api.options("/vault", headers=headers)

    assert preflight(APP_ORIGIN).headers["Access-Control-Allow-Origin"] == APP_ORIGIN
    assert "Access-Control-Allow-Origin" not in preflight("https://other.example.com").headers
    refused = api.get("/vault", headers={"Origin": APP_ORIGIN})
    assert refused.headers["Access-Control-Allow-Origin"] == APP_ORIGIN
    assert "Vault-Head" in refused.headers["Access-Control-Expose-Headers"]


def test_health_tells_a_live_process_from_a_working_one(api, log_file):
    assert api.get("/health").json() == {"status": "ok", "worker": "down"}
    with serving(log_file, DATABASE_URL=f"postgresql://app@127.0.0.1:{free_port()}/app") as cut_off:
        response = wait_for(cut_off).get("/health")
    assert (response.status_code, refusal(response)) == (503, "unavailable")


def test_right_passwords_during_a_database_outage_lock_nobody_out(ana, log_file):
    postgres = Relay(os.environ["MONEY_HABITS_DATABASE_URL"])
    postgres.cut()
    with serving(log_file, DATABASE_URL=postgres.url) as api:
        ana.api = wait_for(api)
        assert {refusal(ana.sign_in()) for _ in range(12)} == {"unavailable"}
        postgres.is_up = True
        assert ana.sign_in().is_success


def test_the_worker_carries_on_after_redis_drops_during_a_job(api, database, redis, tmp_path):
    def open_weeks():
        return database.value("SELECT count(*) FROM league_memberships WHERE result_rank IS NULL")

    relay, log = Relay(os.environ["MONEY_HABITS_REDIS_URL"]), tmp_path / "worker.log"
    database.seat_members(3)
    with running(log, "worker", REDIS_URL=relay.url) as worker:
        with database.holding("SELECT FROM league_memberships FOR UPDATE"):
            wait_until(lambda: database.value("SELECT count(*) FROM pg_locks WHERE NOT granted"))
            relay.cut()
        wait_until(lambda: "The worker could not reach Redis" in log.read_text())
        redis.flushdb()
        assert api.get("/health").json()["worker"] == "down"
        database.seat_members(3, tier=8)
        relay.is_up = True
        wait_until(lambda: open_weeks() == 0)
        assert (worker.poll(), api.get("/health").json()["worker"]) == (None, "ok")


def test_logs_name_nobody_even_when_a_query_fails(ana, ben, database, log_file):
    ana.refusal("POST", f"/friends/{ben.id}/nudge")
    ana.refusal("GET", f"/people?handle={'marker' * 20}")
    database.execute("ALTER TABLE profiles ADD CONSTRAINT broken CHECK (handle <> 'marker')")
    try:
        assert ana.refusal("PUT", "/me/handle", {"handle": "marker"}) == "internal_error"
    finally:
        database.execute("ALTER TABLE profiles DROP CONSTRAINT broken")
    logs = log_file.read_text()
    assert "CheckViolationError" in logs
    for private in ("marker", "@example.com", str(ana.id), str(ben.id), "eyJ", "192.0.2."):
        assert private not in logs
