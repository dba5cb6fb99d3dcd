"""Production entry of the WebSocket server (`python -m medivi.live`). Any number may run."""

from medivi.live.service import run_live_server
from medivi.wsgi import app

run_live_server(app)
