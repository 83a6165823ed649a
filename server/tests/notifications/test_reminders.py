"""The default appointment is on 2027-01-22 from 10:00 to 11:00, with a 60-minute reminder."""

import pytest

from tests.factories import create_appointment
from tests.notifications.helpers import disable_preference, list_notifications, patch_record


async def count_reminders(client):
    return len(await list_notifications(client, "reminders"))


@pytest.fixture
async def appointment_path(admin_client):
    return f"/appointments/{(await create_appointment(admin_client))['id']}"


@pytest.mark.parametrize(
    ("reminder_minutes", "local_date", "local_time", "expected_count"),
    [
        (0, "2027-01-22", "09:59", 0),
        (0, "2027-01-22", "10:00", 1),
        (15, "2027-01-22", "09:44", 0),
        (15, "2027-01-22", "09:45", 1),
        (60, "2027-01-22", "08:59", 0),
        (60, "2027-01-22", "09:00", 1),
        (1440, "2027-01-21", "09:59", 0),
        (1440, "2027-01-21", "10:00", 1),
    ],
)
async def test_reminder_is_due_at_its_offset(
    admin_client, run_jobs_at, reminder_minutes, local_date, local_time, expected_count
):
    await create_appointment(admin_client, reminder_minutes=reminder_minutes)

    await run_jobs_at(local_time, local_date)

    assert await count_reminders(admin_client) == expected_count


async def test_reminder_goes_to_each_member_once(
    admin_client, assistant_client, appointment_path, run_jobs_at
):
    await run_jobs_at("09:00")
    await run_jobs_at("09:01")

    assert [await count_reminders(admin_client), await count_reminders(assistant_client)] == [1, 1]


async def test_reminder_skips_a_member_who_disabled_it(
    admin_client, assistant_client, appointment_path, run_jobs_at
):
    await disable_preference(admin_client, "reminders")

    await run_jobs_at("09:00")

    assert [await count_reminders(admin_client), await count_reminders(assistant_client)] == [0, 1]


@pytest.mark.parametrize(("local_time", "expected_count"), [("10:59", 1), ("11:00", 0)])
async def test_missed_reminder_is_sent_until_the_appointment_ends(
    admin_client, appointment_path, run_jobs_at, local_time, expected_count
):
    await run_jobs_at(local_time)

    assert await count_reminders(admin_client) == expected_count


@pytest.mark.parametrize("status", ["completed", "no_show", "cancelled"])
async def test_only_a_scheduled_appointment_is_reminded(admin_client, run_jobs_at, status):
    await create_appointment(admin_client, status=status)

    await run_jobs_at("09:00")

    assert await count_reminders(admin_client) == 0


@pytest.mark.parametrize(("local_time", "expected_count"), [("09:00", 0), ("14:00", 1)])
async def test_reminder_follows_a_moved_appointment(
    admin_client, appointment_path, run_jobs_at, local_time, expected_count
):
    await run_jobs_at("08:30")
    new_times = {"starts_at": "2027-01-22T15:00:00+03:00", "ends_at": "2027-01-22T16:00:00+03:00"}
    await patch_record(admin_client, appointment_path, **new_times)

    await run_jobs_at(local_time)

    assert await count_reminders(admin_client) == expected_count


async def test_move_causes_one_new_reminder_and_a_note_edit_none(
    admin_client, appointment_path, run_jobs_at
):
    await run_jobs_at("09:00")
    new_times = {"starts_at": "2027-01-23T10:00:00+03:00", "ends_at": "2027-01-23T11:00:00+03:00"}
    await patch_record(admin_client, appointment_path, **new_times)
    await run_jobs_at("09:00", "2027-01-23")

    await patch_record(admin_client, appointment_path, note="Bring the scans")
    await run_jobs_at("09:01", "2027-01-23")

    reminders = await list_notifications(admin_client, "reminders")
    assert [reminder["parameters"]["starts_at"] for reminder in reminders] == [
        "2027-01-23T07:00:00Z",
        "2027-01-22T07:00:00Z",
    ]
