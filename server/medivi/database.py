"""The engine and the declarative base. Constraints and indexes are defined in the migrations."""

import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    DateTime,
    Double,
    Engine,
    Enum,
    Identity,
    Table,
    Text,
    create_engine,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

from medivi.clock import get_now

UuidKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
IdentityKey = Annotated[int, mapped_column(Identity(always=True), primary_key=True)]
SequenceNumber = Annotated[int, mapped_column(Identity(always=True))]
CreatedAt = Annotated[datetime, mapped_column(default=get_now)]


def _get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        float: Double,
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(enum.Enum, native_enum=False, values_callable=_get_enum_values),
    }


def create_database_engine(database_url: str, pool_size: int = 5) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        # Parameters hold phone numbers and hashes, and exception text reaches the log.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )


def get_table(model: type[Base]) -> Table:
    """Return a model's Core table. A payment's statements use it to skip the ORM's overhead."""
    return Base.metadata.tables[model.__tablename__]
