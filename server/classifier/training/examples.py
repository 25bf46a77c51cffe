"""The model-labelled training titles: one per line in corpus/<bucket>/<type>.txt."""

import hashlib
from dataclasses import dataclass
from itertools import product
from pathlib import Path

from classifier.labels import Bucket, TypeName

CORPUS_DIRECTORY = Path(__file__).resolve().parent / "corpus"


@dataclass(frozen=True)
class Example:
    title: str
    bucket: Bucket
    type_name: TypeName


def load_examples() -> list[Example]:
    examples = []
    for bucket, type_name in product(Bucket, TypeName):
        path = CORPUS_DIRECTORY / bucket / f"{type_name.lower()}.txt"
        titles = path.read_text(encoding="utf-8").splitlines()
        examples += [Example(title, bucket, type_name) for title in titles]
    return examples


def compute_corpus_digest(examples: list[Example]) -> str:
    lines = (f"{example.bucket} {example.type_name} {example.title}\n" for example in examples)
    return hashlib.sha256("".join(lines).encode()).hexdigest()
