import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("keys", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Push",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "key",
                        "token",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("last_sequence", models.BigIntegerField()),
                ("token", models.CharField(max_length=16)),
                (
                    "key",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="pushes",
                        to="keys.synckey",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Record",
            fields=[
                ("path", models.TextField(db_collation="C", primary_key=True, serialize=False)),
                ("key_id", models.BigIntegerField()),
                ("sequence", models.BigIntegerField()),
                ("device_id", models.TextField()),
                ("document", models.TextField()),
                ("deleted_since", models.BigIntegerField(null=True)),
            ],
            options={
                "indexes": [
                    models.Index(fields=["key_id", "sequence"], name="record_key_sequence")
                ],
            },
        ),
    ]
