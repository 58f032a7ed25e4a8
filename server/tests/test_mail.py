"""Mailed codes: how they travel, and what they prove."""

import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from harness import PASSWORD, Person, free_port, refusal, wait_until
from outside import Mailbox

from money_habits_server import jobs
from money_habits_server.accounts.mail import send_code_mail
from money_habits_server.settings import Settings

ENGLISH = {"language": "en"}


@pytest.fixture
def mailbox(outside, _start_afresh):
    return outside.mailbox


@pytest.fixture(scope="module")
def certificate(tmp_path_factory):
    file = tmp_path_factory.mktemp("tls") / "server.pem"
    names = ["-subj", "/CN=mail", "-addext", "subjectAltName=IP:127.0.0.1"]
    request = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "2", *names]
    files = ["-keyout", file.with_suffix(".key"), "-out", file]
    subprocess.run([*request, *files], check=True, capture_output=True)
    return file


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_goes_encrypted_and_only_to_a_trusted_server(security, certificate, monkeypatch):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate, certificate.with_suffix(".key"))
    logins, inbox, port = [], Mailbox(), free_port()

    def accept(_server, _session, _envelope, _mechanism, login):
        logins.append(tuple(login))
        return AuthResult(success=True)

    transport = {
        "starttls": {"tls_context": context, "require_starttls": True},
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }[security]
    server = Controller(
        inbox, "127.0.0.1", port, ready_timeout=60, authenticator=accept, **transport
    )
    settings = Settings(smtp_port=port, smtp_security=security, smtp_user="app", smtp_password="pw")
    letter = (settings, "ana@example.com", "confirm", "en", "12345678", 30)
    server.start()
    try:
        with pytest.raises(ssl.SSLCertVerificationError):
            send_code_mail(*letter)
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate))
        send_code_mail(*letter)
    finally:
        server.stop()
    assert (logins, inbox.take_code("ana@example.com")) == ([(b"app", b"pw")], "12345678")


def test_mail_never_falls_back_to_plain_text(mailbox):
    with pytest.raises(OSError, match="STARTTLS"):
        send_code_mail(Settings(smtp_security="starttls"), "a@example.com", "reset", "en", "1", 30)
    assert mailbox.messages == []


def test_a_failed_resend_says_so_keeps_the_delivered_code_and_does_not_count(ana, mailbox):
    ana.call("POST", "/me/email/code", ENGLISH)
    delivered = mailbox.take_code(ana.email)
    mailbox.is_busy = True
    assert {ana.refusal("POST", "/me/email/code", ENGLISH) for _ in range(5)} == {"mail_delayed"}
    jobs.retry_mail()
    assert ana.call("POST", "/me/email/confirm", {"code": delivered})["emailStatus"] == "confirmed"
    mailbox.is_busy = False
    statuses = [ana.send("POST", "/me/email/code", ENGLISH).status_code for _ in range(3)]
    assert statuses == [204, 204, 429]


def test_a_delayed_mail_goes_once_when_the_mail_server_is_back(ana, mailbox, database):
    mailbox.is_busy = True
    for _ in range(2):
        assert ana.refusal("POST", "/me/email/code", ENGLISH) == "mail_delayed"
    jobs.retry_mail()
    mailbox.is_busy = False
    wait_until(lambda: database.value("SELECT retry_at <= now() FROM unsent_mails"))
    jobs.retry_mail()
    ana.call("POST", "/me/email/confirm", {"code": mailbox.take_code(ana.email)})
    assert (mailbox.messages, database.rows("SELECT * FROM unsent_mails")) == ([], [])


def test_a_mail_that_is_refused_for_good_is_not_retried(api, database, log_file):
    assert Person(api, "full").refusal("POST", "/me/email/code", ENGLISH) == "mail_refused"
    assert database.rows("SELECT * FROM unsent_mails") == []
    assert "@example.com" not in log_file.read_text()


def test_a_trial_waits_for_the_address_to_be_confirmed(ana, mailbox):
    assert ana.refusal("POST", "/billing/trial") == "email_not_confirmed"
    ana.call("POST", "/me/email/code", ENGLISH)
    assert ana.refusal("POST", "/me/email/confirm", {"code": "1"}) == "invalid_reset_code"
    ana.call("POST", "/me/email/confirm", {"code": mailbox.take_code(ana.email)})
    assert ana.call("POST", "/billing/trial")["name"] == "trial"


def move_to(email):
    return {"email": email, "currentPassword": PASSWORD} | ENGLISH


def test_an_address_changes_with_the_password_and_the_new_addresss_code(api, ana, mailbox):
    form = move_to("New@example.com")
    assert ana.refusal("PUT", "/me/email", form | {"currentPassword": "x"}) == "wrong_password"
    api.post("/auth/password-reset", json={"email": ana.email} | ENGLISH)
    to_old_address = mailbox.take_code(ana.email)
    assert ana.call("PUT", "/me/email", form) == {"awaitsCode": True}
    assert ana.get("/me")["email"] == ana.email
    ana.call("POST", "/me/email/confirm", {"code": mailbox.take_code("new@example.com")})
    assert refusal(ana.sign_in()) == "invalid_credentials"
    ana.email = "new@example.com"
    reset = {"email": ana.email, "code": to_old_address, "newPassword": "another password"}
    assert refusal(api.post("/auth/password-reset/confirm", json=reset)) == "invalid_reset_code"
    assert ana.sign_in().json()["profile"]["emailStatus"] == "confirmed"


def test_the_real_owner_signs_up_with_an_address_that_someone_else_typed(api, ana, mailbox):
    claim = {"email": ana.email} | ENGLISH
    form = {"email": ana.email, "handle": "owner", "password": "the owner's password"}
    api.post("/auth/email-claim", json=claim).raise_for_status()
    code = mailbox.take_code(ana.email)
    ana.call("PUT", "/me/password", {"currentPassword": PASSWORD, "newPassword": PASSWORD})
    assert refusal(api.post("/auth/sign-up", json=form | {"code": "1"})) == "invalid_reset_code"
    own_account = form | {"code": code, "password": PASSWORD}
    assert refusal(api.post("/auth/sign-up", json=own_account)) == "email_taken"
    owner = api.post("/auth/sign-up", json=form | {"code": code}).json()["profile"]
    assert (owner["handle"], owner["emailStatus"]) == ("owner", "confirmed")
    assert ana.sign_in(form["password"]).json()["profile"]["handle"] == "owner"
    assert ana.sign_in().json()["profile"]["emailStatus"] == "lost"
    assert refusal(api.post("/auth/email-claim", json=claim)) == "email_taken"


def test_a_change_takes_an_unconfirmed_address_and_never_a_confirmed_one(ana, ben, mailbox):
    ben.call("PUT", "/me/email", move_to(ana.email))
    ben.call("POST", "/me/email/confirm", {"code": mailbox.take_code(ana.email)})
    assert (ben.get("/me")["email"], ana.get("/me")["emailStatus"]) == (ana.email, "lost")
    assert ana.refusal("PUT", "/me/email", move_to(ana.email)) == "email_taken"
