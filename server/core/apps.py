import psycopg
from django.apps import AppConfig
from psycopg.types.array import ListBinaryDumper


class CoreConfig(AppConfig):
    name = "core"

    def ready(self) -> None:
        # bulk_create binds one list per column, and psycopg's default escapes each item in Python.
        psycopg.adapters.register_dumper(list, ListBinaryDumper)
