from medivi.feature import Feature
from medivi.nearby.routes import router

FEATURE = Feature(routers=[router])
