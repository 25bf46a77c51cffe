from typing import Any

from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from classifier.labels import Bucket, TypeName
from sorting.fields import BoundedListField, StrictCharField, StrictUUIDField
from sorting.services import SortResult

MAX_ITEM_COUNT = 10
MAX_CHARACTER_COUNT = 3000


# drf-spectacular appends "Request" to the name of a request body.
@extend_schema_serializer(component_name="Sort")
class SortRequestSerializer(serializers.Serializer[dict[str, Any]]):
    installId = StrictUUIDField(
        source="install_id", help_text="Random id that counts quota. It is not authentication."
    )
    items = BoundedListField(
        child=StrictCharField(),
        min_length=1,
        max_length=MAX_ITEM_COUNT,
        help_text=(
            f"One text per task, date words included. At most {MAX_CHARACTER_COUNT} code points "
            "in total, after trimming whitespace."
        ),
    )

    def validate_items(self, items: list[str]) -> list[str]:
        character_count = sum(len(item) for item in items)
        if character_count > MAX_CHARACTER_COUNT:
            raise serializers.ValidationError(
                f"Ensure this field has no more than {MAX_CHARACTER_COUNT} characters in total "
                f"(it has {character_count})."
            )
        return items


class SortResultSerializer(serializers.Serializer[SortResult]):
    index = serializers.IntegerField(
        min_value=0, max_value=MAX_ITEM_COUNT - 1, help_text="Index in the request's items."
    )
    bucket = serializers.ChoiceField(choices=[bucket.value for bucket in Bucket])
    typeName = serializers.ChoiceField(
        source="type_name", choices=[type_name.value for type_name in TypeName]
    )


class SortResponseSerializer(serializers.Serializer[dict[str, list[SortResult]]]):
    results = SortResultSerializer(many=True, help_text="One result per item, in request order.")
