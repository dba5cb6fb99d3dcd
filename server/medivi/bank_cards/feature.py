from datetime import timedelta

from medivi.bank_cards.card_book import delete_gateway_tokens
from medivi.bank_cards.commands import close_bank_card_order
from medivi.bank_cards.queries import query_due_orders
from medivi.bank_cards.routes import router
from medivi.bank_cards.web_routes import checkout_blueprint, gateway_blueprint
from medivi.feature import Feature, Job

FEATURE = Feature(
    routers=[router],
    blueprints=[checkout_blueprint, gateway_blueprint],
    jobs=[
        Job(query_due_orders, timedelta(seconds=10)),
        Job(delete_gateway_tokens, timedelta(seconds=10)),
    ],
    operator_commands={"close_bank_card_order": close_bank_card_order},
)
