"""Runs the backup and restore commands of docs/deployment.md."""

import os
import re
import subprocess
from pathlib import Path

import psycopg
import pytest

from dev.demo.seed import seed_demo_workspace
from larkline.models.base import Base

pytestmark = pytest.mark.integration

DEPLOYMENT_PAGE = Path(__file__).parents[3] / "docs" / "deployment.md"


def run_documented_commands(heading, working_directory, database_url, media_directory):
    pattern = rf"^### {heading}$.*?```sh\n(.*?)```"
    script = re.search(pattern, DEPLOYMENT_PAGE.read_text(), re.DOTALL | re.MULTILINE)[1]
    variables = {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": str(media_directory)}
    subprocess.run(
        ["sh", "-ec", script], cwd=working_directory, env=os.environ | variables, check=True
    )


def read_tables(database_url):
    with psycopg.connect(database_url) as connection:
        return {
            name: sorted(connection.execute(f"SELECT record::text FROM {name} AS record"))
            for name in [*Base.metadata.tables, "alembic_version"]
        }


def read_files(directory):
    paths = filter(Path.is_file, directory.rglob("*"))
    return {path.relative_to(directory): path.read_bytes() for path in paths}


def test_restore_reproduces_the_demo_workspace(runtime, settings, empty_database_url, tmp_path):
    seed_demo_workspace(runtime)
    restored_directory = tmp_path / "restored"
    run_documented_commands("Back up", tmp_path, settings.database_url, settings.media_directory)

    run_documented_commands("Restore", tmp_path, empty_database_url, restored_directory)

    restored_tables = read_tables(empty_database_url)
    assert restored_tables["media"], "the demo workspace has no media row"
    assert restored_tables == read_tables(settings.database_url)
    assert read_files(restored_directory) == read_files(settings.media_directory)
