from medivi.feature import Feature
from medivi.token_devices.routes import router

FEATURE = Feature(routers=[router])
