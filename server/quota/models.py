from django.db import models


class DailyUsage(models.Model):
    """The number of sort calls that one install made on one date in Japan."""

    pk = models.CompositePrimaryKey("jst_date", "install_id")
    jst_date = models.DateField()
    install_id = models.UUIDField()
    call_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.install_id} on {self.jst_date}: {self.call_count}"
