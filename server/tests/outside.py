"""Local stand-ins for what lies outside the server."""

import email
import email.policy
import json
import re
import socket
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler
from urllib.parse import parse_qsl, urlsplit


class Mailbox:
    def __init__(self):
        self.messages = []
        self.is_busy = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_busy:
            return "451 Try again later"
        if "full@example.com" in envelope.rcpt_tos:
            return "552 The mailbox of full@example.com is full"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def take_code(self, address):
        message = self.messages.pop()
        assert message["To"] == address
        return re.search(r"\d{8}", message.get_content())[0]


class Relay:
    """Stands between a process and one of the tests' own stores, so that the link can be cut."""

    def __init__(self, url):
        parts = urlsplit(url)
        self._target = (parts.hostname, parts.port)
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._sockets = []
        self.is_up = True
        self.url = url.replace(f":{parts.port}/", f":{self._listener.getsockname()[1]}/")
        threading.Thread(target=self._accept, daemon=True).start()

    def _accept(self):
        while True:
            caller, _ = self._listener.accept()
            if not self.is_up:
                caller.close()
                continue
            store = socket.create_connection(self._target)
            self._sockets += [caller, store]
            for ends in ((caller, store), (store, caller)):
                threading.Thread(target=self._copy, args=ends, daemon=True).start()

    def _copy(self, source, sink):
        with suppress(OSError):
            while data := source.recv(65536):
                sink.sendall(data)
            sink.shutdown(socket.SHUT_RDWR)

    def cut(self):
        self.is_up = False
        for each in self._sockets:
            with suppress(OSError):
                each.shutdown(socket.SHUT_RDWR)


class OutsideHandler(BaseHTTPRequestHandler):
    def reply(self):
        address = urlsplit(self.path)
        sent = self.rfile.read(int(self.headers["Content-Length"] or 0)).decode()
        form = dict(parse_qsl(address.query) + parse_qsl(sent))
        if self.path == "/rates":
            status, body = self.server.rates
        else:
            status, body = self.server.stripe.answer(self.command, address.path, form)
        content = body if isinstance(body, bytes) else json.dumps(body).encode()
        self.send_response(status)
        self.send_header("Content-Length", str(len(content)))
        self.send_header("Stripe-Should-Retry", "false")
        # The server does not wait for a Stripe that hangs.
        with suppress(ConnectionError):
            self.end_headers()
            self.wfile.write(content)

    do_GET = do_POST = do_DELETE = reply  # noqa: N815

    def log_message(self, *_arguments):
        pass
