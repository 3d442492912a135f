from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.support.records import DATETIME, create_notes, create_tombstone, edit_record


def count_queries(function, *arguments):
    with CaptureQueriesContext(connection) as queries:
        function(*arguments)
    assert len(queries) > 0
    return len(queries)


def prepare_mixed_batch(client, board_id, size):
    """Return `size` new notes, `size` edits and `size` tombstones for a board."""
    edited_notes, purged_notes = create_notes(size), create_notes(size)
    client.send_records(board_id, *edited_notes, *purged_notes)
    return [
        *create_notes(size),
        *[edit_record(note, crossedAt=DATETIME) for note in edited_notes],
        *[create_tombstone(note) for note in purged_notes],
    ]


def test_query_count_of_ops_does_not_grow_with_the_batch(member, board_id):
    def count_for_size(size):
        batch = prepare_mixed_batch(member, board_id, size)
        return count_queries(member.send_records, board_id, *batch)

    assert count_for_size(1) == count_for_size(66)


def test_query_count_of_changes_does_not_grow_with_the_board(owner, member, board_id):
    def count_for_size(size):
        member.send_records(board_id, *prepare_mixed_batch(member, board_id, size))
        return count_queries(owner.get_changes, board_id)

    assert count_for_size(1) == count_for_size(66)


def test_query_counts_do_not_grow_with_the_members(create_client, owner, board_id):
    def count_after_adding(member_count):
        for _ in range(member_count):
            client = owner.add_member(board_id, create_client().register_member("Tess"))
            client.send_records(board_id, *create_notes(1))
        return (
            count_queries(owner.send_records, board_id, *create_notes(1)),
            count_queries(owner.get_changes, board_id),
        )

    assert count_after_adding(1) == count_after_adding(5)


def test_empty_changes_reads_only_the_caller_the_board_and_its_members(owner, board_id):
    revision = owner.send_records(board_id, *create_notes(200))["revision"]

    assert count_queries(owner.get_changes, board_id, revision) == 3
