from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from msgspec import Meta

from money_habits_server.wire import Body, Instant, StrictBody

MAX_EVENTS_PER_UPLOAD = 1000
Movement = Literal["up", "stay", "down"]
Rejection = Literal["amount_too_large", "in_the_future"]


class XpEvent(StrictBody):
    id: Annotated[str, Meta(pattern="^[A-Za-z0-9_-]{8,64}$", description="A hash of the local id.")]
    revision: Annotated[
        int, Meta(ge=0, le=2**53 - 1, description="The highest wins; on a tie, the voided one.")
    ]
    amount: Annotated[int, Meta(ge=0, le=2**53 - 1)]
    at: Instant
    voided: bool


class XpUpload(StrictBody):
    events: Annotated[list[XpEvent], Meta(max_length=MAX_EVENTS_PER_UPLOAD)]


class RejectedXpEvent(Body):
    id: str
    code: Rejection


class XpReceipt(Body):
    total_xp: int
    weekly_xp: int
    rejected: list[RejectedXpEvent]


class LeagueMember(Body):
    rank: int
    user_id: UUID
    handle: str
    weekly_xp: int
    total_xp: int
    zone: Movement


class LeagueResult(Body):
    week_start: date
    rank: int
    group_size: int
    weekly_xp: int
    from_tier: int
    to_tier: int
    outcome: Movement


class Standing(Body):
    enabled: bool
    tier: int
    week_start: date
    ends_at: Instant
    members: Annotated[
        list[LeagueMember], Meta(description="By rank. Empty until the caller is in a group.")
    ]
    cannot_add: Annotated[list[UUID], Meta(description="Members who cannot be asked as friends.")]
    result: Annotated[LeagueResult, Meta(description="The oldest not marked as seen.")] | None
    server_time: Instant


class LeagueSwitch(StrictBody):
    enabled: bool


class SeenResult(StrictBody):
    week_start: date
