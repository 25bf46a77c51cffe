import gzip
import json
import math
from array import array
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Self

from classifier.features import Features

# Scores are stored as integers, in hundredths of a logit.
SCORE_SCALE = 100


@dataclass(frozen=True)
class LinearModel:
    """A multinomial logistic regression. Each list of scores is in the order of labels."""

    labels: list[str]
    intercepts: list[int]
    scores_by_feature: Mapping[str, Sequence[int]]
    corpus_digest: str

    @classmethod
    def load(cls, path: Path) -> Self:
        with gzip.open(path, "rt", encoding="utf-8") as file:
            records = map(json.loads, file)
            header = next(records)
            # An array stores 2 bytes per score, where a list would hold an object for each.
            scores_by_feature = {name: array("h", scores) for name, *scores in records}
        return cls(**header, scores_by_feature=scores_by_feature)

    def save(self, path: Path) -> None:
        """Write gzipped JSON Lines: a header object, then [name, *scores] for each feature."""
        header = {
            "labels": self.labels,
            "intercepts": self.intercepts,
            "corpus_digest": self.corpus_digest,
        }
        rows = [[name, *scores] for name, scores in sorted(self.scores_by_feature.items())]
        content = "".join(f"{json.dumps(record)}\n" for record in [header, *rows])
        path.write_bytes(gzip.compress(content.encode(), mtime=0))

    def predict_label(self, features: Features) -> tuple[str, float]:
        """Return the most probable label and its probability. Unknown features are ignored."""
        totals = [float(intercept) for intercept in self.intercepts]
        for name, value in features.items():
            for label_index, score in enumerate(self.scores_by_feature.get(name, ())):
                totals[label_index] += value * score
        max_total = max(totals)
        probability = 1 / sum(math.exp((total - max_total) / SCORE_SCALE) for total in totals)
        return self.labels[totals.index(max_total)], probability

    def has_any_feature(self, features: Features) -> bool:
        return any(name in self.scores_by_feature for name in features)
