import asyncio
import os
import threading
import time
from datetime import UTC, datetime
from http.server import ThreadingHTTPServer

import pytest
from aiosmtpd.controller import Controller
from fake_stripe import WEBHOOK_SECRET, FakeStripe
from harness import APP_ORIGIN, Database, Person, environment, free_port, serving, wait_for
from outside import Mailbox, OutsideHandler

from money_habits_server import schema
from money_habits_server.database import open_pool
from money_habits_server.queues import open_queue
from money_habits_server.settings import Settings


def pytest_sessionstart():
    # The tests delete every row, so they run only on stores that were made for them.
    if "THROW_AWAY_STORES" not in os.environ:
        pytest.exit("Run: node scripts/backend/with-stores.mjs -m pytest", returncode=2)


@pytest.fixture(scope="session")
def outside():
    with ThreadingHTTPServer(("127.0.0.1", 0), OutsideHandler) as server:
        server.mailbox = Mailbox()
        smtp = Controller(server.mailbox, hostname="127.0.0.1", port=free_port(), ready_timeout=60)
        smtp.start()
        threading.Thread(target=server.serve_forever, daemon=True).start()
        url = f"http://127.0.0.1:{server.server_port}"
        settings = environment(
            APP_ORIGINS=APP_ORIGIN,
            REQUESTS_PER_MINUTE="1000000",
            ADDRESS_ATTEMPTS_PER_HOUR="1000000",
            VAULT_QUOTA_BYTES=str(20 * 1024 * 1024),
            SMTP_HOST="127.0.0.1",
            SMTP_PORT=str(smtp.port),
            SMTP_SECURITY="none",
            MAIL_FROM="Money Habits <server@example.com>",
            STRIPE_SECRET_KEY="sk_test_for_tests",
            STRIPE_WEBHOOK_SECRET=WEBHOOK_SECRET,
            STRIPE_API_URL=url,
            RATES_URL=f"{url}/rates",
        )
        os.environ.update(settings, no_proxy="127.0.0.1")
        yield server
        server.shutdown()
        smtp.stop()


@pytest.fixture(scope="session")
def log_file(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="session")
def database(outside):
    schema.migrate(Settings())

    async def connect():
        return await open_pool(Settings())

    with asyncio.Runner() as runner:
        pool = runner.run(connect())
        yield Database(runner, pool)
        runner.run(pool.close())


@pytest.fixture(scope="session")
def redis(outside):
    return open_queue(Settings()).connection


@pytest.fixture(scope="session")
def apis(database, log_file):
    """Two API processes on the same stores."""
    with serving(log_file) as first, serving(log_file) as second:
        yield wait_for(first), wait_for(second)


@pytest.fixture(scope="session")
def api(apis):
    return apis[0]


@pytest.fixture(autouse=True)
def _start_afresh(database, redis, outside):
    # The server goes by the real clock, and no test means to run across a UTC midnight.
    seconds_left = 86400 - datetime.now(UTC).timestamp() % 86400
    if seconds_left < 30:
        time.sleep(seconds_left + 1)
    database.execute("TRUNCATE users, league_seats, fx_rates CASCADE")
    redis.flushdb()
    outside.stripe = FakeStripe()
    outside.rates = (404, {})
    outside.mailbox.messages.clear()
    outside.mailbox.is_busy = False


@pytest.fixture
def ana(api):
    return Person(api, "Ana")


@pytest.fixture
def ben(api):
    return Person(api, "ben")


@pytest.fixture
def confirmed(ana, database):
    """Ana's address is confirmed, so she can start a trial."""
    database.execute("UPDATE users SET email_status = 'confirmed' WHERE id = $1", ana.id)
