from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from msgspec import Meta

from money_habits_server.wire import Body, Instant, StrictBody

Frequency = Literal["daily", "weekly", "monthly"]
Relation = Literal["none", "outgoing", "incoming", "friends"]


class Person(Body):
    user_id: UUID
    handle: str


class FoundPerson(Person):
    relation: Relation


class Friend(Person):
    total_xp: int
    weekly_xp: int
    streak: Annotated[int, Meta(description="Zero once its last day has passed for the friend.")]
    streak_frequency: Frequency
    active_today: Annotated[bool, Meta(description="Earned XP on their own local day.")]
    nudged_today: Annotated[bool, Meta(description="By the caller.")]


class Nudge(Person):
    sent_at: Instant


class Circle(Body):
    friends: list[Friend]
    incoming: list[Person]
    outgoing: list[Person]
    blocked: list[Person]
    nudges: Annotated[list[Nudge], Meta(description="Received, and not yet marked as seen.")]


class SeenNudges(StrictBody):
    up_to: Annotated[Instant, Meta(description="The sentAt of the newest nudge shown.")]


class Streak(StrictBody):
    length: Annotated[int, Meta(ge=0, le=100_000)]
    frequency: Frequency
    holds_until: Annotated[date, Meta(description="The last local day on which it stands.")] | None
    utc_offset_minutes: Annotated[int, Meta(ge=-720, le=840, description="East is positive.")]
