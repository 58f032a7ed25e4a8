from sqlalchemy import (
    BigInteger,
    Column,
    DateTime,
    ForeignKey,
    Integer,
    LargeBinary,
    Table,
    Text,
    Uuid,
    func,
)

from money_habits_server.tables import metadata, user_column

vaults = Table(
    "vaults",
    metadata,
    user_column(primary_key=True),
    Column("id", Uuid, nullable=False),
    Column("key_check", Text),
    Column("head", Integer, nullable=False, server_default="0"),
    Column("used_bytes", BigInteger, nullable=False, server_default="0"),
    Column("created_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
    Column("updated_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
)

vault_batches = Table(
    "vault_batches",
    metadata,
    Column("user_id", Uuid, ForeignKey("vaults.user_id", ondelete="CASCADE"), primary_key=True),
    Column("sequence", Integer, primary_key=True),
    Column("sealed", LargeBinary, nullable=False),
)
