"""What every request and reply body has in common."""

from datetime import UTC, datetime
from typing import Annotated

from msgspec import Meta, Struct

Instant = Annotated[datetime, Meta(tz=True)]

_EARLIEST = datetime(1970, 1, 1, tzinfo=UTC)


class Body(Struct, rename="camel"):
    pass


class StrictBody(Body, forbid_unknown_fields=True):
    """A request body. A misspelt or unexpected field is refused, never ignored."""


def clamp_to_past(moment: datetime, now: datetime) -> datetime:
    """A device's clock may run a little fast, and times near year 1 overflow in UTC."""
    return max(_EARLIEST, min(moment, now))
