"""Luhn check digits for wallet numbers, card numbers and pharmacy codes."""

import secrets


def append_check_digit(digits: str) -> str:
    checksum = 0
    for index, digit in enumerate(reversed(digits)):
        weighted_digit = int(digit) * (2 if index % 2 == 0 else 1)
        checksum += sum(divmod(weighted_digit, 10))
    return f"{digits}{-checksum % 10}"


def generate_number(prefix: str, length: int) -> str:
    """Return a random number of `length` digits: `prefix`, random digits and a check digit."""
    random_digit_count = length - len(prefix) - 1
    random_digits = f"{secrets.randbelow(10**random_digit_count):0{random_digit_count}d}"
    return append_check_digit(prefix + random_digits)
