import json
import sys

from django.core.management.base import BaseCommand, CommandError

from classifier.services import classify_item


def parse_text(line: str, line_number: int) -> str:
    try:
        record = json.loads(line)
    except json.JSONDecodeError as error:
        raise CommandError(f"Line {line_number}: invalid JSON: {error.msg}.") from error
    match record:
        case {"text": str(text)}:
            return text
        case _:
            raise CommandError(f'Line {line_number}: expected an object with a string "text".')


class Command(BaseCommand):
    help = (
        'Classify JSON lines from standard input: {"text": ...} becomes '
        '{"tasks": [{"title": ..., "bucket": ..., "typeName": ...}]}. Needs no database.'
    )

    def handle(self, *args: object, **options: object) -> None:
        for line_number, line in enumerate(sys.stdin, start=1):
            if line.isspace():
                continue
            text = parse_text(line, line_number)
            result = classify_item(text)
            task = {"title": text, "bucket": result.bucket, "typeName": result.type_name}
            self.stdout.write(json.dumps({"tasks": [task]}))
