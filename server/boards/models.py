import uuid
from typing import ClassVar, Self

from django.db import models
from django.utils import timezone

from boards import limits
from boards.merge import Record
from members.models import Member


class RecordModel(models.Model):
    """A row that converts to and from a record, the format of the API and the merge rule."""

    ATTRIBUTES_BY_KEY: ClassVar[dict[str, str]]

    class Meta:
        abstract = True

    def to_record(self) -> Record:
        return {key: getattr(self, name) for key, name in self.ATTRIBUTES_BY_KEY.items()}

    def assign_record(self, record: Record) -> Self:
        for key, name in self.ATTRIBUTES_BY_KEY.items():
            setattr(self, name, record[key])
        return self


class SharedBoard(RecordModel):
    id = models.UUIDField(primary_key=True)
    name = models.CharField(max_length=limits.MAX_BOARD_NAME_LENGTH)
    theme_id = models.CharField(max_length=limits.MAX_LOOK_ID_LENGTH)
    frame_id = models.CharField(max_length=limits.MAX_LOOK_ID_LENGTH)
    pattern_id = models.CharField(max_length=limits.MAX_LOOK_ID_LENGTH)
    marker_set_id = models.CharField(max_length=limits.MAX_LOOK_ID_LENGTH)
    versions = models.JSONField()
    # Incremented under this row's lock. Values from a sequence could commit out of order.
    revision = models.BigIntegerField(default=0)
    note_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    ATTRIBUTES_BY_KEY = {
        "name": "name",
        "themeId": "theme_id",
        "frameId": "frame_id",
        "patternId": "pattern_id",
        "markerSetId": "marker_set_id",
        "versions": "versions",
    }

    def __str__(self) -> str:
        return str(self.id)


class Role(models.TextChoices):
    OWNER = "owner"
    MEMBER = "member"


class MembershipManager(models.Manager["Membership"]):
    def list_for_board(self, shared_board_id: uuid.UUID) -> list["Membership"]:
        """Return a board's memberships with their members, in joining order."""
        memberships = self.filter(shared_board_id=shared_board_id).select_related("member")
        return list(memberships.order_by("id"))


class Membership(models.Model):
    shared_board = models.ForeignKey(SharedBoard, models.CASCADE, related_name="memberships")
    member = models.ForeignKey(Member, models.PROTECT, related_name="memberships")
    role = models.CharField(max_length=16, choices=Role)
    joined_at = models.DateTimeField(auto_now_add=True)
    joined_revision = models.BigIntegerField()

    objects: ClassVar[MembershipManager] = MembershipManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["shared_board", "member"], name="unique_membership"),
            models.UniqueConstraint(
                fields=["shared_board"], condition=models.Q(role="owner"), name="unique_owner"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.member_id} in {self.shared_board_id}"

    @property
    def is_owner(self) -> bool:
        return self.role == Role.OWNER


class Note(RecordModel):
    pk = models.CompositePrimaryKey("shared_board_id", "id")
    shared_board = models.ForeignKey(
        SharedBoard, models.CASCADE, related_name="notes", db_index=False
    )
    id = models.UUIDField()
    created_by = models.ForeignKey(Member, models.PROTECT, related_name="+")
    text = models.CharField(max_length=limits.MAX_NOTE_TEXT_LENGTH)
    color_id = models.CharField(max_length=limits.MAX_LOOK_ID_LENGTH)
    position = models.BigIntegerField()
    crossed_at = models.DateTimeField(null=True)
    erased_at = models.DateTimeField(null=True)
    versions = models.JSONField()
    revision = models.BigIntegerField()

    ATTRIBUTES_BY_KEY = {
        "id": "id",
        "createdBy": "created_by_id",
        "text": "text",
        "colorId": "color_id",
        "position": "position",
        "crossedAt": "crossed_at",
        "erasedAt": "erased_at",
        "versions": "versions",
    }

    class Meta:
        indexes = [
            models.Index(fields=["shared_board", "revision"], name="note_revision"),
            models.Index(
                fields=["erased_at"],
                condition=models.Q(erased_at__isnull=False),
                name="note_erased_at",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Tombstone(RecordModel):
    """Replaces a purged note permanently, so that an outdated device cannot upload it again."""

    pk = models.CompositePrimaryKey("shared_board_id", "id")
    shared_board = models.ForeignKey(
        SharedBoard, models.CASCADE, related_name="tombstones", db_index=False
    )
    id = models.UUIDField()
    purged_version = models.CharField(max_length=22)
    revision = models.BigIntegerField()

    ATTRIBUTES_BY_KEY = {"id": "id", "purgedVersion": "purged_version"}

    class Meta:
        indexes = [models.Index(fields=["shared_board", "revision"], name="tombstone_revision")]

    def __str__(self) -> str:
        return str(self.id)


class EventType(models.TextChoices):
    NOTE_ADDED = "note_added"
    NOTE_CHECKED = "note_checked"


class EventManager(models.Manager["Event"]):
    def with_details(self) -> models.QuerySet["Event"]:
        """Return events with `actor` and `note_text` loaded."""
        notes = Note.objects.filter(
            shared_board_id=models.OuterRef("shared_board_id"), id=models.OuterRef("note_id")
        )
        events = self.select_related("actor")
        # django-stubs rejects an annotation that the model declares as an attribute.
        return events.annotate(note_text=notes.values("text"))  # type: ignore[no-redef]


class Event(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    shared_board = models.ForeignKey(
        SharedBoard, models.CASCADE, related_name="events", db_index=False
    )
    type = models.CharField(max_length=16, choices=EventType)
    note_id = models.UUIDField()
    actor = models.ForeignKey(Member, models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    revision = models.BigIntegerField()

    # Read from the note, so that a purge deletes the only copy of the text. None after a purge.
    note_text: str | None

    objects: ClassVar[EventManager] = EventManager()

    class Meta:
        indexes = [models.Index(fields=["shared_board", "revision"], name="event_revision")]

    def __str__(self) -> str:
        return str(self.id)

    def is_for(self, membership: Membership) -> bool:
        """Return whether the member of `membership` is notified of this event."""
        member = membership.member
        if self.note_text is None or self.revision <= membership.joined_revision:
            return False
        if member.id == self.actor_id:
            return False
        return member.notify_added if self.type == EventType.NOTE_ADDED else member.notify_checked
