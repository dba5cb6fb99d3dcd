"""A stand-in for the national card gateway. It speaks the protocol of `CardGateway`."""

from flask import Flask

from medivi_dev.fake_gateway.card_form import create_card_form_blueprint
from medivi_dev.fake_gateway.gateway import FakeGateway
from medivi_dev.fake_gateway.merchant_api import create_merchant_api_blueprint


def create_fake_gateway_app(gateway: FakeGateway) -> Flask:
    app = Flask(__name__)
    app.register_blueprint(create_merchant_api_blueprint(gateway))
    app.register_blueprint(create_card_form_blueprint(gateway))
    return app
