"""Normalisation and masking of names and numbers."""

import re
import unicodedata
from itertools import pairwise

_NUMBER_SEPARATORS = re.compile(r"[\s.\-‐-―−()]")
_ASCII_LETTERS = str.maketrans("đĐ", "dD")


def _is_visible(character: str, next_character: str) -> bool:
    if character == "\N{ZERO WIDTH JOINER}":
        # Before a symbol it joins two emoji into one.
        return unicodedata.category(next_character) == "So"
    return character.isspace() or unicodedata.category(character) not in ("Cc", "Cf")


def _remove_invisible_characters(text: str) -> str:
    """Drop control and format characters, such as the direction marks that contact apps copy."""
    return "".join(
        character
        for character, next_character in pairwise(f"{text} ")
        if _is_visible(character, next_character)
    )


def normalize_line(text: str) -> str:
    """Return `text` as one NFC line with single spaces."""
    return " ".join(unicodedata.normalize("NFC", _remove_invisible_characters(text)).split())


def normalize_paragraphs(text: str) -> str:
    return "\n".join(normalize_line(line) for line in text.splitlines()).strip()


def remove_number_separators(text: str) -> str:
    """Return a typed or pasted number without spaces, dots, dashes and parentheses."""
    visible_text = unicodedata.normalize("NFKC", _remove_invisible_characters(text))
    return _NUMBER_SEPARATORS.sub("", visible_text)


def convert_to_ascii(text: str) -> str:
    """Strip Vietnamese diacritics and drop every other non-ASCII character."""
    decomposed_text = unicodedata.normalize("NFKD", text.translate(_ASCII_LETTERS))
    return decomposed_text.encode("ascii", "ignore").decode()


def mask_number(number: str) -> str:
    return f"•••• {number[-4:]}"


def mask_phone(phone: str) -> str:
    """Mask an E.164 number: `+84912345678` becomes `091•••• 678`."""
    return f"0{phone[3:5]}•••• {phone[-3:]}"


def mask_name(full_name: str) -> str:
    """Keep the given name, which comes last: `Nguyễn Thị Hường` becomes `NG*** HƯỜNG`."""
    words = full_name.upper().split()
    # A decoration, such as an emoji, identifies nobody.
    first_word, *other_words = [word for word in words if any(map(str.isalpha, word))] or words
    return " ".join([f"{first_word[:2]}***", *other_words[-1:]])
