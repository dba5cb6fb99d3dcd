from medivi.content.routes import router
from medivi.feature import Feature

FEATURE = Feature(routers=[router])
