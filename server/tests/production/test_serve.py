"""`vezne serve` in a subprocess, with two workers, real SMTP and the runtime role."""

import re
import subprocess
import time
from contextlib import suppress
from uuid import uuid4

import httpx
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from tests.factories import build_patient, build_transaction
from tests.production.installation import (
    COMMAND_TIMEOUT_SECONDS,
    VEZNE_COMMAND,
    build_environment,
    fetch_value,
    find_free_port,
)

ADMIN_EMAIL = "selin@marmara.example"


class CodeInbox(Message):
    def handle_message(self, message):
        self.latest_code = re.search(r"\d{6}", message.get_payload()).group()


def wait_until(is_satisfied):
    deadline = time.monotonic() + COMMAND_TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"Timed out after {COMMAND_TIMEOUT_SECONDS} seconds."
        time.sleep(0.05)


def is_healthy(base_url):
    with suppress(httpx.TransportError):
        return httpx.get(f"{base_url}/health", trust_env=False).is_success
    return False


def read_log_after(log_path, response):
    """Return the whole log, once it holds the line of response's request."""
    wait_until(lambda: response.headers["X-Request-Id"] in log_path.read_text())
    return log_path.read_text()


@pytest.fixture(scope="module")
def smtp_server():
    controller = Controller(CodeInbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="module")
def base_url(database_urls, smtp_server, log_path, tmp_path_factory):
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    environment = build_environment(database_urls.runtime, tmp_path_factory.mktemp("photos"))
    environment |= {"SMTP_PORT": str(smtp_server.port), "PUBLIC_URL": base_url}
    command = [*VEZNE_COMMAND, "serve", f"--port={port}", "--workers=2"]
    with (
        log_path.open("a") as log_file,
        subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process,
    ):
        try:
            wait_until(lambda: process.poll() is not None or is_healthy(base_url))
            assert process.poll() is None, log_path.read_text()
            yield base_url
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def client(base_url, smtp_server):
    """The administrator of a clinic that was registered with a code received over SMTP."""
    with httpx.Client(
        base_url=base_url, timeout=COMMAND_TIMEOUT_SECONDS, trust_env=False
    ) as client:
        # uvicorn closes a connection after an unhandled exception, so none is reused.
        client.headers["Connection"] = "close"
        client.post("/auth/code", json={"email": ADMIN_EMAIL}).raise_for_status()
        registration = {
            "id": str(uuid4()),
            "name": "Marmara Clinic",
            "admin_name": "Selin Aydın",
            "email": ADMIN_EMAIL,
            "default_currency": "TRY",
            "code": smtp_server.handler.latest_code,
        }
        tokens = client.post("/clinics", json=registration).raise_for_status().json()
        client.headers["Authorization"] = f"Bearer {tokens['access_token']}"
        yield client


def test_recorded_transaction_is_listed(client):
    client.post("/transactions", json=build_transaction(amount="250.00"))

    response = client.get("/transactions")

    assert [item["amount"] for item in response.json()["items"]] == ["250.00"]


def test_log_line_holds_request_id_route_status_and_duration(client, log_path):
    response = client.get(f"/patients/{uuid4()}")

    assert (
        f"request_id={response.headers['X-Request-Id']}"
        " method=GET route=/patients/{patient_id} status=404 duration_ms="
    ) in read_log_after(log_path, response)


def test_log_omits_credentials(client, log_path, smtp_server):
    log = read_log_after(log_path, client.get("/me"))

    assert client.headers["Authorization"].removeprefix("Bearer ") not in log
    assert not re.search(rf"\b{smtp_server.handler.latest_code}\b", log)
    assert ADMIN_EMAIL not in log


@pytest.mark.parametrize(
    "path", ["/patients?q=Weber", "/patients/Weber", "/Weber", "/socket.io/?transport=Weber"]
)
def test_log_omits_the_path_and_the_query_string(client, log_path, path):
    assert "Weber" not in read_log_after(log_path, client.get(path))


def test_log_omits_a_signed_url(client, log_path):
    url = httpx.URL(client.post("/exports", json={"kind": "clinic"}).json()["url"])

    response = client.get(url).raise_for_status()

    assert url.params["token"] not in read_log_after(log_path, response)


@pytest.fixture(scope="module")
async def log_with_database_error(client, log_path, database_urls):
    """The log after a check violation, whose DETAIL quotes the patient's whole row."""
    await fetch_value(
        database_urls.owner, "ALTER TABLE patients ADD CONSTRAINT always_fails CHECK (false)"
    )
    patient = build_patient(full_name="Jonas Weber", clinical_notes="Penicillin allergy")
    assert client.post("/patients", json=patient).status_code == 500
    wait_until(lambda: "CheckViolationError" in log_path.read_text())
    return log_path.read_text()


def test_traceback_omits_the_failing_row(log_with_database_error):
    assert not re.search("jonas|weber|penicillin", log_with_database_error, re.IGNORECASE)


def test_traceback_names_the_constraint_and_the_source_file(log_with_database_error):
    assert "sqlstate=23514 constraint_name=always_fails" in log_with_database_error
    assert "patients/service.py" in log_with_database_error
