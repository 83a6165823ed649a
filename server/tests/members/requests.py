from uuid import uuid4

from tests.factories import create_record


def build_invitation(**overrides):
    return {"id": str(uuid4()), "name": "Can Yılmaz", "email": "can@marmara.example", **overrides}


async def invite_member(client, **overrides):
    return await create_record(client, "/members", build_invitation(**overrides))


async def patch_member(client, member_id, **fields):
    return await client.patch(f"/members/{member_id}", json=fields)


async def get_member(client, member_id):
    members = await client.list_items("/members")
    return next(member for member in members if member["id"] == member_id)


async def add_admin(clients, admin_client, email):
    """Invite and promote a member, and return their client."""
    member = await invite_member(admin_client, email=email)
    (await patch_member(admin_client, member["id"], role="admin")).raise_for_status()
    return await clients.sign_in(email)
