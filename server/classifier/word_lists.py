WEEKDAYS = frozenset("monday tuesday wednesday thursday friday saturday sunday".split())
MONTHS = frozenset(
    "january february march april may june july august september october november december".split()
)
TOMORROW_SPELLINGS = frozenset(
    "tomorrow tomorow tommorow tommorrow tomorro tomoz tomm tmrw tmr tmw moro morrow".split()
)
OTHER_DATE_WORDS = frozenset(
    """
    asap eventually later month next now rush someday sometime this today tonight urgent week
    """.split()
)
DATE_WORDS = WEEKDAYS | TOMORROW_SPELLINGS | OTHER_DATE_WORDS
DATE_PREFIX_WORDS = frozenset("before by due for no not on until".split())

# These precede the verb in "I need to call Ann" and "don't forget to pay the rent".
LEADING_FILLER_WORDS = frozenset(
    """
    also and at can could don't dont forget gotta have i i'd i'll just let's maybe me must need oh
    ok okay on please probably really remember remind should so the then to uh um wanna want we you
    """.split()
)
