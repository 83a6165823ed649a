"""Runs each clinic's jobs with an administrator's claims.

Every worker runs every job. A run does all that is due or was missed, and claims each effect with
a unique key in the transaction that writes it, so nothing happens twice.
"""

import logging
from collections.abc import Awaitable, Callable
from uuid import UUID

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import select

from vezne.clinics.models import Clinic
from vezne.clinics.service import lock_clinic
from vezne.errors import NotFoundError
from vezne.notifications.jobs import has_due_notifications, send_due_notifications
from vezne.photos.jobs import remove_orphaned_files
from vezne.recurring_rules.jobs import generate_due_transactions
from vezne.resources import Resources

logger = logging.getLogger(__name__)

ClinicJob = Callable[[Resources, UUID], Awaitable[None]]


async def run_recurring_rules(resources: Resources, clinic_id: UUID) -> None:
    async with resources.database.begin_for_clinic(clinic_id) as db_session:
        await generate_due_transactions(db_session, await lock_clinic(db_session, clinic_id))


async def run_notifications(resources: Resources, clinic_id: UUID) -> None:
    # Nothing is due in most minutes, so the first transaction checks without the clinic's lock.
    async with resources.database.begin_for_clinic(clinic_id) as db_session:
        clinic = await db_session.get(Clinic, clinic_id)
        if clinic is None or not await has_due_notifications(db_session, clinic):
            return
    async with resources.database.begin_for_clinic(clinic_id) as db_session:
        await send_due_notifications(db_session, await lock_clinic(db_session, clinic_id))


# In UTC.
JOB_CRONTABS: dict[ClinicJob, str] = {
    # Rules become due at a clinic's midnight, which in every zone is on a quarter hour.
    run_recurring_rules: "*/15 * * * *",
    run_notifications: "* * * * *",
    remove_orphaned_files: "30 1 * * *",
}


async def run_job_for_all_clinics(resources: Resources, job: ClinicJob) -> None:
    async with resources.database.begin_routing() as routing_session:
        clinic_ids = (await routing_session.scalars(select(Clinic.id))).all()
    for clinic_id in clinic_ids:
        try:
            await job(resources, clinic_id)
        except NotFoundError:
            logger.info("Job %s skipped deleted clinic %s", job.__name__, clinic_id)
        except Exception:
            logger.exception("Job %s failed for clinic %s", job.__name__, clinic_id)


async def run_due_jobs(resources: Resources) -> None:
    """Run every job once, regardless of its crontab."""
    for job in JOB_CRONTABS:
        await run_job_for_all_clinics(resources, job)


def create_scheduler(resources: Resources) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC")
    for job, crontab in JOB_CRONTABS.items():
        scheduler.add_job(
            run_job_for_all_clinics,
            CronTrigger.from_crontab(crontab, timezone="UTC"),
            args=[resources, job],
            id=job.__name__,
            misfire_grace_time=None,
        )
    return scheduler
