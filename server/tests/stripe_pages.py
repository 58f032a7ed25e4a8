"""The Stripe stand-in with a payment page, for browser tests. Takes its port and the API's."""

import sys
from contextlib import suppress
from http.server import ThreadingHTTPServer

import httpx
from fake_stripe import FakeStripe, signed_event
from outside import OutsideHandler


class PagesHandler(OutsideHandler):
    def show(self, html):
        self.send_response(200)
        self.send_header("Content-Type", "text/html")
        self.end_headers()
        self.wfile.write(html.encode())

    def do_GET(self):  # noqa: N802
        if not self.path.startswith("/pay/"):
            return self.reply()
        return self.show("<form method=post><button>Pay</button></form>")

    def do_POST(self):  # noqa: N802
        if not self.path.startswith("/pay/"):
            return self.reply()
        checkout = self.server.stripe.checkout_at(self.path)
        self.server.stripe.pay(checkout)
        reply = httpx.post(self.server.webhook_url, trust_env=False, **signed_event(checkout))
        return self.show(f"The webhook answered {reply.status_code}")


if __name__ == "__main__":
    port, api_port = map(int, sys.argv[1:])
    with ThreadingHTTPServer(("127.0.0.1", port), PagesHandler) as server:
        server.stripe = FakeStripe(f"http://127.0.0.1:{port}/pay")
        server.webhook_url = f"http://127.0.0.1:{api_port}/billing/stripe-webhook"
        with suppress(KeyboardInterrupt):
            server.serve_forever()
