"""Valid request bodies, and shorthands that POST them and return the stored record."""

from datetime import UTC, datetime
from uuid import uuid4


def build_transaction(**overrides):
    return {
        "id": str(uuid4()),
        "type": "income",
        "amount": "1500.00",
        "currency": "TRY",
        "occurred_at": datetime.now(UTC).isoformat(),
        **overrides,
    }


def build_shortcut(**overrides):
    fields = {"label": "Consultation", "type": "income", "amount": "1500.00", "currency": "TRY"}
    return {"id": str(uuid4()), **fields, **overrides}


def build_patient(**overrides):
    return {"id": str(uuid4()), "full_name": "Jonas Weber", **overrides}


def build_appointment(**overrides):
    times = {"starts_at": "2027-01-22T10:00:00+03:00", "ends_at": "2027-01-22T11:00:00+03:00"}
    return {"id": str(uuid4()), "kind": "consultation", **times, **overrides}


def build_charge(patient_id, **overrides):
    fields = {"label": "Hair transplant", "amount": "3000.00", "currency": "EUR"}
    return {"id": str(uuid4()), "patient_id": patient_id, **fields, **overrides}


async def create_record(client, path, body):
    response = await client.post(path, json=body)
    assert response.status_code == 201, response.text
    return response.json()


async def create_transaction(client, **overrides):
    return await create_record(client, "/transactions", build_transaction(**overrides))


async def create_shortcut(client, **overrides):
    return await create_record(client, "/shortcuts", build_shortcut(**overrides))


async def create_patient(client, **overrides):
    return await create_record(client, "/patients", build_patient(**overrides))


async def create_appointment(client, **overrides):
    return await create_record(client, "/appointments", build_appointment(**overrides))


async def create_charge(client, patient_id, **overrides):
    return await create_record(client, "/charges", build_charge(patient_id, **overrides))
