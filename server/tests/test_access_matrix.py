"""Calls every route as four callers. The records belong to the first clinic's administrator."""

import json
from collections import defaultdict
from uuid import uuid4

import pytest

from dev.write_openapi import OPENAPI_PATH
from tests.sample_requests import build_sample_request, create_sample_records
from vezne.base_model import Base

ANONYMOUS, OTHER_CLINIC, ASSISTANT, READ_ONLY = range(4)

# fmt: off
EXPECTED_STATUSES = {
    # Route: (anonymous, other clinic, assistant, read-only clinic)
    "GET /health":                                    (200, 200, 200, 200),
    "POST /auth/code":                                (204, 204, 204, 204),
    "POST /auth/verify":                              (401, 401, 401, 401),
    "POST /auth/refresh":                             (401, 401, 401, 401),
    "POST /auth/logout":                              (401, 401, 401, 401),
    "POST /auth/passkey/options":                     (200, 200, 200, 200),
    "POST /auth/passkey/verify":                      (401, 401, 401, 401),
    "POST /clinics":                                  (401, 401, 401, 401),
    "PATCH /clinic":                                  (401, 200, 403, 403),
    "POST /clinic/deletion":                          (401, 401, 403, 401),
    "GET /time-zones":                                (401, 200, 200, 200),
    "GET /me":                                        (401, 200, 200, 200),
    "PATCH /me":                                      (401, 200, 200, 200),
    "POST /me/deletion":                              (401, 401, 401, 401),
    "GET /me/sessions":                               (401, 200, 200, 200),
    "DELETE /me/sessions/{auth_session_id}":          (401, 204, 204, 204),
    "GET /me/passkeys":                               (401, 200, 200, 200),
    "POST /me/passkeys/options":                      (401, 200, 200, 200),
    "POST /me/passkeys":                              (401, 401, 401, 401),
    "DELETE /me/passkeys/{passkey_id}":               (401, 204, 204, 204),
    "GET /me/notification-preferences":               (401, 200, 200, 200),
    "PATCH /me/notification-preferences":             (401, 200, 200, 200),
    "PUT /me/device-token":                           (401, 204, 204, 204),
    "GET /notifications":                             (401, 200, 200, 200),
    "POST /notifications/read":                       (401, 204, 204, 204),
    "GET /members":                                   (401, 200, 200, 200),
    "POST /members":                                  (401, 201, 403, 403),
    "PATCH /members/{member_id}":                     (401, 404, 403, 403),
    "POST /members/{member_id}/invitation":           (401, 404, 403, 403),
    "DELETE /members/{member_id}/sessions":           (401, 404, 403, 204),
    "GET /shortcuts":                                 (401, 200, 200, 200),
    "POST /shortcuts":                                (401, 201, 403, 403),
    "PUT /shortcuts/order":                           (401, 204, 403, 403),
    "GET /shortcuts/{shortcut_id}":                   (401, 404, 200, 200),
    "PATCH /shortcuts/{shortcut_id}":                 (401, 404, 403, 403),
    "DELETE /shortcuts/{shortcut_id}":                (401, 204, 403, 403),
    "GET /transactions":                              (401, 200, 200, 200),
    "POST /transactions":                             (401, 201, 201, 403),
    "GET /transactions/{transaction_id}":             (401, 404, 200, 200),
    "PATCH /transactions/{transaction_id}":           (401, 404, 403, 403),
    "DELETE /transactions/{transaction_id}":          (401, 404, 403, 403),
    "POST /transactions/{transaction_id}/restore":    (401, 404, 403, 403),
    "GET /patients":                                  (401, 200, 200, 200),
    "GET /patients/changes":                          (401, 200, 200, 200),
    "POST /patients":                                 (401, 201, 201, 403),
    "GET /patients/{patient_id}":                     (401, 404, 200, 200),
    "PATCH /patients/{patient_id}":                   (401, 404, 200, 403),
    "DELETE /patients/{patient_id}":                  (401, 204, 403, 204),
    "GET /appointments":                              (401, 200, 200, 200),
    "POST /appointments":                             (401, 201, 201, 403),
    "GET /appointments/{appointment_id}":             (401, 404, 200, 200),
    "PATCH /appointments/{appointment_id}":           (401, 404, 200, 403),
    "DELETE /appointments/{appointment_id}":          (401, 204, 204, 403),
    "GET /charges":                                   (401, 200, 200, 200),
    "POST /charges":                                  (401, 404, 201, 403),
    "GET /charges/{charge_id}":                       (401, 404, 200, 200),
    "PATCH /charges/{charge_id}":                     (401, 404, 200, 403),
    "DELETE /charges/{charge_id}":                    (401, 204, 403, 403),
    "GET /photos":                                    (401, 200, 200, 200),
    "POST /photos":                                   (401, 404, 201, 403),
    "GET /photos/{photo_id}/url":                     (401, 404, 200, 200),
    "GET /photos/file":                               (403, 403, 403, 403),
    "DELETE /photos/{photo_id}":                      (401, 204, 403, 403),
    "GET /recurring-rules":                           (401, 200, 403, 200),
    "GET /recurring-rules/preview":                   (401, 200, 403, 200),
    "POST /recurring-rules":                          (401, 201, 403, 403),
    "GET /recurring-rules/{rule_id}":                 (401, 404, 403, 200),
    "PATCH /recurring-rules/{rule_id}":               (401, 404, 403, 403),
    "DELETE /recurring-rules/{rule_id}":              (401, 204, 403, 403),
    "GET /activity-events":                           (401, 200, 200, 200),
    "GET /reports":                                   (401, 200, 403, 200),
    "POST /exports":                                  (401, 404, 403, 200),
    "GET /exports/file":                              (403, 403, 403, 403),
}
# fmt: on

