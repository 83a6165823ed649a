from datetime import datetime

import pytest

from vezne.scheduler import run_recurring_rules


@pytest.fixture(autouse=True)
def start_on_february_10(time_machine):
    """Every test starts on Wednesday, 10 February 2027, in Istanbul."""
    time_machine.move_to(datetime.fromisoformat("2027-02-10T09:00+03:00"))


@pytest.fixture
def set_clinic_status(owner_connection, admin_client):
    async def update_status(status):
        await owner_connection.execute(
            "UPDATE clinics SET status = $1 WHERE id = $2", status, admin_client.clinic_id
        )

    return update_status


@pytest.fixture
async def advance_to(time_machine, clients, admin_client, set_clinic_status):
    """Returns a coroutine function that moves to the start of a clinic date and signs in again."""
    await set_clinic_status("active")

    async def move_clock(local_date):
        time_machine.move_to(datetime.fromisoformat(f"{local_date}T00:00+03:00"))
        await admin_client.set_tokens((await clients.sign_in(admin_client.email)).tokens)

    return move_clock


@pytest.fixture
def run_job(resources, admin_client):
    return lambda: run_recurring_rules(resources, admin_client.clinic_id)
