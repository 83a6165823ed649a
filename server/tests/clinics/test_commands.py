import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from tests.factories import build_transaction
from tests.live_server import connect_socket, run_worker
from vezne.clinics.commands import clinics_cli

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


@pytest.fixture
def run_command(settings):
    """Returns a coroutine function. Commands run in a thread because they start an event loop."""

    async def invoke_cli(*arguments):
        environment = {"DATABASE_URL": settings.database_url}
        return await asyncio.to_thread(CliRunner().invoke, clinics_cli, arguments, env=environment)

    return invoke_cli


async def get_trial_end(client):
    return datetime.fromisoformat((await client.get("/me")).json()["clinic"]["trial_ends_at"])


async def test_list_prints_every_clinic_by_name(
    run_command, admin_client, other_clinic_client, expire_trial
):
    await expire_trial()

    result = await run_command("list")

    rows = [line.split(maxsplit=3) for line in result.stdout.splitlines()[1:]]
    assert [(clinic_id, status, name) for clinic_id, status, _, name in rows] == [
        (other_clinic_client.clinic_id, "trial", "Ege Clinic"),
        (admin_client.clinic_id, "read_only", "Marmara Clinic"),
    ]


async def test_list_replaces_control_characters_in_names(run_command, admin_client):
    await admin_client.patch("/clinic", json={"name": "Işık\n\x1b[2JClinic"})

    result = await run_command("list")

    assert result.stdout.endswith("Işık  [2JClinic\n")


async def test_activation_makes_a_read_only_clinic_writable(
    run_command, admin_client, expire_trial
):
    await expire_trial()

    await run_command("activate", admin_client.clinic_id)

    assert (await admin_client.post("/transactions", json=build_transaction())).status_code == 201


async def test_repeated_activation_logs_one_event(run_command, admin_client):
    for _ in range(2):
        assert (await run_command("activate", admin_client.clinic_id)).exit_code == 0

    events = await admin_client.list_items("/activity-events", entity="clinic")

    assert [(event["actor_id"], event["changed_fields"]) for event in events] == [
        (None, ["status"]),
        (admin_client.member_id, []),
    ]


async def test_running_trial_is_extended_from_its_end(run_command, admin_client):
    previous_end = await get_trial_end(admin_client)

    await run_command("extend-trial", admin_client.clinic_id, "--days", "7")

    assert await get_trial_end(admin_client) == previous_end + timedelta(days=7)


async def test_ended_trial_is_extended_from_now(
    run_command, admin_client, expire_trial, time_machine
):
    now = datetime.now(UTC).replace(microsecond=0)
    time_machine.move_to(now, tick=False)
    await expire_trial()

    await run_command("extend-trial", admin_client.clinic_id, "--days", "7")

    assert await get_trial_end(admin_client) == now + timedelta(days=7)


async def test_trial_of_an_active_clinic_cannot_be_extended(run_command, admin_client):
    await run_command("activate", admin_client.clinic_id)

    result = await run_command("extend-trial", admin_client.clinic_id, "--days", "7")

    assert result.exit_code == 1
    assert "is active" in result.stderr


@pytest.mark.parametrize("days", ["0", "-1", "3651", "week"])
async def test_invalid_day_count_is_a_usage_error(run_command, days):
    assert (await run_command("extend-trial", UNKNOWN_ID, "--days", days)).exit_code == 2


async def test_unknown_clinic_exits_with_an_error(run_command):
    result = await run_command("activate", UNKNOWN_ID)

    assert (result.exit_code, result.stderr) == (1, f"Clinic {UNKNOWN_ID} does not exist.\n")


def test_missing_database_url_is_named():
    result = CliRunner().invoke(clinics_cli, ["list"], env={"DATABASE_URL": None})

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.output


@pytest.mark.parametrize("arguments", [["activate"], ["extend-trial", "--days", "7"]])
async def test_command_emits_a_live_event(run_command, settings, mailer, admin_client, arguments):
    async with (
        run_worker(settings, mailer) as base_url,
        connect_socket(base_url, admin_client.tokens["access_token"]) as recorder,
    ):
        await run_command(*arguments, admin_client.clinic_id)

        assert (await recorder.wait_for_event("activity.created"))["entity"] == "clinic"
