import random
import struct
from functools import partial
from uuid import uuid4

import pytest
from harness import at_once, refusal

MEGABYTE = 1024 * 1024


@pytest.fixture
def vault(ana):
    return "/vault/" + ana.call("PUT", "/vault", {"id": str(uuid4())})["vault"]["id"]


def pull(person, vault, since):
    response = person.send("GET", f"{vault}/batches?since={since}").raise_for_status()
    content = response.content
    batches = {}
    while content:
        sequence, length = struct.unpack_from(">II", content)
        batches[sequence] = content[8 : 8 + length]
        content = content[8 + length :]
    return int(response.headers["Vault-Head"]), batches


def test_an_append_succeeds_only_as_head_plus_one(ana, vault):
    assert pull(ana, vault, 0) == (0, {})
    assert ana.refusal("PUT", f"{vault}/batches/2", b"gap") == "vault_head_moved"
    assert ana.refusal("PUT", f"{vault}/batches/1", b"") == "invalid_request"
    ana.call("PUT", f"{vault}/batches/1", bytes(range(256)))
    assert ana.refusal("PUT", f"{vault}/batches/1", b"other") == "vault_head_moved"
    ana.call("PUT", f"{vault}/batches/2", b"other")
    assert pull(ana, vault, 0) == (2, {1: bytes(range(256)), 2: b"other"})
    assert pull(ana, vault, 1) == (2, {2: b"other"})
    assert pull(ana, vault, 2**31 - 1) == (2, {})


def test_a_retry_after_a_lost_reply_succeeds_and_is_stored_once(ana, vault):
    ana.call("PUT", f"{vault}/batches/1", b"first")
    ana.call("PUT", f"{vault}/batches/2", b"second")
    status = ana.call("PUT", f"{vault}/batches/1", b"first")["vault"]
    assert (status["head"], status["usedBytes"]) == (2, 11)


def test_of_racing_devices_exactly_one_wins(apis, ana, vault):
    append = partial(ana.send, "PUT", f"{vault}/batches/1")
    replies = at_once([partial(append, bytes([index]), apis[index % 2]) for index in range(10)])
    (winner,) = [index for index, reply in enumerate(replies) if reply.is_success]
    assert {refusal(reply) for reply in replies if reply.is_error} == {"vault_head_moved"}
    assert pull(ana, vault, 0) == (1, {1: bytes([winner])})


def test_batch_size_quota_and_page_size(ana, vault):
    largest = random.Random(1).randbytes(8 * MEGABYTE)
    assert ana.refusal("PUT", f"{vault}/batches/1", largest + b"!") == "too_large"
    ana.call("PUT", f"{vault}/batches/1", largest)
    ana.call("PUT", f"{vault}/batches/2", largest)
    assert ana.refusal("PUT", f"{vault}/batches/3", largest) == "vault_full"
    status = ana.call("PUT", f"{vault}/batches/3", largest[: 4 * MEGABYTE])
    assert status["vault"]["usedBytes"] == status["quotaBytes"]
    assert pull(ana, vault, 1) == (3, {2: largest})


def test_a_page_holds_500_batches(ana, vault, database):
    database.execute("INSERT INTO vault_batches SELECT $1, generate_series(1, 501), 'x'", ana.id)
    database.execute("UPDATE vaults SET head = 501")
    assert list(pull(ana, vault, 0)[1]) == list(range(1, 501))
    assert pull(ana, vault, 500) == (501, {501: b"x"})


def test_a_vault_is_replaced_only_by_naming_it(ana, vault):
    ana.call("PUT", f"{vault}/batches/1", b"old")
    new = {"id": str(uuid4()), "keyCheck": "c2VhbGVk"}
    assert ana.refusal("PUT", "/vault", new) == "vault_exists"
    new["replaces"] = vault.removeprefix("/vault/")
    status = ana.call("PUT", "/vault", new)["vault"]
    assert (status["head"], status["usedBytes"], status["keyCheck"]) == (0, 0, "c2VhbGVk")
    ana.call("PUT", f"/vault/{new['id']}/batches/1", b"new")
    assert ana.call("PUT", "/vault", new)["vault"]["head"] == 1
    assert ana.refusal("PUT", f"{vault}/batches/2", b"stale") == "vault_replaced"
    assert ana.refusal("GET", f"{vault}/batches?since=0") == "vault_replaced"
    assert ana.refusal("DELETE", vault) == "vault_replaced"


def test_a_deleted_vault_is_not_re_created_by_an_append(ana, vault, database):
    ana.call("PUT", f"{vault}/batches/1", b"sealed")
    ana.call("DELETE", vault)
    ana.call("DELETE", vault)
    assert ana.refusal("PUT", f"{vault}/batches/1", b"sealed") == "vault_not_found"
    assert ana.get("/vault")["vault"] is None
    assert database.value("SELECT count(*) FROM vault_batches") == 0


def test_a_pull_names_the_batch_that_it_follows(ana, vault):
    ana.call("PUT", f"{vault}/batches/1", bytes(range(20)))
    pulls = [ana.send("GET", f"{vault}/batches?since={since}").headers for since in (1, 2)]
    assert [headers["Vault-Mark"] for headers in pulls] == [bytes(range(4, 20)).hex(), "none"]
    assert pulls[0]["Vault-Usage"] == f"20/{20 * MEGABYTE}"


def test_older_batches_are_dropped_only_once_the_snapshot_is_whole(ana, vault):
    for sequence, sealed in enumerate([b"old", b"older", b"snap", b"shot"], 1):
        ana.call("PUT", f"{vault}/batches/{sequence}", sealed)
    drop = f"{vault}/batches?before=3"
    ana.call("DELETE", f"{drop}&last=5&mark={b'shot'.hex()}")
    ana.call("DELETE", f"{drop}&last=4&mark={b'other'.hex()}")
    assert ana.refusal("DELETE", f"{drop}&last=2&mark={b'older'.hex()}") == "invalid_request"
    assert len(pull(ana, vault, 0)[1]) == 4
    for _ in range(2):
        ana.call("DELETE", f"{drop}&last=4&mark={b'shot'.hex()}")
    assert pull(ana, vault, 0) == pull(ana, vault, 1) == (4, {3: b"snap", 4: b"shot"})
    assert ana.call("PUT", f"{vault}/batches/5", b"new")["vault"]["usedBytes"] == 11
