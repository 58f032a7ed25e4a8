import json
import os
import subprocess
import sys
from pathlib import Path

from alembic import command

from money_habits_server.contract import describe_api
from money_habits_server.schema import alembic_config

OPENAPI_FILE = Path(__file__).parents[1] / "openapi.json"


def test_openapi_file_matches_the_routes():
    hint = "Run: python -m money_habits_server.contract > openapi.json"
    assert json.loads(OPENAPI_FILE.read_text()) == json.loads(json.dumps(describe_api())), hint


def test_migrations_match_the_models():
    command.check(alembic_config(os.environ["MONEY_HABITS_DATABASE_URL"]))


def test_schemathesis_finds_no_server_error_and_no_reply_outside_the_contract(
    api, ana, ben, tmp_path
):
    ana.befriend(ben)
    run = subprocess.run(
        [
            *(sys.executable, "-m", "schemathesis.cli", "run", str(OPENAPI_FILE)),
            f"--url={api.base_url}",
            f"--header=Authorization: {ana.headers['Authorization']}",
            "--checks=not_a_server_error,content_type_conformance,response_schema_conformance",
            # These would end the session that every other operation is tried with.
            "--exclude-operation-id=deleteAccount",
            "--exclude-operation-id=signOutDevice",
            "--phases=coverage,fuzzing",
            f"--max-examples={os.environ.get('FUZZ_EXAMPLES', '15')}",
            "--generation-deterministic",
            "--suppress-health-check=all",
        ],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )
    assert run.returncode == 0, run.stdout + run.stderr
    assert ana.get("/me")["email"] == ana.email
