from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from classifier.labels import Bucket, TypeName
from classifier.services import classify_item
from quota.services import consume_call


@dataclass(frozen=True)
class SortResult:
    index: int
    bucket: Bucket
    type_name: TypeName


def sort_items(*, install_id: UUID, items: list[str], now: datetime) -> list[SortResult]:
    """Classify items. Quota is consumed first, so a failed classification still counts."""
    consume_call(install_id=install_id, now=now)
    return [
        SortResult(index=index, bucket=classification.bucket, type_name=classification.type_name)
        for index, classification in enumerate(map(classify_item, items))
    ]
