import hmac
import os
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from harness import PASSWORD, serving, wait_for

from money_habits_server.accounts.credentials import hash_password
from money_habits_server.accounts.tokens import Claims, issue_tokens
from money_habits_server.schema import alembic_config


def test_what_the_first_release_stored_still_works(database, log_file):
    secret = os.environ["MONEY_HABITS_SECRET"]
    url = urlsplit(os.environ["MONEY_HABITS_DATABASE_URL"])._replace(path="/released").geturl()
    database.execute("CREATE DATABASE released")
    command.upgrade(alembic_config(url), "0001")
    released = database.run(asyncpg.connect(url))
    password_hash = database.run(hash_password(PASSWORD))
    code_hash = hmac.new(secret.encode(), b"reset:12345678", "sha256").hexdigest()
    database.run(
        released.execute(
            f"""
            INSERT INTO users (email, password_hash) VALUES ('ana@example.com', '{password_hash}');
            INSERT INTO profiles (user_id, handle, total_xp) SELECT id, 'ana', 142 FROM users;
            INSERT INTO sessions (user_id) SELECT id FROM users;
            INSERT INTO password_resets SELECT id, '{code_hash}', 0, 'tomorrow' FROM users;
            INSERT INTO subscriptions
            SELECT id, 'trial', 'trial', NULL, now(), 'tomorrow' FROM users;
            INSERT INTO league_memberships
            SELECT id, true, 2, NULL, NULL, 0, NULL, '2026-12-28', 1, 1, 3, 40, false FROM users
            """
        )
    )
    user_id, session_id = database.run(released.fetchrow("SELECT user_id, id FROM sessions"))
    database.run(released.close())
    command.upgrade(alembic_config(url), "head")

    held = issue_tokens(secret, Claims(user_id, session_id, 0))
    with serving(log_file, DATABASE_URL=url) as api:
        renewed = wait_for(api).post("/auth/refresh", json={"refreshToken": held.refresh_token})
        api.headers["Authorization"] = f"Bearer {renewed.json()['accessToken']}"
        profile = api.get("/me").json()
        assert (profile["totalXp"], profile["plan"]["name"]) == (142, "trial")
        assert api.get("/league").json()["result"]["outcome"] == "up"
        email = {"email": "ana@example.com"}
        assert api.post("/auth/sign-in", json=email | {"password": PASSWORD}).is_success
        reset = email | {"code": "12345678", "newPassword": "a new password"}
        assert api.post("/auth/password-reset/confirm", json=reset).is_success
