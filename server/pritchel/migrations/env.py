from alembic import context
from sqlalchemy import func, select, text

import pritchel.app  # noqa: F401 - importing the routers registers every feature's models
from pritchel.database import Base, create_database_engine
from pritchel.settings import DatabaseSettings, load_settings

database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    # Serialises processes that migrate at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
