from sqlalchemy import (
    BigInteger,
    Column,
    Date,
    DateTime,
    Index,
    Integer,
    SmallInteger,
    Table,
    Text,
    Uuid,
    func,
    text,
)

from money_habits_server.tables import metadata, user_column

users = Table(
    "users",
    metadata,
    Column("id", Uuid, primary_key=True, server_default=func.gen_random_uuid()),
    Column("email", Text, nullable=False, index=True),
    Column("email_status", Text, nullable=False, server_default="unconfirmed"),
    Column("password_hash", Text, nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
    Index("users_email_key", "email", unique=True, postgresql_where=text("email_status <> 'lost'")),
)

profiles = Table(
    "profiles",
    metadata,
    user_column(primary_key=True),
    # Byte order lets the unique index serve prefix searches too.
    Column("handle", Text(collation="C"), nullable=False),
    Column("total_xp", BigInteger, nullable=False, server_default="0"),
    Column("xp_event_count", Integer, nullable=False, server_default="0"),
    Column("streak", Integer, nullable=False, server_default="0"),
    Column("streak_frequency", Text, nullable=False, server_default="daily"),
    Column("streak_holds_until", Date),
    # The device that published the streak, which alone may lower it while it holds.
    Column("streak_session_id", Uuid),
    Column("utc_offset_minutes", SmallInteger, nullable=False, server_default="0"),
    Column("plan", Text, nullable=False, server_default="free"),
    Column("plan_ends_at", DateTime(timezone=True)),
    Column("trial_ends_at", DateTime(timezone=True)),
    Column("stripe_checkout_id", Text),
    Index("profiles_handle_key", text("lower(handle)"), unique=True),
    Index(
        "profiles_open_checkout_index",
        "user_id",
        postgresql_where=text("stripe_checkout_id IS NOT NULL"),
    ),
    Index("profiles_plan_ends_at_index", "plan_ends_at", postgresql_where=text("plan <> 'free'")),
)

sessions = Table(
    "sessions",
    metadata,
    Column("id", Uuid, primary_key=True, server_default=func.gen_random_uuid()),
    user_column(index=True),
    Column("device", Text),
    Column("generation", Integer, nullable=False, server_default="0"),
    Column("spent_generation", Integer),
    Column(
        "rotated_at", DateTime(timezone=True), nullable=False, server_default=func.now(), index=True
    ),
)

mailed_codes = Table(
    "mailed_codes",
    metadata,
    user_column(primary_key=True),
    Column("purpose", Text, primary_key=True),
    Column("email", Text, nullable=False),
    Column("code_hash", Text, nullable=False),
    Column("attempts", SmallInteger, nullable=False, server_default="0"),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)

unsent_mails = Table(
    "unsent_mails",
    metadata,
    user_column(primary_key=True),
    Column("purpose", Text, primary_key=True),
    Column("email", Text, nullable=False),
    Column("language", Text, nullable=False),
    Column("asked_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
    Column("retry_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
)
