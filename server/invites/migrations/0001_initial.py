import django.db.models.deletion
from django.db import migrations, models

import invites.codes
import invites.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("boards", "0001_initial"),
        ("members", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Invite",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "code",
                    models.CharField(
                        default=invites.codes.generate_code, max_length=12, unique=True
                    ),
                ),
                (
                    "expires_at",
                    models.DateTimeField(db_index=True, default=invites.models.get_default_expiry),
                ),
                ("used_count", models.PositiveIntegerField(default=0)),
                (
                    "created_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="members.member",
                    ),
                ),
                (
                    "shared_board",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="invites",
                        to="boards.sharedboard",
                    ),
                ),
            ],
        ),
    ]
