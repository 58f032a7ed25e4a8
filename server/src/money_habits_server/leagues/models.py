from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    Date,
    DateTime,
    Index,
    Integer,
    SmallInteger,
    Table,
    Text,
    text,
)

from money_habits_server.tables import metadata, user_column

xp_events = Table(
    "xp_events",
    metadata,
    user_column(primary_key=True),
    Column("id", Text(collation="C"), primary_key=True),
    Column("revision", BigInteger, nullable=False),
    Column("amount", SmallInteger, nullable=False),
    Column("earned_at", DateTime(timezone=True), nullable=False),
    Column("voided", Boolean, nullable=False),
    Index(None, "user_id", "earned_at"),
)

# Seats in a week's tier are numbered as they are given out, and each run of 30 is a group.
# No two members share a seat, so no group can overfill.
league_seats = Table(
    "league_seats",
    metadata,
    Column("week_start", Date, primary_key=True),
    Column("tier", SmallInteger, primary_key=True),
    Column("taken", Integer, nullable=False),
)

# One row per account. The week and the seat are null while the account is in no group.
league_memberships = Table(
    "league_memberships",
    metadata,
    user_column(primary_key=True),
    Column("enabled", Boolean, nullable=False, server_default="true"),
    Column("tier", SmallInteger, nullable=False, server_default="1"),
    Column("week_start", Date),
    Column("seat", Integer),
    Column("weekly_xp", Integer, nullable=False, server_default="0"),
    Column("reached_at", DateTime(timezone=True)),
    Column("result_week_start", Date),
    Column("result_tier", SmallInteger),
    Column("result_rank", SmallInteger),
    Column("result_group_size", SmallInteger),
    Column("result_xp", Integer),
    Column("result_seen", Boolean, nullable=False, server_default="true"),
    Index(
        "league_memberships_seat_key",
        "week_start",
        "tier",
        "seat",
        unique=True,
        postgresql_where=text("week_start IS NOT NULL"),
    ),
)

# A membership holds its latest result. One that was still unseen at the next close waits here.
earlier_league_results = Table(
    "earlier_league_results",
    metadata,
    user_column(primary_key=True),
    Column("week_start", Date, primary_key=True),
    Column("rank", SmallInteger, nullable=False),
    Column("group_size", SmallInteger, nullable=False),
    Column("weekly_xp", Integer, nullable=False),
    Column("from_tier", SmallInteger, nullable=False),
    Column("to_tier", SmallInteger, nullable=False),
)
