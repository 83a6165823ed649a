"""The development server: a demo clinic, mail on the console and CORS for the browser preview."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AnyHttpUrl
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.database import get_database_url, prepare_database
from dev.demo.clinic import DEMO_MEMBERS, seed_demo_clinic
from dev.fakes import ConsoleMailer
from dev.settings import build_dev_settings
from vezne.app import create_app
from vezne.notifications.gateway import SocketPushGateway
from vezne.settings import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".dev-data"


class RequestHostMiddleware:
    """Sets public_url from each request, so that signed URLs also work on a phone in the LAN."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            self.settings.public_url = AnyHttpUrl(str(Request(scope).base_url))
        await self.app(scope, receive, send)


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = ConsoleMailer()
    app = create_app(settings, mailer, SocketPushGateway(settings.database_url))
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    app.add_middleware(RequestHostMiddleware, settings)
    # End-to-end tests read sign-in codes here.
    app.add_api_route("/dev/mails", mailer.list_mails, include_in_schema=False)
    return app


def run_dev_server(
    host: str = "0.0.0.0",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    database_suffix: str = "",
    reset: Annotated[bool, typer.Option(help="Drop and recreate the database.")] = False,
) -> None:
    settings = build_dev_settings(
        get_database_url(database_suffix),
        public_url=f"http://localhost:{port}",
        photo_directory=DATA_DIRECTORY / f"photos{database_suffix}",
    )
    asyncio.run(prepare_database(settings.database_url, reset=reset))
    asyncio.run(seed_demo_clinic(settings))
    print("Demo logins (the sign-in code is printed here):")
    for name, email, role in DEMO_MEMBERS:
        print(f"  {email:<26}{name}, {role}", flush=True)
    uvicorn.run(create_dev_app(settings), host=host, port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_dev_server)
