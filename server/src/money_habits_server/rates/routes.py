from datetime import date

from litestar import get
from litestar.params import FromQuery

from money_habits_server.access import Call
from money_habits_server.rates import service
from money_habits_server.rates.schemas import LatestRates


@get("/fx/latest", operation_id="getLatestRates")
async def get_latest_rates(request: Call, since: FromQuery[date | None] = None) -> LatestRates:
    """With `since`, adds up to 400 days of history from that day on. Refusal: no_rates."""
    return await service.read_latest(request.pool, since)


public_routes = [get_latest_rates]
