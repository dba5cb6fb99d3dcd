"""HTTP clients for tests. Each call uses a Flask client of its own, so threads can share one."""

from functools import partialmethod
from uuid import uuid4

from medivi_dev.customers import PIN


class ApiClient:
    def __init__(self, app, session_token=None):
        self.app = app
        self.session_token = session_token

    def send_request(self, method, path, json=None, *, key=None, headers=None, **options):
        """`key` is the idempotency key; every request gets a new one by default."""
        default_headers = {"Accept-Language": "en", "Idempotency-Key": str(key or uuid4())}
        if self.session_token:
            default_headers["Authorization"] = f"Bearer {self.session_token}"
        if json is not None:
            options["json"] = json
        return self.app.test_client().open(
            path, method=method, headers=default_headers | (headers or {}), **options
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


class CustomerClient(ApiClient):
    """A signed-in customer with a token."""

    def __init__(self, server, customer, session_token):
        super().__init__(server.app, session_token)
        self.server = server
        self.customer = customer
        self.user = customer.user

    def build_confirmation(self, pin=PIN):
        """Return a confirmation whose code is unspent, however many came before."""
        with self.server.open_context() as context:
            return self.customer.build_fresh_confirmation(context, pin).model_dump()

    def build_payment(self, pharmacy, amount, **fields):
        body = {"pharmacyCode": pharmacy.code, "amount": amount, **fields}
        return (
            body if "confirmation" in body else body | {"confirmation": self.build_confirmation()}
        )

    def pay(self, pharmacy, amount, *, key=None, **fields):
        return self.post("/payments", self.build_payment(pharmacy, amount, **fields), key=key)

    def get_balance(self):
        return self.server.get_balance(self.user.wallet_account_id)

    def list_transactions(self, **query):
        return self.get("/transactions", query_string=query).json["items"]
