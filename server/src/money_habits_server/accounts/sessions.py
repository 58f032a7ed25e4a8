"""A session is one signed-in device. Deleting its row ends both of its tokens at once."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from money_habits_server.accounts.tokens import REFRESH_LIFETIME, Claims
from money_habits_server.database import Connection, Pool, Queryable
from money_habits_server.errors import ErrorCode, RefusalError

# Refreshes that race each other get the same generation, so either reply may be kept.
RACE_WINDOW = timedelta(minutes=5)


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


async def start_session(connection: Connection, user_id: UUID) -> Claims:
    session_id = await connection.fetchval(
        "INSERT INTO sessions (user_id) VALUES ($1) RETURNING id", user_id
    )
    return Claims(user_id, session_id, generation=0)


async def rotate_session(pool: Pool, claims: Claims) -> Claims:
    """A phone that never got the reply sends the same token again, maybe days later.

    That voids the lost token. If it had in fact reached someone, its use ends the session.
    """
    generation = await pool.fetchval(
        """
        UPDATE sessions
        SET generation = generation + (generation = $3 OR rotated_at < now() - $4::interval)::int,
            spent_generation = $3,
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
    )
    if generation is None:
        # A spent token has come back, so someone else may hold a copy.
        await end_session(pool, claims)
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    return replace(claims, generation=generation)


async def end_session(pool: Pool, claims: Claims) -> None:
    await pool.execute(
        "DELETE FROM sessions WHERE id = $1 AND user_id = $2", claims.session_id, claims.user_id
    )


async def remove_expired(database: Queryable) -> None:
    await database.execute(
        "DELETE FROM sessions WHERE rotated_at < now() - $1::interval", REFRESH_LIFETIME
    )
    await database.execute("DELETE FROM password_resets WHERE expires_at < now()")
