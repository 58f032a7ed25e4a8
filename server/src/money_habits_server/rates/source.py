"""Reads the operator's source of rates, and refuses what cannot be right."""

import math
from datetime import UTC, date, datetime, time, timedelta

import httpx
import msgspec
import pycountry

from money_habits_server.rates.schemas import Rates

MAX_SOURCE_BYTES = 1024 * 1024
MIN_CURRENCIES = 2
# One currency can halve overnight. A quarter of them moving by a quarter is a broken source.
_LARGE_MOVE = 1.25
_IMPOSSIBLE_MOVE = 5.0


class BadRatesError(Exception):
    """Its message never quotes the source, so it is safe to log."""


class _Document(msgspec.Struct):
    """Either `{timestamp | date, base, rates}` or `{date, usd}`."""

    timestamp: int | None = None
    day: date | None = msgspec.field(default=None, name="date")
    base: str = "USD"
    rates: dict[str, float] | None = None
    usd: dict[str, float] | None = None


async def download(url: str) -> bytes:
    content = bytearray()
    async with (
        httpx.AsyncClient(timeout=30, follow_redirects=True) as client,
        client.stream("GET", url) as response,
    ):
        if not response.is_success:
            raise BadRatesError(f"the source answered with status {response.status_code}")
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > MAX_SOURCE_BYTES:
                raise BadRatesError("the file is larger than 1 MB")
    return bytes(content)


def parse_rates(content: bytes, now: datetime) -> Rates:
    try:
        document = msgspec.json.decode(content, type=_Document)
    except msgspec.DecodeError:
        raise BadRatesError("the file is not JSON of a known shape") from None
    timestamp = document.timestamp
    if timestamp is None and document.day is not None:
        timestamp = int(datetime.combine(document.day, time(), UTC).timestamp())
    if timestamp is None or not 0 < timestamp <= (now + timedelta(days=1)).timestamp():
        raise BadRatesError("its date is missing or in the future")
    rates = {
        code.upper(): rate
        for code, rate in (document.rates or document.usd or {}).items()
        if pycountry.currencies.get(alpha_3=code) is not None
    }
    if document.base.upper() != "USD" or rates.setdefault("USD", 1.0) != 1:
        raise BadRatesError("its base is not USD")
    if len(rates) < MIN_CURRENCIES:
        raise BadRatesError("it holds no rates")
    if not all(math.isfinite(rate) and rate > 0 for rate in rates.values()):
        raise BadRatesError("a rate is not a positive number")
    return Rates(timestamp, "USD", rates)


def without_outliers(fresh: Rates, previous: Rates) -> Rates:
    """Leaves out a rate that jumped fivefold. If the jump was real, it returns the next day."""
    moves = {
        code: max(rate / previous.rates[code], previous.rates[code] / rate)
        for code, rate in fresh.rates.items()
        if code in previous.rates
    }
    if sum(move > _LARGE_MOVE for move in moves.values()) > max(1, len(moves) / 4):
        raise BadRatesError("too many rates moved too far")
    kept = {
        code: rate for code, rate in fresh.rates.items() if moves.get(code, 1) < _IMPOSSIBLE_MOVE
    }
    return Rates(fresh.timestamp, "USD", kept)
