from dataclasses import replace

from litestar import get, post, put
from litestar.params import JSONBody

from money_habits_server.access import Call
from money_habits_server.database import read_clock
from money_habits_server.leagues import membership, standing, xp
from money_habits_server.leagues.schemas import (
    LeagueSwitch,
    SeenResult,
    Standing,
    XpReceipt,
    XpUpload,
)


@post("/xp", operation_id="uploadXp", status_code=200)
async def upload_xp(request: Call, data: JSONBody[XpUpload]) -> XpReceipt:
    """Safe to repeat. An event refused as in_the_future may be sent again once its time comes."""
    return await xp.upload_events(request.pool, request.user, data.events)


@get("/league", operation_id="getStanding")
async def get_standing(request: Call) -> Standing:
    return await standing.read_standing(request.pool, request.user)


@put("/league/enabled", operation_id="switchLeagues")
async def switch_leagues(request: Call, data: JSONBody[LeagueSwitch]) -> Standing:
    await membership.switch_leagues(request.pool, request.user, data.enabled)
    # The app keeps the reply with the latest time, and a read may have overtaken this write.
    caller = replace(request.user, now=await read_clock(request.pool))
    return await standing.read_standing(request.pool, caller)


@post("/league/result/seen", operation_id="markLeagueResultSeen", status_code=204)
async def mark_result_seen(request: Call, data: JSONBody[SeenResult]) -> None:
    await membership.mark_result_seen(request.pool, request.user.id, data.week_start)


routes = [upload_xp, get_standing, switch_leagues, mark_result_seen]
