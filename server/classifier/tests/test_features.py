from classifier.features import extract_bucket_features, extract_type_features
from classifier.tokenizer import split_words


def test_splits_words_without_case_accents_or_punctuation():
    text = "Book Zoë\N{RIGHT SINGLE QUOTATION MARK}s CAFÉ, 3pm!"

    assert split_words(text) == ["book", "zoe's", "cafe", "pm"]


def test_type_features_ignore_date_words_and_leading_filler_words():
    words = split_words("I need to call Ann by next Friday")

    assert extract_type_features(words) == extract_type_features(["call", "ann"])


def test_bucket_features_replace_weekday_with_placeholder():
    features = extract_bucket_features(["gym", "friday"])

    assert features.keys() == {"gym", "<weekday>", "^gym", "gym <weekday>"}
