from fastapi import APIRouter

from vezne.auth.dependencies import AdminWriter
from vezne.auth.schemas import TokenPair
from vezne.clinics import service
from vezne.clinics.models import Clinic
from vezne.clinics.schemas import ClinicPatch, ClinicRead, ClinicRegistration
from vezne.resources import AppResources, DbSession

router = APIRouter(tags=["clinics"])


@router.post("/clinics", status_code=201)
async def register_clinic(resources: AppResources, body: ClinicRegistration) -> TokenPair:
    return await service.register_clinic(resources, body)


@router.patch("/clinic", response_model=ClinicRead)
async def update_clinic(db_session: DbSession, actor: AdminWriter, patch: ClinicPatch) -> Clinic:
    return await service.update_clinic(db_session, actor, patch)
