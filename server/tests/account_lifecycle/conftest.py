from io import BytesIO

import pytest

from larkline.media.uploads import store_media
from tests.clock import NOW


@pytest.fixture
def media(session, workspace):
    content = BytesIO(b"%PDF-1.7 workbook")
    media = store_media(
        session, workspace.id, content, NOW, file_name="Week 1.pdf", is_private=True
    )
    session.commit()
    return media
