from typing import Literal

from litestar import get
from litestar.openapi import ResponseSpec

from money_habits_server.access import Call
from money_habits_server.errors import ApiError
from money_habits_server.wire import Body


class Health(Body):
    status: Literal["ok"]


@get("/health/live", operation_id="checkLive")
async def check_live() -> Health:
    """The process answers."""
    return Health("ok")


@get(
    "/health",
    operation_id="checkHealth",
    responses={503: ResponseSpec(ApiError, generate_examples=False)},
)
async def check_health(request: Call) -> Health:
    """PostgreSQL holds the schema and Redis answers."""
    await request.pool.execute("SELECT FROM users LIMIT 0")
    await request.services.redis.ping()
    return Health("ok")


public_routes = [check_live, check_health]
