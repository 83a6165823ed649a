"""Alembic's entry point. vezne.migrations.runner supplies the connection."""

from importlib import import_module
from pathlib import Path

from alembic import context

from vezne.base_model import Base

for models_path in Path(__file__).parent.parent.glob("*/models.py"):
    import_module(f"vezne.{models_path.parent.name}.models")

context.configure(connection=context.config.attributes["connection"], target_metadata=Base.metadata)
context.run_migrations()
