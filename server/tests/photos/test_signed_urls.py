from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.factories import create_transaction
from tests.photos.support import create_photo, get_error, get_photo_url
from vezne.auth.tokens import AccessClaims, decode_token
from vezne.photos.schemas import PhotoFileReference
from vezne.signed_urls import UrlSigner


@pytest.fixture
async def photo(admin_client, patient):
    return await create_photo(admin_client, "patient", patient)


async def test_url_opens_without_a_bearer_token(anonymous_client, photo):
    response = await anonymous_client.get(photo["thumbnail_url"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


async def test_url_is_built_on_the_public_url(photo):
    assert photo["thumbnail_url"].startswith("https://vezne.example/photos/file?token=")


async def test_url_opens_in_a_read_only_clinic(anonymous_client, photo, expire_trial):
    await expire_trial()

    assert (await anonymous_client.get(photo["thumbnail_url"])).status_code == 200


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(300, 200), (301, 403)])
async def test_url_is_valid_for_five_minutes(admin_client, photo, age_seconds, expected_status):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        url = await get_photo_url(admin_client, photo)
        clock.shift(timedelta(seconds=age_seconds))

        assert (await admin_client.get(url)).status_code == expected_status


@pytest.mark.parametrize("inserted_text", ["A", ".", "ş"])
async def test_changed_token_is_refused(anonymous_client, photo, inserted_text):
    url = photo["thumbnail_url"].replace("token=", f"token={inserted_text}")

    assert get_error(await anonymous_client.get(url)) == (403, "invalid_signed_url")


async def test_token_of_another_route_is_refused(resources, admin_client, photo):
    claims = decode_token(resources.secret_key, admin_client.tokens["access_token"], AccessClaims)
    reference = PhotoFileReference(photo_id=photo["id"], is_thumbnail=False)
    url = UrlSigner("/other", PhotoFileReference).build_url(resources, claims, reference)

    response = await admin_client.get(url.replace("/other?", "/photos/file?"))

    assert get_error(response) == (403, "invalid_signed_url")


async def test_url_of_a_deactivated_member_is_refused(admin_client, assistant_client, photo):
    url = await get_photo_url(assistant_client, photo)

    await admin_client.patch(f"/members/{assistant_client.member_id}", json={"active": False})

    assert get_error(await admin_client.get(url)) == (403, "invalid_signed_url")


async def test_assistants_url_fails_once_the_owner_is_admin_only(admin_client, assistant_client):
    transaction = await create_transaction(assistant_client)
    photo = await create_photo(assistant_client, "transaction", transaction)

    await admin_client.patch(f"/transactions/{transaction['id']}", json={"admin_only": True})

    assert (await assistant_client.get(photo["thumbnail_url"])).status_code == 404


async def test_url_of_a_deleted_photo_is_not_found(admin_client, photo):
    await admin_client.delete(f"/photos/{photo['id']}")

    assert (await admin_client.get(photo["thumbnail_url"])).status_code == 404
