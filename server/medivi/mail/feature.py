from datetime import timedelta

from medivi.feature import Feature, Job
from medivi.mail.outbox import send_queued_mail

FEATURE = Feature(jobs=[Job(send_queued_mail, timedelta(seconds=5))])
