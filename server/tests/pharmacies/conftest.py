from datetime import timedelta

import pytest

from medivi.clock import get_today
from medivi.pharmacies.models import StaffRole
from tests.pharmacies.staff_client import StaffClient
from tests.support.clock import set_vietnam_time


@pytest.fixture
def owner(server, pharmacy):
    customer = server.create_customer(full_name="Lê Hồng Phúc")
    server.add_staff(pharmacy, customer, StaffRole.OWNER)
    return StaffClient(customer, pharmacy)


@pytest.fixture
def accountant(server, pharmacy):
    customer = server.create_customer(full_name="Phạm Thu Trang")
    server.add_staff(pharmacy, customer, StaffRole.ACCOUNTANT)
    return StaffClient(customer, pharmacy)


@pytest.fixture
def set_time(clock):
    """Stop the clock at a Vietnam time on day 1, 2, … from now, and return that date as ISO."""
    today = get_today()

    def move_clock(day_number, vietnam_time):
        day = today + timedelta(days=day_number)
        set_vietnam_time(clock, day, vietnam_time)
        return day.isoformat()

    return move_clock
