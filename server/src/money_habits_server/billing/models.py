from sqlalchemy import Boolean, Column, DateTime, Table, Text

from money_habits_server.tables import metadata, user_column

subscriptions = Table(
    "subscriptions",
    metadata,
    user_column(primary_key=True),
    # Stripe's id, or the source's name: an account has one trial and one operator's grant.
    Column("id", Text, primary_key=True),
    Column("source", Text, nullable=False),
    Column("period", Text),
    Column("starts_at", DateTime(timezone=True), nullable=False),
    Column("ends_at", DateTime(timezone=True), nullable=False),
    Column("cancelled", Boolean, nullable=False, server_default="false"),
)
