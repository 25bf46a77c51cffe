from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from classifier.features import extract_bucket_features
from classifier.linear_model import LinearModel
from classifier.tokenizer import split_words
from classifier.training.examples import Example
from classifier.training.export import export_model


def train_bucket_model(*, examples: list[Example]) -> LinearModel:
    vectorizer = DictVectorizer()
    feature_matrix = vectorizer.fit_transform(
        extract_bucket_features(split_words(example.title)) for example in examples
    )
    # The L1 penalty gives most topic words no weight, so a long title cannot outweigh a date word.
    regression = LogisticRegression(
        C=10, l1_ratio=1, solver="saga", max_iter=5000, tol=1e-3, random_state=0
    )
    # saga rejects the 64-bit indices of DictVectorizer; converting through LIL narrows them.
    regression.fit(feature_matrix.tolil(), [example.bucket.value for example in examples])
    return export_model(
        regression=regression,
        weights_by_feature=dict(zip(vectorizer.feature_names_, regression.coef_.T, strict=True)),
        examples=examples,
    )
