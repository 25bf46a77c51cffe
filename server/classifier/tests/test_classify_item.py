import pytest

from classifier.services import classify_item


@pytest.mark.parametrize(
    ("text", "expected_type_name"),
    [
        ("scrub the balcony tiles", "Chores"),
        ("draft the hiring forecast", "Work"),
        ("ring the locksmith", "Contact"),
        ("order a new doorbell", "Errands"),
        ("watch a comedy", "Other"),
    ],
)
def test_predicts_type(text, expected_type_name):
    assert classify_item(text).type_name == expected_type_name


@pytest.mark.parametrize(
    ("text", "expected_type_name"), [("apricots", "Errands"), ("trigonometry", "Work")]
)
def test_predicts_type_of_word_outside_corpus(text, expected_type_name):
    assert classify_item(text).type_name == expected_type_name


def test_prefers_verb_to_topic():
    assert classify_item("email Priya about the quarterly sales report").type_name == "Contact"


@pytest.mark.parametrize("text", ["😀", "12345", "牛乳を買う", "qzxjkvw"])
def test_returns_other_and_today_when_no_word_is_known(text):
    classification = classify_item(text)

    assert (classification.type_name, classification.bucket) == ("Other", "today")


@pytest.mark.parametrize(
    ("text", "expected_bucket"),
    [
        ("descale the iron", "today"),
        ("descale the iron tonight", "today"),
        ("descale the iron later today", "today"),
        ("descale the iron tomorrow", "tomorrow"),
        ("Tmrw descale the iron", "tomorrow"),
        ("descale the iron later", "later"),
        ("descale the iron next week", "later"),
        ("descale the iron, not today", "later"),
        ("descale the iron the day after tomorrow", "later"),
    ],
)
def test_predicts_bucket_from_date_words(text, expected_bucket):
    assert classify_item(text).bucket == expected_bucket


@pytest.mark.parametrize("text", ["learn the piano", "learn the trumpet", "renovate the porch"])
def test_defers_long_term_goal(text):
    assert classify_item(text).bucket == "later"


@pytest.mark.parametrize("text", ["text April", "tomorrow's quiz notes", "boil eggs for tomorrow"])
def test_ignores_date_word_that_does_not_schedule_task(text):
    assert classify_item(text).bucket == "today"
