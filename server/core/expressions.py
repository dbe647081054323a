from typing import Any

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import Func, IntegerField, Lookup
from django.db.models.sql.compiler import SQLCompiler


class EqualsAny(Lookup):
    """Like `__in`, with the list bound as one array instead of one placeholder per value."""

    prepare_rhs = False

    def as_sql(self, compiler: SQLCompiler, connection: BaseDatabaseWrapper) -> Any:
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s)", (*parameters, self.rhs)


class OctetLength(Func):
    """The size of a text in bytes. Unlike Length, it does not read the text."""

    function = "OCTET_LENGTH"
    arity = 1
    output_field = IntegerField()
