"""A list of batches that were sealed on the device. The server cannot open them."""

import struct
from dataclasses import dataclass
from uuid import UUID

from money_habits_server.accounts.locks import lock_own_account
from money_habits_server.database import Pool, Queryable, transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.vault.schemas import NewVault, Vault

MAX_BATCH_BYTES = 8 * 1024 * 1024
MAX_BATCHES = 2_000_000
BATCHES_PER_PAGE = 500
_FRAME_HEADER = struct.Struct(">II")


@dataclass(frozen=True, slots=True)
class Page:
    vault: Vault
    mark: str | None
    frames: bytes


async def read_vault(database: Queryable, user_id: UUID) -> Vault | None:
    row = await database.fetchrow(
        """
        SELECT id, key_check, head, used_bytes, created_at, updated_at
        FROM vaults WHERE user_id = $1
        """,
        user_id,
    )
    return None if row is None else Vault(**row)


async def _require_vault(database: Queryable, user_id: UUID, vault_id: UUID) -> Vault:
    vault = await read_vault(database, user_id)
    if vault is None:
        raise RefusalError(ErrorCode.VAULT_NOT_FOUND)
    if vault.id != vault_id:
        raise RefusalError(ErrorCode.VAULT_REPLACED)
    return vault


async def _first_sequence(database: Queryable, user_id: UUID) -> int:
    first: int = await database.fetchval(
        "SELECT coalesce(min(sequence), 1) FROM vault_batches WHERE user_id = $1", user_id
    )
    return first


async def _mark_of(database: Queryable, user_id: UUID, sequence: int) -> str | None:
    """A batch ends in its authentication tag, which tells it from any other."""
    mark: str | None = await database.fetchval(
        """
        SELECT encode(substring(sealed FROM length(sealed) - 15), 'hex')
        FROM vault_batches WHERE user_id = $1 AND sequence = $2
        """,
        user_id,
        sequence,
    )
    return mark


async def create_vault(pool: Pool, user_id: UUID, form: NewVault) -> None:
    async with transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        current = await read_vault(connection, user_id)
        if current is not None:
            if current.id == form.id:
                return
            if current.id != form.replaces:
                raise RefusalError(ErrorCode.VAULT_EXISTS)
            await connection.execute("DELETE FROM vaults WHERE user_id = $1", user_id)
        await connection.execute(
            "INSERT INTO vaults (user_id, id, key_check) VALUES ($1, $2, $3)",
            user_id,
            form.id,
            form.key_check,
        )


async def delete_vault(pool: Pool, user_id: UUID, vault_id: UUID) -> None:
    async with transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        if await read_vault(connection, user_id) is not None:
            await _require_vault(connection, user_id, vault_id)
            await connection.execute("DELETE FROM vaults WHERE user_id = $1", user_id)


async def append_batch(
    pool: Pool, user_id: UUID, vault_id: UUID, sequence: int, sealed: bytes, quota_bytes: int
) -> None:
    if not sealed:
        raise RefusalError(ErrorCode.INVALID_REQUEST)
    async with transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        vault = await _require_vault(connection, user_id, vault_id)
        if sequence != vault.head + 1:
            is_retry = await connection.fetchval(
                "SELECT sealed = $3 FROM vault_batches WHERE user_id = $1 AND sequence = $2",
                user_id,
                sequence,
                sealed,
            )
            if is_retry:
                return
            raise RefusalError(ErrorCode.VAULT_HEAD_MOVED)
        held = sequence - await _first_sequence(connection, user_id)
        if vault.used_bytes + len(sealed) > quota_bytes or held >= MAX_BATCHES:
            raise RefusalError(ErrorCode.VAULT_FULL)
        await connection.execute(
            """
            WITH added AS (
                INSERT INTO vault_batches (user_id, sequence, sealed) VALUES ($1, $2, $3)
            )
            UPDATE vaults SET head = $2, used_bytes = used_bytes + length($3), updated_at = now()
            WHERE user_id = $1
            """,
            user_id,
            sequence,
            sealed,
        )


async def drop_batches(
    pool: Pool, user_id: UUID, vault_id: UUID, before: int, last: int, mark: str
) -> None:
    if before > last:
        raise RefusalError(ErrorCode.INVALID_REQUEST)
    async with transaction(pool) as connection:
        await lock_own_account(connection, user_id)
        await _require_vault(connection, user_id, vault_id)
        if await _mark_of(connection, user_id, last) != mark:
            return
        await connection.execute(
            """
            WITH dropped AS (
                DELETE FROM vault_batches WHERE user_id = $1 AND sequence < $2
                RETURNING length(sealed) AS bytes
            )
            UPDATE vaults
            SET used_bytes = used_bytes - (SELECT coalesce(sum(bytes), 0) FROM dropped)
            WHERE user_id = $1
            """,
            user_id,
            before,
        )


async def read_page(pool: Pool, user_id: UUID, vault_id: UUID, since: int) -> Page:
    # One snapshot, so that a vault replaced meanwhile cannot lend its batches to this reply.
    async with (
        pool.acquire() as connection,
        connection.transaction(isolation="repeatable_read", readonly=True),
    ):
        vault = await _require_vault(connection, user_id, vault_id)
        mark = await _mark_of(connection, user_id, since)
        after = since if mark else max(since, await _first_sequence(connection, user_id) - 1)
        rows = await connection.fetch(
            """
            SELECT sequence, sealed FROM (
                SELECT sequence, sealed, sum(length(sealed)) OVER (ORDER BY sequence) AS page_bytes
                FROM vault_batches
                WHERE user_id = $1 AND sequence > $2 AND sequence <= $2::bigint + $3
            ) AS batches
            WHERE page_bytes <= $4 ORDER BY sequence
            """,
            user_id,
            after,
            BATCHES_PER_PAGE,
            MAX_BATCH_BYTES,
        )
    parts = []
    for sequence, sealed in rows:
        parts += [_FRAME_HEADER.pack(sequence, len(sealed)), sealed]
    return Page(vault, mark, b"".join(parts))
