def test_bank_is_listed_with_its_vietnamese_name(customer):
    banks = {bank["name"]: bank for bank in customer.get("/banks").json["items"]}

    assert banks["Vietcombank"]["vietnameseName"] == "Ngân hàng Ngoại thương"
