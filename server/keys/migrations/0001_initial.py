import django.contrib.postgres.fields
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="RegistrationLock",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SyncKey",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("digest", models.CharField(max_length=64, unique=True)),
                ("is_deleted", models.BooleanField(default=False)),
                (
                    "device_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=36), default=list, size=None
                    ),
                ),
                ("sequence", models.BigIntegerField(default=0)),
                ("token", models.CharField(default="", max_length=16)),
                ("running_timer", models.TextField(default="null")),
                ("record_bytes", models.BigIntegerField(default=0)),
                ("media_bytes", models.BigIntegerField(default=0)),
            ],
        ),
    ]
