"""The part of Hyperswitch's HTTP API that the adapter uses for a checkout and a refund."""

import hmac
import json
import threading
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import urlsplit

WEBHOOK_SECRET = "fault-test-webhook-secret"


class GatewayServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), GatewayHandler)
        self.objects_by_path = {}
        self._next_reply_gate = None

    def list_refunds(self, payment_ref):
        return [
            item
            for item in self.objects_by_path.copy().values()
            if "refund_id" in item and item["payment_id"] == payment_ref
        ]

    @contextmanager
    def withhold_next_reply(self):
        """Create the next object at once, and send the reply only after the block.

        Yields a function that returns whether that request has arrived.
        """
        gate = self._next_reply_gate = threading.Event()
        try:
            yield lambda: self._next_reply_gate is not gate
        finally:
            gate.set()

    def wait_for_reply_gate(self):
        gate, self._next_reply_gate = self._next_reply_gate, None
        if gate is not None:
            gate.wait()


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        path = f"{self.path}/{body.get('refund_id') or body['payment_id']}"
        if path in self.server.objects_by_path:
            self._send_reply(400, {"error": {"code": "HE_01"}})
            return
        if self.path == "/refunds":
            body["status"] = "succeeded"
        else:
            body["status"] = "requires_payment_method"
            body["payment_link"] = {"link": f"https://pay.example.com{path}"}
        self.server.objects_by_path[path] = body
        self.server.wait_for_reply_gate()
        self._send_reply(200, body)

    def do_GET(self):
        self._send_reply(200, self.server.objects_by_path[urlsplit(self.path).path])

    def _send_reply(self, status_code, body):
        # The caller may have timed out or been killed.
        with suppress(ConnectionError):
            self.send_response(status_code)
            self.end_headers()
            self.wfile.write(json.dumps(body).encode())


@contextmanager
def run_gateway_server():
    with GatewayServer() as server:
        threading.Thread(target=server.serve_forever).start()
        try:
            yield server
        finally:
            server.shutdown()


def post_payment_webhook(client, payment):
    content = {"type": "payment_details", "object": payment}
    body = json.dumps({"event_id": payment["payment_id"], "content": content}).encode()
    signature = hmac.digest(WEBHOOK_SECRET.encode(), body, "sha512").hex()
    return client.post(
        "/webhooks/payments", content=body, headers={"X-Webhook-Signature-512": signature}
    )
