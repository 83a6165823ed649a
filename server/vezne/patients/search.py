"""Search by name and phone. The app's utils/patientSearch.ts mirrors it for offline search.

Folded text has no upper-case letter, so the upper-case tokens here match only each other.
"""

import re
from itertools import filterfalse

from vezne.search import build_search_text, fold_text, split_search_terms, transliterate_text

# Both texts share a btree entry of at most 2,704 bytes with full_name, which takes up to 800.
MAX_NAME_TEXT_BYTES = 1_400
MAX_DIGIT_TEXT_BYTES = 400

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


def list_consonant_tokens(words: list[str]) -> list[str]:
    """Return a whole-word token of each word's consonants: " MHMD " for Muhammad and محمد."""
    tokens = []
    for word in words:
        consonants = re.sub(r"[aeiouwy]|h$", "", transliterate_text(word))
        if consonants.isalpha():
            tokens.append(re.sub(r"(.)\1+", r"\1", f" {consonants.upper()} "))
    return tokens


def truncate_to_bytes(text: str, byte_count: int) -> str:
    return text.encode()[:byte_count].decode(errors="ignore")


def build_name_search_text(full_name: str) -> str:
    abjad_words = [word for word in fold_text(full_name).split() if ABJAD_LETTER.search(word)]
    search_text = "".join([build_search_text(full_name), *list_consonant_tokens(abjad_words)])
    return truncate_to_bytes(search_text, MAX_NAME_TEXT_BYTES)


def build_digit_search_text(full_name: str, phone: str | None) -> str:
    """Digits in a name, such as a file number, are searched like those of a phone."""
    tokens = [*list_phone_tokens(extract_digits(phone or "")), extract_digits(full_name)]
    return truncate_to_bytes(" ".join(dict.fromkeys(tokens)), MAX_DIGIT_TEXT_BYTES)


def list_name_conditions(query: str) -> list[list[str]]:
    """A name's search text must contain one string of each returned list."""
    terms = dict.fromkeys(filterfalse(PHONE_TERM.fullmatch, split_search_terms(query)))
    return [[term, *list_consonant_tokens([term])] for term in terms]


def list_digit_conditions(query: str) -> list[list[str]]:
    """Like list_name_conditions. All the numeric terms of query form one run of digits."""
    digits = extract_digits("".join(filter(PHONE_TERM.fullmatch, split_search_terms(query))))
    national_number, alternatives = digits, [digits]
    if match := INTERNATIONAL_NUMBER.fullmatch(digits):
        calling_code, national_number = match.groups()
        # A number searched with its calling code also matches one that is stored without it.
        prefixes = (f"00{calling_code}", UNKNOWN_CALLING_CODE)
        alternatives += [prefix + national_number for prefix in prefixes]
    # The first condition follows from the second, but rejects a row in half the time.
    return [[national_number.lstrip("0")], alternatives] if digits else []
