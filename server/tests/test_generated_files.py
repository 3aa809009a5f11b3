from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.write_openapi import OPENAPI_PATH, render_openapi
from pritchel.database import Base


def test_models_equal_the_migrated_schema(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_committed_openapi_document_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi(), "Run: npm run generate:api"
