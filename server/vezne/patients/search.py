"""Search by name and phone. The app's utils/patientSearch.ts mirrors it for offline search.

Folded text has no upper-case letter, so the upper-case tokens here match only each other.
"""

import re

from vezne.search import build_search_text, fold_text, split_search_terms, transliterate_text

# A btree entry holds 2,704 bytes, and full_name, in the same entry, takes up to 800.
MAX_SEARCH_TEXT_BYTES = 1_800

PHONE_TERM = re.compile(r"[0-9+()./-]+")
# E.164 calling codes are prefix-free: 1, 7, the two-digit codes listed here, else three digits.
CALLING_CODE = r"1|7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|[1-9]\d\d"
# Without the 00 prefix, only a number longer than a national one starts with a calling code.
INTERNATIONAL_NUMBER = re.compile(rf"(?:00|(?=\d{{11}}))({CALLING_CODE})0?(\d+)")
UNKNOWN_CALLING_CODE = "X"

# Hebrew and Arabic letters. These scripts leave most vowels unwritten.
ABJAD_LETTER = re.compile(r"[\u05d0-\u06ff]")


def extract_digits(text: str) -> str:
    """Return the digits of text. A + before the first digit becomes 00."""
    return re.sub(r"[^0-9]", "", re.sub(r"^[^0-9]*\+(?=.*[0-9])", "00", fold_text(text)))


def list_phone_tokens(digits: str) -> list[str]:
    """Return a stored number as typed, in international form, and with the trunk prefix 0."""
    if match := INTERNATIONAL_NUMBER.fullmatch(digits):
        calling_code, national_number = match.groups()
        return [digits, f"00{calling_code}{national_number}", f"0{national_number}"]
    national_number = digits.removeprefix("0")
    return [f"{UNKNOWN_CALLING_CODE}{national_number}", f"0{national_number}"] if digits else []


def list_phone_alternatives(digits: str) -> list[str]:
    """A number searched with its calling code also matches one that is stored without it."""
    if match := INTERNATIONAL_NUMBER.fullmatch(digits):
        calling_code, national_number = match.groups()
        prefixes = (f"00{calling_code}", UNKNOWN_CALLING_CODE)
        return list(dict.fromkeys([digits, *(prefix + national_number for prefix in prefixes)]))
    return [digits]


def list_consonant_tokens(words: list[str]) -> list[str]:
    """Return a whole-word token of each word's consonants: " MHMD " for Muhammad and محمد."""
    tokens = []
    for word in words:
        consonants = re.sub(r"[aeiouwy]|h$", "", transliterate_text(word))
        if consonants.isalpha():
            tokens.append(re.sub(r"(.)\1+", r"\1", f" {consonants.upper()} "))
    return tokens


def build_patient_search_text(full_name: str, phone: str | None) -> str:
    abjad_words = [word for word in fold_text(full_name).split() if ABJAD_LETTER.search(word)]
    tokens = [
        *list_phone_tokens(extract_digits(phone or "")),
        build_search_text(full_name, extract_digits(full_name)),
        *list_consonant_tokens(abjad_words),
    ]
    search_text = " ".join(dict.fromkeys(tokens))
    return search_text.encode()[:MAX_SEARCH_TEXT_BYTES].decode(errors="ignore")


def parse_patient_query(query: str) -> list[list[str]]:
    """A patient matches query if their search text contains one string of each returned list."""
    terms = split_search_terms(query)
    name_terms = [term for term in dict.fromkeys(terms) if not PHONE_TERM.fullmatch(term)]
    conditions = [[term, *list_consonant_tokens([term])] for term in name_terms]
    if digits := extract_digits("".join(filter(PHONE_TERM.fullmatch, terms))):
        conditions.append(list_phone_alternatives(digits))
    return conditions
