from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query

from vezne.accounts.dependencies import DetachedMember
from vezne.auth.dependencies import (
    Claims,
    IdempotencyKeyHeader,
    Reader,
    UnrestrictedWriter,
    begin_write,
)
from vezne.auth.schemas import TokenPair
from vezne.pagination import Page, PageParams
from vezne.passkeys import service
from vezne.passkeys.ceremonies import build_authentication_options
from vezne.passkeys.challenges import create_challenge
from vezne.passkeys.models import Passkey
from vezne.passkeys.relying_party import build_apple_association, build_asset_links
from vezne.passkeys.schemas import PasskeyCreate, PasskeyRead, PasskeyVerification, WebAuthnJson
from vezne.resources import AppResources, DbSession

router = APIRouter(tags=["passkeys"])


@router.post("/auth/passkey/options")
async def create_authentication_options(resources: AppResources) -> WebAuthnJson:
    challenge = await create_challenge(resources.database, auth_subject=None)
    return build_authentication_options(resources.settings, challenge)


@router.post("/auth/passkey/verify")
async def verify_passkey(resources: AppResources, body: PasskeyVerification) -> TokenPair:
    return await service.sign_in_with_passkey(resources, body)


@router.get("/me/passkeys")
async def list_passkeys(
    db_session: DbSession, actor: Reader, params: Annotated[PageParams, Query()]
) -> Page[PasskeyRead]:
    return await service.list_passkeys(db_session, actor, params)


@router.post("/me/passkeys/options")
async def create_registration_options(
    resources: AppResources, caller: DetachedMember
) -> WebAuthnJson:
    return await service.create_registration_options(resources, caller)


@router.post("/me/passkeys", status_code=201, response_model=PasskeyRead)
async def create_passkey(
    resources: AppResources,
    caller: DetachedMember,
    claims: Claims,
    body: PasskeyCreate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> Passkey:
    database = resources.database
    challenge = await service.consume_registration_challenge(database, caller, body.credential)
    async with database.begin() as db_session:
        # A replay's challenge is spent, so idempotency_key is checked before the challenge is.
        actor = await begin_write(db_session, claims, idempotency_key)
        return await service.create_passkey(db_session, resources.settings, actor, body, challenge)


@router.delete("/me/passkeys/{passkey_id}", status_code=204)
async def delete_passkey(
    db_session: DbSession, actor: UnrestrictedWriter, passkey_id: UUID
) -> None:
    await service.delete_passkey(db_session, actor, passkey_id)


@router.get("/.well-known/apple-app-site-association", include_in_schema=False)
async def get_apple_association(resources: AppResources) -> dict[str, Any]:
    return build_apple_association(resources.settings)


@router.get("/.well-known/assetlinks.json", include_in_schema=False)
async def get_asset_links(resources: AppResources) -> list[dict[str, Any]]:
    return build_asset_links(resources.settings)