for_each_route = pytest.mark.parametrize("route", EXPECTED_STATUSES)


@pytest.fixture
async def ids(admin_client):
    return await create_sample_records(admin_client)


async def call_route(client, route, ids):
    return await client.send(build_sample_request(client, route, ids))


async def dump_clinic_rows(owner_connection, clinic_id):
    selects = [
        f"SELECT {name}::text FROM {name} WHERE clinic_id = $1"
        for name, table in Base.metadata.tables.items()
        if "clinic_id" in table.columns
    ]
    return await owner_connection.fetch(f"{' UNION ALL '.join(selects)} ORDER BY 1", clinic_id)


def test_every_route_has_a_row():
    paths = json.loads(OPENAPI_PATH.read_text())["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == set(EXPECTED_STATUSES)


@for_each_route
async def test_anonymous_caller(anonymous_client, route):
    response = await call_route(anonymous_client, route, defaultdict(lambda: str(uuid4())))

    assert response.status_code == EXPECTED_STATUSES[route][ANONYMOUS]


@for_each_route
async def test_other_clinic_neither_reads_nor_changes_a_record(
    admin_client, other_clinic_client, owner_connection, ids, route
):
    rows_before = await dump_clinic_rows(owner_connection, admin_client.clinic_id)

    response = await call_route(other_clinic_client, route, ids)

    assert response.status_code == EXPECTED_STATUSES[route][OTHER_CLINIC]
    assert response.is_error or not any(record_id in response.text for record_id in ids.values())
    assert await dump_clinic_rows(owner_connection, admin_client.clinic_id) == rows_before


@for_each_route
async def test_assistant(assistant_client, ids, route):
    response = await call_route(assistant_client, route, ids)

    assert response.status_code == EXPECTED_STATUSES[route][ASSISTANT]


@for_each_route
async def test_admin_of_a_read_only_clinic(admin_client, expire_trial, ids, route):
    await expire_trial()

    response = await call_route(admin_client, route, ids)

    assert response.status_code == EXPECTED_STATUSES[route][READ_ONLY]
