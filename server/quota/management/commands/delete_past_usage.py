from django.core.management.base import BaseCommand
from django.utils import timezone

from quota.services import delete_past_usage


class Command(BaseCommand):
    help = "Delete the call counts of dates before today in Japan."

    def handle(self, *args: object, **options: object) -> None:
        row_count = delete_past_usage(now=timezone.now())
        self.stdout.write(f"Deleted rows: {row_count}")
