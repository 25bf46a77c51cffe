import math
from array import array

import pytest

from classifier.linear_model import LinearModel

MODEL = LinearModel(
    labels=["a", "b"],
    intercepts=[100, 0],
    scores_by_feature={"x": array("h", [0, 600])},
    corpus_digest="",
)


def test_returns_label_with_highest_total_and_its_softmax_probability():
    expected_probability = math.exp(3) / (math.exp(1) + math.exp(3))

    assert MODEL.predict_label({"x": 0.5}) == ("b", pytest.approx(expected_probability))


def test_ignores_unknown_feature():
    assert MODEL.predict_label({"unknown": 1}) == MODEL.predict_label({})


def test_loads_saved_model(tmp_path):
    MODEL.save(tmp_path / "model.jsonl.gz")

    assert LinearModel.load(tmp_path / "model.jsonl.gz") == MODEL
