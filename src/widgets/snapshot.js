import {getTimestamp} from '../records/versions';
import {CATALOG, DEFAULT_COLOR_ID, getMarkerColor} from '../theme/catalog';
import {SNAPSHOT_FORMAT_VERSION} from './file_formats';

const COLOR_IDS = new Set(CATALOG.color.map(color => color.id));

/** Returns the contents of snapshot.json for boards ({id, name, look, notes}). */
export function buildSnapshot(boards) {
  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    boards: boards.map(({id, name, look, notes}) => ({
      id,
      name,
      look: buildLook(look),
      notes: notes.map(buildNote),
    })),
  };
}

function buildLook(look) {
  return {
    surfaceColor: look.theme.surfaceColor,
    inkColor: look.inkColor,
    secondaryInkColor: look.secondaryInkColor,
    accentColor: look.accentColor,
    frameId: look.frame.id,
    patternId: look.pattern.id,
    strokeStyle: look.markerSet.strokeStyle,
    markerColors: Object.fromEntries(
      CATALOG.color.map(({id}) => [id, getMarkerColor(id, look.isDark)]),
    ),
  };
}

function buildNote(note) {
  return {
    id: note.id,
    text: note.text,
    colorId: COLOR_IDS.has(note.colorId) ? note.colorId : DEFAULT_COLOR_ID,
    isCrossed: note.crossedAt !== null,
    timestamp: getTimestamp(note.versions.crossedAt),
  };
}
