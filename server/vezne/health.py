from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from vezne.base_schema import ResponseSchema
from vezne.resources import DbSession

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(db_session: DbSession) -> Health:
    await db_session.execute(select(1))
    return Health()
