"""Local stand-ins for Stripe, a source of rates and a mail server."""

import email
import email.policy
import json
import time
from http.server import BaseHTTPRequestHandler
from urllib.parse import parse_qsl
from uuid import uuid4

import stripe

WEBHOOK_SECRET = "whsec_for_tests"
DAY = 86400


class Mailbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if "full@example.com" in envelope.rcpt_tos:
            return "552 The mailbox of full@example.com is full"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


class FakeStripe:
    """Objects carry the fields, and the names, of the official library's types."""

    def __init__(self, pages_url="https://checkout.example.com"):
        self.pages_url = pages_url
        self.objects = {}
        self.is_down = False

    def answer(self, method, path, form):
        if self.is_down:
            return 500, {"error": {"type": "api_error", "message": "Down"}}
        if path == "/v1/checkout/sessions":
            return 200, self._create_checkout(form)
        found = self.objects.get(path.removesuffix("/expire").rsplit("/", 1)[1])
        if found is None:
            return 404, {"error": {"type": "invalid_request_error", "code": "resource_missing"}}
        if method != "GET" and found["status"] in ("canceled", "complete"):
            return 400, {"error": {"type": "invalid_request_error", "message": "Not possible"}}
        if path.endswith("/expire"):
            found["status"] = "expired"
        elif method == "DELETE":
            found["status"] = "canceled"
        elif method == "POST":
            found["cancel_at_period_end"] = form["cancel_at_period_end"].lower() == "true"
        return 200, found

    def _create_checkout(self, form):
        checkout_id = f"cs_{uuid4().hex}"
        self.objects[checkout_id] = {
            "id": checkout_id,
            "object": "checkout.session",
            "status": "open",
            "subscription": None,
            "url": f"{self.pages_url}/{checkout_id}",
            "metadata": {"money_habits_user_id": form["metadata[money_habits_user_id]"]},
            "form": form,
        }
        return self.objects[checkout_id]

    def checkout_at(self, url):
        return self.objects[url.rsplit("/", 1)[1]]

    def pay(self, checkout):
        assert checkout["status"] == "open"
        form = checkout["form"]
        now = int(time.time())
        interval = form["line_items[0][price_data][recurring][interval]"]
        item = {
            "object": "subscription_item",
            "current_period_start": now,
            "current_period_end": now + (365 if interval == "year" else 30) * DAY,
            "price": {"object": "price", "recurring": {"interval": interval}},
        }
        owner = form["subscription_data[metadata][money_habits_user_id]"]
        subscription = {
            "id": f"sub_{uuid4().hex}",
            "object": "subscription",
            "status": "active",
            "cancel_at": None,
            "cancel_at_period_end": False,
            "metadata": {"money_habits_user_id": owner},
            "items": {"object": "list", "data": [item]},
        }
        self.objects[subscription["id"]] = subscription
        checkout.update(status="complete", subscription=subscription["id"])
        return subscription


def signed_event(subject, secret=WEBHOOK_SECRET, age=0):
    payload = json.dumps({"id": "evt_1", "object": "event", "data": {"object": subject}})
    timestamp = int(time.time()) - age
    signature = stripe.WebhookSignature._compute_signature(f"{timestamp}.{payload}", secret)
    return {"content": payload, "headers": {"Stripe-Signature": f"t={timestamp},v1={signature}"}}


class OutsideHandler(BaseHTTPRequestHandler):
    def reply(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"] or 0)).decode()))
        if self.path == "/rates":
            status, body = self.server.rates
        else:
            status, body = self.server.stripe.answer(self.command, self.path, form)
        content = body if isinstance(body, bytes) else json.dumps(body).encode()
        self.send_response(status)
        self.send_header("Content-Length", str(len(content)))
        self.send_header("Stripe-Should-Retry", "false")
        self.end_headers()
        self.wfile.write(content)

    do_GET = do_POST = do_DELETE = reply  # noqa: N815

    def log_message(self, *_arguments):
        pass
