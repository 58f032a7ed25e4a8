from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import asyncpg

from money_habits_server.database import Connection
from money_habits_server.errors import ErrorCode, RefusalError


async def lock_accounts(connection: Connection, *user_ids: UUID) -> set[UUID]:
    """Makes changes to these accounts, and their deletion, take turns. Returns those that exist."""
    rows = await connection.fetch(
        "SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE", user_ids
    )
    return {row["id"] for row in rows}


async def lock_own_account(connection: Connection, user_id: UUID) -> None:
    if not await lock_accounts(connection, user_id):
        raise RefusalError(ErrorCode.UNAUTHORIZED)


@contextmanager
def refusing_taken_names() -> Iterator[None]:
    try:
        yield
    except asyncpg.UniqueViolationError as error:
        if error.as_dict()["table_name"] == "users":
            raise RefusalError(ErrorCode.EMAIL_TAKEN, field="email") from None
        raise RefusalError(ErrorCode.HANDLE_TAKEN, field="handle") from None
