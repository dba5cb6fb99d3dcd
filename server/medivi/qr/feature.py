from medivi.feature import Feature
from medivi.qr.routes import router

FEATURE = Feature(routers=[router])
