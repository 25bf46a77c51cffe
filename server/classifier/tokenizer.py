import re
import unicodedata

WORD_PATTERN = re.compile(r"[a-z]+(?:'[a-z]+)?")
COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")


def split_words(text: str) -> list[str]:
    """Return the Latin-script words of text, in lower case and without accents."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    unaccented_text = COMBINING_MARK_PATTERN.sub("", decomposed_text)
    return WORD_PATTERN.findall(unaccented_text.replace("\N{RIGHT SINGLE QUOTATION MARK}", "'"))
