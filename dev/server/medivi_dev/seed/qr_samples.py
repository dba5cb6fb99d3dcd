"""The codes that the preview's scanner offers."""

from medivi.qr.medivi_codes import MediviCode, build_medivi_payload
from medivi.qr.vietqr import build_vietqr_payload
from medivi_dev.seed.pharmacy_records import HONG_PHUC, SUSPENDED, TAM_DUC

QR_SAMPLES = {
    "Pharmacy, with amount": build_medivi_payload(
        MediviCode(pharmacy=HONG_PHUC.code, amount=186_000, note="Don thuoc 1042")
    ),
    "Pharmacy, no amount": build_medivi_payload(MediviCode(pharmacy=HONG_PHUC.code)),
    "Pharmacy's VietQR": build_vietqr_payload(TAM_DUC.bank_bin, TAM_DUC.bank_account_no, 72_500),
    "VietQR of two branches": build_vietqr_payload(HONG_PHUC.bank_bin, HONG_PHUC.bank_account_no),
    "Personal VietQR": build_vietqr_payload("970436", "045100034821", 250_000, "Tien thuoc"),
    "Suspended pharmacy": build_medivi_payload(MediviCode(pharmacy=SUSPENDED.code)),
    "Unrelated URL": "https://example.com/menu",
}
