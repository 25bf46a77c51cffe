from classifier.services import WEIGHTS_DIRECTORY, load_models
from classifier.training.examples import compute_corpus_digest, load_examples


def test_weights_were_trained_on_current_corpus():
    expected_digest = compute_corpus_digest(load_examples())

    assert {model.corpus_digest for model in load_models()} == {expected_digest}


def test_weights_are_at_most_5_mb():
    assert sum(path.stat().st_size for path in WEIGHTS_DIRECTORY.iterdir()) <= 5_000_000


def test_corpus_has_no_duplicate_title():
    titles = [example.title.casefold() for example in load_examples()]

    assert len(set(titles)) == len(titles)
