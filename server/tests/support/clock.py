from datetime import datetime, time, timedelta

from medivi.clock import VIETNAM_TIME_ZONE, get_today


def set_vietnam_time(clock, day, vietnam_time):
    """`vietnam_time` is an ISO time, such as "00:15"."""
    instant = datetime.combine(day, time.fromisoformat(vietnam_time), VIETNAM_TIME_ZONE)
    clock.move_to(instant.timestamp())


def move_to_tomorrow(clock, vietnam_time):
    set_vietnam_time(clock, get_today() + timedelta(days=1), vietnam_time)
