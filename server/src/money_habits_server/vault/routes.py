from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from litestar import Response, delete, get, put
from litestar.datastructures import ResponseHeader
from litestar.openapi.spec import OpenAPIMediaType, OpenAPIType, Operation, RequestBody, Schema
from litestar.params import JSONBody, PathParameter, QueryParameter

from money_habits_server.access import Call
from money_habits_server.vault import service
from money_habits_server.vault.schemas import NewVault, VaultStatus

PAGE_HEADERS = {
    "Vault-Head": "The last batch's number.",
    "Vault-Mark": "The last 16 bytes of batch `since` in hex, or `none` if it is not held.",
    "Vault-Usage": "The bytes used and the quota, with a slash between them.",
}
_BINARY = "application/octet-stream"
_LARGEST_NUMBER = 2**31 - 1

VaultId = Annotated[UUID, PathParameter(name="vaultId")]
BatchNumber = Annotated[int, QueryParameter(ge=1, le=_LARGEST_NUMBER)]


@dataclass
class _BinaryUpload(Operation):
    def __post_init__(self) -> None:
        schema = Schema(type=OpenAPIType.STRING, content_media_type=_BINARY)
        self.request_body = RequestBody({_BINARY: OpenAPIMediaType(schema)}, required=True)


async def _read_status(request: Call) -> VaultStatus:
    return VaultStatus(
        vault=await service.read_vault(request.pool, request.user.id),
        quota_bytes=request.services.settings.vault_quota_bytes,
        max_batch_bytes=service.MAX_BATCH_BYTES,
    )


@get("/vault", operation_id="getVault")
async def get_vault(request: Call) -> VaultStatus:
    return await _read_status(request)


@put("/vault", operation_id="createVault")
async def create_vault(request: Call, data: JSONBody[NewVault]) -> VaultStatus:
    """Safe to repeat. Refusal: vault_exists, unless `replaces` names the present vault."""
    await service.create_vault(request.pool, request.user.id, data)
    return await _read_status(request)


@delete("/vault/{vaultId:uuid}", operation_id="deleteVault")
async def delete_vault(request: Call, vault_id: VaultId) -> None:
    """Safe to repeat. Refusal: vault_replaced."""
    await service.delete_vault(request.pool, request.user.id, vault_id)


@put(
    "/vault/{vaultId:uuid}/batches/{sequence:int}",
    operation_id="appendBatch",
    operation_class=_BinaryUpload,
    request_max_body_size=service.MAX_BATCH_BYTES,
)
async def append_batch(
    request: Call,
    vault_id: VaultId,
    sequence: Annotated[int, PathParameter(ge=1, le=_LARGEST_NUMBER)],
) -> VaultStatus:
    """Succeeds as head + 1, or when these very bytes already hold that number.

    Refusals: vault_head_moved, vault_full, vault_not_found, vault_replaced, too_large.
    """
    sealed = await request.body()
    quota = request.services.settings.vault_quota_bytes
    await service.append_batch(request.pool, request.user.id, vault_id, sequence, sealed, quota)
    return await _read_status(request)


@get(
    "/vault/{vaultId:uuid}/batches",
    operation_id="pullBatches",
    media_type=_BINARY,
    response_headers=[
        ResponseHeader(name, documentation_only=True, description=description)
        for name, description in PAGE_HEADERS.items()
    ],
)
async def pull_batches(
    request: Call,
    vault_id: VaultId,
    since: Annotated[int, QueryParameter(ge=0, le=_LARGEST_NUMBER)],
) -> Response[bytes]:
    """The batches after `since`, up to 500 or 8 MB of them. Ask again until the head is reached.

    Each is its number and its length, as big-endian 32-bit integers, and then its bytes.
    Batches that were dropped are skipped.
    Refusals: vault_not_found, vault_replaced.
    """
    page = await service.read_page(request.pool, request.user.id, vault_id, since)
    headers = {
        "Vault-Head": str(page.vault.head),
        "Vault-Mark": page.mark or "none",
        "Vault-Usage": f"{page.vault.used_bytes}/{request.services.settings.vault_quota_bytes}",
    }
    return Response(page.frames, media_type=_BINARY, headers=headers)


@delete("/vault/{vaultId:uuid}/batches", operation_id="dropBatches")
async def drop_batches(
    request: Call,
    vault_id: VaultId,
    before: BatchNumber,
    last: BatchNumber,
    mark: Annotated[str, QueryParameter(pattern="^[0-9a-f]{1,32}$")],
) -> None:
    """Drops the batches below `before`, which a snapshot from there through `last` replaces.

    Does nothing unless batch `last` has this mark, so a snapshot that is not whole drops none.
    Safe to repeat. Refusals: vault_not_found, vault_replaced.
    """
    await service.drop_batches(request.pool, request.user.id, vault_id, before, last, mark)


routes = [get_vault, create_vault, delete_vault, append_batch, pull_batches, drop_batches]
