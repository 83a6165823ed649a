import pytest

from tests.members.requests import get_member


@pytest.mark.parametrize(
    ("field", "value"), [("name", "Elif Kaya"), ("locale", "tr"), ("theme", "dark")]
)
async def test_member_updates_their_profile(assistant_client, field, value):
    await assistant_client.patch("/me", json={field: value})

    assert (await assistant_client.get("/me")).json()["member"][field] == value


async def test_teammate_reads_the_new_name(admin_client, assistant_client):
    await assistant_client.patch("/me", json={"name": "Elif Kaya"})

    assert (await get_member(admin_client, assistant_client.member_id))["name"] == "Elif Kaya"


async def test_profile_is_writable_in_a_read_only_clinic(assistant_client, expire_trial):
    await expire_trial()

    assert (await assistant_client.patch("/me", json={"theme": "dark"})).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("role", "admin"),
        ("email", "new@marmara.example"),
        ("name", None),
        ("name", ""),
        ("name", "Elif\x00"),
        ("locale", "de"),
    ],
)
async def test_invalid_profile_change_names_the_field(assistant_client, field, value):
    response = await assistant_client.patch("/me", json={field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)
