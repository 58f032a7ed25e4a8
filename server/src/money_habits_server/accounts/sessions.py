"""A session is one signed-in device. Deleting its row ends both of its tokens at once."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from money_habits_server.accounts.schemas import Device
from money_habits_server.accounts.tokens import REFRESH_LIFETIME, Claims
from money_habits_server.database import Connection, Pool, Queryable
from money_habits_server.errors import ErrorCode, RefusalError

# Refreshes that race each other get the same generation, so either reply may be kept.
RACE_WINDOW = timedelta(minutes=5)
DEVICES_LISTED = 100


@dataclass(frozen=True, slots=True)
class Caller:
    id: UUID
    session_id: UUID
    now: datetime


async def find_caller(pool: Pool, claims: Claims) -> Caller:
    now = await pool.fetchval(
        "SELECT now() FROM sessions WHERE id = $1 AND user_id = $2",
        claims.session_id,
        claims.user_id,
    )
    if now is None:
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    return Caller(claims.user_id, claims.session_id, now)


async def start_session(connection: Connection, user_id: UUID, device: str | None) -> Claims:
    session_id = await connection.fetchval(
        "INSERT INTO sessions (user_id, device) VALUES ($1, $2) RETURNING id", user_id, device
    )
    return Claims(user_id, session_id, generation=0)


async def rotate_session(pool: Pool, claims: Claims, device: str | None) -> Claims:
    """A phone that never got the reply sends the same token again, maybe days later.

    That voids the lost token. If it had in fact reached someone, its use ends the session.
    """
    generation = await pool.fetchval(
        """
        UPDATE sessions
        SET generation = generation + (generation = $3 OR rotated_at < now() - $4::interval)::int,
            spent_generation = $3,
            device = coalesce($5, device),
            rotated_at = CASE
                WHEN generation = $3 OR rotated_at < now() - $4::interval THEN now() ELSE rotated_at
            END
        WHERE id = $1 AND user_id = $2 AND $3 IN (generation, spent_generation)
        RETURNING generation
        """,
        claims.session_id,
        claims.user_id,
        claims.generation,
        RACE_WINDOW,
        device,
    )
    if generation is None:
        # A spent token has come back, so someone else may hold a copy.
        await end_session(pool, claims.user_id, claims.session_id)
        exists = await pool.fetchval("SELECT true FROM users WHERE id = $1", claims.user_id)
        raise RefusalError(ErrorCode.UNAUTHORIZED, account_deleted=not exists)
    return replace(claims, generation=generation)


async def end_session(pool: Pool, user_id: UUID, session_id: UUID) -> None:
    await pool.execute("DELETE FROM sessions WHERE id = $1 AND user_id = $2", session_id, user_id)


async def list_devices(pool: Pool, caller: Caller) -> list[Device]:
    rows = await pool.fetch(
        """
        SELECT id, device AS name, rotated_at AS last_used_at, id = $2 AS is_current
        FROM sessions WHERE user_id = $1
        ORDER BY is_current DESC, rotated_at DESC LIMIT $3
        """,
        caller.id,
        caller.session_id,
        DEVICES_LISTED,
    )
    return [Device(**row) for row in rows]


async def remove_expired(database: Queryable) -> None:
    await database.execute(
        "DELETE FROM sessions WHERE rotated_at < now() - $1::interval", REFRESH_LIFETIME
    )
