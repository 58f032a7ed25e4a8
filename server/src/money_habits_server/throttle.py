import hashlib
import time
from collections import Counter
from collections.abc import AsyncIterator, Hashable
from contextlib import asynccontextmanager
from datetime import timedelta

from redis.asyncio import Redis

from money_habits_server.errors import ErrorCode, RefusalError


class RequestLimit:
    """A ceiling on each caller's requests, counted per process so that it costs no round trip."""

    def __init__(self, per_minute: int) -> None:
        self._per_minute = per_minute
        self._counts: Counter[Hashable] = Counter()
        self._resets_at = 0.0

    def count(self, caller: Hashable) -> None:
        now = time.monotonic()
        if now >= self._resets_at:
            self._counts.clear()
            self._resets_at = now + 60
        self._counts[caller] += 1
        if self._counts[caller] > self._per_minute:
            wait = int(self._resets_at - now) + 1
            raise RefusalError(ErrorCode.RATE_LIMITED, retry_after_seconds=wait)


class Throttle:
    """Exact limits, shared by all processes, for whatever can be guessed or can pester people."""

    def __init__(self, redis: Redis, secret: str) -> None:
        self._redis = redis
        self._secret = secret

    def _key(self, subject: str) -> str:
        # Subjects hold email and network addresses, which Redis has no need to know.
        return "throttle:" + hashlib.sha256(f"{self._secret}:{subject}".encode()).hexdigest()

    async def count(self, subject: str, limit: int, window: timedelta) -> None:
        key = self._key(subject)
        async with self._redis.pipeline() as pipeline:
            pipeline.set(key, 0, ex=window, nx=True)
            pipeline.incr(key)
            pipeline.ttl(key)
            _, attempts, wait = await pipeline.execute()
        if attempts > limit:
            raise RefusalError(ErrorCode.RATE_LIMITED, retry_after_seconds=max(wait, 1))

    @asynccontextmanager
    async def counting_success(
        self, subject: str, limit: int, window: timedelta
    ) -> AsyncIterator[None]:
        """Counts first, so that parallel tries keep to the limit, and takes a failure back."""
        try:
            await self.count(subject, limit, window)
            yield
        except Exception:
            # Nothing is left to count, or the window has ended meanwhile.
            if await self._redis.decr(self._key(subject)) <= 0:
                await self.forget(subject)
            raise

    async def forget(self, *subjects: str) -> None:
        await self._redis.delete(*map(self._key, subjects))
