"""The operator's command. Each subcommand imports only what it runs, to start quickly."""

import asyncio

import click
from pydantic import ValidationError

from money_habits_server.billing.schemas import Period, Plan
from money_habits_server.logs import configure_logging
from money_habits_server.settings import ENVIRONMENT_PREFIX, Settings


def _load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = ["The settings in the environment are not usable."]
        for fault in error.errors():
            name = f"{ENVIRONMENT_PREFIX}{fault['loc'][0]}: ".upper() if fault["loc"] else ""
            lines.append(f"  {name}{fault['msg']}")
        raise click.ClickException("\n".join(lines)) from None


@click.group()
def main() -> None:
    """The app's server. Settings come from environment variables."""
    configure_logging()


@main.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--processes", default=1, show_default=True, type=click.IntRange(min=1))
def serve(host: str, port: int, processes: int) -> None:
    """Serve the API."""
    import uvicorn

    settings = _load_settings()
    uvicorn.run(
        "money_habits_server.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=settings.trusted_proxies,
        # Its lines hold addresses and searched handles.
        access_log=False,
        log_config=None,
        server_header=False,
        ws="none",
        # Longer than a proxy keeps an idle connection, so that none is closed as it is reused.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=10,
    )


@main.command()
@click.option("--once", is_flag=True, help="Run every scheduled job now, then exit.")
def worker(once: bool) -> None:
    """Run the jobs: the league close, lapsed plans, rates and mail."""
    from money_habits_server.worker import work_forever, work_once

    settings = _load_settings()
    if not once:
        work_forever(settings)
    elif not work_once(settings):
        raise click.ClickException("A job failed.")


@main.command()
def migrate() -> None:
    """Bring the database's schema up to date."""
    from money_habits_server import schema

    schema.migrate(_load_settings())


@main.command()
@click.argument("account")
@click.argument("period", type=click.Choice(["monthly", "yearly"]), default="monthly")
@click.option("--days", type=click.IntRange(0, 36500), help="Another length; 0 ends the grant.")
def grant(account: str, period: Period, days: int | None) -> None:
    """Give Pro to ACCOUNT, an email address or a handle, for one period from now."""
    from money_habits_server.billing.plans import grant_plan
    from money_habits_server.database import open_pool
    from money_habits_server.errors import RefusalError

    async def run(settings: Settings) -> Plan:
        async with open_pool(settings) as pool:
            return await grant_plan(pool, account, period, days)

    try:
        plan = asyncio.run(run(_load_settings()))
    except RefusalError:
        raise click.ClickException("No account has that email address or handle.") from None
    until = f" until {plan.ends_at:%Y-%m-%d %H:%M} UTC" if plan.ends_at else ""
    click.echo(f"The plan is {plan.name}{until}.")
