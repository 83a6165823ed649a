from fastapi import APIRouter, Request

from vezne.auth import codes, service, sessions
from vezne.auth.schemas import CodeRequest, CodeVerification, RefreshTokenBody, TokenPair
from vezne.resources import AppResources

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(resources: AppResources, request: Request, body: CodeRequest) -> None:
    client_ip = request.client.host if request.client else ""
    await codes.send_code(resources, body.email, body.locale, client_ip)


@router.post("/verify")
async def verify_code(resources: AppResources, body: CodeVerification) -> TokenPair:
    return await service.sign_in_with_code(resources, body)


@router.post("/refresh")
async def refresh_session(resources: AppResources, body: RefreshTokenBody) -> TokenPair:
    return await sessions.refresh_session(resources, body.refresh_token)


@router.post("/logout", status_code=204)
async def revoke_session(resources: AppResources, body: RefreshTokenBody) -> None:
    await sessions.revoke_session(resources, body.refresh_token)
