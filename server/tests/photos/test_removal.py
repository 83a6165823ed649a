from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock
from uuid import UUID

import pytest
import time_machine

from tests.factories import create_patient, create_transaction
from tests.photos.support import create_photo, post_photo
from vezne.photos import uploads
from vezne.photos.jobs import remove_orphaned_files


async def run_job_after(resources, client, hour_count):
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=hour_count)):
        await remove_orphaned_files(resources, UUID(client.clinic_id))


async def test_deleting_a_photo_removes_its_files(admin_client, patient, list_files):
    photo = await create_photo(admin_client, "patient", patient)

    await admin_client.delete(f"/photos/{photo['id']}")

    assert list_files() == []


async def test_deleting_a_deleted_photo_succeeds(admin_client, patient):
    photo = await create_photo(admin_client, "patient", patient)
    await admin_client.delete(f"/photos/{photo['id']}")

    response = await admin_client.delete(f"/photos/{photo['id']}")

    assert response.status_code == 204


async def test_upload_and_deletion_are_logged(admin_client, patient):
    photo = await create_photo(admin_client, "patient", patient)

    await admin_client.delete(f"/photos/{photo['id']}")

    events = await admin_client.list_items("/activity-events", entity="photo")
    assert [event["action"] for event in events] == ["delete", "create"]


@pytest.mark.parametrize(("hour_count", "expected_file_count"), [(23, 2), (25, 0)])
async def test_files_of_a_failed_insert_are_removed_after_a_day(
    resources, admin_client, patient, list_files, monkeypatch, hour_count, expected_file_count
):
    monkeypatch.setattr(uploads, "insert_record", AsyncMock(side_effect=ConnectionError))
    await post_photo(admin_client, "patient", patient)

    await run_job_after(resources, admin_client, hour_count)

    assert len(list_files()) == expected_file_count


async def test_job_keeps_old_files_that_have_a_row(resources, admin_client, list_files):
    transaction = await create_transaction(admin_client, admin_only=True)
    await create_photo(admin_client, "transaction", transaction)

    await run_job_after(resources, admin_client, hour_count=25)

    assert len(list_files()) == 2


async def test_remove_clinic_removes_only_that_clinics_files(
    settings, resources, admin_client, other_clinic_client, patient, list_files
):
    await create_photo(admin_client, "patient", patient)
    await create_photo(other_clinic_client, "patient", await create_patient(other_clinic_client))

    resources.photo_storage.remove_clinic(UUID(other_clinic_client.clinic_id))

    assert not (settings.photo_directory / other_clinic_client.clinic_id).exists()
    assert len(list_files()) == 2
