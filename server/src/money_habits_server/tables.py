from uuid import UUID

from sqlalchemy import Column, ForeignKey, MetaData, Uuid

metadata = MetaData(
    naming_convention={
        "pk": "%(table_name)s_pkey",
        "fk": "%(table_name)s_%(column_0_name)s_fkey",
        "ix": "%(table_name)s_%(column_0_N_name)s_index",
        "uq": "%(table_name)s_%(column_0_N_name)s_key",
    }
)


def user_column(
    name: str = "user_id", *, primary_key: bool = False, index: bool = False
) -> Column[UUID]:
    """A row's owner. Deleting the account deletes the row."""
    owner = ForeignKey("users.id", ondelete="CASCADE")
    return Column(name, Uuid, owner, nullable=False, primary_key=primary_key, index=index)
