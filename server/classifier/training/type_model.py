import numpy as np
from scipy import sparse
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from classifier.features import FIRST_WORD_PREFIX, Features, extract_type_features
from classifier.labels import TypeName
from classifier.linear_model import LinearModel
from classifier.tokenizer import split_words
from classifier.training.examples import Example
from classifier.training.export import export_model

# A smaller scale regularizes a group of columns more strongly.
WORD_EMBEDDING_SCALE = 1.3
EXACT_MATCH_SCALE = 0.3

# Other has the most varied titles, so at full weight it attracts unfamiliar titles of every type.
CLASS_WEIGHTS = {TypeName.OTHER.value: 0.4}


def build_feature_matrix(rows: list[Features], column_names: list[str]) -> sparse.csr_array:
    return DictVectorizer(sort=False).fit([dict.fromkeys(column_names, 1)]).transform(rows)


def train_type_model(*, examples: list[Example], embeddings: dict[str, np.ndarray]) -> LinearModel:
    """Fit on the embeddings of all words and of the first word, and on the exact features."""
    rows = [extract_type_features(split_words(example.title)) for example in examples]
    word_names = list(embeddings)
    first_word_names = [FIRST_WORD_PREFIX + word for word in embeddings]
    exact_names = sorted({name for row in rows for name in row})
    embedding_matrix = np.array(list(embeddings.values()))

    column_groups = [
        build_feature_matrix(rows, word_names) @ embedding_matrix * WORD_EMBEDDING_SCALE,
        build_feature_matrix(rows, first_word_names) @ embedding_matrix,
        build_feature_matrix(rows, exact_names) * EXACT_MATCH_SCALE,
    ]
    regression = LogisticRegression(C=10, class_weight=CLASS_WEIGHTS, max_iter=1000)
    regression.fit(sparse.hstack(column_groups), [example.type_name.value for example in examples])

    # The regression is linear, so each embedding reduces to one weight per label.
    embedding_size = embedding_matrix.shape[1]
    word_coefficients, first_word_coefficients, exact_coefficients = np.split(
        regression.coef_.T, [embedding_size, 2 * embedding_size]
    )
    all_weights = np.vstack(
        [
            embedding_matrix @ word_coefficients * WORD_EMBEDDING_SCALE,
            embedding_matrix @ first_word_coefficients,
            exact_coefficients * EXACT_MATCH_SCALE,
        ]
    )
    weights_by_feature: dict[str, np.ndarray] = {}
    for name, weights in zip(word_names + first_word_names + exact_names, all_weights, strict=True):
        weights_by_feature[name] = weights_by_feature.get(name, 0) + weights
    return export_model(
        regression=regression, weights_by_feature=weights_by_feature, examples=examples
    )
