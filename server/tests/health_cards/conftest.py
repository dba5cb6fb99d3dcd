import pytest

from tests.health_cards.factories import create_health_card


@pytest.fixture
def card(server, customer):
    """A card with 100,000 that is linked to `customer`."""
    return create_health_card(server, linked_to=customer, balance=100_000)


@pytest.fixture
def unlinked_card(server):
    return create_health_card(server, balance=100_000, holder_name="Trần Minh Quân")
