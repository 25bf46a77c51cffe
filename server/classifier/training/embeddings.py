from pathlib import Path

import numpy as np
from sklearn.kernel_approximation import Nystroem
from sklearn.pipeline import make_pipeline
from sklearn.preprocessing import Normalizer
from spacy.vocab import Vocab

from classifier.tokenizer import WORD_PATTERN

FREQUENT_WORD_COUNT = 60_000
EMBEDDING_SIZE = 2000
RBF_GAMMA = 0.5


def build_embeddings(*, spacy_directory: Path, corpus_words: set[str]) -> dict[str, np.ndarray]:
    """Return an embedding for each of corpus_words and of the most frequent English words.

    An embedding is the spaCy vector under an RBF kernel map. A word's score can then be a
    non-linear function of its vector, while a title's score remains a sum over its words.
    """
    vocab = Vocab().from_disk(spacy_directory / "vocab")
    # spaCy lists the vectors by descending word frequency.
    all_words = [vocab.strings[key] for key in vocab.vectors]
    frequent_words = list(filter(WORD_PATTERN.fullmatch, all_words))[:FREQUENT_WORD_COUNT]
    known_corpus_words = sorted(corpus_words.intersection(all_words))

    kernel_map = make_pipeline(
        Normalizer(), Nystroem(gamma=RBF_GAMMA, n_components=EMBEDDING_SIZE, random_state=0)
    )
    kernel_map.fit(np.array([vocab.get_vector(word) for word in known_corpus_words]))

    words = sorted({*frequent_words, *known_corpus_words})
    embeddings = kernel_map.transform(np.array([vocab.get_vector(word) for word in words]))
    return dict(zip(words, embeddings, strict=True))
