"""Queries are plain SQL on asyncpg. The SQLAlchemy tables describe the schema for Alembic."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import TYPE_CHECKING, TypeAlias

import asyncpg

from money_habits_server.settings import Settings

if TYPE_CHECKING:
    Pool: TypeAlias = asyncpg.Pool[asyncpg.Record]
    Connection: TypeAlias = asyncpg.pool.PoolConnectionProxy[asyncpg.Record]
else:
    Pool = asyncpg.Pool
    Connection = asyncpg.pool.PoolConnectionProxy

Queryable: TypeAlias = Pool | Connection


async def _skip_reset(_connection: object) -> None:
    """Nothing here outlives a transaction, so asyncpg's reset would waste a round trip."""


def open_pool(settings: Settings) -> Pool:
    return asyncpg.create_pool(
        settings.database_url.get_secret_value(),
        min_size=0,
        max_size=settings.database_connections,
        reset=_skip_reset,
        timeout=5,
        # Casts to a date must give the UTC day. Compiling costs these queries more than it saves.
        server_settings={"timezone": "UTC", "jit": "off"},
    )


@asynccontextmanager
async def transaction(pool: Pool) -> AsyncIterator[Connection]:
    async with pool.acquire() as connection, connection.transaction():
        yield connection


async def read_clock(database: Queryable) -> datetime:
    """The database's clock is the only one that all processes agree on."""
    now: datetime = await database.fetchval("SELECT now()")
    return now
