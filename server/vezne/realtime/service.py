from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from vezne.realtime.schemas import WorkerMessage

CHANNEL = "vezne_events"

NOTIFY = text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))")


async def publish_messages(
    executor: AsyncSession | AsyncConnection, *messages: WorkerMessage
) -> None:
    """Send messages to every worker. PostgreSQL delivers them only if the transaction commits."""
    payloads = [message.model_dump_json() for message in messages]
    await executor.execute(NOTIFY, {"channel": CHANNEL, "payloads": payloads})
