import pytest

from medivi.phones import parse_phone


@pytest.mark.parametrize(
    "text",
    [
        "0912 345 678",
        "0912.345.678",
        "912345678",
        "84912345678",
        "(+84) 912-345-678",
        "+840912345678",
        "0084912345678",
        "\u202a+84 91 234 56 78\u202c",
        "0912\u00a0345\u2011678\n",
        "０９１２３４５６７８",
    ],
)
def test_spellings_of_one_number_give_one_result(text):
    assert parse_phone(text) == "+84912345678"


@pytest.mark.parametrize("text", ["844666531", "0844666531", "84844666531"])
def test_84_is_the_country_code_only_when_the_length_says_so(text):
    assert parse_phone(text) == "+84844666531"


@pytest.mark.parametrize("text", ["01662345678", "02438291291", "091234567", "+14155550100", ""])
def test_other_numbers_are_refused(text):
    assert parse_phone(text) is None
