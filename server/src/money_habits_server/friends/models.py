from sqlalchemy import Boolean, Column, Date, DateTime, Table, Text, func

from money_habits_server.tables import metadata, user_column

# A pair has one row, whichever of them asked: changes to a pair lock both accounts.
friendships = Table(
    "friendships",
    metadata,
    user_column("requester_id", primary_key=True),
    user_column("addressee_id", primary_key=True, index=True),
    Column("status", Text, nullable=False, server_default="pending"),
)

blocks = Table(
    "blocks",
    metadata,
    user_column("blocker_id", primary_key=True),
    user_column("blocked_id", primary_key=True, index=True),
)

nudges = Table(
    "nudges",
    metadata,
    user_column("sender_id", primary_key=True),
    user_column("recipient_id", primary_key=True, index=True),
    Column("day", Date, nullable=False),
    Column("sent_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
    Column("seen", Boolean, nullable=False, server_default="false"),
)
