"""The whole schema, and the migrations that lead to it."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from money_habits_server.accounts import models as accounts
from money_habits_server.billing import models as billing
from money_habits_server.friends import models as friends
from money_habits_server.leagues import models as leagues
from money_habits_server.rates import models as rates
from money_habits_server.settings import Settings
from money_habits_server.vault import models as vault

# Importing a topic's models is what adds its tables to the shared metadata.
TOPICS = (accounts, billing, friends, leagues, rates, vault)


def alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(Path(__file__).with_name("migrations")))
    return config


def migrate(settings: Settings) -> None:
    command.upgrade(alembic_config(settings.database_url.get_secret_value()), "head")
