from datetime import timedelta

from medivi.feature import Feature, Job
from medivi.pharmacy_payouts.job import pay_out_pharmacies
from medivi.pharmacy_payouts.routes import router

FEATURE = Feature(routers=[router], jobs=[Job(pay_out_pharmacies, timedelta(minutes=5))])
