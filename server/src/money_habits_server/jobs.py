"""What the workers run. Every job may be repeated, or run by two workers at once."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta

from money_habits_server.accounts import codes, sessions
from money_habits_server.billing import catch_up
from money_habits_server.database import read_clock
from money_habits_server.leagues.close import close_overdue_weeks
from money_habits_server.leagues.rules import week_of
from money_habits_server.rates import service as rates
from money_habits_server.services import Services, open_services
from money_habits_server.settings import Settings

logger = logging.getLogger(__name__)


def _run(work: Callable[[Services], Awaitable[None]]) -> None:
    async def run_with_services() -> None:
        async with open_services(Settings()) as services:
            await work(services)

    try:
        asyncio.run(run_with_services())
    except Exception:
        # RQ would log and store the message, and a mail server's refusal quotes the address.
        logger.exception("A job failed")
        raise RuntimeError("The job failed; its cause is logged above") from None


def close_leagues() -> None:
    async def close(services: Services) -> None:
        await close_overdue_weeks(services.pool, week_of(await read_clock(services.pool)))

    _run(close)


def end_lapsed_plans() -> None:
    _run(lambda services: catch_up.end_lapsed_plans(services.pool, services.stripe))


def find_payments() -> None:
    _run(lambda services: catch_up.find_payments(services.pool, services.stripe))


def refresh_rates() -> None:
    if (url := Settings().rates_url) is not None:
        _run(lambda services: rates.refresh_rates(services.pool, url.get_secret_value()))


def remove_expired_sessions() -> None:
    _run(lambda services: sessions.remove_expired(services.pool))
    _run(lambda services: codes.remove_expired(services.pool))


def retry_mail() -> None:
    if Settings().smtp_host is not None:
        _run(codes.retry_unsent)


SCHEDULE: dict[Callable[[], None], timedelta] = {
    retry_mail: timedelta(seconds=10),
    close_leagues: timedelta(minutes=1),
    end_lapsed_plans: timedelta(minutes=5),
    find_payments: timedelta(minutes=15),
    refresh_rates: timedelta(hours=6),
    remove_expired_sessions: timedelta(hours=1),
}
