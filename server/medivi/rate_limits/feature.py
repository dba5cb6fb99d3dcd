from datetime import timedelta

from medivi.feature import Feature, Job
from medivi.rate_limits.service import delete_expired_windows

FEATURE = Feature(jobs=[Job(delete_expired_windows, timedelta(hours=1))])
