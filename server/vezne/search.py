"""Text normalization for searches that ignore case, accents and word order."""

import unicodedata

from anyascii import anyascii


def fold_case(text: str) -> str:
    """Case-fold text so that the Turkish letters I, ı, İ and i all compare equal."""
    return unicodedata.normalize("NFC", text).replace("İ", "i").casefold().replace("ı", "i")


def fold_text(text: str) -> str:
    """Remove case and accents, and keep the script."""
    decomposed = unicodedata.normalize("NFKD", text)
    return fold_case("".join(char for char in decomposed if not unicodedata.combining(char)))


def build_search_text(*values: str | None) -> str:
    """Return each distinct word of values, folded, in its own script and in Latin letters."""
    text = " ".join(value for value in values if value)
    words = [*fold_text(text).split(), *anyascii(text).lower().split()]
    return " ".join(dict.fromkeys(words))


def split_search_terms(query: str) -> list[str]:
    """A row matches query if its search text contains every returned term."""
    return fold_text(query).split()
