import numpy as np
from sklearn.linear_model import LogisticRegression

from classifier.linear_model import SCORE_SCALE, LinearModel
from classifier.training.examples import Example, compute_corpus_digest


def quantize_weights(weights: np.ndarray) -> list[int]:
    return [round(weight * SCORE_SCALE) for weight in weights]


def export_model(
    *,
    regression: LogisticRegression,
    weights_by_feature: dict[str, np.ndarray],
    examples: list[Example],
) -> LinearModel:
    """Convert a fitted regression to a LinearModel, omitting features whose scores are all 0."""
    all_scores = {name: quantize_weights(weights) for name, weights in weights_by_feature.items()}
    return LinearModel(
        labels=regression.classes_.tolist(),
        intercepts=quantize_weights(regression.intercept_),
        scores_by_feature={name: scores for name, scores in all_scores.items() if any(scores)},
        corpus_digest=compute_corpus_digest(examples),
    )
