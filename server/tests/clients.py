"""HTTP clients that register and sign in through the public API."""

import re
from uuid import uuid4

import httpx


class MemberClient(httpx.AsyncClient):
    async def set_tokens(self, tokens):
        self.tokens = tokens
        self.headers["Authorization"] = f"Bearer {tokens['access_token']}"
        me = (await self.get("/me")).raise_for_status().json()
        self.member_id = me["member"]["id"]
        self.email = me["member"]["email"]
        self.clinic_id = me["clinic"]["id"]

    async def refresh_tokens(self):
        """Call after moving the clock past the access token's lifetime."""
        body = {"refresh_token": self.tokens["refresh_token"]}
        response = await self.post("/auth/refresh", json=body)
        await self.set_tokens(response.raise_for_status().json())

    async def list_items(self, path, **params):
        return (await self.get(path, params=params)).raise_for_status().json()["items"]


class ClientFactory:
    def __init__(self, transport, mailer):
        self.transport = transport
        self.mailer = mailer

    def create_anonymous(self):
        return MemberClient(transport=self.transport, base_url="https://vezne.example")

    async def request_code(self, email):
        response = await self.create_anonymous().post("/auth/code", json={"email": email})
        response.raise_for_status()
        return re.search(r"\d{6}", self.mailer.list_mails(email)[-1].body).group()

    async def create_authenticated(self, path, body):
        client = self.create_anonymous()
        code = await self.request_code(body["email"])
        response = await client.post(path, json={**body, "code": code})
        await client.set_tokens(response.raise_for_status().json())
        return client

    async def register_clinic(self, name, admin_name, email):
        body = {
            "id": str(uuid4()),
            "name": name,
            "admin_name": admin_name,
            "email": email,
            "default_currency": "TRY",
        }
        return await self.create_authenticated("/clinics", body)

    async def sign_in(self, email, **fields):
        return await self.create_authenticated("/auth/verify", {"email": email, **fields})

    async def invite_assistant(self, admin_client, name, email):
        body = {"id": str(uuid4()), "name": name, "email": email}
        (await admin_client.post("/members", json=body)).raise_for_status()
        return await self.sign_in(email, clinic_id=admin_client.clinic_id)
