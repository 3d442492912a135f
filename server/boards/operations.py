"""Applies the operations of one `ops` request."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from boards.access import lock_board
from boards.commits import Commit, NoteLimitError
from boards.merge import Record
from boards.serializers import OPERATION_SERIALIZERS
from core.errors import format_validation_detail
from members.models import Member


@dataclass(frozen=True)
class Operation:
    index: int
    type: str
    record: Record


@dataclass(frozen=True, order=True)
class Rejection:
    index: int
    code: str
    detail: str


@dataclass(frozen=True)
class OperationsResult:
    revision: int
    rejected: list[Rejection]


def parse_operation(index: int, data: Any) -> Operation | Rejection:
    operation_type = data.get("type") if isinstance(data, dict) else None
    if not isinstance(operation_type, str) or operation_type not in OPERATION_SERIALIZERS:
        return Rejection(index, "invalid_operation", "type: Must be note, board or tombstone.")
    try:
        return Operation(index, **OPERATION_SERIALIZERS[operation_type].run_validation(data))
    except ValidationError as error:
        return Rejection(index, "invalid_operation", format_validation_detail(error.detail))


def apply_operations(
    shared_board_id: UUID, actor: Member, raw_operations: list[Any]
) -> OperationsResult:
    """Merge the valid operations in order, in one transaction, and reject each of the others."""
    results = [parse_operation(index, data) for index, data in enumerate(raw_operations)]
    operations = [result for result in results if isinstance(result, Operation)]
    rejections = [result for result in results if isinstance(result, Rejection)]
    note_ids = {operation.record["id"] for operation in operations if operation.type != "board"}

    with lock_board(shared_board_id, actor) as access:
        commit = Commit(access.shared_board, access.memberships, note_ids)
        for operation in operations:
            try:
                merge_operation(commit, operation, actor)
            except NoteLimitError as error:
                rejections.append(Rejection(operation.index, "note_limit", str(error)))
        commit.save()

    return OperationsResult(access.shared_board.revision, sorted(rejections))


def merge_operation(commit: Commit, operation: Operation, actor: Member) -> None:
    match operation.type:
        case "note":
            commit.merge_note(operation.record, actor)
        case "board":
            commit.merge_board(operation.record)
        case "tombstone":
            commit.merge_tombstone(operation.record)
