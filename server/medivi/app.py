"""The Flask application factory."""

from flask import Flask, Response
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from medivi.adapters.registry import Adapters
from medivi.api.dispatch import create_view
from medivi.api.error_responses import register_error_handlers
from medivi.api.request_logging import register_request_logging
from medivi.api.router import DEFAULT_MAX_BODY_BYTES, Router
from medivi.api.runtime import get_runtime
from medivi.context import Runtime
from medivi.features import FEATURES
from medivi.hashing import compute_digest
from medivi.settings import Settings


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response


def register_router(app: Flask, router: Router) -> None:
    for route in router.routes:
        app.add_url_rule(
            route.path.replace("{", "<").replace("}", ">"),
            endpoint=route.handler.__name__,
            view_func=create_view(get_runtime(app), route),
            methods=[route.method],
        )


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = Flask("medivi", static_folder=None)
    app.extensions["runtime"] = Runtime(settings, adapters)
    app.config["JWT_SECRET_KEY"] = compute_digest(settings, "session", "").hex()
    app.config["MAX_CONTENT_LENGTH"] = DEFAULT_MAX_BODY_BYTES
    # Neither claim applies to a Bearer token, and every request parses the token.
    app.config["JWT_COOKIE_CSRF_PROTECT"] = False
    app.config["JWT_ENCODE_NBF"] = False
    JWTManager(app)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.proxy_count)  # type: ignore[method-assign]
    register_request_logging(app)
    register_error_handlers(app)
    app.after_request(_add_security_headers)
    for feature in FEATURES:
        for router in feature.routers:
            register_router(app, router)
        for blueprint in feature.blueprints:
            app.register_blueprint(blueprint)
        for command in feature.cli_commands:
            app.cli.add_command(command)
    return app
