from medivi.feature import Feature
from medivi.pharmacy_payments.routes import router

FEATURE = Feature(routers=[router])
