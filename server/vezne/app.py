"""Assembles the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from vezne.accounts.routes import router as accounts_router
from vezne.activity.routes import router as activity_router
from vezne.appointments.routes import router as appointments_router
from vezne.auth.routes import router as auth_router
from vezne.body_limit import BodyLimitMiddleware
from vezne.charges.routes import router as charges_router
from vezne.clinics.routes import router as clinics_router
from vezne.error_handlers import register_error_handlers
from vezne.errors import ErrorResponse
from vezne.exports.routes import router as exports_router
from vezne.health import router as health_router
from vezne.mail.mailer import Mailer, SmtpMailer
from vezne.members.routes import router as members_router
from vezne.notifications.gateway import PushGateway, SocketPushGateway
from vezne.notifications.routes import router as notifications_router
from vezne.passkeys.routes import router as passkeys_router
from vezne.patients.routes import router as patients_router
from vezne.photos.routes import router as photos_router
from vezne.realtime.listener import run_listener
from vezne.realtime.sockets import SocketServer
from vezne.recurring_rules.routes import router as recurring_rules_router
from vezne.reports.routes import router as reports_router
from vezne.request_log import RequestLogMiddleware
from vezne.resources import Resources
from vezne.scheduler import create_scheduler
from vezne.settings import Settings
from vezne.shortcuts.routes import router as shortcuts_router
from vezne.transactions.routes import router as transactions_router

ROUTERS = (
    health_router,
    transactions_router,
    members_router,
    reports_router,
    patients_router,
    appointments_router,
    charges_router,
    photos_router,
    shortcuts_router,
    activity_router,
    notifications_router,
    recurring_rules_router,
    exports_router,
    auth_router,
    passkeys_router,
    accounts_router,
    clinics_router,
)


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    socket_server: SocketServer = app.state.socket_server
    listener = asyncio.create_task(run_listener(resources.settings.database_url, socket_server))
    scheduler = create_scheduler(resources)
    scheduler.start(paused=not resources.settings.scheduler_enabled)
    yield
    scheduler.shutdown()
    listener.cancel()
    await socket_server.close()
    await resources.close()


def create_api() -> FastAPI:
    """Create the routes alone, which is all that generating the OpenAPI file needs."""
    app = FastAPI(
        title="Vezne",
        version=version("vezne"),
        lifespan=run_background_services,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Client error"},
            "5XX": {"model": ErrorResponse, "description": "Server error"},
        },
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer, push_gateway: PushGateway) -> FastAPI:
    app = create_api()
    app.state.resources = Resources(settings, mailer, push_gateway)
    app.state.socket_server = SocketServer(app.state.resources)
    app.mount("/socket.io", app.state.socket_server.asgi_app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    return app


def create_production_app() -> FastAPI:
    """The factory that each worker of `vezne serve` calls."""
    settings = Settings()
    return create_app(settings, SmtpMailer(settings), SocketPushGateway(settings.database_url))
