import logging
from datetime import UTC, date, datetime

import asyncpg
import msgspec

from money_habits_server.database import Pool, read_clock
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.rates.schemas import LatestRates, Rates
from money_habits_server.rates.source import BadRatesError, download, parse_rates, without_outliers

logger = logging.getLogger(__name__)

DAYS_PER_REPLY = 400
_COMPARABLE_DAYS = 30


def _to_rates(row: asyncpg.Record) -> Rates:
    return Rates(row["timestamp"], "USD", msgspec.json.decode(row["rates"], type=dict[str, float]))


async def read_latest(pool: Pool, since: date | None) -> LatestRates:
    row = await pool.fetchrow("SELECT * FROM fx_rates ORDER BY day DESC LIMIT 1")
    if row is None:
        raise RefusalError(ErrorCode.NO_RATES)
    latest = LatestRates(*msgspec.structs.astuple(_to_rates(row)))
    if since is not None:
        rows = await pool.fetch(
            "SELECT * FROM fx_rates WHERE day >= $1 ORDER BY day LIMIT $2", since, DAYS_PER_REPLY
        )
        latest.history = [_to_rates(row) for row in rows]
    return latest


async def refresh_rates(pool: Pool, url: str) -> None:
    try:
        fresh = parse_rates(await download(url), await read_clock(pool))
        day = datetime.fromtimestamp(fresh.timestamp, UTC).date()
        previous = await pool.fetchrow(
            """
            SELECT * FROM fx_rates WHERE $1::date - day BETWEEN 1 AND $2 ORDER BY day DESC LIMIT 1
            """,
            day,
            _COMPARABLE_DAYS,
        )
        if previous is not None:
            fresh = without_outliers(fresh, _to_rates(previous))
    except BadRatesError as error:
        logger.error("The rates were refused: %s", error)
        return
    await pool.execute(
        """
        INSERT INTO fx_rates (day, timestamp, rates) VALUES ($1, $2, $3)
        ON CONFLICT (day) DO UPDATE SET timestamp = $2, rates = $3 WHERE fx_rates.timestamp < $2
        """,
        day,
        fresh.timestamp,
        msgspec.json.encode(fresh.rates).decode(),
    )
