"""Feature extraction, shared by training and prediction. Retrain after changing it."""

import math
from itertools import dropwhile, pairwise

from classifier.word_lists import (
    DATE_PREFIX_WORDS,
    DATE_WORDS,
    LEADING_FILLER_WORDS,
    MONTHS,
    TOMORROW_SPELLINGS,
    WEEKDAYS,
)

# Value by name. A name is a word ("milk"), a first word ("^buy") or a bigram ("buy milk").
Features = dict[str, float]

FIRST_WORD_PREFIX = "^"
PLACEHOLDER_BY_WORD = {
    **dict.fromkeys(WEEKDAYS, "<weekday>"),
    **dict.fromkeys(MONTHS, "<month>"),
    **dict.fromkeys(TOMORROW_SPELLINGS, "<tomorrow>"),
}


def get_word_order_features(words: list[str]) -> Features:
    first_words = [FIRST_WORD_PREFIX + word for word in words[:1]]
    bigrams = [f"{left} {right}" for left, right in pairwise(words)]
    return dict.fromkeys(first_words + bigrams, 1.0)


def remove_date_words(words: list[str]) -> list[str]:
    """Remove each date word, and a word that introduces one, as in "by friday" or "no rush"."""
    return [
        word
        for word, next_word in pairwise([*words, ""])
        if word not in DATE_WORDS and not (word in DATE_PREFIX_WORDS and next_word in DATE_WORDS)
    ]


def extract_type_features(words: list[str]) -> Features:
    undated_words = [word.removesuffix("'s") for word in remove_date_words(words)]
    topic_words = list(dropwhile(lambda word: word in LEADING_FILLER_WORDS, undated_words))
    # The scaling keeps the nouns of a long title from outweighing its verb.
    word_features = {word: 1 / math.sqrt(len(topic_words)) for word in topic_words}
    return word_features | get_word_order_features(topic_words)


def extract_bucket_features(words: list[str]) -> Features:
    generic_words = [PLACEHOLDER_BY_WORD.get(word, word) for word in words]
    # A word such as "for" affects the bucket only through a bigram: "for <tomorrow>".
    word_features = {word: 1.0 for word in generic_words if word not in DATE_PREFIX_WORDS}
    return word_features | get_word_order_features(generic_words)
