from datetime import timedelta

from medivi.auth.otp import delete_expired_challenges
from medivi.auth.routes import router
from medivi.feature import Feature, Job

FEATURE = Feature(routers=[router], jobs=[Job(delete_expired_challenges, timedelta(hours=1))])
