import pytest

from tests.members.requests import invite_member, patch_member

EMAIL = "elif@marmara.example"


@pytest.fixture
async def second_membership(assistant_client, other_clinic_client):
    return await invite_member(other_clinic_client, email=EMAIL)


async def verify_new_code(clients, **fields):
    body = {"email": EMAIL, "code": await clients.request_code(EMAIL), **fields}
    return await clients.create_anonymous().post("/auth/verify", json=body)


async def test_address_without_a_membership_cannot_sign_in(clients):
    response = await verify_new_code(clients)

    assert (response.status_code, response.json()["code"]) == (401, "account_not_found")


async def test_address_with_two_clinics_must_select_one(
    clients, admin_client, other_clinic_client, second_membership
):
    response = await verify_new_code(clients)

    assert (response.status_code, response.json()["code"]) == (409, "clinic_selection_required")
    assert response.json()["clinics"] == [
        {"id": other_clinic_client.clinic_id, "name": "Ege Clinic"},
        {"id": admin_client.clinic_id, "name": "Marmara Clinic"},
    ]


async def test_code_stays_valid_for_the_selection(
    clients, anonymous_client, other_clinic_client, second_membership
):
    body = {"email": EMAIL, "code": await clients.request_code(EMAIL)}
    await anonymous_client.post("/auth/verify", json=body)

    response = await anonymous_client.post(
        "/auth/verify", json={**body, "clinic_id": other_clinic_client.clinic_id}
    )

    await anonymous_client.set_tokens(response.json())
    assert anonymous_client.member_id == second_membership["id"]


async def test_deactivated_membership_is_not_offered(
    clients, admin_client, other_clinic_client, second_membership
):
    await patch_member(other_clinic_client, second_membership["id"], active=False)

    client = await clients.sign_in(EMAIL)

    assert client.clinic_id == admin_client.clinic_id


async def test_clinic_without_a_membership_cannot_be_selected(
    clients, assistant_client, other_clinic_client
):
    response = await verify_new_code(clients, clinic_id=other_clinic_client.clinic_id)

    assert response.status_code == 401
