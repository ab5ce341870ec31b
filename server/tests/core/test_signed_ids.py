from uuid import uuid4

import pytest

from larkline.core.errors import NotFoundError
from larkline.core.signed_ids import sign_id, verify_signed_id


def test_token_returns_its_id(settings):
    record_id = uuid4()

    assert verify_signed_id(settings, "a", sign_id(settings, "a", record_id)) == record_id


def test_token_of_another_purpose_is_not_found(settings):
    with pytest.raises(NotFoundError):
        verify_signed_id(settings, "b", sign_id(settings, "a", uuid4()))
