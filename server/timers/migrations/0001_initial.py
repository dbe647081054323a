import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("keys", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="EndedTimer",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "key",
                        "timer_id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("timer_id", models.TextField(db_collation="C")),
                (
                    "status",
                    models.TextField(
                        choices=[
                            ("running", "Running"),
                            ("stopped", "Stopped"),
                            ("superseded", "Superseded"),
                        ]
                    ),
                ),
                (
                    "key",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="ended_timers",
                        to="keys.synckey",
                    ),
                ),
            ],
        ),
    ]
