from collections.abc import Collection
from typing import Any

from django.db.models import F, Lookup, Value


class IsAnyOf(Lookup[bool]):
    """`column = ANY(array)`. `__in` binds each value separately, which is slow for hundreds."""

    def __init__(self, field_name: str, values: Collection[str]) -> None:
        super().__init__(F(field_name), Value(list(values)))

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        column_sql, column_parameters = compiler.compile(self.lhs)
        array_sql, array_parameters = compiler.compile(self.rhs)
        return f"{column_sql} = ANY({array_sql})", (*column_parameters, *array_parameters)
