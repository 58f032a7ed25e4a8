"""A stateful stand-in for Stripe, held to Stripe's published API description.

The official library's types are generated from that description. Every parameter that arrives, and
every field and enumerated value that leaves, is checked against them.
"""

import json
import re
import time
from collections.abc import Mapping
from typing import Literal, get_args, get_origin, get_type_hints
from uuid import uuid4

import stripe
from stripe import params
from stripe.params import checkout as checkout_params
from typing_extensions import is_typeddict

WEBHOOK_SECRET = "whsec_for_tests"
DAY = 86400

_PARAMETERS = {
    ("POST", "/v1/checkout/sessions"): checkout_params.SessionCreateParams,
    ("GET", "/v1/checkout/sessions/{id}"): checkout_params.SessionRetrieveParams,
    ("POST", "/v1/checkout/sessions/{id}/expire"): checkout_params.SessionExpireParams,
    ("GET", "/v1/subscriptions/{id}"): params.SubscriptionRetrieveParams,
    ("POST", "/v1/subscriptions/{id}"): params.SubscriptionUpdateParams,
    ("DELETE", "/v1/subscriptions/{id}"): params.SubscriptionCancelParams,
}
# Some parameters are inherited from the library's request options, which name these types.
_NAMES = {"StripeContext": stripe.StripeContext, "Mapping": Mapping}
_RESOURCES = {
    resource.OBJECT_NAME: resource
    for resource in (
        stripe.checkout.Session,
        stripe.Subscription,
        stripe.SubscriptionItem,
        stripe.Price,
        stripe.Invoice,
    )
}


def _is_described(kind, path):
    if not path:
        return True
    if is_typeddict(kind):
        fields = get_type_hints(kind, localns=_NAMES)
        return path[0] in fields and _is_described(fields[path[0]], path[1:])
    if get_origin(kind) in (list, dict):
        return _is_described(get_args(kind)[-1], path[1:])
    return any(_is_described(option, path) for option in get_args(kind))


def _enumerated(kind):
    if get_origin(kind) is Literal:
        return set(get_args(kind))
    return {value for option in get_args(kind) for value in _enumerated(option)}


def _check_resource(value, kind=None):
    if value.get("object") == "list":
        for each in value["data"]:
            _check_resource(each)
        return
    kind = kind or _RESOURCES[value["object"]]
    for name, field in value.items():
        allowed = _enumerated(kind.__annotations__[name])
        assert field is None or not allowed or field in allowed, (name, field)
        if isinstance(field, dict) and name != "metadata":
            _check_resource(field, kind._inner_class_types.get(name))


def _refusal(status, **details):
    return status, {"error": {"type": "invalid_request_error", "message": "Refused"} | details}


def _new(kind, prefix, **fields):
    return {"id": f"{prefix}_{uuid4().hex}", "object": kind, **fields}


def _group(form, prefix):
    return {name[len(prefix) + 1 : -1]: form[name] for name in form if name.startswith(prefix)}


class FakeStripe:
    def __init__(self, pages_url="https://checkout.example.com"):
        self.pages_url = pages_url
        self.objects = {}
        self.forms = {}
        self.is_down = False
        self.hangs = False

    def answer(self, method, path, form):
        while self.hangs:
            time.sleep(0.05)
        if self.is_down:
            return 500, {"error": {"type": "api_error", "message": "Down"}}
        named = re.search(r"(cs|sub)_\w+", path)
        accepted = _PARAMETERS[method, path.replace(named[0], "{id}") if named else path]
        for name in form:
            if not _is_described(accepted, re.findall(r"\w+", name)):
                return _refusal(400, code="parameter_unknown", param=name)
        status, body = self._change(method, named[0], form) if named else self._open_checkout(form)
        if status == 200:
            body = body | {
                name: self.objects[body[name]] for name in _group(form, "expand").values()
            }
            _check_resource(body)
        return status, body

    def _change(self, method, object_id, form):
        found = self.objects.get(object_id)
        if found is None:
            return _refusal(404, code="resource_missing")
        if method == "GET":
            return 200, found
        if found["status"] in ("canceled", "complete", "expired"):
            return _refusal(400)
        if found["object"] == "checkout.session":
            found["status"] = "expired"
        elif method == "DELETE":
            found["status"] = "canceled"
        else:
            stops = form["cancel_at_period_end"].lower() == "true"
            period_end = found["items"]["data"][0]["current_period_end"]
            found.update(cancel_at_period_end=stops, cancel_at=period_end if stops else None)
        return 200, found

    def _open_checkout(self, form):
        trial_end = form.get("subscription_data[trial_end]")
        if trial_end is not None and int(trial_end) < time.time() + 2 * DAY:
            return _refusal(400, param="subscription_data[trial_end]")
        checkout = _new(
            "checkout.session",
            "cs",
            mode=form["mode"],
            status="open",
            subscription=None,
            metadata=_group(form, "metadata"),
        )
        checkout["url"] = f"{self.pages_url}/{checkout['id']}"
        self.objects[checkout["id"]] = checkout
        self.forms[checkout["id"]] = form
        return 200, checkout

    def checkout_at(self, url):
        return self.objects[url.rsplit("/", 1)[1]]

    def invoice_of(self, subscription):
        return self.objects[subscription["latest_invoice"]]

    def _bill(self, subscription, start, invoice_status):
        item = subscription["items"]["data"][0]
        days = 365 if item["price"]["recurring"]["interval"] == "year" else 30
        item.update(current_period_start=start, current_period_end=start + days * DAY)
        invoice = _new("invoice", "in", status=invoice_status)
        self.objects[invoice["id"]] = invoice
        subscription["latest_invoice"] = invoice["id"]

    def pay(self, checkout, invoice_status="paid"):
        """An `open` invoice is a delayed payment, whose subscription is `active` all the same."""
        assert checkout["status"] == "open"
        form = self.forms[checkout["id"]]
        now = int(time.time())
        interval = form["line_items[0][price_data][recurring][interval]"]
        price = _new("price", "price", recurring={"interval": interval})
        item = _new("subscription_item", "si", price=price)
        subscription = _new(
            "subscription",
            "sub",
            status="active",
            start_date=now,
            cancel_at=None,
            cancel_at_period_end=False,
            metadata=_group(form, "subscription_data[metadata]"),
            items={"object": "list", "data": [item]},
        )
        self._bill(subscription, now, invoice_status)
        if trial_end := form.get("subscription_data[trial_end]"):
            item["current_period_end"] = int(trial_end)
            subscription["status"] = "trialing"
        self.objects[subscription["id"]] = subscription
        checkout.update(status="complete", subscription=subscription["id"])
        return subscription

    def renew(self, subscription, *, days_ago=0, status="active", invoice_status="paid"):
        """Starts the second period, as if the first had ended that long ago."""
        start = int(time.time() - days_ago * DAY)
        subscription.update(status=status, start_date=start - 30 * DAY)
        self._bill(subscription, start, invoice_status)


def signed_event(subject, secret=WEBHOOK_SECRET, age=0):
    payload = json.dumps({"id": "evt_1", "object": "event", "data": {"object": subject}})
    timestamp = int(time.time()) - age
    signature = stripe.WebhookSignature._compute_signature(f"{timestamp}.{payload}", secret)
    return {"content": payload, "headers": {"Stripe-Signature": f"t={timestamp},v1={signature}"}}
