from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="DailyUsage",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "jst_date",
                        "install_id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("jst_date", models.DateField()),
                ("install_id", models.UUIDField()),
                ("call_count", models.PositiveSmallIntegerField(default=0)),
            ],
        ),
    ]
