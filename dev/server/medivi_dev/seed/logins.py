"""Test logins. The names are invented."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    phone: str
    name: str
    description: str


CUSTOMER = Login("+84912345678", "Nguyễn Thị Hường", "customer with weeks of history")
RELATIVE = Login("+84987654321", "Trần Minh Quân", "second customer")
OWNER = Login("+84903111222", "Lê Hồng Phúc", "pharmacy owner")
ACCOUNTANT = Login("+84903333444", "Phạm Thu Trang", "pharmacy accountant")

LOGINS = [CUSTOMER, RELATIVE, OWNER, ACCOUNTANT]
