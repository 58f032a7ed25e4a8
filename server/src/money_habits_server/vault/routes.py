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

HEAD_HEADER = "Vault-Head"
_BINARY = "application/octet-stream"
_LARGEST_NUMBER = 2**31 - 1

VaultId = Annotated[UUID, PathParameter(name="vaultId")]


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
        ResponseHeader(HEAD_HEADER, documentation_only=True, description="The last batch's number.")
    ],
)
async def pull_batches(
    request: Call,
    vault_id: VaultId,
    since: Annotated[int, QueryParameter(ge=0, le=_LARGEST_NUMBER)],
) -> Response[bytes]:
    """The batches after `since`, up to 500 or 8 MB of them. Ask again until the head is reached.

    Each is its number and its length, as big-endian 32-bit integers, and then its bytes.
    Refusals: vault_not_found, vault_replaced.
    """
    page = await service.read_page(request.pool, request.user.id, vault_id, since)
    return Response(page.frames, media_type=_BINARY, headers={HEAD_HEADER: str(page.head)})


routes = [get_vault, create_vault, delete_vault, append_batch, pull_batches]
