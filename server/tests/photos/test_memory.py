"""The peak memory of a real worker process under the heaviest allowed uploads."""

import asyncio
import re
import subprocess
import sys
from pathlib import Path

import httpx
import pytest
from PIL import Image

from tests.factories import create_patient
from tests.photos.support import create_photo, encode_image
from tests.production.installation import (
    COMMAND_TIMEOUT_SECONDS,
    VEZNE_COMMAND,
    build_environment,
    find_free_port,
)

MAX_SIZE = (5000, 5000)


@pytest.fixture
async def worker(settings, resources, admin_client):
    """Yields the process id of `vezne serve`, and a client that is signed in to it."""
    port = find_free_port()
    environment = build_environment(settings.database_url, settings.photo_directory) | {
        "SECRET_KEY": resources.secret_key,
        "PUBLIC_URL": f"http://127.0.0.1:{port}",
        "SCHEDULER_ENABLED": "false",
    }
    process = await asyncio.create_subprocess_exec(
        *VEZNE_COMMAND, "serve", f"--port={port}", env=environment, stderr=subprocess.DEVNULL
    )
    # The transport retries a refused connection, which waits for the server to start.
    async with httpx.AsyncClient(
        base_url=environment["PUBLIC_URL"],
        headers=admin_client.headers,
        transport=httpx.AsyncHTTPTransport(retries=9),
        timeout=COMMAND_TIMEOUT_SECONDS,
    ) as client:
        yield process.pid, client
    process.terminate()
    await process.wait()


def read_peak_memory_bytes(process_id):
    status = Path(f"/proc/{process_id}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+) kB", status).group(1)) * 1024


async def download_clinic_export(client):
    export = (await client.post("/exports", json={"kind": "clinic"})).raise_for_status().json()
    (await client.get(export["url"])).raise_for_status()


@pytest.mark.skipif(sys.platform != "linux", reason="Reads /proc.")
async def test_ten_25_megapixel_uploads_and_an_export_stay_under_400_megabytes(worker):
    process_id, client = worker
    # Neither can be decoded at a reduced size, so they need the most memory.
    contents = [
        encode_image(Image.new("RGBA", MAX_SIZE, "teal"), "PNG", compress_level=1),
        encode_image(Image.new("RGB", MAX_SIZE, "teal"), progressive=True, subsampling=0),
    ]
    patient = await create_patient(client)

    await asyncio.gather(
        *(create_photo(client, "patient", patient, content=content) for content in contents * 5),
        download_clinic_export(client),
    )

    assert read_peak_memory_bytes(process_id) < 400_000_000
