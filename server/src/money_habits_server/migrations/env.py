import asyncio

import asyncpg
from alembic import context
from sqlalchemy import Connection, NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine

import money_habits_server.schema  # noqa: F401
from money_habits_server.settings import Settings
from money_habits_server.tables import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=metadata, compare_server_default=True)
    with context.begin_transaction():
        # Two containers may start at once.
        connection.execute(text("SELECT pg_advisory_xact_lock(0)"))
        context.run_migrations()


async def connect_and_run() -> None:
    url = context.config.attributes.get("database_url")
    url = url or Settings().database_url.get_secret_value()
    engine = create_async_engine(
        "postgresql+asyncpg://", async_creator=lambda: asyncpg.connect(url), poolclass=NullPool
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_run())
