"""Banks by BIN: the ten largest retail banks, then the rest by name.

BINs and names are from the npm package vietnam-qr-pay 1.5.1 (MIT).
"""

from typing import NamedTuple


class Bank(NamedTuple):
    bin: str
    name: str
    monogram: str


BANKS = [
    Bank("970436", "Vietcombank", "VCB"),
    Bank("970415", "VietinBank", "CTG"),
    Bank("970418", "BIDV", "BIDV"),
    Bank("970405", "Agribank", "AGR"),
    Bank("970422", "MB Bank", "MB"),
    Bank("970407", "Techcombank", "TCB"),
    Bank("970416", "ACB", "ACB"),
    Bank("970432", "VPBank", "VPB"),
    Bank("970403", "Sacombank", "STB"),
    Bank("970423", "TPBank", "TPB"),
    Bank("970425", "AB Bank", "ABB"),
    Bank("970409", "BacA Bank", "BAB"),
    Bank("970438", "BaoViet Bank", "BVB"),
    Bank("970454", "BVBank", "BV"),
    Bank("546034", "CAKE by VPBank", "CAKE"),
    Bank("970444", "CB Bank", "CBB"),
    Bank("422589", "CIMB Bank", "CIMB"),
    Bank("970446", "Co-op Bank", "COOP"),
    Bank("796500", "DBS Bank", "DBS"),
    Bank("970431", "Eximbank", "EIB"),
    Bank("970408", "GPBank", "GPB"),
    Bank("970437", "HDBank", "HDB"),
    Bank("970442", "HongLeong Bank", "HLB"),
    Bank("458761", "HSBC Vietnam", "HSBC"),
    Bank("970456", "IBK HCM", "IBK"),
    Bank("970455", "IBK HN", "IBK"),
    Bank("970434", "Indovina Bank", "IVB"),
    Bank("668888", "Kasikornbank", "KB"),
    Bank("970452", "KienlongBank", "KLB"),
    Bank("970463", "Kookmin Bank HCM", "KB"),
    Bank("970462", "Kookmin Bank HN", "KB"),
    Bank("963369", "Liobank", "LIO"),
    Bank("970449", "LPBank", "LPB"),
    Bank("970414", "MBV", "MBV"),
    Bank("971025", "MoMo", "MOMO"),
    Bank("970426", "MSB", "MSB"),
    Bank("970428", "Nam A Bank", "NAB"),
    Bank("970419", "NCB Bank", "NCB"),
    Bank("801011", "Nonghyup Bank", "NH"),
    Bank("970448", "OCB Bank", "OCB"),
    Bank("970430", "PG Bank", "PGB"),
    Bank("970439", "Public Bank Vietnam", "PBV"),
    Bank("970412", "PVcomBank", "PVC"),
    Bank("970400", "SaigonBank", "SGB"),
    Bank("970429", "SCB", "SCB"),
    Bank("970440", "SeABank", "SEA"),
    Bank("970443", "SHB", "SHB"),
    Bank("970424", "Shinhan Bank", "SHN"),
    Bank("970410", "Standard Chartered Vietnam", "SC"),
    Bank("963388", "Timo", "TIMO"),
    Bank("546035", "Ubank by VPBank", "UB"),
    Bank("970458", "United Overseas Bank Vietnam", "UOB"),
    Bank("970441", "VIB", "VIB"),
    Bank("970427", "VietABank", "VAB"),
    Bank("970433", "VietBank", "VBB"),
    Bank("970421", "VietNgaBank", "VRB"),
    Bank("970406", "Vikki Bank", "VIK"),
    Bank("970457", "Woori Bank", "WRB"),
]

_BANKS_BY_BIN = {bank.bin: bank for bank in BANKS}


def find_bank(bank_bin: str) -> Bank | None:
    return _BANKS_BY_BIN.get(bank_bin)


def get_bank_name(bank_bin: str) -> str:
    """Return the bank's name, or `bank_bin` itself if the directory does not list it."""
    bank = find_bank(bank_bin)
    return bank.name if bank else bank_bin
