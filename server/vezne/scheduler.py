"""Runs each clinic's due jobs. Every worker runs them; each job claims its work exactly once."""

import logging
from collections.abc import Awaitable, Callable

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.clinics.models import Clinic
from vezne.clinics.service import lock_clinic
from vezne.resources import Resources

logger = logging.getLogger(__name__)

# A job runs in its own transaction, with an administrator's claims and the clinic's lock.
ClinicJob = Callable[[AsyncSession, Clinic], Awaitable[None]]

CLINIC_JOBS: list[ClinicJob] = []


async def run_due_jobs(resources: Resources) -> None:
    async with resources.database.begin_routing() as routing_session:
        clinic_ids = (await routing_session.scalars(select(Clinic.id))).all()
    for clinic_id in clinic_ids:
        for job in CLINIC_JOBS:
            try:
                async with resources.database.begin_for_clinic(clinic_id) as db_session:
                    await job(db_session, await lock_clinic(db_session, clinic_id))
            except Exception:
                logger.exception("Job %r failed for clinic %s", job, clinic_id)


def create_scheduler(resources: Resources) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC")
    scheduler.add_job(run_due_jobs, "cron", args=[resources], second=0, misfire_grace_time=None)
    return scheduler
