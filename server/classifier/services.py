import re
from dataclasses import dataclass

from classifier.labels import Bucket, TypeName

BUCKET_BY_WORD = {"tomorrow": Bucket.TOMORROW, "later": Bucket.LATER, "someday": Bucket.LATER}
TYPE_BY_WORD = {
    **dict.fromkeys(["clean", "wash", "cook", "laundry", "dishes"], TypeName.CHORES),
    **dict.fromkeys(["report", "meeting", "slides", "study", "homework"], TypeName.WORK),
    **dict.fromkeys(["call", "email", "text", "reply", "ask"], TypeName.CONTACT),
    **dict.fromkeys(["buy", "pay", "order", "return", "book"], TypeName.ERRANDS),
}


@dataclass(frozen=True)
class Classification:
    bucket: Bucket
    type_name: TypeName


def classify_item(text: str) -> Classification:
    words = re.findall(r"\w+", text.casefold())
    return Classification(
        bucket=next(filter(None, map(BUCKET_BY_WORD.get, words)), Bucket.TODAY),
        type_name=next(filter(None, map(TYPE_BY_WORD.get, words)), TypeName.OTHER),
    )
