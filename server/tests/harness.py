"""Real server processes, and people who call them."""

import asyncio
import os
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from uuid import UUID, uuid4

import httpx

PASSWORD = "correct horse battery"
APP_ORIGIN = "https://app.example.com"
COMMAND = [sys.executable, "-m", "money_habits_server"]


def free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition):
    deadline = time.monotonic() + 120
    while not (value := condition()):
        assert time.monotonic() < deadline, "waited too long"
        time.sleep(0.02)
    return value


def at_once(calls):
    with ThreadPoolExecutor(len(calls)) as threads:
        return list(threads.map(lambda call: call(), calls))


def refusal(response):
    assert response.is_error, response.text
    return response.json()["code"]


def environment(**settings):
    return os.environ | {f"MONEY_HABITS_{name}": value for name, value in settings.items()}


def run_command(*arguments, **settings):
    return subprocess.run(
        [*COMMAND, *arguments], env=environment(**settings), capture_output=True, text=True
    )


@contextmanager
def running(log_file, *arguments, **settings):
    with log_file.open("a") as log:
        process = subprocess.Popen(
            [*COMMAND, *arguments], env=environment(**settings), stdout=log, stderr=log
        )
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


@contextmanager
def serving(log_file, **settings):
    port = free_port()
    with (
        running(log_file, "serve", "--port", str(port), **settings),
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False) as client,
    ):
        yield client


def wait_for(client):
    def answers():
        with suppress(httpx.TransportError):
            return client.get("/health/live").is_success

    wait_until(answers)
    return client


class Database:
    def __init__(self, runner: asyncio.Runner, pool):
        self.run = runner.run
        self.pool = pool

    def execute(self, query, *arguments):
        self.run(self.pool.execute(query, *arguments))

    def rows(self, query, *arguments):
        return [tuple(row) for row in self.run(self.pool.fetch(query, *arguments))]

    def value(self, query, *arguments):
        return self.run(self.pool.fetchval(query, *arguments))

    @contextmanager
    def holding(self, locking_query):
        holder = self.run(self.pool.acquire().__aenter__())
        self.run(holder.execute(f"BEGIN; {locking_query}"))
        try:
            yield
        finally:
            self.run(holder.execute("ROLLBACK"))
            self.run(self.pool.release(holder))

    def dump(self):
        tables = self.rows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return sorted(
            f"{table} {row}"
            for (table,) in tables
            for (row,) in self.rows(f"SELECT {table}::text FROM {table}")
        )

    def age_leagues(self, weeks=1):
        self.execute(
            f"""
            DELETE FROM league_seats;
            UPDATE earlier_league_results SET week_start = week_start - {7 * weeks};
            UPDATE xp_events SET earned_at = earned_at - interval '{weeks} weeks';
            UPDATE league_memberships SET week_start = week_start - {7 * weeks},
                                          result_week_start = result_week_start - {7 * weeks}
            """
        )

    def seat_members(self, count, tier=5, weekly_xp="1000 - seat % 30"):
        """Fills last week's tier with members whose ids and XP follow from their seats."""
        self.execute(
            f"""
            WITH people AS (
                SELECT seat, md5('{tier}-' || seat)::uuid AS id
                FROM generate_series(0, {count - 1}) AS seat
            ), new_users AS (
                INSERT INTO users (id, email, password_hash) SELECT id, id, '' FROM people
            ), new_profiles AS (
                INSERT INTO profiles (user_id, handle) SELECT id, 't{tier}_' || seat FROM people
            )
            INSERT INTO league_memberships (user_id, tier, week_start, seat, weekly_xp, reached_at)
            SELECT id, {tier}, date_trunc('week', now())::date - 7, seat, {weekly_xp}, now()
            FROM people
            """
        )


def xp_event(amount=5, **fields):
    now = datetime.now(UTC).isoformat()
    return {"id": uuid4().hex, "revision": 1, "amount": amount, "at": now, "voided": False} | fields


class Person:
    def __init__(self, api, handle):
        self.api = api
        self.handle = handle
        self.email = f"{handle.lower()}@example.com"
        form = {"email": self.email, "password": PASSWORD, "handle": handle}
        session = api.post("/auth/sign-up", json=form).raise_for_status().json()
        self.id = UUID(session["profile"]["userId"])
        self.tokens = session["tokens"]

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.tokens['accessToken']}"}

    def send(self, method, path, body=None, api=None):
        content = {"content": body} if isinstance(body, bytes) else {"json": body}
        return (api or self.api).request(method, path, headers=self.headers, **content)

    def call(self, method, path, body=None, api=None):
        response = self.send(method, path, body, api)
        assert response.is_success, response.text
        return response.json() if response.content else None

    def get(self, path):
        return self.call("GET", path)

    def refusal(self, method, path, body=None):
        return refusal(self.send(method, path, body))

    def upload(self, *events, api=None):
        return self.call("POST", "/xp", {"events": events}, api)

    def sign_in(self, password=PASSWORD):
        return self.api.post("/auth/sign-in", json={"email": self.email, "password": password})

    def befriend(self, other):
        self.call("POST", f"/friends/{other.id}/request")
        other.call("POST", f"/friends/{self.id}/accept")
