import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Member",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("token_hash", models.CharField(max_length=64, unique=True)),
                ("display_name", models.CharField(blank=True, max_length=30)),
                ("notify_added", models.BooleanField(default=True)),
                ("notify_checked", models.BooleanField(default=True)),
                ("push_token", models.CharField(blank=True, max_length=4096)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
            ],
        ),
    ]
