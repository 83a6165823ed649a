"""The set-up that docs/deployment.md describes: separate roles and the `vezne` command."""

import os
import secrets
import socket
import subprocess
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass

import asyncpg
from sqlalchemy import make_url

from dev.database import get_database_url

VEZNE_COMMAND = [sys.executable, "-m", "vezne"]
COMMAND_TIMEOUT_SECONDS = 120

# Roles are cluster-wide, so their names include the name of this checkout's database.
BASE_URL = make_url(get_database_url("_test"))
OWNER_ROLE = f"{BASE_URL.database}_owner"
RUNTIME_ROLE = f"{BASE_URL.database}_runtime"
ROLE_PASSWORD = secrets.token_hex()


@dataclass(frozen=True)
class DatabaseUrls:
    owner: str
    runtime: str


def build_role_url(role, database_name):
    url = BASE_URL.set(username=role, password=ROLE_PASSWORD, database=database_name)
    return url.render_as_string(hide_password=False)


@asynccontextmanager
async def create_owned_database(admin_connection, name_suffix):
    """Create an empty database that OWNER_ROLE owns, and drop it on exit."""
    name = f"{BASE_URL.database}{name_suffix}"
    await admin_connection.execute(f'DROP DATABASE IF EXISTS "{name}"')
    await admin_connection.execute(
        f'CREATE DATABASE "{name}" OWNER "{OWNER_ROLE}" ENCODING UTF8 TEMPLATE template0'
    )
    try:
        yield DatabaseUrls(build_role_url(OWNER_ROLE, name), build_role_url(RUNTIME_ROLE, name))
    finally:
        await admin_connection.execute(f'DROP DATABASE "{name}"')


async def fetch_value(database_url, query):
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetchval(query)
    finally:
        await connection.close()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(database_url, photo_directory):
    return {
        **os.environ,
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(),
        "PUBLIC_URL": "https://vezne.example",
        "PHOTO_DIRECTORY": str(photo_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Vezne <no-reply@vezne.example>",
    }


def run_vezne(environment, *arguments):
    return subprocess.run(
        [*VEZNE_COMMAND, *arguments],
        env=environment,
        capture_output=True,
        text=True,
        timeout=COMMAND_TIMEOUT_SECONDS,
    )
