import asyncio
import tempfile
from datetime import UTC, datetime, timedelta

import httpx
import pytest
import time_machine

from tests.exports.downloads import SEPTEMBER, create_export_url, download_export
from tests.factories import create_patient

COUNT_OPEN_TRANSACTIONS = (
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND state = 'idle in transaction'"
)


async def test_assistant_cannot_export(assistant_client):
    response = await assistant_client.post("/exports", json=SEPTEMBER)

    assert response.status_code == 403


async def test_read_only_clinic_can_export(admin_client, expire_trial):
    await expire_trial()

    response = await download_export(admin_client)

    assert response.status_code == 200


async def test_end_date_before_start_date_is_refused(admin_client):
    response = await admin_client.post("/exports", json={**SEPTEMBER, "end_date": "2026-08-31"})

    assert response.status_code == 422


async def test_patient_of_other_clinic_cannot_be_exported(admin_client, other_clinic_client):
    patient = await create_patient(admin_client)

    response = await other_clinic_client.post(
        "/exports", json={"kind": "patient", "patient_id": patient["id"]}
    )

    assert response.status_code == 404


async def test_url_of_patient_who_was_then_deleted_is_not_found(admin_client):
    patient = await create_patient(admin_client)
    url = await create_export_url(admin_client, {"kind": "patient", "patient_id": patient["id"]})
    await admin_client.delete(f"/patients/{patient['id']}")

    response = await admin_client.get(url)

    assert response.status_code == 404


async def test_export_is_logged_with_its_period(admin_client):
    await create_export_url(admin_client)

    [event] = await admin_client.list_items("/activity-events", entity="export")

    assert (event["actor_name"], event["summary"]) == ("Selin Aydın", "transactions")
    assert event["new_values"] == {"start_date": "2026-09-01", "end_date": "2026-09-30"}


async def test_assistant_does_not_see_export_events(admin_client, assistant_client):
    await create_export_url(admin_client)

    assert await assistant_client.list_items("/activity-events", entity="export") == []


@pytest.mark.parametrize(("minutes", "expected_status"), [(4, 200), (6, 403)])
async def test_url_needs_no_access_token_for_five_minutes(
    admin_client, anonymous_client, minutes, expected_status
):
    url = await create_export_url(admin_client)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        response = await anonymous_client.get(url)

    assert response.status_code == expected_status


async def test_url_is_refused_after_sign_out(admin_client, anonymous_client):
    url = await create_export_url(admin_client)
    body = {"refresh_token": admin_client.tokens["refresh_token"]}
    await admin_client.post("/auth/logout", json=body)

    response = await anonymous_client.get(url)

    assert response.json()["code"] == "invalid_signed_url"


async def test_url_is_refused_after_demotion(admin_client, anonymous_client, owner_connection):
    url = await create_export_url(admin_client)
    await owner_connection.execute("UPDATE members SET role = 'assistant'")

    response = await anonymous_client.get(url)

    assert response.json()["code"] == "invalid_signed_url"


@pytest.mark.parametrize("body", [SEPTEMBER, {"kind": "clinic"}])
async def test_sending_the_file_holds_no_database_connection(
    app, admin_client, owner_connection, body
):
    url = await create_export_url(admin_client, body)
    open_transaction_counts = set()

    async def call_app(scope, receive, send):
        async def count_and_send(message):
            open_transaction_counts.add(await owner_connection.fetchval(COUNT_OPEN_TRANSACTIONS))
            await send(message)

        await app(scope, receive, count_and_send)

    response = await httpx.AsyncClient(transport=httpx.ASGITransport(call_app)).get(url)

    assert (response.status_code, open_transaction_counts) == (200, {0})


async def test_download_leaves_no_temporary_file(admin_client, monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    await download_export(admin_client, {"kind": "clinic"})

    assert list(tmp_path.iterdir()) == []


async def test_more_downloads_than_pooled_connections_all_succeed(admin_client, settings):
    url = await create_export_url(admin_client)

    responses = await asyncio.gather(
        *(admin_client.get(url) for _ in range(settings.database_pool_size + 1))
    )

    assert {response.status_code for response in responses} == {200}
