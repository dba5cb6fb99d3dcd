"""The pages that the payer sees, in a frame inside Medivi's checkout page."""

import re

from flask import Blueprint, abort, current_app, render_template, request
from flask.typing import ResponseReturnValue

from medivi_dev.fake_gateway.cards import BANK_OTP, CARDS_BY_NUMBER, Behaviour
from medivi_dev.fake_gateway.gateway import FakeGateway, Order, sign_result
from medivi_dev.fake_gateway.texts import TEXTS


def render_page(template: str, order: Order, **context: object) -> str:
    language = "en" if request.args.get("language") == "en" else "vi"
    return render_template(
        template,
        order=order,
        language=language,
        texts=TEXTS[language],
        cards=CARDS_BY_NUMBER.values(),
        bank_otp=BANK_OTP,
        **context,
    )


def render_current_step(order: Order) -> str:
    if order.result == "UNPAID":
        return render_page("otp.html" if order.card else "card.html", order)
    if order.result == "SUCCESS" and order.card and order.card.behaviour is Behaviour.NO_CALLBACK:
        return render_page("no_callback.html", order)
    return render_page("result.html", order, result_form=sign_result(order.build_result()))


def create_card_form_blueprint(gateway: FakeGateway) -> Blueprint:
    blueprint = Blueprint("card_form", __name__)

    @blueprint.get("/api/restjs/resources/js/napas.paymentpage.min.js")
    def get_widget_script() -> ResponseReturnValue:
        return current_app.send_static_file("widget.js")

    @blueprint.route("/pay/<data_key>", methods=["GET", "POST"])
    def handle_step(data_key: str) -> ResponseReturnValue:
        order = gateway.orders.get(data_key) or abort(404)
        if request.method == "GET" or order.result != "UNPAID":
            return render_current_step(order)
        if "cancel" in request.form:
            gateway.complete_order(order, "CANCELLED")
        elif order.card is None:
            order.card = CARDS_BY_NUMBER.get(re.sub(r"\D", "", request.form.get("number", "")))
            if order.card is None:
                return render_page("card.html", order, has_error=True)
        elif request.form.get("otp", "").strip() == BANK_OTP:
            gateway.charge_card(order, order.card)
        else:
            return render_page("otp.html", order, has_error=True)
        return render_current_step(order)

    return blueprint
