from typing import Annotated, Literal

from msgspec import UNSET, Meta, UnsetType

from money_habits_server.wire import Body


class Rates(Body):
    timestamp: Annotated[int, Meta(description="The data's own time, in Unix seconds.")]
    base: Literal["USD"]
    rates: dict[str, float]


class LatestRates(Rates):
    history: list[Rates] | UnsetType = UNSET
