from typing import Annotated

from fastapi import APIRouter, Query

from vezne.auth.dependencies import Reader
from vezne.reports import service
from vezne.reports.schemas import Report, ReportParams
from vezne.resources import DbSession

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
async def get_report(
    db_session: DbSession, actor: Reader, params: Annotated[ReportParams, Query()]
) -> Report:
    return await service.get_report(db_session, actor, params)
