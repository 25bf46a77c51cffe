import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command


def test_writes_one_json_line_per_text(monkeypatch, capsys):
    monkeypatch.setattr("sys.stdin", StringIO('{"text": "buy milk"}\n\n{"text": "mop later"}\n'))

    call_command("classify_items")

    assert [json.loads(line) for line in capsys.readouterr().out.splitlines()] == [
        {"tasks": [{"title": "buy milk", "bucket": "today", "typeName": "Errands"}]},
        {"tasks": [{"title": "mop later", "bucket": "later", "typeName": "Chores"}]},
    ]


@pytest.mark.parametrize("line", ["buy milk", "[]", "{}", '{"text": 7}'])
def test_reports_number_of_invalid_line(monkeypatch, line):
    monkeypatch.setattr("sys.stdin", StringIO('{"text": "buy milk"}\n' + line))

    with pytest.raises(CommandError, match="Line 2"):
        call_command("classify_items")
