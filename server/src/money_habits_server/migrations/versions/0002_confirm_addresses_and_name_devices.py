"""Confirm addresses, retry mail, name devices and keep every league result"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def _owner(table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["user_id"], ["users.id"], name=op.f(f"{table}_user_id_fkey"), ondelete="CASCADE"
    )


def _upgrade_accounts() -> None:
    op.add_column(
        "users", sa.Column("email_status", sa.Text(), server_default="unconfirmed", nullable=False)
    )
    op.drop_constraint(op.f("users_email_key"), "users")
    op.create_index(op.f("users_email_index"), "users", ["email"])
    op.create_index(
        "users_email_key",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("email_status <> 'lost'"),
    )
    op.add_column("sessions", sa.Column("device", sa.Text()))
    op.add_column("profiles", sa.Column("streak_session_id", sa.Uuid()))


def _upgrade_mail() -> None:
    op.create_table(
        "mailed_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempts", sa.SmallInteger(), server_default="0", nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        _owner("mailed_codes"),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("mailed_codes_pkey")),
    )
    op.execute(
        """
        INSERT INTO mailed_codes
        SELECT user_id, 'reset', email, code_hash, attempts, expires_at
        FROM password_resets JOIN users ON users.id = user_id
        """
    )
    op.drop_table("password_resets")
    now = sa.text("now()")
    op.create_table(
        "unsent_mails",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("asked_at", sa.DateTime(timezone=True), server_default=now, nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), server_default=now, nullable=False),
        _owner("unsent_mails"),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("unsent_mails_pkey")),
    )


def upgrade() -> None:
    _upgrade_accounts()
    _upgrade_mail()
    op.create_index(
        "profiles_open_checkout_index",
        "profiles",
        ["user_id"],
        postgresql_where=sa.text("stripe_checkout_id IS NOT NULL"),
    )
    op.create_table(
        "earlier_league_results",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("rank", sa.SmallInteger(), nullable=False),
        sa.Column("group_size", sa.SmallInteger(), nullable=False),
        sa.Column("weekly_xp", sa.Integer(), nullable=False),
        sa.Column("from_tier", sa.SmallInteger(), nullable=False),
        sa.Column("to_tier", sa.SmallInteger(), nullable=False),
        _owner("earlier_league_results"),
        sa.PrimaryKeyConstraint("user_id", "week_start", name=op.f("earlier_league_results_pkey")),
    )
