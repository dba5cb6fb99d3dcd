import pytest

from medivi.notifications.models import NotificationCategory
from medivi.notifications.records import NewNotification, add_notifications

WALLET = NotificationCategory.WALLET
SYSTEM = NotificationCategory.SYSTEM


@pytest.fixture
def reader(server):
    """A customer with no notifications."""
    customer = server.create_customer()
    assert list_notifications(customer) == []
    return customer


def notify(customer, *categories):
    """Add one notification per category, titled with its index."""
    with customer.server.open_context() as context:
        add_notifications(
            context,
            [
                NewNotification(customer.user.id, category, str(index), "Body")
                for index, category in enumerate(categories)
            ],
        )


def list_notifications(customer, **query):
    return customer.get("/notifications", query_string=query).json["items"]


def list_unread_titles(customer):
    return [item["title"] for item in list_notifications(customer) if not item["read"]]


def get_unread_count(customer):
    return customer.get("/notifications/unread-count").json["count"]


def test_pages_are_newest_first(reader):
    notify(reader, WALLET, SYSTEM, WALLET)

    first_page = reader.get("/notifications?limit=2").json
    items = first_page["items"] + list_notifications(reader, cursor=first_page["nextCursor"])

    assert [item["title"] for item in items] == ["2", "1", "0"]


def test_category_filters_the_list(reader):
    notify(reader, WALLET, SYSTEM, WALLET)

    assert [item["title"] for item in list_notifications(reader, category="system")] == ["1"]


def test_notification_names_its_transaction(customer, pharmacy):
    transaction = customer.pay(pharmacy, 50_000).json

    newest = list_notifications(customer)[0]

    assert (newest["transactionId"], newest["transactionType"]) == (transaction["id"], "pay")


def test_marking_one_as_read_lowers_the_count(reader):
    notify(reader, WALLET, WALLET)

    reader.post(f"/notifications/{list_notifications(reader)[0]['id']}/read")

    assert list_unread_titles(reader) == ["0"]
    assert get_unread_count(reader) == 1


def test_unread_count_stops_at_100(reader):
    notify(reader, *[WALLET] * 120)

    assert get_unread_count(reader) == 100


def test_marking_all_as_read_spares_newer_notifications(reader):
    notify(reader, WALLET, SYSTEM, WALLET)

    reader.post("/notifications/read", {"throughId": list_notifications(reader)[1]["id"]})

    assert list_unread_titles(reader) == ["2"]


def test_marking_a_category_as_read_spares_the_others(reader):
    notify(reader, WALLET, SYSTEM, WALLET)
    newest_id = list_notifications(reader)[0]["id"]

    reader.post("/notifications/read", {"throughId": newest_id, "category": "wallet"})

    assert list_unread_titles(reader) == ["1"]


def test_count_is_of_the_notifications_after_the_last_mark_all(reader):
    notify(reader, WALLET, SYSTEM)
    reader.post("/notifications/read", {"throughId": list_notifications(reader)[0]["id"]})

    notify(reader, SYSTEM)

    assert get_unread_count(reader) == 1


def test_delayed_mark_all_makes_nothing_unread_again(reader):
    notify(reader, WALLET, WALLET)
    newer, older = list_notifications(reader)
    reader.post("/notifications/read", {"throughId": newer["id"]})

    reader.post("/notifications/read", {"throughId": older["id"]})

    assert list_unread_titles(reader) == []


def test_marking_all_as_read_spares_other_users(server, reader):
    other_customer = server.create_customer()
    notify(other_customer, WALLET)
    notify(reader, WALLET)

    reader.post("/notifications/read", {"throughId": list_notifications(reader)[0]["id"]})

    assert (list_unread_titles(other_customer), get_unread_count(other_customer)) == (["0"], 1)


def test_another_user_cannot_see_or_mark_a_notification(server, reader):
    notify(reader, WALLET)
    notification_id = list_notifications(reader)[0]["id"]
    stranger = server.create_customer()

    responses = [
        stranger.post(f"/notifications/{notification_id}/read"),
        stranger.post("/notifications/read", {"throughId": notification_id}),
    ]

    assert [response.status_code for response in responses] == [404, 404]
    assert list_notifications(stranger) == []
    assert list_unread_titles(reader) == ["0"]
