"""What a process shares between its requests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from redis.asyncio import Redis

from money_habits_server.billing.gateway import StripeGateway, open_gateway
from money_habits_server.database import Pool, open_pool
from money_habits_server.settings import Settings
from money_habits_server.throttle import RequestLimit, Throttle


@dataclass(frozen=True, slots=True)
class Services:
    settings: Settings
    secret: str
    pool: Pool
    redis: Redis
    throttle: Throttle
    request_limit: RequestLimit
    stripe: StripeGateway | None


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    secret = settings.secret.get_secret_value()
    redis_url = settings.redis_url.get_secret_value()
    async with (
        open_pool(settings) as pool,
        Redis.from_url(redis_url, socket_timeout=5, socket_connect_timeout=5) as redis,
    ):
        yield Services(
            settings=settings,
            secret=secret,
            pool=pool,
            redis=redis,
            throttle=Throttle(redis, secret),
            request_limit=RequestLimit(settings.requests_per_minute),
            stripe=open_gateway(settings),
        )
