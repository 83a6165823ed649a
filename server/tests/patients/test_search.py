import random

import pytest

from tests.factories import create_patient


async def search_names(client, query):
    return [patient["full_name"] for patient in await client.list_items("/patients", q=query)]


async def list_matching_queries(client, queries):
    return [query for query in queries if await search_names(client, query)]


@pytest.mark.parametrize(
    ("full_name", "queries"),
    [
        ("İsmail Işık", ["ismail", "ISMAIL", "İSMAİL", "isik", "IŞIK", "ışık ismail", "mai"]),
        ("Łukasz Kołodziej", ["lukasz", "ŁUKASZ", "kolodziej"]),
        ("Lukasz Strasse", ["Łukasz", "Straße"]),
        ("Søren Đorđević", ["soren", "dordevic"]),
        ("Chloe\u0301 Martin", ["chloé", "chloe"]),
        ("Seán O’Brien", ["o'brien", "O’Brien", "obrien"]),
        ("Ольга Щербакова", ["olga", "shcherbakova", "ОЛЬГА", "щерб olga"]),
        ("Γιώργος Νικολάου", ["giorgos", "ΓΙΩΡΓΟΣ", "γιώργος"]),
        ("مُحَمَّد حداد", ["محمد", "muhammad", "Mohammed Haddad"]),
        ("فاطمة عبدالله", ["fatima", "abdullah"]),
        ("דוד כהן", ["כהן", "kohen"]),
        ("王小明", ["小明", "wang xiaoming"]),
        ("Ali Kaya 24-107", ["24-107", "kaya 107"]),
    ],
)
async def test_name_is_found_by_each_spelling(admin_client, full_name, queries):
    await create_patient(admin_client, full_name=full_name)

    assert await list_matching_queries(admin_client, queries) == queries


@pytest.mark.parametrize(
    "phone",
    [
        "+90 532 000 00 01",
        "0090 532 000 00 01",
        "905320000001",
        "+90 (0532) 000-00-01",
        "0532 000 00 01",
        "532.000.00.01",
    ],
)
async def test_phone_is_found_however_either_was_typed(admin_client, phone):
    await create_patient(admin_client, phone=phone)
    queries = [
        "0532 000",
        "5320000001",
        "(0532) 000-00-01",
        "+90 532 000",
        "+90 0532 000",
        "0090 532",
        "905320000001",
        "00 01",
        "٠٥٣٢",
        "\u202a+90\u00a0532\u2011000\u202c",
        "weber 0532",
    ]

    assert await list_matching_queries(admin_client, queries) == queries


async def test_other_numbers_do_not_match(admin_client):
    await create_patient(admin_client, phone="+90 532 000 00 10")
    queries = ["532 000 00 01", "00000001", "+49 532 000", "0533"]

    assert await list_matching_queries(admin_client, queries) == []


async def test_every_word_must_match(admin_client):
    await create_patient(admin_client, full_name="İsmail Işık")
    await create_patient(admin_client, full_name="İsmail Kaya")

    assert await search_names(admin_client, "kaya ismail") == ["İsmail Kaya"]


async def test_vowels_count_in_a_latin_name(admin_client):
    await create_patient(admin_client, full_name="Mahmud Haddad")

    assert await search_names(admin_client, "mohammed") == []


@pytest.mark.parametrize("character", ["%", "_", "\\"])
async def test_like_metacharacter_matches_only_itself(admin_client, character):
    await create_patient(admin_client, full_name=f"Ali{character}Kaya")
    await create_patient(admin_client, full_name="Jonas Weber 💙")

    assert await search_names(admin_client, character) == [f"Ali{character}Kaya"]


async def test_search_follows_an_edit(admin_client):
    patient = await create_patient(admin_client, full_name="Jonas Weber", phone="+905320000001")

    await admin_client.patch(
        f"/patients/{patient['id']}", json={"full_name": "Jonas Braun", "phone": "+905440000002"}
    )

    queries = ["weber", "0532", "braun", "0544"]
    assert await list_matching_queries(admin_client, queries) == ["braun", "0544"]


@pytest.mark.parametrize(
    "code_points",
    [range(0xAC00, 0xD7A4), range(0x20000, 0x2A6D0), range(0x3300, 0x3400), range(0xFD50, 0xFDFC)],
    ids=["Hangul", "four-byte Han", "squared words", "Arabic ligatures"],
)
async def test_longest_name_fits_the_index(admin_client, code_points):
    # Random characters defeat the compression of index entries.
    generator = random.Random(1)
    full_name = "".join(map(chr, generator.choices(code_points, k=200)))
    phone = "+900" + "".join(generator.choices("0123456789", k=46))

    await create_patient(admin_client, full_name=full_name, phone=phone)

    assert await search_names(admin_client, phone) == [full_name]


async def test_query_with_a_null_character_is_refused(admin_client):
    response = await admin_client.get("/patients", params={"q": "a\x00"})

    assert response.status_code == 422
