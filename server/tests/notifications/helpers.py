async def list_notifications(client, notification_type):
    """Return the client's notifications of one type, newest first."""
    notifications = await client.list_items("/notifications")
    return [item for item in notifications if item["type"] == notification_type]


async def patch_record(client, path, **changes):
    (await client.patch(path, json=changes)).raise_for_status()


async def disable_preference(client, notification_type):
    await patch_record(client, "/me/notification-preferences", **{notification_type: False})
