from medivi.feature import Feature
from medivi.payments.routes import router

FEATURE = Feature(routers=[router])
