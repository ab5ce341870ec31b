from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from larkline.models.base import Base


def test_migrated_schema_matches_the_models(session):
    assert compare_metadata(MigrationContext.configure(session.connection()), Base.metadata) == []
