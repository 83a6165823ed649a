"""The operator's `vezne clinics` commands. DATABASE_URL is the only setting that they read."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import timedelta
from functools import partial
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.clinics import service
from vezne.clinics.models import Clinic
from vezne.database import Database
from vezne.errors import ApiError
from vezne.settings import DatabaseSettings, load_settings

MAX_EXTENSION_DAYS = 3650
ROW_FORMAT = "{:<36}  {:<9}  {:<20}  {}"
HEADER = ROW_FORMAT.format("ID", "STATUS", "TRIAL ENDS", "NAME")

ClinicChange = Callable[[AsyncSession, Clinic], Awaitable[None]]
ClinicId = Annotated[UUID, typer.Argument(metavar="ID", help="An id from `clinics list`.")]

clinics_cli = typer.Typer(no_args_is_help=True, help="List clinics and manage their trials.")


@clinics_cli.command("list")
def list_clinics() -> None:
    """Print each clinic's id, status, trial end and name."""
    print_clinics(asyncio.run(fetch_clinics()))


@clinics_cli.command("activate")
def activate_clinic(clinic_id: ClinicId) -> None:
    """Make a clinic writable, with no end date."""
    print_clinics([asyncio.run(change_clinic(clinic_id, service.activate_clinic))])


@clinics_cli.command("extend-trial")
def extend_trial(
    clinic_id: ClinicId, days: Annotated[int, typer.Option(min=1, max=MAX_EXTENSION_DAYS)]
) -> None:
    """Add days to a clinic's trial. If the trial has ended, they count from now."""
    apply_change = partial(service.extend_trial, duration=timedelta(days=days))
    print_clinics([asyncio.run(change_clinic(clinic_id, apply_change))])


@asynccontextmanager
async def open_database() -> AsyncIterator[Database]:
    database = Database(load_settings(DatabaseSettings).database_url)
    try:
        yield database
    finally:
        await database.close()


async def fetch_clinics() -> list[Clinic]:
    clinics: list[Clinic] = []
    async with open_database() as database:
        # The routing role cannot read a clinic's status, so each row is read with its own claim.
        async with database.begin_routing() as routing_session:
            clinic_ids = await routing_session.scalars(select(Clinic.id).order_by(Clinic.name))
        for clinic_id in clinic_ids:
            async with database.begin_for_clinic(clinic_id) as db_session:
                if clinic := await db_session.get(Clinic, clinic_id):
                    clinics.append(clinic)
    return clinics


async def change_clinic(clinic_id: UUID, apply_change: ClinicChange) -> Clinic:
    """Call apply_change under the clinic's lock. An ApiError exits with status 1."""
    try:
        async with open_database() as database, database.begin_for_clinic(clinic_id) as db_session:
            clinic = await service.lock_clinic(db_session, clinic_id)
            await apply_change(db_session, clinic)
            return clinic
    except ApiError as error:
        typer.echo(error.body.message, err=True)
        raise typer.Exit(1) from None


def print_clinics(clinics: list[Clinic]) -> None:
    typer.echo(HEADER)
    for clinic in clinics:
        # A name is user input, and control characters in it would reach the operator's terminal.
        name = "".join(character if character.isprintable() else " " for character in clinic.name)
        trial_end = f"{clinic.trial_ends_at:%Y-%m-%dT%H:%M:%SZ}"
        typer.echo(ROW_FORMAT.format(str(clinic.id), clinic.status, trial_end, name))
