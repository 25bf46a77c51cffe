from enum import StrEnum


class Bucket(StrEnum):
    TODAY = "today"
    TOMORROW = "tomorrow"
    LATER = "later"


class TypeName(StrEnum):
    CHORES = "Chores"
    WORK = "Work"
    CONTACT = "Contact"
    ERRANDS = "Errands"
    OTHER = "Other"
