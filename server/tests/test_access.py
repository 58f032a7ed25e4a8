"""These walk the OpenAPI document, so a new route is covered without being listed."""

import json
import os
import time
from pathlib import Path
from uuid import uuid4

import jwt
import pytest
from harness import PASSWORD, Person, refusal, xp_event

PATHS = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())["paths"]
OPERATIONS = {
    operation["operationId"]: (method.upper(), path, "security" in operation)
    for path, methods in PATHS.items()
    for method, operation in methods.items()
}
PRIVATE = {name: (method, path) for name, (method, path, secured) in OPERATIONS.items() if secured}


def test_only_these_routes_are_public():
    assert OPERATIONS.keys() - PRIVATE.keys() == {
        "checkHealth",
        "checkLive",
        "confirmPasswordReset",
        "getLatestRates",
        "getOffer",
        "receiveStripeEvent",
        "refreshTokens",
        "requestClaim",
        "requestPasswordReset",
        "signIn",
        "signOut",
        "signUp",
    }


@pytest.mark.parametrize(
    "fault",
    ["missing", "garbled", "expired", "altered", "other key", "unsigned", "refresh", "mixed"],
)
def test_every_private_route_refuses_a_bad_token(api, ana, ben, fault):
    secret = jwt.Key.from_secret(os.environ["MONEY_HABITS_SECRET"], "HS256")
    genuine = ana.tokens["accessToken"]
    claims = jwt.decode(genuine, options={"verify_signature": False})
    as_ben = jwt.encode(claims | {"sub": str(ben.id)}, secret)
    token = {
        "missing": None,
        "garbled": "a.b.c",
        "expired": jwt.encode(claims | {"exp": int(time.time()) - 1}, secret),
        "altered": f"{as_ben.rpartition('.')[0]}.{genuine.rpartition('.')[2]}",
        "other key": jwt.encode(claims, jwt.Key.from_secret("another" * 8, "HS256")),
        "unsigned": jwt.encode(claims, None, "none"),
        "refresh": ana.tokens["refreshToken"],
        "mixed": as_ben,
    }[fault]
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    for method, path in PRIVATE.values():
        url = path.format(userId=ben.id, deviceId=uuid4(), vaultId=uuid4(), sequence=1)
        response = api.request(method, url, headers=headers)
        assert (response.status_code, refusal(response)) == (401, "unauthorized"), path


@pytest.mark.usefixtures("confirmed")
def test_no_route_reads_or_changes_another_accounts_data(api, ana, ben, database):
    ana.befriend(ben)
    ben.call("POST", f"/friends/{ana.id}/nudge")
    event = xp_event(37)
    ana.upload(event)
    ana.call("POST", "/billing/trial")
    vault_id = str(uuid4())
    ana.call("PUT", "/vault", {"id": vault_id, "keyCheck": "anasKeyCheck"})
    ana.call("PUT", f"/vault/{vault_id}/batches/1", b"anas sealed batch")
    database.age_leagues()
    week = ana.get("/league")["result"]["weekStart"]
    device_id = ana.get("/me/devices")[0]["id"]
    eve = Person(api, "eve")

    def rows_of_others():
        return [
            row for row in database.dump() if str(eve.id) not in row and "league_seats" not in row
        ]

    before = rows_of_others()
    bodies = {
        "changeHandle": {"handle": "Ana"},
        "changePassword": {"currentPassword": PASSWORD, "newPassword": "eve's own password"},
        "changeEmail": {"email": ana.email, "currentPassword": PASSWORD, "language": "en"},
        "requestEmailCode": {"language": "en"},
        "confirmEmail": {"code": "12345678"},
        "startCheckout": {"period": "monthly"},
        "uploadXp": {"events": [event | {"revision": 2, "voided": True}]},
        "switchLeagues": {"enabled": False},
        "markLeagueResultSeen": {"weekStart": week},
        "markNudgesSeen": {"upTo": "2999-01-01T00:00:00Z"},
        "publishStreak": {
            "length": 1,
            "frequency": "daily",
            "holdsUntil": None,
            "utcOffsetMinutes": 0,
        },
        "createVault": {"id": vault_id, "replaces": vault_id},
        "appendBatch": b"eve's batch",
    }
    # Twice, so that each route is also tried once Eve holds a vault with the same id.
    for name in [*(name for name in PRIVATE if name != "deleteAccount")] * 2 + ["deleteAccount"]:
        method, path = PRIVATE[name]
        ids = {"userId": ana.id, "vaultId": vault_id, "deviceId": device_id, "sequence": 2}
        url = path.format(**ids) + "?since=0&handle=ana&before=1&last=1&mark=00"
        response = eve.send(method, url, bodies.get(name))
        assert response.status_code not in (401, 500), name
        assert "invalid_request" not in response.text, name
        for private in (ana.email, "anasKeyCheck", "anas sealed", '"totalXp":37', str(ben.id)):
            assert private not in response.text, name
        assert rows_of_others() == before, name
