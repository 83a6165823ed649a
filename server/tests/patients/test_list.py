import pytest

from tests.factories import create_charge, create_patient, create_transaction


async def list_names(client, **params):
    """Follow next_cursor to the end."""
    page = (await client.get("/patients", params=params)).raise_for_status().json()
    names = [patient["full_name"] for patient in page["items"]]
    if page["next_cursor"] is None:
        return names
    return names + await list_names(client, **params | {"cursor": page["next_cursor"]})


async def test_pages_follow_turkish_alphabetical_order(admin_client):
    expected = ["ayşe", "Cem", "Çağrı", "Irmak", "İpek", "Oya", "Ömer", "Suna", "Şule", "Zeynep"]
    for full_name in sorted(expected):
        await create_patient(admin_client, full_name=full_name)

    assert await list_names(admin_client, limit=3) == expected


@pytest.mark.parametrize("many_matches_count", [2, 200])
async def test_search_pages_list_each_namesake_once(admin_client, monkeypatch, many_matches_count):
    monkeypatch.setattr("vezne.patients.queries.MANY_MATCHES_COUNT", many_matches_count)
    for full_name in ["Ali Kaya", "Ali Kaya", "Ali Kaya", "Cem Koç", "Oya Kaya"]:
        await create_patient(admin_client, full_name=full_name)

    names = await list_names(admin_client, q="kaya", limit=2)

    assert names == ["Ali Kaya", "Ali Kaya", "Ali Kaya", "Oya Kaya"]


async def test_a_payment_makes_its_patient_the_most_recent(admin_client):
    patient = await create_patient(admin_client, full_name="Cem")
    await create_patient(admin_client, full_name="Ali")
    await create_patient(admin_client, full_name="Oya")

    await create_transaction(admin_client, patient_id=patient["id"])

    assert await list_names(admin_client, order="recent", limit=2) == ["Cem", "Oya", "Ali"]


@pytest.mark.parametrize(("paid_amount", "expected"), [("2999.99", ["Ali"]), ("3000.00", [])])
async def test_balance_due_lists_patients_with_an_unpaid_charge(
    admin_client, paid_amount, expected
):
    await create_patient(admin_client, full_name="Cem")
    patient = await create_patient(admin_client, full_name="Ali")
    charge = await create_charge(admin_client, patient["id"], amount="3000.00", currency="TRY")

    await create_transaction(
        admin_client, patient_id=patient["id"], charge_id=charge["id"], amount=paid_amount
    )

    assert await list_names(admin_client, balance_due=True) == expected
