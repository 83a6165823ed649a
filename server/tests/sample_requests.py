"""One well-formed request for each route, shared by the access matrix and the benchmarks."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests import factories

WEEKLY_SCHEDULE = {"frequency": "weekly", "day_of_period": 1, "start_date": "2199-01-01"}


def build_rule():
    return {**factories.build_shortcut(label="Cleaning"), **WEEKLY_SCHEDULE}


def build_invitation():
    return {"id": str(uuid4()), "name": "Can Yılmaz", "email": f"{uuid4().hex}@marmara.example"}


def build_upload(patient_id):
    image = BytesIO()
    Image.new("RGB", (64, 48)).save(image, "JPEG")
    fields = {"id": str(uuid4()), "owner_type": "patient", "owner_id": patient_id}
    return {"data": fields, "files": {"file": ("photo.jpg", image.getvalue())}}


async def create_sample_records(admin_client):
    """Create one record of each kind and return their ids, keyed by path parameter."""
    patient = await factories.create_patient(admin_client)
    upload = await admin_client.post("/photos", **build_upload(patient["id"]))
    records = {
        "patient_id": patient,
        "photo_id": upload.raise_for_status().json(),
        "transaction_id": await factories.create_transaction(admin_client),
        "appointment_id": await factories.create_appointment(admin_client),
        "charge_id": await factories.create_charge(admin_client, patient["id"]),
        "shortcut_id": await factories.create_shortcut(admin_client),
        "rule_id": await factories.create_record(admin_client, "/recurring-rules", build_rule()),
        "member_id": await factories.create_record(admin_client, "/members", build_invitation()),
        "auth_session_id": (await admin_client.list_items("/me/sessions"))[0],
        "passkey_id": {"id": str(uuid4())},
    }
    return {parameter: record["id"] for parameter, record in records.items()}


def build_json_bodies(ids):
    """Codes, tokens and credentials are well-formed but not valid."""
    sign_in = {"email": "nobody@marmara.example", "code": "000000"}
    new_id = {"id": str(uuid4())}
    return {
        "POST /auth/code": {"email": sign_in["email"]},
        "POST /auth/verify": sign_in,
        "POST /auth/refresh": {"refresh_token": "unknown"},
        "POST /auth/logout": {"refresh_token": "unknown"},
        "POST /auth/passkey/verify": {"credential": {}},
        "POST /clinics": {
            **new_id,
            **sign_in,
            "name": "A",
            "admin_name": "B",
            "default_currency": "EUR",
        },
        "PATCH /clinic": {"name": "Renamed Clinic"},
        "POST /clinic/deletion": {"code": sign_in["code"]},
        "PATCH /me": {"theme": "dark"},
        "POST /me/deletion": {"code": sign_in["code"]},
        "POST /me/passkeys": {**new_id, "credential": {}},
        "PATCH /me/notification-preferences": {"reminders": False},
        "PUT /me/device-token": {"token": "token", "platform": "ios"},
        "POST /notifications/read": {"last_id": 2**50},
        "POST /members": build_invitation(),
        "PATCH /members/{member_id}": {"role": "admin"},
        "POST /shortcuts": factories.build_shortcut(),
        "PUT /shortcuts/order": {"shortcut_ids": [ids["shortcut_id"]]},
        "PATCH /shortcuts/{shortcut_id}": {"amount": "10.00"},
        "POST /transactions": factories.build_transaction(patient_id=ids["patient_id"]),
        "PATCH /transactions/{transaction_id}": {"note": "Edited"},
        "POST /patients": factories.build_patient(),
        "PATCH /patients/{patient_id}": {"clinical_notes": "Edited"},
        "POST /appointments": factories.build_appointment(patient_id=ids["patient_id"]),
        "PATCH /appointments/{appointment_id}": {"status": "completed"},
        "POST /charges": factories.build_charge(ids["patient_id"]),
        "PATCH /charges/{charge_id}": {"note": "Edited"},
        "POST /recurring-rules": build_rule(),
        "PATCH /recurring-rules/{rule_id}": {"active": False},
        "POST /exports": {"kind": "patient", "patient_id": ids["patient_id"]},
    }


def build_sample_request(client, route, ids):
    """route is a method and a path template, such as "GET /patients/{patient_id}"."""
    method, path_template = route.split()
    if route == "POST /photos":
        return client.build_request(method, path_template, **build_upload(ids["patient_id"]))
    query_params = {
        "GET /reports": {"period": "month", "date": datetime.now(UTC).date().isoformat()},
        "GET /recurring-rules/preview": WEEKLY_SCHEDULE,
        "GET /photos/file": {"token": "unknown"},
        "GET /exports/file": {"token": "unknown"},
    }
    return client.build_request(
        method,
        path_template.format_map(ids),
        params=query_params.get(route),
        json=build_json_bodies(ids).get(route),
    )
