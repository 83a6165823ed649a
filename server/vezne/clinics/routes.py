from fastapi import APIRouter

from vezne.auth.dependencies import AdminWriter, Reader
from vezne.auth.schemas import TokenPair
from vezne.clinics import service
from vezne.clinics.models import Clinic
from vezne.clinics.schemas import ClinicPatch, ClinicRead, ClinicRegistration, TimeZoneCatalog
from vezne.clinics.time_zones import build_time_zone_catalog
from vezne.members.models import Locale
from vezne.resources import AppResources, DbSession

router = APIRouter(tags=["clinics"])


@router.post("/clinics", status_code=201)
async def register_clinic(resources: AppResources, body: ClinicRegistration) -> TokenPair:
    return await service.register_clinic(resources, body)


@router.patch("/clinic", response_model=ClinicRead)
async def update_clinic(db_session: DbSession, actor: AdminWriter, patch: ClinicPatch) -> Clinic:
    return await service.update_clinic(db_session, actor, patch)


@router.get("/time-zones")
async def get_time_zone_catalog(_actor: Reader, locale: Locale = Locale.EN) -> TimeZoneCatalog:
    return build_time_zone_catalog(locale)
