import re
from functools import partial
from uuid import uuid4

import pytest
from harness import PASSWORD, Person, at_once, refusal, xp_event

from money_habits_server import jobs


def refresh(api, token):
    return api.post("/auth/refresh", json={"refreshToken": token})


@pytest.mark.parametrize(
    ("change", "code", "field"),
    [
        ({"email": " ANA@Example.com "}, "email_taken", "email"),
        ({"handle": "aNA"}, "handle_taken", "handle"),
        ({"handle": "Ana\n"}, "handle_taken", "handle"),
        ({"email": "ana at example"}, "invalid_email", "email"),
        ({"email": "a@example.com\r\nBcc: b@example.com"}, "invalid_email", "email"),
        ({"handle": "a b c"}, "invalid_request", "handle"),
        ({"password": "short"}, "invalid_request", "password"),
    ],
)
def test_sign_up_names_the_field_at_fault_and_saves_nothing(
    api, ana, database, change, code, field
):
    form = {"email": "new@example.com", "password": PASSWORD, "handle": "new"} | change
    assert api.post("/auth/sign-up", json=form).json() == {"code": code, "field": field}
    assert database.value("SELECT count(*) FROM users") == 1


def test_sign_in_ignores_the_case_of_the_address_and_hides_which_part_was_wrong(api, ana, database):
    session = api.post("/auth/sign-in", json={"email": "ANA@example.com ", "password": PASSWORD})
    assert session.json()["profile"]["handle"] == "Ana"
    unknown = api.post("/auth/sign-in", json={"email": "no@example.com", "password": PASSWORD})
    assert refusal(unknown) == refusal(ana.sign_in("wrong password")) == "invalid_credentials"
    assert database.value("SELECT password_hash FROM users").startswith("$argon2id$")


def test_guesses_are_throttled_across_processes(apis, ana, ben):
    for attempt in range(10):
        ana.api = apis[attempt % 2]
        assert refusal(ana.sign_in("wrong password")) == "invalid_credentials"
    response = ana.sign_in()
    assert refusal(response) == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 900
    assert ben.sign_in().is_success


def test_a_refresh_can_be_retried_but_a_spent_token_ends_the_session(api, ana):
    first = ana.tokens["refreshToken"]
    second = refresh(api, first).json()["refreshToken"]
    assert second != first
    assert refresh(api, first).is_success
    ana.tokens = refresh(api, second).json()
    assert ana.get("/me")["email"] == ana.email
    assert refusal(refresh(api, first)) == "unauthorized"
    assert refusal(refresh(api, ana.tokens["refreshToken"])) == "unauthorized"
    assert ana.refusal("GET", "/me") == "unauthorized"


def refresh_a_day_later(api, database, token):
    database.execute("UPDATE sessions SET rotated_at = now() - interval '1 day'")
    return refresh(api, token)


def test_lost_replies_to_a_refresh_never_sign_the_phone_out(api, ana, database):
    for _ in range(3):
        reply = refresh_a_day_later(api, database, ana.tokens["refreshToken"])
    assert refresh(api, reply.json()["refreshToken"]).is_success


def test_a_copied_token_cannot_keep_step_with_its_owner(api, ana, database):
    owners = refresh(api, ana.tokens["refreshToken"]).json()
    ana.tokens = refresh_a_day_later(api, database, ana.tokens["refreshToken"]).json()
    assert refusal(refresh(api, owners["refreshToken"])) == "unauthorized"
    assert ana.refusal("GET", "/me") == "unauthorized"


def test_either_reply_to_racing_refreshes_can_be_kept(apis, ana, database):
    replies = at_once([partial(refresh, api, ana.tokens["refreshToken"]) for api in apis * 2])
    assert [reply.status_code for reply in replies] == [200] * 4
    assert database.rows("SELECT generation FROM sessions") == [(1,)]


def test_signing_out_ends_that_device_alone(api, ana):
    other_device = ana.sign_in().json()["tokens"]
    ana.call("POST", "/auth/sign-out", {"refreshToken": ana.tokens["refreshToken"]})
    assert ana.refusal("GET", "/me") == "unauthorized"
    assert refresh(api, other_device["refreshToken"]).is_success


