"""Search that ignores case, accents and word order. The app's utils/search.ts mirrors it."""

import re
import unicodedata

from anyascii import anyascii

# Latin letters without a decomposition (ı, ł, ß), typographic dashes and quotes, and all digits.
ASCII_VARIANTS = re.compile(r"[\u00c0-\u02ff\u1e9e\u2010-\u201f\d]")
APOSTROPHES = re.compile(r"['`]")


def fold_case(text: str) -> str:
    """Case-fold text so that the Turkish letters I, ı, İ and i all compare equal."""
    return unicodedata.normalize("NFC", text).replace("İ", "i").casefold().replace("ı", "i")


def remove_categories(text: str, *categories: str) -> str:
    return "".join(char for char in text if unicodedata.category(char) not in categories)


def fold_text(text: str) -> str:
    """Remove case, accents and apostrophes, and keep the script."""
    # Mn is combining marks. Cf includes the invisible direction marks in pasted text.
    text = remove_categories(unicodedata.normalize("NFKD", text), "Mn", "Cf")
    text = ASCII_VARIANTS.sub(lambda match: anyascii(match[0]), text)
    return APOSTROPHES.sub("", text).lower().replace("ς", "σ")


def transliterate_text(text: str) -> str:
    """Return text folded and in Latin letters."""
    # anyascii would spell out the name of each emoji (category So).
    return fold_text(anyascii(remove_categories(unicodedata.normalize("NFC", text), "So")))


def build_search_text(*values: str | None) -> str:
    """Return each distinct word of values, folded, in its own script and in Latin letters."""
    text = " ".join(value for value in values if value)
    words = [*fold_text(text).split(), *transliterate_text(text).split()]
    return " ".join(dict.fromkeys(words))


def split_search_terms(query: str) -> list[str]:
    """A row matches query if its search text contains every returned term."""
    return fold_text(query).split()
