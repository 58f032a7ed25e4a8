from datetime import timedelta
from typing import Annotated
from uuid import UUID

from litestar import delete, get, post, put
from litestar.params import JSONBody, PathParameter, QueryParameter

from money_habits_server.access import Call
from money_habits_server.friends import circle, service
from money_habits_server.friends.schemas import Circle, FoundPerson, SeenNudges, Streak
from money_habits_server.wire import clamp_to_past

REQUESTS_PER_DAY = 200

OtherId = Annotated[UUID, PathParameter(name="userId")]


@get("/friends", operation_id="getCircle")
async def get_circle(request: Call) -> Circle:
    return await circle.read_circle(request.pool, request.user)


@get("/people", operation_id="searchPeople")
async def search_people(
    request: Call, handle: Annotated[str, QueryParameter(max_length=64)]
) -> list[FoundPerson]:
    """Up to 20 handles that start with these two or more characters, an exact match first."""
    return await circle.search_people(request.pool, request.user.id, handle)


@post("/friends/{userId:uuid}/request", operation_id="sendFriendRequest", status_code=200)
async def send_request(request: Call, other_id: OtherId) -> Circle:
    """Crossed requests accept each other. Refusals: user_not_found, too_many_friends."""
    subject = f"friend-request:{request.user.id}"
    await request.services.throttle.count(subject, REQUESTS_PER_DAY, timedelta(days=1))
    await service.send_request(request.pool, request.user.id, other_id)
    return await circle.read_circle(request.pool, request.user)


@post("/friends/{userId:uuid}/accept", operation_id="acceptFriendRequest", status_code=200)
async def accept_request(request: Call, other_id: OtherId) -> Circle:
    """Refusals: user_not_found, request_not_found, too_many_friends."""
    await service.accept_request(request.pool, request.user.id, other_id)
    return await circle.read_circle(request.pool, request.user)


@delete("/friends/{userId:uuid}", operation_id="removeFriend", status_code=200)
async def remove_friend(request: Call, other_id: OtherId) -> Circle:
    """Removes a friend, declines their request or withdraws one's own. Refusal: user_not_found."""
    await service.remove(request.pool, request.user.id, other_id)
    return await circle.read_circle(request.pool, request.user)


@post("/friends/{userId:uuid}/nudge", operation_id="nudgeFriend", status_code=200)
async def nudge_friend(request: Call, other_id: OtherId) -> Circle:
    """Refusals: user_not_found, not_friends, already_nudged."""
    await service.nudge(request.pool, request.user.id, other_id)
    return await circle.read_circle(request.pool, request.user)


@put("/blocks/{userId:uuid}", operation_id="blockPerson")
async def block_person(request: Call, other_id: OtherId) -> Circle:
    """Ends any friendship and hides each from the other's searches. Refusal: user_not_found."""
    await service.block(request.pool, request.user.id, other_id)
    return await circle.read_circle(request.pool, request.user)


@delete("/blocks/{userId:uuid}", operation_id="unblockPerson", status_code=200)
async def unblock_person(request: Call, other_id: OtherId) -> Circle:
    await service.unblock(request.pool, request.user.id, other_id)
    return await circle.read_circle(request.pool, request.user)


@post("/nudges/seen", operation_id="markNudgesSeen", status_code=204)
async def mark_nudges_seen(request: Call, data: JSONBody[SeenNudges]) -> None:
    up_to = clamp_to_past(data.up_to, request.user.now)
    await service.mark_nudges_seen(request.pool, request.user.id, up_to)


@put("/me/streak", operation_id="publishStreak", status_code=204)
async def publish_streak(request: Call, data: JSONBody[Streak]) -> None:
    """Send it with no streak too: the offset decides what "today" is for this account."""
    await circle.publish_streak(request.pool, request.user, data)


routes = [
    get_circle,
    search_people,
    send_request,
    accept_request,
    remove_friend,
    nudge_friend,
    block_person,
    unblock_person,
    mark_nudges_seen,
    publish_streak,
]
