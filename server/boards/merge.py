"""The merge rule. test/vectors/merge.json pins it to the app's src/records/merge.js."""

from typing import Any

# A board, a note or a tombstone, with the camelCase keys of the API.
Record = dict[str, Any]


def is_tombstone(record: Record) -> bool:
    return "purgedVersion" in record


def merge_records(current: Record, incoming: Record) -> Record:
    """Merge two records with the same id. Fields without a version keep their `current` value."""
    if is_tombstone(current):
        return incoming if _get_erasure_version(incoming) > current["purgedVersion"] else current
    if is_tombstone(incoming):
        return current if _get_erasure_version(current) > incoming["purgedVersion"] else incoming

    merged = {**current, "versions": dict(current["versions"])}
    for key, version in incoming["versions"].items():
        if version > current["versions"][key]:
            merged[key] = incoming[key]
            merged["versions"][key] = version
    return merged


def _get_erasure_version(record: Record) -> str:
    return str(record["purgedVersion"] if is_tombstone(record) else record["versions"]["erasedAt"])
