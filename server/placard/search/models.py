"""The tables of the search index. `placard.search.indexer` derives them from `places`."""

from sqlalchemy import Index, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from placard.models import Base


class SearchEntry(Base):
    """One name of one place, with the address of the place."""

    __tablename__ = "search_entries"
    __table_args__ = (
        Index(None, "name", "priority", "place_id"),
        Index(None, "terms", postgresql_using="gin"),
    )

    place_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    """Normalized."""
    priority: Mapped[int] = mapped_column(SmallInteger)
    """The order of places that match equally well, lowest first."""
    area_id: Mapped[str]
    name_words: Mapped[str] = mapped_column(TSVECTOR)
    words: Mapped[str] = mapped_column(TSVECTOR)
    """The words of the name and the address."""
    terms: Mapped[str] = mapped_column(TSVECTOR)
    """The indexed prefixes of `words` and of the key, and the grid cells of the place."""
    address_parts: Mapped[str]
    """What is typed after a name to select a branch: ",12 high st,high st,e1 6an,"."""


class SearchName(Base):
    """A distinct `SearchEntry.name`, so that a chain is matched and ranked once."""

    __tablename__ = "search_names"
    __table_args__ = (Index(None, "key_length", "reversed_key", "key_head"),)

    key: Mapped[str] = mapped_column(primary_key=True)
    """The name without spaces."""
    key_length: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    reversed_key: Mapped[str]
    key_head: Mapped[str]
    """The first `HEAD_LENGTH` characters of `key`."""
    place_count: Mapped[int]
    priority: Mapped[int] = mapped_column(SmallInteger)
    """The lowest priority among the entries."""
    area_ids: Mapped[list[str]] = mapped_column(ARRAY(Text(collation="C")))


class SearchWord(Base):
    """A candidate for spelling correction. Never deleted: an obsolete word matches no entry."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(primary_key=True)
    reversed_word: Mapped[str] = mapped_column(index=True)
