"""Invented pharmacies along streets of Hanoi, Ho Chi Minh City and Da Nang."""

import itertools
import random
from collections.abc import Iterator
from functools import partial
from typing import NamedTuple

from medivi.check_digits import append_check_digit
from medivi.context import Context
from medivi.pharmacies.models import PharmacyStatus
from medivi_dev.seed.pharmacy_records import SamplePharmacy, create_sample_pharmacy
from medivi_dev.seed.timeline import SeedData, SeedEvent, schedule_event


class Street(NamedTuple):
    name: str
    lat: float
    lng: float
    pharmacy_count: int = 1


# The streets with several pharmacies are beside hospitals, where pins must cluster.
_STREETS_BY_CITY = {
    ("01", "Hà Nội"): [
        Street("Phủ Doãn", 21.0290, 105.8470, 3),
        Street("Quán Thánh", 21.0425, 105.8405),
        Street("Hàng Tre", 21.0325, 105.8570),
        Street("Phố Huế", 21.0110, 105.8515),
        Street("Tôn Đức Thắng", 21.0245, 105.8320),
        Street("Ngọc Lâm", 21.0440, 105.8720),
        Street("Giải Phóng", 21.0010, 105.8413, 6),
        Street("Thái Hà", 21.0125, 105.8195),
        Street("Kim Mã", 21.0310, 105.8190),
        Street("Minh Khai", 20.9970, 105.8640, 2),
        Street("Nguyễn Trãi", 20.9965, 105.8100, 2),
        Street("Xuân Thủy", 21.0365, 105.7850, 2),
        Street("Lạc Long Quân", 21.0650, 105.8100),
        Street("Nguyễn Văn Cừ", 21.0480, 105.8800),
        Street("Quang Trung", 20.9690, 105.7740),
    ],
    ("79", "TP. Hồ Chí Minh"): [
        Street("Hai Bà Trưng", 10.7890, 106.6910, 6),
        Street("Lê Thánh Tôn", 10.7745, 106.6995),
        Street("Hoàng Diệu", 10.7620, 106.7020, 2),
        Street("Võ Văn Tần", 10.7745, 106.6880),
        Street("Nguyễn Chí Thanh", 10.7570, 106.6595, 5),
        Street("Xô Viết Nghệ Tĩnh", 10.8010, 106.7110, 2),
        Street("Phan Đăng Lưu", 10.8030, 106.6860),
        Street("Trần Não", 10.7920, 106.7300),
        Street("Nguyễn Thị Thập", 10.7390, 106.7130, 2),
        Street("Cộng Hòa", 10.8020, 106.6480),
    ],
    ("48", "Đà Nẵng"): [
        Street("Hải Phòng", 16.0722, 108.2150, 4),
        Street("Phan Châu Trinh", 16.0580, 108.2195, 2),
        Street("Điện Biên Phủ", 16.0660, 108.1950),
        Street("Ngô Quyền", 16.0700, 108.2330),
        Street("Núi Thành", 16.0400, 108.2215, 2),
        Street("Ông Ích Đường", 16.0170, 108.2050),
        Street("Lê Văn Hiến", 16.0200, 108.2500),
    ],
}
_NAMES = [
    "An Tâm", "Sao Khuê", "Phúc Lộc", "Thiện Nhân", "Hoa Sen", "Trường Thọ", "Bảo An", "Kim Ngân",
    "Đức Hạnh", "Thanh Bình", "Hải Yến", "Gia Khang", "Nhân Hòa", "Ngọc Lan", "Vạn Xuân",
    "Tuệ Minh", "Thu Hà", "Hưng Thịnh", "Mai Anh", "Quang Vinh", "Hạnh Phúc", "Đông Đô", "Việt Hà",
    "Khánh Linh", "Tâm An", "Phương Thảo", "Hoàng Gia",
]  # fmt: skip
_STATUSES = [
    *[PharmacyStatus.APPROVED] * 7,
    PharmacyStatus.PENDING,
    *[PharmacyStatus.APPROVED] * 4,
    PharmacyStatus.SUSPENDED,
]
_FIRST_CODE_NUMBER = 2_000_000
_POSITION_SPREAD_DEGREES = 0.001


def _generate_samples() -> Iterator[SamplePharmacy]:
    generator = random.Random(0)
    spread = partial(generator.uniform, -_POSITION_SPREAD_DEGREES, _POSITION_SPREAD_DEGREES)
    identities = zip(
        itertools.count(_FIRST_CODE_NUMBER), itertools.cycle(_NAMES), itertools.cycle(_STATUSES)
    )
    for (province_code, city_name), streets in _STREETS_BY_CITY.items():
        for street in streets:
            for number, name, status in itertools.islice(identities, street.pharmacy_count):
                yield SamplePharmacy(
                    code=append_check_digit(str(number)),
                    name=f"Nhà thuốc {name}",
                    address=f"{generator.randint(1, 180)} {street.name}, {city_name}",
                    lat=round(street.lat + spread(), 5),
                    lng=round(street.lng + spread(), 5),
                    bank_account_no=f"007100{number}",
                    province_code=province_code,
                    status=status,
                )


def _create_pharmacies(context: Context) -> None:
    for sample in _generate_samples():
        create_sample_pharmacy(context, sample)


def list_events(data: SeedData) -> list[SeedEvent]:
    return [schedule_event(44, "09:00", partial(_create_pharmacies, data.context))]
