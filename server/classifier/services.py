from dataclasses import dataclass
from functools import cache
from pathlib import Path

from classifier.features import extract_bucket_features, extract_type_features
from classifier.labels import Bucket, TypeName
from classifier.linear_model import LinearModel
from classifier.tokenizer import split_words

WEIGHTS_DIRECTORY = Path(__file__).resolve().parent / "weights"
BUCKET_MODEL_PATH = WEIGHTS_DIRECTORY / "bucket.jsonl.gz"
TYPE_MODEL_PATH = WEIGHTS_DIRECTORY / "type.jsonl.gz"

# A task deferred by mistake is hidden from the user, so an uncertain one stays in Today.
MIN_DEFERRAL_PROBABILITY = 0.6


@dataclass(frozen=True)
class Classification:
    bucket: Bucket
    type_name: TypeName


@cache
def load_models() -> tuple[LinearModel, LinearModel]:
    """Return the bucket model and the type model, reading them once per process."""
    return LinearModel.load(BUCKET_MODEL_PATH), LinearModel.load(TYPE_MODEL_PATH)


def predict_bucket(model: LinearModel, words: list[str]) -> Bucket:
    label, probability = model.predict_label(extract_bucket_features(words))
    return Bucket(label) if probability >= MIN_DEFERRAL_PROBABILITY else Bucket.TODAY


def predict_type_name(model: LinearModel, words: list[str]) -> TypeName:
    features = extract_type_features(words)
    if not model.has_any_feature(features):
        return TypeName.OTHER
    label, _ = model.predict_label(features)
    return TypeName(label)


def classify_item(text: str) -> Classification:
    bucket_model, type_model = load_models()
    words = split_words(text)
    return Classification(
        bucket=predict_bucket(bucket_model, words), type_name=predict_type_name(type_model, words)
    )
