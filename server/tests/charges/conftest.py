import pytest

from tests.factories import build_transaction, create_charge, create_patient, create_record


@pytest.fixture
async def charge(admin_client):
    """€3,000 agreed with a new patient."""
    return await create_charge(admin_client, (await create_patient(admin_client))["id"])


@pytest.fixture
def build_payment(charge):
    links = {"patient_id": charge["patient_id"], "charge_id": charge["id"]}
    return lambda **overrides: build_transaction(
        **{**links, "amount": "600.00", "currency": "EUR", **overrides}
    )


@pytest.fixture
def create_payment(admin_client, build_payment):
    return lambda **overrides: create_record(
        admin_client, "/transactions", build_payment(**overrides)
    )
