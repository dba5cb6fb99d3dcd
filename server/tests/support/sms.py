import re


def read_sms_code(server, phone):
    return re.search(r"\d{6}", server.fakes.sms.list_messages(phone)[0].text)[0]


def get_other_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"
