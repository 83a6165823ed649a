"""The `vezne` command."""

import asyncio
from typing import TypeVar

import typer
import uvicorn
from pydantic import ValidationError

from vezne.mail.mailer import SmtpMailer
from vezne.migrations.runner import migrate_database
from vezne.notifications.gateway import SocketPushGateway
from vezne.resources import Resources
from vezne.scheduler import run_due_jobs
from vezne.settings import DatabaseSettings, Settings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings from the environment, or exit naming each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        for violation in error.errors():
            typer.echo(f"{str(violation['loc'][0]).upper()}: {violation['msg']}", err=True)
        raise typer.Exit(1) from None


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to this release's schema. Run it as the database's owner."""
    asyncio.run(migrate_database(load_settings(DatabaseSettings).database_url))


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API and the live events, and run the scheduled jobs."""
    load_settings(Settings)
    uvicorn.run(
        "vezne.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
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
