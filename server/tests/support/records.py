"""Builds records and operations as the app sends them."""

from uuid import uuid4

BASE_TIMESTAMP = 1_700_000_000_000
DATETIME = "2024-05-06T07:08:09.120Z"


def create_version(offset=0):
    return f"{BASE_TIMESTAMP + offset}-a1b2c3d4"


def create_record(values):
    return {**values, "versions": dict.fromkeys(values, create_version())}


def create_board(**values):
    look = {"themeId": "classic", "frameId": "oak", "patternId": "dots", "markerSetId": "felt"}
    return create_record({"name": "Groceries", **look, **values})


def create_note(**values):
    defaults = {"text": "Buy milk", "colorId": "black", "position": 65536}
    record = create_record({**defaults, "crossedAt": None, "erasedAt": None, **values})
    return {"id": str(uuid4()), **record}


def create_notes(note_count):
    return [create_note(text=f"Note {index}") for index in range(note_count)]


def create_tombstone(note, version_offset=1):
    return {"id": note["id"], "purgedVersion": create_version(version_offset)}


def edit_record(record, version_offset=1, **values):
    versions = {**record["versions"], **dict.fromkeys(values, create_version(version_offset))}
    return {**record, **values, "versions": versions}


def create_operation(record):
    if "purgedVersion" in record:
        return {"type": "tombstone", "record": record}
    return {"type": "board" if "name" in record else "note", "record": record}


def get_values(records, key):
    return [record[key] for record in records]
