"""Creates the databases that development, tests and benchmarks use."""

import os

import asyncpg
from sqlalchemy import make_url

from vezne.migrations.runner import migrate_database

DEFAULT_DATABASE_URL = "postgresql://localhost/vezne_dev"


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL, or its default, with name_suffix appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


async def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is missing, or anew if reset is set, and migrate it."""
    try:
        await create_database(database_url, reset=reset)
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot prepare {make_url(database_url)}: {error}\n"
            "Start PostgreSQL 15 or later and set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST/vezne_dev, where USER has CREATEDB and CREATEROLE."
        ) from error
    await migrate_database(database_url)


async def create_database(database_url: str, *, reset: bool) -> None:
    url = make_url(database_url)
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        name = await connection.fetchval("SELECT quote_ident($1)", url.database)
        if reset:
            await connection.execute(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
        query = "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)"
        if not await connection.fetchval(query, url.database):
            await connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    finally:
        await connection.close()
