import pytest

from tests.bank_cards.card_payment import start_payment


@pytest.fixture
def customer(server):
    """A customer with an empty wallet, so that any balance came from the test."""
    return server.create_customer()


@pytest.fixture
def payment(customer, pharmacy):
    return start_payment(customer, pharmacy)
