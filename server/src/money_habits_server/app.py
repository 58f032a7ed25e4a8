from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from litestar import Litestar, Router
from litestar.config.cors import CORSConfig
from litestar.datastructures import CacheControlHeader

from money_habits_server import health
from money_habits_server.access import Call, limit_by_address, require_session
from money_habits_server.accounts import auth_routes as auth
from money_habits_server.accounts import routes as accounts
from money_habits_server.billing import routes as billing
from money_habits_server.errors import reply_with_error
from money_habits_server.friends import routes as friends
from money_habits_server.leagues import routes as leagues
from money_habits_server.logs import configure_logging
from money_habits_server.rates import routes as rates
from money_habits_server.services import open_services
from money_habits_server.settings import Settings
from money_habits_server.vault import routes as vault

MAX_JSON_BYTES = 512 * 1024


def build_routers() -> list[Router]:
    public = Router(
        "/",
        guards=[limit_by_address],
        route_handlers=[
            *health.public_routes,
            *auth.public_routes,
            *billing.public_routes,
            *rates.public_routes,
        ],
    )
    signed_in = Router(
        "/",
        guards=[require_session],
        security=[{"accessToken": []}],
        route_handlers=[
            *accounts.routes,
            *billing.routes,
            *leagues.routes,
            *friends.routes,
            *vault.routes,
        ],
    )
    return [public, signed_in]


def create_app() -> Litestar:
    configure_logging()
    settings = Settings()

    @asynccontextmanager
    async def hold_services(app: Litestar) -> AsyncIterator[None]:
        async with open_services(settings) as services:
            app.state.services = services
            yield

    cors = CORSConfig(
        allow_origins=settings.app_origins,
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Retry-After", *vault.PAGE_HEADERS],
        allow_credentials=True,
        max_age=7200,
    )
    return Litestar(
        build_routers(),
        lifespan=[hold_services],
        request_class=Call,
        request_max_body_size=MAX_JSON_BYTES,
        exception_handlers={Exception: reply_with_error},
        cors_config=cors if settings.app_origins else None,
        cache_control=CacheControlHeader(no_store=True),
        logging_config=None,
        openapi_config=None,
    )
