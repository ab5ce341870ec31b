from contextlib import ExitStack

import pytest

from tests.faults.deployment import Deployment


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack, tmp_path_factory.mktemp("deployment"))
