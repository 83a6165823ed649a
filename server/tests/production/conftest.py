from contextlib import suppress

import asyncpg
import pytest

from tests.production.installation import (
    OWNER_ROLE,
    ROLE_PASSWORD,
    RUNTIME_ROLE,
    create_owned_database,
)
from vezne.migrations.runner import migrate_database


@pytest.fixture(scope="package")
async def login_roles(owner_connection):
    """An owner and a runtime role. Neither is a superuser or can create roles or databases."""
    for role in (OWNER_ROLE, RUNTIME_ROLE):
        # An interrupted test run leaves the role behind.
        with suppress(asyncpg.DuplicateObjectError):
            await owner_connection.execute(f'CREATE ROLE "{role}" LOGIN ROLE CURRENT_USER')
        await owner_connection.execute(f"""ALTER ROLE "{role}" PASSWORD '{ROLE_PASSWORD}'""")
    await owner_connection.execute(f'ALTER ROLE "{RUNTIME_ROLE}" NOINHERIT')
    await owner_connection.execute(f'GRANT vezne_request, vezne_routing TO "{RUNTIME_ROLE}"')
    yield
    await owner_connection.execute(f'DROP ROLE "{OWNER_ROLE}", "{RUNTIME_ROLE}"')


@pytest.fixture(scope="module")
async def database_urls(owner_connection, login_roles):
    async with create_owned_database(owner_connection, "_production") as urls:
        await migrate_database(urls.owner)
        yield urls


@pytest.fixture
async def empty_database_urls(owner_connection, login_roles):
    async with create_owned_database(owner_connection, "_empty") as urls:
        yield urls
