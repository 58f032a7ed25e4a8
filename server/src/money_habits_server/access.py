"""Who is calling. Guards run before a body is read or a parameter is parsed."""

from typing import Any

from litestar import Request
from litestar.connection import ASGIConnection
from litestar.datastructures import State
from litestar.handlers import BaseRouteHandler

from money_habits_server.accounts.sessions import Caller, find_caller
from money_habits_server.accounts.tokens import read_token
from money_habits_server.database import Pool
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services

AnyConnection = ASGIConnection[Any, Any, Any, Any]


class Call(Request[Caller, None, State]):
    __slots__ = ()

    @property
    def services(self) -> Services:
        services: Services = self.app.state.services
        return services

    @property
    def pool(self) -> Pool:
        return self.services.pool


def address_of(connection: AnyConnection) -> str:
    return connection.client.host if connection.client else "unknown"


async def limit_by_address(connection: AnyConnection, _handler: BaseRouteHandler) -> None:
    services: Services = connection.app.state.services
    services.request_limit.count(address_of(connection))


async def require_session(connection: AnyConnection, _handler: BaseRouteHandler) -> None:
    services: Services = connection.app.state.services
    scheme, _, token = connection.headers.get("authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    claims = read_token(services.secret, token, "access")
    services.request_limit.count(claims.user_id)
    connection.scope["user"] = await find_caller(services.pool, claims)
