"""The mail that asks the operator to review a revision."""

from uuid import UUID

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.mail.outbox import queue_operator_mail
from medivi.pharmacies.models import Pharmacy, PharmacyRevision
from medivi.uploads.links import create_operator_link


def queue_review_mail(
    context: Context, submitter: CurrentUser, pharmacy: Pharmacy, revision: PharmacyRevision
) -> None:
    current_values = pharmacy.get_profile_values()
    lines = [f"Pharmacy {pharmacy.code}, revision {revision.id}, from {submitter.phone}", ""]
    for name, value in revision.get_profile_values().items():
        shown_value = create_operator_link(context, value) if isinstance(value, UUID) else value
        change_note = (
            "" if value == current_values[name] else f" (CHANGED from {current_values[name]})"
        )
        lines.append(f"{name}: {shown_value or '-'}{change_note}")
    lines += [
        "",
        f"SELECT operator.approve_pharmacy({revision.id});",
        f"SELECT operator.reject_pharmacy({revision.id}, '<reason>');",
    ]
    subject = "Profile change" if pharmacy.has_approved_profile else "Pharmacy registration"
    queue_operator_mail(context, f"{subject}: {revision.name}", "\n".join(lines))
