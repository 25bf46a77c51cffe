"""DRF fields that reject input which the stock fields would coerce or validate at length."""

from typing import Any
from uuid import UUID

from rest_framework import serializers


class StrictCharField(serializers.CharField):
    """Reject a number instead of converting it to a string."""

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class StrictUUIDField(serializers.UUIDField):
    """Accept only the hyphenated string form, in either case."""

    def to_internal_value(self, data: object) -> UUID:
        if not isinstance(data, str):
            self.fail("invalid")
        value = super().to_internal_value(data)
        if str(value) != data.lower():
            self.fail("invalid")
        return value


class BoundedListField(serializers.ListField):
    """Check max_length before the elements, so that a long list yields one error."""

    def to_internal_value(self, data: list[Any]) -> list[Any]:
        if isinstance(data, list) and self.max_length and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)
