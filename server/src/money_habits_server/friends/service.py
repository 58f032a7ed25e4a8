from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from money_habits_server.accounts.locks import lock_accounts
from money_habits_server.database import Connection, Pool, transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.friends.circle import LOCAL_DAY, RELATIONS
from money_habits_server.friends.schemas import Relation

MAX_FRIENDS = 500


@dataclass(frozen=True, slots=True)
class _Pair:
    connection: Connection
    own_id: UUID
    other_id: UUID
    relation: Relation

    async def run(self, query: str) -> object:
        """Runs a query in which $1 is the caller and $2 the other person."""
        return await self.connection.fetchval(query, self.own_id, self.other_id)


@asynccontextmanager
async def _lock_pair(pool: Pool, own_id: UUID, other_id: UUID) -> AsyncIterator[_Pair]:
    async with transaction(pool) as connection:
        if len(await lock_accounts(connection, own_id, other_id)) < 2:
            raise RefusalError(ErrorCode.USER_NOT_FOUND)
        relation = await connection.fetchval(
            f"SELECT relation FROM {RELATIONS} WHERE user_id = $2", own_id, other_id
        )
        yield _Pair(connection, own_id, other_id, relation or "none")


async def _require_room(pair: _Pair) -> None:
    # Requests received do not count, or strangers could fill someone's list.
    count = await pair.connection.fetchval(
        f"SELECT count(*) FROM {RELATIONS} WHERE relation <> 'incoming'", pair.own_id
    )
    if count >= MAX_FRIENDS:
        raise RefusalError(ErrorCode.TOO_MANY_FRIENDS)


async def _accept(pair: _Pair) -> None:
    await _require_room(pair)
    await pair.run(
        "UPDATE friendships SET status = 'accepted' WHERE requester_id = $2 AND addressee_id = $1"
    )


async def _part(pair: _Pair) -> None:
    await pair.run(
        "DELETE FROM friendships WHERE (requester_id, addressee_id) IN (($1, $2), ($2, $1))"
    )
    # The rows stay, so that parting and making up again buys no second nudge that day.
    await pair.run(
        "UPDATE nudges SET seen = true WHERE (sender_id, recipient_id) IN (($1, $2), ($2, $1))"
    )


async def send_request(pool: Pool, own_id: UUID, other_id: UUID) -> None:
    async with _lock_pair(pool, own_id, other_id) as pair:
        if pair.relation == "incoming":
            await _accept(pair)
        elif pair.relation == "none":
            # A block looks like a missing account, so the blocked person is not told of it.
            if await pair.run(
                "SELECT true FROM blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1))"
            ):
                raise RefusalError(ErrorCode.USER_NOT_FOUND)
            await _require_room(pair)
            await pair.run("INSERT INTO friendships (requester_id, addressee_id) VALUES ($1, $2)")


async def accept_request(pool: Pool, own_id: UUID, other_id: UUID) -> None:
    async with _lock_pair(pool, own_id, other_id) as pair:
        if pair.relation == "incoming":
            await _accept(pair)
        elif pair.relation != "friends":
            raise RefusalError(ErrorCode.REQUEST_NOT_FOUND)


async def remove(pool: Pool, own_id: UUID, other_id: UUID) -> None:
    async with _lock_pair(pool, own_id, other_id) as pair:
        await _part(pair)


async def block(pool: Pool, own_id: UUID, other_id: UUID) -> None:
    async with _lock_pair(pool, own_id, other_id) as pair:
        await _part(pair)
        await pair.run(
            "INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING"
        )


async def unblock(pool: Pool, own_id: UUID, other_id: UUID) -> None:
    await pool.execute(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2", own_id, other_id
    )


async def nudge(pool: Pool, own_id: UUID, other_id: UUID) -> None:
    async with _lock_pair(pool, own_id, other_id) as pair:
        if pair.relation != "friends":
            raise RefusalError(ErrorCode.NOT_FRIENDS)
        if not await pair.run(
            f"""
            INSERT INTO nudges (sender_id, recipient_id, day)
            SELECT $1, $2, {LOCAL_DAY} FROM profiles WHERE user_id = $1
            ON CONFLICT (sender_id, recipient_id) DO UPDATE
            SET day = excluded.day, sent_at = now(), seen = false WHERE nudges.day < excluded.day
            RETURNING true
            """
        ):
            raise RefusalError(ErrorCode.ALREADY_NUDGED)


async def mark_nudges_seen(pool: Pool, own_id: UUID, up_to: datetime) -> None:
    # Times are sent to the millisecond, which is all that a JavaScript date keeps.
    await pool.execute(
        """
        UPDATE nudges SET seen = true
        WHERE recipient_id = $1 AND NOT seen
          AND date_trunc('milliseconds', sent_at) <= $2
        """,
        own_id,
        up_to,
    )
