from typing import Annotated
from uuid import UUID

from msgspec import Meta

from money_habits_server.wire import Body, Instant, StrictBody

KeyCheck = Annotated[
    str,
    Meta(
        pattern="^[A-Za-z0-9+/=_-]{1,512}$",
        description="Opaque to the server. It lets a device tell a wrong key from a bad batch.",
    ),
]


class Vault(Body):
    id: UUID
    key_check: KeyCheck | None
    head: Annotated[int, Meta(description="The last batch's number; 0 while there is none.")]
    used_bytes: int
    created_at: Instant
    updated_at: Instant


class VaultStatus(Body):
    vault: Vault | None
    quota_bytes: int
    max_batch_bytes: int


class NewVault(StrictBody):
    id: UUID
    key_check: KeyCheck | None = None
    replaces: Annotated[UUID, Meta(description="The vault to delete in its favour.")] | None = None
