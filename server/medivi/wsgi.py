"""Production entry of the API (`gunicorn medivi.wsgi:app`) and of `flask --app medivi.wsgi`."""

from medivi.adapters.registry import create_adapters
from medivi.app import create_app
from medivi.logs import configure_logging
from medivi.settings import load_settings

_settings = load_settings()
configure_logging(_settings.log_level)
app = create_app(_settings, create_adapters(_settings))