def test_only_unused_sessions_expire(ana, ben, database):
    database.execute(
        "UPDATE sessions SET rotated_at = now() - interval '91 days' WHERE user_id = $1", ana.id
    )
    jobs.remove_expired_sessions()
    assert database.rows("SELECT user_id FROM sessions") == [(ben.id,)]


def test_changing_the_password_signs_other_devices_out(api, ana):
    other_device = ana.sign_in().json()["tokens"]
    form = {"currentPassword": "wrong", "newPassword": "contrase\u00f1a"}
    assert ana.refusal("PUT", "/me/password", form) == "wrong_password"
    ana.call("PUT", "/me/password", form | {"currentPassword": PASSWORD})
    assert ana.get("/me")["handle"] == "Ana"
    assert refusal(refresh(api, other_device["refreshToken"])) == "unauthorized"
    assert refusal(ana.sign_in()) == "invalid_credentials"
    assert ana.sign_in("contrasen\u0303a").is_success


def test_a_handle_can_change_but_not_to_a_taken_one(ana, ben):
    assert ana.refusal("PUT", "/me/handle", {"handle": "BEN"}) == "handle_taken"
    assert ana.call("PUT", "/me/handle", {"handle": "ANA"})["handle"] == "ANA"


def test_a_mailed_code_resets_the_password_once(api, ana, outside, database, log_file):
    def ask(email):
        return api.post("/auth/password-reset", json={"email": email, "language": "es"})

    def mailed_code():
        assert ask(ana.email).status_code == 204
        assert "contraseña" in outside.mailbox.messages[-1]["Subject"]
        return outside.mailbox.take_code(ana.email)

    def confirm(code):
        form = {"email": ana.email, "code": code, "newPassword": "a new password"}
        return api.post("/auth/password-reset/confirm", json=form)

    vault = ana.call("PUT", "/vault", {"id": str(uuid4())})
    assert ask("nobody@example.com").status_code == 204
    guessed = mailed_code()
    assert {refusal(confirm("1")) for _ in range(5)} == {"invalid_reset_code"}
    assert refusal(confirm(guessed)) == "invalid_reset_code"
    expired = mailed_code()
    database.execute("UPDATE mailed_codes SET expires_at = now()")
    assert refusal(confirm(expired)) == "invalid_reset_code"
    code = mailed_code()
    assert refusal(ask(ana.email)) == "rate_limited"
    tokens = confirm(f" {code[:4]} {code[4:]}").json()["tokens"]
    assert refusal(confirm(code)) == "invalid_reset_code"
    assert ana.refusal("GET", "/me") == "unauthorized"
    assert ana.sign_in("a new password").is_success
    ana.tokens = tokens
    assert (ana.get("/vault"), ana.get("/me")["emailStatus"]) == (vault, "confirmed")
    assert not re.search(f"{code}|@example.com", log_file.read_text())


@pytest.mark.usefixtures("confirmed")
def test_deleting_an_account_leaves_no_row_and_no_way_in(api, ana, ben, database):
    ana.befriend(ben)
    ana.upload(xp_event())
    ana.call("POST", f"/friends/{ben.id}/nudge")
    ana.call("POST", "/billing/trial")
    vault_id = ana.call("PUT", "/vault", {"id": str(uuid4())})["vault"]["id"]
    ana.call("PUT", f"/vault/{vault_id}/batches/1", b"sealed")
    ana.call("DELETE", "/me")
    assert [row for row in database.dump() if str(ana.id) in row or ana.email in row] == []
    assert ana.refusal("GET", "/me") == "unauthorized"
    told = refresh(api, ana.tokens["refreshToken"]).json()
    assert told == {"code": "unauthorized", "accountDeleted": True}
    assert refusal(ana.sign_in()) == "invalid_credentials"
    assert ben.get("/friends")["friends"] == []
    assert Person(api, "Ana").get("/me")["totalXp"] == 0
