"""Banks by BIN: the ten largest retail banks, then the rest by name.

BINs and brand names are from the npm package vietnam-qr-pay 1.5.1 (MIT). `vietnamese_name` is a
search term for the banks that customers also know by a name unlike the brand.
"""

from typing import NamedTuple


class Bank(NamedTuple):
    bin: str
    name: str
    monogram: str
    vietnamese_name: str | None = None


BANKS = [
    Bank("970436", "Vietcombank", "VCB", "Ngân hàng Ngoại thương"),
    Bank("970415", "VietinBank", "CTG", "Ngân hàng Công Thương"),
    Bank("970418", "BIDV", "BIDV", "Ngân hàng Đầu tư và Phát triển"),
    Bank("970405", "Agribank", "AGR", "Ngân hàng Nông nghiệp và Phát triển Nông thôn"),
    Bank("970422", "MB Bank", "MB", "Ngân hàng Quân đội"),
    Bank("970407", "Techcombank", "TCB", "Ngân hàng Kỹ thương"),
    Bank("970416", "ACB", "ACB", "Ngân hàng Á Châu"),
    Bank("970432", "VPBank", "VPB", "Ngân hàng Việt Nam Thịnh Vượng"),
    Bank("970403", "Sacombank", "STB", "Ngân hàng Sài Gòn Thương Tín"),
    Bank("970423", "TPBank", "TPB", "Ngân hàng Tiên Phong"),
    Bank("970425", "AB Bank", "ABB", "Ngân hàng An Bình"),
    Bank("970409", "BacA Bank", "BAB"),
    Bank("970438", "BaoViet Bank", "BVB"),
    Bank("970454", "BVBank", "BV"),
    Bank("546034", "CAKE by VPBank", "CAKE"),
    Bank("970444", "CB Bank", "CBB"),
    Bank("422589", "CIMB Bank", "CIMB"),
    Bank("970446", "Co-op Bank", "COOP", "Ngân hàng Hợp tác xã"),
    Bank("796500", "DBS Bank", "DBS"),
    Bank("970431", "Eximbank", "EIB", "Ngân hàng Xuất Nhập khẩu"),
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
    Bank("970449", "LPBank", "LPB", "Ngân hàng Lộc Phát"),
    Bank("970414", "MBV", "MBV"),
    Bank("971025", "MoMo", "MOMO"),
    Bank("970426", "MSB", "MSB", "Ngân hàng Hàng Hải"),
    Bank("970428", "Nam A Bank", "NAB"),
    Bank("970419", "NCB Bank", "NCB"),
    Bank("801011", "Nonghyup Bank", "NH"),
    Bank("970448", "OCB Bank", "OCB", "Ngân hàng Phương Đông"),
    Bank("970430", "PG Bank", "PGB"),
    Bank("970439", "Public Bank Vietnam", "PBV"),
    Bank("970412", "PVcomBank", "PVC"),
    Bank("970400", "SaigonBank", "SGB"),
    Bank("970429", "SCB", "SCB"),
    Bank("970440", "SeABank", "SEA", "Ngân hàng Đông Nam Á"),
    Bank("970443", "SHB", "SHB", "Ngân hàng Sài Gòn - Hà Nội"),
    Bank("970424", "Shinhan Bank", "SHN"),
    Bank("970410", "Standard Chartered Vietnam", "SC"),
    Bank("963388", "Timo", "TIMO"),
    Bank("546035", "Ubank by VPBank", "UB"),
    Bank("970458", "United Overseas Bank Vietnam", "UOB"),
    Bank("970441", "VIB", "VIB", "Ngân hàng Quốc tế"),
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
