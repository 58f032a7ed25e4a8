from http.cookies import SimpleCookie

from harness import APP_ORIGIN, PASSWORD, refusal

IN_BROWSER = {"cookiePath": "/api/auth"}


def sign_in(api, person, headers=None, **fields):
    form = {"email": person.email, "password": PASSWORD} | fields
    return api.post("/auth/sign-in", json=form, headers=headers)


def cookie_of(reply):
    (cookie,) = SimpleCookie(reply.headers["Set-Cookie"]).values()
    return cookie


def with_cookie(api, path, cookie, **form):
    return api.post(
        path, json=IN_BROWSER | form, headers={"Cookie": f"{cookie.key}={cookie.value}"}
    )


def test_any_device_can_be_signed_out_but_only_by_its_account(api, ana, ben):
    tablet = sign_in(api, ana, device="Tablet").json()["tokens"]
    here, other = ana.get("/me/devices")
    assert (here["isCurrent"], other["isCurrent"], other["name"]) == (True, False, "Tablet")
    ben.call("DELETE", f"/me/devices/{other['id']}")
    assert len(ana.get("/me/devices")) == 2
    ana.call("DELETE", f"/me/devices/{other['id']}")
    assert ana.get("/me/devices") == [here]
    refused = api.post("/auth/refresh", json={"refreshToken": tablet["refreshToken"]})
    assert refused.json() == {"code": "unauthorized", "accountDeleted": False}


def test_a_browser_gets_its_refresh_token_only_in_a_cookie_that_needs_the_key(api, ana):
    reply = sign_in(api, ana, {"Origin": APP_ORIGIN}, **IN_BROWSER)
    tokens, cookie = reply.json()["tokens"], cookie_of(reply)
    key = tokens["cookieKey"]
    assert "refreshToken" not in tokens
    assert (cookie["httponly"], cookie["secure"], cookie["samesite"]) == (True, True, "strict")
    assert (
        refusal(api.post("/auth/refresh", json=IN_BROWSER | {"cookieKey": key})) == "unauthorized"
    )
    assert refusal(api.post("/auth/refresh", json={"refreshToken": cookie.value})) == "unauthorized"
    in_the_body = with_cookie(api, "/auth/refresh", cookie, cookieKey=key, cookiePath=None)
    assert refusal(in_the_body) == "unauthorized"
    renewed = with_cookie(api, "/auth/refresh", cookie, cookieKey=key)
    assert (renewed.json()["cookieKey"], cookie_of(renewed)["path"]) == (key, "/api/auth")
    left = with_cookie(api, "/auth/sign-out", cookie_of(renewed), cookieKey=key)
    assert (cookie_of(left)["max-age"], len(ana.get("/me/devices"))) == ("0", 1)


def test_a_browser_moves_an_older_refresh_token_into_a_cookie(api, ana):
    form = IN_BROWSER | {"refreshToken": ana.tokens["refreshToken"]}
    reply = api.post("/auth/refresh", json=form, headers={"Sec-Fetch-Site": "cross-site"})
    assert "refreshToken" not in reply.json()
    assert reply.headers["Set-Cookie"].endswith("SameSite=none; Secure; Partitioned")
