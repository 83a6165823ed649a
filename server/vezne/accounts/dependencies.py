"""The caller of a route that uses both connection pools.

Sign-in holds a routing connection while it waits for a request connection. A route that took them
in the opposite order could deadlock with it once both pools are exhausted. Such a route declares
one of these aliases, does its routing work, and only then calls begin_write.
"""

from typing import Annotated

from fastapi import Depends

from vezne.auth.dependencies import Claims
from vezne.auth.permissions import require_admin
from vezne.auth.sessions import authenticate_member
from vezne.members.models import Member
from vezne.resources import AppResources


async def get_detached_member(resources: AppResources, claims: Claims) -> Member:
    """Authenticate the caller and release the connection before the route runs."""
    async with resources.database.begin() as db_session:
        return await authenticate_member(db_session, claims)


DetachedMember = Annotated[Member, Depends(get_detached_member)]


async def get_detached_admin(caller: DetachedMember) -> Member:
    require_admin(caller)
    return caller


DetachedAdmin = Annotated[Member, Depends(get_detached_admin)]
