from sqlalchemy import BigInteger, Column, Date, Table
from sqlalchemy.dialects.postgresql import JSONB

from money_habits_server.tables import metadata

fx_rates = Table(
    "fx_rates",
    metadata,
    Column("day", Date, primary_key=True),
    Column("timestamp", BigInteger, nullable=False),
    Column("rates", JSONB, nullable=False),
)
