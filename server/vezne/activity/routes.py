from typing import Annotated

from fastapi import APIRouter, Query

from vezne.activity import queries
from vezne.activity.schemas import ActivityEventFilters, ActivityEventRead
from vezne.auth.dependencies import Reader
from vezne.pagination import Page
from vezne.resources import DbSession

router = APIRouter(prefix="/activity-events", tags=["activity"])


# exclude_unset leaves the fields of other entities out of old_values and new_values.
@router.get("", response_model_exclude_unset=True)
async def list_activity_events(
    db_session: DbSession, _actor: Reader, filters: Annotated[ActivityEventFilters, Query()]
) -> Page[ActivityEventRead]:
    return await queries.list_activity_events(db_session, filters)
