import pytest

from medivi.text import mask_name, normalize_line

JOINER = "\N{ZERO WIDTH JOINER}"


def test_joined_emoji_is_kept_whole():
    health_worker = f"\N{WOMAN}{JOINER}\N{STAFF OF AESCULAPIUS}\N{VARIATION SELECTOR-16}"

    assert normalize_line(f"Cảm ơn {health_worker}") == f"Cảm ơn {health_worker}"


def test_joiner_outside_an_emoji_is_dropped():
    assert normalize_line(f"{JOINER}Hườ{JOINER}ng{JOINER}") == "Hường"


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Nguyễn Thị Hường", "NG*** HƯỜNG"),
        ("🌸 Đặng Thị Nhung 🌸", "ĐẶ*** NHUNG"),
        ("Hường", "HƯ***"),
        ("🌸", "🌸***"),
    ],
)
def test_masked_name_keeps_the_given_name(full_name, expected):
    assert mask_name(full_name) == expected
