from medivi.feature import Feature
from medivi.transfers.routes import router

FEATURE = Feature(routers=[router])
