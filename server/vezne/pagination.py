"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from vezne.base_schema import ResponseSchema
from vezne.errors import InvalidInputError

ItemT = TypeVar("ItemT", bound=BaseModel)


class PageParams(BaseModel):
    cursor: str | None = Field(default=None, max_length=2_000)
    limit: int = Field(default=50, ge=1, le=200)


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Keyset:
    """A total order. key_adapter validates a tuple with one value per column."""

    columns: Sequence[InstrumentedAttribute[Any]]
    key_adapter: TypeAdapter[Any]
    descending: bool = False

    def encode_cursor(self, row: object) -> str:
        key = tuple(getattr(row, column.key) for column in self.columns)
        return urlsafe_b64encode(self.key_adapter.dump_json(key)).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return tuple(self.key_adapter.validate_json(urlsafe_b64decode(cursor)))
        except ValueError as error:
            raise InvalidInputError("cursor is malformed.", field="cursor") from error

    def apply_order(self, query: Select[Any], cursor: str | None) -> Select[Any]:
        """Sort query and restrict it to the rows after cursor."""
        if cursor is not None:
            pairs = zip(self.columns, self.decode_cursor(cursor), strict=True)
            cursor_key = tuple_(*(literal(value, column.type) for column, value in pairs))
            row_key = tuple_(*self.columns)
            query = query.where(row_key < cursor_key if self.descending else row_key > cursor_key)
        return query.order_by(
            *(column.desc() if self.descending else column for column in self.columns)
        )


async def fetch_page(
    db_session: AsyncSession,
    query: Select[Any],
    keyset: Keyset,
    params: PageParams,
    item_schema: type[ItemT],
) -> Page[ItemT]:
    query = keyset.apply_order(query, params.cursor).limit(params.limit + 1)
    rows = (await db_session.scalars(query)).all()
    page_rows = rows[: params.limit]
    return Page(
        items=[item_schema.model_validate(row) for row in page_rows],
        next_cursor=keyset.encode_cursor(page_rows[-1]) if len(rows) > params.limit else None,
    )
