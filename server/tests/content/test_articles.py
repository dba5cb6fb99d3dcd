from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from medivi.clock import get_now
from medivi.content.models import NewsItem

VIETNAMESE = {"Accept-Language": "vi"}


def add_news(context, title, published_at):
    context.session.add(NewsItem(title_vi=title, body_vi="Nội dung", published_at=published_at))
    context.commit()


def list_news_titles(customer, **options):
    return [item["title"] for item in customer.get("/news", **options).json["items"]]


def test_guides_ship_for_both_audiences(customer):
    guides = customer.get("/guides").json["items"]

    assert {guide["audience"] for guide in guides} == {"customer", "pharmacy"}


def test_each_translation_has_the_structure_of_its_original(customer):
    def list_markers(guide):
        lines = guide["body"].splitlines()
        return [line.split()[0] for line in lines if line and line[0] in "#->123456789"]

    english = customer.get("/guides").json["items"]
    vietnamese = customer.get("/guides", headers=VIETNAMESE).json["items"]

    assert list(map(list_markers, english)) == list(map(list_markers, vietnamese))


def test_top_up_guide_follows_the_request_language(customer):
    assert customer.get("/guides/top-up").json["title"] == "Top up your wallet"
    assert customer.get("/guides/top-up", headers=VIETNAMESE).json["title"] == "Nạp tiền vào ví"


def test_unknown_guide_is_not_found(customer):
    assert customer.get("/guides/unknown").status_code == 404


def test_operator_adds_and_removes_a_guide(server, customer):
    server.query_as_operator(
        "INSERT INTO operator.guides (slug, audience, title_vi, body_vi) "
        "VALUES ('tet', 'customer', 'Tết', 'Nội dung') RETURNING id"
    )
    after_insert = customer.get("/guides/tet")
    server.query_as_operator("DELETE FROM operator.guides WHERE slug = 'tet' RETURNING id")

    assert after_insert.json["title"] == "Tết"
    assert customer.get("/guides/tet").status_code == 404


def test_operator_publishes_news_in_both_languages(server, customer):
    server.query_as_operator(
        "INSERT INTO operator.news (title_vi, body_vi, title_en, body_en) "
        "VALUES ('Tin', 'Nội dung', 'News', 'Body') RETURNING id"
    )

    assert list_news_titles(customer) == ["News"]
    assert list_news_titles(customer, headers=VIETNAMESE) == ["Tin"]


def test_half_a_translation_is_refused(server):
    with pytest.raises(IntegrityError, match="translation_is_complete"):
        server.query_as_operator(
            "INSERT INTO operator.news (title_vi, body_vi, title_en) VALUES ('Tin', 'Tin', 'News')"
        )


def test_untranslated_news_is_shown_in_vietnamese(context, customer):
    add_news(context, "Tin mới", get_now())

    assert list_news_titles(customer) == ["Tin mới"]


def test_scheduled_news_is_hidden_until_its_time(clock, context, customer):
    add_news(context, "Tin mới", get_now() + timedelta(hours=1))
    titles_before = list_news_titles(customer)

    clock.shift(timedelta(hours=1))

    assert (titles_before, list_news_titles(customer)) == ([], ["Tin mới"])


def test_pages_list_each_item_once_and_newest_first(context, customer):
    now = get_now()
    for index in range(7):
        add_news(context, str(index), now - timedelta(days=index // 3))

    page = customer.get("/news?limit=2").json
    items = page["items"]
    while page["nextCursor"]:
        page = customer.get(f"/news?limit=2&cursor={page['nextCursor']}").json
        items += page["items"]

    assert sorted(item["title"] for item in items) == list("0123456")
    assert [int(item["title"]) // 3 for item in items] == [0, 0, 0, 1, 1, 1, 2]
