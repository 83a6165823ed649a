"""The `vezne` command."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryFile

import typer
import uvicorn
from asyncpg import PostgresError, UndefinedTableError
from fastapi import FastAPI
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from vezne.app import create_production_app
from vezne.clinics.commands import clinics_cli
from vezne.clinics.models import Clinic
from vezne.database import Database
from vezne.log_format import configure_logging
from vezne.mail.mailer import SmtpMailer
from vezne.migrations.runner import migrate_database
from vezne.notifications.gateway import SocketPushGateway
from vezne.resources import Resources
from vezne.scheduler import run_due_jobs
from vezne.settings import DatabaseSettings, Settings, load_settings

SHUTDOWN_TIMEOUT_SECONDS = 30
# uvicorn's default of 5 would kill a worker that is still importing on a busy host.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(clinics_cli, name="clinics")


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except (OSError, PostgresError, DBAPIError) as error:
        cause = error.driver_exception if isinstance(error, DBAPIError) else error
        if isinstance(cause, UndefinedTableError):
            raise SystemExit("The database in DATABASE_URL needs `vezne migrate`.") from None
        # The lines after the first hold PostgreSQL's DETAIL, which can quote a row.
        reason = str(cause).partition("\n")[0] or type(cause).__name__
        raise SystemExit(f"Cannot use the database in DATABASE_URL: {reason}") from None


def prepare_photo_directory(photo_directory: Path) -> None:
    """Create photo_directory if it is missing, and exit unless it is writable."""
    try:
        photo_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        TemporaryFile(dir=photo_directory).close()
    except OSError as error:
        raise SystemExit(
            f"Cannot write to PHOTO_DIRECTORY {photo_directory}: {error.strerror}"
        ) from None


async def check_database(database_url: str) -> None:
    """Raise unless the database is migrated and database_url's role can assume both roles."""
    database = Database(database_url)
    try:
        for begin_transaction in (database.begin, database.begin_routing):
            async with begin_transaction() as db_session:
                await db_session.execute(select(Clinic.id).limit(1))
    finally:
        await database.close()


def create_worker_app() -> FastAPI:
    """A worker is a new interpreter, so it inherits no logging configuration."""
    configure_logging()
    return create_production_app()


@cli.callback()
def prepare_command(context: typer.Context) -> None:
    """The Vezne server. It reads its settings from environment variables."""
    configure_logging()
    context.with_resource(exit_on_database_error())


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to this release's schema. Run it as the database's owner."""
    asyncio.run(migrate_database(load_settings(DatabaseSettings).database_url))
    typer.echo("The database is up to date.")


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API and the live events, and run the scheduled jobs."""
    settings = load_settings(Settings)
    prepare_photo_directory(settings.photo_directory)
    asyncio.run(check_database(settings.database_url))
    typer.echo(f"Starting with host={host} port={port} workers={workers}", err=True)
    uvicorn.run(
        "vezne.cli:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        log_config=None,
        access_log=False,
    )


@cli.command("run-jobs")
def run_jobs() -> None:
    """Run every due job once."""
    asyncio.run(run_jobs_once(load_settings(Settings)))


async def run_jobs_once(settings: Settings) -> None:
    resources = Resources(settings, SmtpMailer(settings), SocketPushGateway(settings.database_url))
    try:
        await run_due_jobs(resources)
    finally:
        await resources.close()
