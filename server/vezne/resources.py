"""The long-lived objects of one worker process, and their FastAPI dependencies."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.database import Database
from vezne.mail.mailer import Mailer
from vezne.notifications.gateway import PushDispatcher, PushGateway
from vezne.photos.storage import PhotoStorage
from vezne.settings import Settings


class Resources:
    def __init__(self, settings: Settings, mailer: Mailer, push_gateway: PushGateway) -> None:
        self.settings = settings
        self.secret_key = settings.secret_key.get_secret_value()
        self.mailer = mailer
        self.photo_storage = PhotoStorage(settings.photo_directory)
        self.push_dispatcher = PushDispatcher(push_gateway)
        self.database = Database(
            settings.database_url,
            settings.database_pool_size,
            session_info={"push_dispatcher": self.push_dispatcher},
        )

    async def close(self) -> None:
        await self.push_dispatcher.close()
        await self.database.close()


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_db_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.database.begin() as db_session:
        yield db_session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
DbSession = Annotated[AsyncSession, Depends(open_db_session, scope="function")]
