async def request_deletion(clients, client, path):
    """POST to path with a newly mailed code."""
    return await client.post(path, json={"code": await clients.request_code(client.email)})
