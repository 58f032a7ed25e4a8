from typing import Literal

from litestar import get
from litestar.openapi import ResponseSpec

from money_habits_server.access import Call
from money_habits_server.errors import ApiError
from money_habits_server.queues import WORKER_KEY
from money_habits_server.wire import Body


class Liveness(Body):
    status: Literal["ok"]


class Health(Liveness):
    worker: Literal["ok", "down"]


@get("/health/live", operation_id="checkLive")
async def check_live() -> Liveness:
    """The process answers."""
    return Liveness("ok")


@get(
    "/health",
    operation_id="checkHealth",
    responses={503: ResponseSpec(ApiError, generate_examples=False)},
)
async def check_health(request: Call) -> Health:
    """PostgreSQL holds the schema and Redis answers. Requests are served without a worker."""
    await request.pool.execute("SELECT FROM users LIMIT 0")
    return Health("ok", "ok" if await request.services.redis.exists(WORKER_KEY) else "down")


public_routes = [check_live, check_health]
