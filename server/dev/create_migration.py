"""Generates a migration from the difference between the models and the existing migrations."""

import asyncio

import typer
from alembic import command

from dev.database import get_database_url, prepare_database
from vezne.migrations.runner import run_alembic


def create_migration(revision_id: str, message: str) -> None:
    database_url = get_database_url("_migration")
    asyncio.run(prepare_database(database_url, reset=True))
    asyncio.run(
        run_alembic(
            database_url,
            lambda config: command.revision(config, message, autogenerate=True, rev_id=revision_id),
        )
    )


if __name__ == "__main__":
    typer.run(create_migration)
