import asyncio
import logging
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.factories import create_appointment
from tests.live_server import EVENT_TIMEOUT_SECONDS
from vezne.scheduler import (
    JOB_CRONTABS,
    create_scheduler,
    run_due_jobs,
    run_job_for_all_clinics,
    run_notifications,
)

REMINDER_TIME = datetime.fromisoformat("2027-01-22T09:00+03:00")
SUMMARY_TIME = datetime.fromisoformat("2027-01-22T20:00+03:00")


async def test_started_scheduler_sends_a_due_reminder(
    admin_client, resources, push_gateway, monkeypatch
):
    sent_batches = asyncio.Queue()
    monkeypatch.setattr(push_gateway, "send", sent_batches.put)
    now = datetime.now(UTC)
    ends_at = now + timedelta(hours=1)
    await create_appointment(admin_client, starts_at=now.isoformat(), ends_at=ends_at.isoformat())
    scheduler = create_scheduler(resources)
    scheduler.modify_job("run_notifications", next_run_time=now)

    scheduler.start()
    try:
        messages = await asyncio.wait_for(sent_batches.get(), EVENT_TIMEOUT_SECONDS)
    finally:
        scheduler.shutdown()

    assert [message.type for message in messages] == ["reminders"]


@pytest.mark.parametrize("due_time", [REMINDER_TIME, SUMMARY_TIME])
async def test_concurrent_runs_send_one_notification(
    admin_client, resources, push_gateway, due_time
):
    await create_appointment(admin_client)

    with time_machine.travel(due_time):
        await asyncio.gather(*(run_due_jobs(resources) for _ in range(4)))
    await resources.push_dispatcher.wait_until_idle()

    assert len(await admin_client.list_items("/notifications")) == 1
    assert len(push_gateway.sent_messages) == 1


@pytest.mark.parametrize("due_time", [REMINDER_TIME, SUMMARY_TIME])
async def test_idle_notification_run_does_not_lock_the_clinic(
    admin_client, resources, owner_connection, due_time
):
    # Locking a row writes the locker's transaction id to the row's xmax.
    select_last_locker = "SELECT xmax::text FROM clinics"
    await create_appointment(admin_client)
    with time_machine.travel(due_time):
        await run_job_for_all_clinics(resources, run_notifications)
        last_locker = await owner_connection.fetchval(select_last_locker)

        await run_job_for_all_clinics(resources, run_notifications)

    assert await owner_connection.fetchval(select_last_locker) == last_locker


async def test_failure_in_one_clinic_does_not_stop_the_others(
    admin_client, other_clinic_client, resources
):
    visited_ids = set()

    async def raise_error(_resources, clinic_id):
        visited_ids.add(str(clinic_id))
        raise RuntimeError("The job failed.")

    await run_job_for_all_clinics(resources, raise_error)

    assert visited_ids == {admin_client.clinic_id, other_clinic_client.clinic_id}


@pytest.mark.parametrize("job", JOB_CRONTABS)
async def test_clinic_deleted_during_a_run_logs_no_error(
    admin_client, resources, owner_connection, caplog, job
):
    async def delete_clinic_and_run_job(resources, clinic_id):
        await owner_connection.execute("DELETE FROM clinics")
        await job(resources, clinic_id)

    await run_job_for_all_clinics(resources, delete_clinic_and_run_job)

    assert [record for record in caplog.records if record.levelno >= logging.ERROR] == []
