import socket

import httpx
import pytest

from tests.factories import build_transaction
from vezne.app import create_app


async def test_unknown_route_has_the_error_body(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_malformed_json_is_a_validation_error(admin_client):
    headers = {"Content-Type": "application/json"}

    response = await admin_client.post("/transactions", content="{", headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_oversized_body_is_refused_before_authentication(anonymous_client):
    response = await anonymous_client.post("/transactions", json={"note": "x" * 262_144})

    assert (response.status_code, response.json()["limit"]) == (413, 262_144)


async def test_oversized_chunked_body_is_refused(admin_client):
    async def generate_chunks():
        for _ in range(300):
            yield b" " * 1024

    response = await admin_client.post("/transactions", content=generate_chunks())

    assert response.status_code == 413


@pytest.mark.parametrize("cursor", ["not base64!", "W10=", "ü"])
async def test_malformed_cursor_names_the_field(admin_client, cursor):
    response = await admin_client.get("/transactions", params={"cursor": cursor})

    assert (response.status_code, response.json()["field"]) == (422, "cursor")


async def test_cut_database_connection_gives_503(admin_client, owner_connection):
    await owner_connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = 'vezne_request'"
    )

    response = await admin_client.post("/transactions", json=build_transaction())

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_health_gives_503_without_a_database(settings, mailer, push_gateway):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        database_url = f"postgresql://localhost:{closed_port.getsockname()[1]}/vezne"
        app = create_app(
            settings.model_copy(update={"database_url": database_url}), mailer, push_gateway
        )
        client = httpx.AsyncClient(transport=httpx.ASGITransport(app))

        response = await client.get("https://vezne.example/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
