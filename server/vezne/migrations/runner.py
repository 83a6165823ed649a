"""Runs Alembic without a configuration file, so that an installed wheel can migrate."""

from collections.abc import Callable

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import create_async_engine

from vezne.database import DRIVER_URL


async def run_alembic(database_url: str, run_command: Callable[[Config], object]) -> None:
    """Call run_command in one transaction, as the role that database_url logs in with."""

    def run_with_connection(connection: Connection) -> None:
        config = Config(attributes={"connection": connection})
        config.set_main_option("script_location", "vezne:migrations")
        run_command(config)

    engine = create_async_engine(DRIVER_URL, connect_args={"dsn": database_url})
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_with_connection)
    finally:
        await engine.dispose()


async def migrate_database(database_url: str) -> None:
    await run_alembic(database_url, lambda config: command.upgrade(config, "head"))
