from datetime import timedelta

from medivi.feature import Feature, Job
from medivi.uploads.links import mail_upload_link
from medivi.uploads.routes import blueprint, router
from medivi.uploads.service import delete_unattached_uploads

FEATURE = Feature(
    routers=[router],
    blueprints=[blueprint],
    jobs=[Job(delete_unattached_uploads, timedelta(hours=1))],
    operator_commands={"mail_upload_link": mail_upload_link},
)
