from medivi.feature import Feature
from medivi.notifications.routes import router

FEATURE = Feature(routers=[router])
