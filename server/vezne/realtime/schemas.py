"""Messages between workers. They hold ids only, which keeps them under NOTIFY's 8,000 bytes."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from vezne.activity.models import Action, Entity
from vezne.notifications.models import NotificationType


class ActivityMessage(BaseModel):
    kind: Literal["activity"] = "activity"
    clinic_id: UUID
    admin_only: bool
    action: Action
    entity: Entity
    entity_id: UUID


class NotificationMessage(BaseModel):
    kind: Literal["notification"] = "notification"
    clinic_id: UUID
    member_id: UUID
    id: int
    type: NotificationType


class SessionEndedMessage(BaseModel):
    kind: Literal["session_ended"] = "session_ended"
    auth_session_id: UUID


WorkerMessage = ActivityMessage | NotificationMessage | SessionEndedMessage
