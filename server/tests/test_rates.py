import pytest
from harness import refusal

from money_habits_server import jobs

DAY = 86400
NEW_YEAR = 1767225600
RATES = {"USD": 1, "EUR": 0.91, "MXN": 17.2, "JPY": 150, "GBP": 0.8}
FIRST = {"timestamp": NEW_YEAR, "base": "USD", "rates": RATES}
SECOND = FIRST | {"timestamp": NEW_YEAR + DAY}


@pytest.fixture
def publish(api, outside):
    def publish(document, status=200):
        outside.rates = (status, document)
        jobs.refresh_rates()
        return api.get("/fx/latest").json()

    return publish


def test_without_a_source_nothing_is_fetched(api, publish, monkeypatch):
    monkeypatch.delenv("MONEY_HABITS_RATES_URL")
    publish(FIRST)
    assert refusal(api.get("/fx/latest")) == "no_rates"


def test_latest_has_the_specs_shape_and_history_starts_at_the_date(api, publish):
    assert publish(FIRST) == FIRST
    lower_case = {code.lower(): rate for code, rate in RATES.items()} | {"btc": 0.00001, "1inch": 4}
    assert publish({"date": "2026-01-02", "usd": lower_case}) == SECOND
    assert api.get("/fx/latest?since=2026-01-01").json() == SECOND | {"history": [FIRST, SECOND]}
    assert api.get("/fx/latest?since=2026-01-02").json()["history"] == [SECOND]


def test_older_data_never_replaces_newer(publish):
    noon = SECOND | {"timestamp": NEW_YEAR + DAY + 43200, "rates": RATES | {"EUR": 0.92}}
    assert publish(noon) == publish(SECOND) == publish(FIRST) == noon


@pytest.mark.parametrize(
    "document",
    [
        b"<html>Sign in</html>",
        b" " * (1024 * 1024 + 1),
        SECOND | {"base": "EUR"},
        SECOND | {"timestamp": NEW_YEAR * 1000},
        SECOND | {"timestamp": None},
        SECOND | {"rates": {}},
        SECOND | {"rates": RATES | {"EUR": 0}},
        SECOND | {"rates": RATES | {"EUR": "0.9"}},
        SECOND | {"rates": RATES | {"USD": 1.1}},
        SECOND | {"rates": {code: 1 / rate for code, rate in RATES.items()}},
    ],
    ids=lambda document: str(document)[-60:],
)
def test_bad_data_leaves_the_last_good_rates(publish, document):
    publish(FIRST)
    assert publish(document) == FIRST


def test_an_error_page_is_not_read(publish):
    publish(FIRST)
    assert publish(SECOND, status=500) == FIRST


def test_one_wild_rate_is_held_back_for_a_day(publish):
    publish(FIRST)
    jumped = {"rates": RATES | {"MXN": 1720}}
    assert publish(SECOND | jumped)["rates"].keys() == RATES.keys() - {"MXN"}
    assert publish(FIRST | jumped | {"timestamp": NEW_YEAR + 2 * DAY})["rates"]["MXN"] == 1720
