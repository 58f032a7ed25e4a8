"""A browser's refresh token, which lives in a cookie that scripts cannot read.

The cookie works only together with a key that the app keeps. So no other site can use it, nor
another server on the same host, and forgetting the key signs out even when offline.
"""

import hashlib
import hmac
from collections.abc import Mapping
from datetime import timedelta

from litestar.datastructures import Cookie

from money_habits_server.accounts.tokens import Claims, read_token
from money_habits_server.errors import ErrorCode, RefusalError


def key_of(secret: str, claims: Claims) -> str:
    return hmac.new(secret.encode(), f"cookie:{claims.session_id}".encode(), "sha256").hexdigest()


def _name_of(key: str) -> str:
    """A name per session, so that ending one cannot remove the cookie of the next."""
    return f"session-{hashlib.sha256(key.encode()).hexdigest()[:12]}"


def read_cookie(secret: str, cookies: Mapping[str, str], key: str) -> Claims:
    claims = read_token(secret, cookies.get(_name_of(key), ""), "cookie")
    if not hmac.compare_digest(key_of(secret, claims).encode(), key.encode()):
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    return claims


def cookie_header(
    request_headers: Mapping[str, str], key: str, path: str, token: str, lifetime: timedelta
) -> dict[str, str]:
    is_cross_site = request_headers.get("sec-fetch-site") == "cross-site"
    cookie = Cookie(
        _name_of(key),
        value=token,
        path=path,
        max_age=int(lifetime.total_seconds()),
        httponly=True,
        # Safari drops a secure cookie on plain HTTP, even on loopback.
        secure=is_cross_site or not request_headers.get("origin", "").startswith("http://"),
        samesite="none" if is_cross_site else "strict",
    )
    partitioned = "; Partitioned" if is_cross_site else ""
    return {"Set-Cookie": cookie.to_header(header="").strip() + partitioned}
