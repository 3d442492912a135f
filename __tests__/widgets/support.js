import {v4 as createId} from 'uuid';
import {FakeWidgetFiles} from '../../dev/fakes/FakeWidgetFiles';
import {parseActionFiles, parseSnapshot} from '../../src/widgets/file_formats';
import {buildPage, getActionTimestamp} from '../../src/widgets/paging';

export async function readSnapshot({widgetFiles}) {
  return parseSnapshot(await widgetFiles.readSnapshot());
}

/** Returns the row with text that a widget draws from the device's files. */
export async function readWidgetRow(services, text) {
  const files = await services.widgetFiles.readActionFiles();
  const snapshot = await readSnapshot(services);
  const page = buildPage(snapshot, parseActionFiles(files), null, 'large', 0);
  return page.columns.flat().find(row => row.text === text);
}

/** Writes the action file of a tap from another process, so with no event. */
export async function tapWidgetRow(services, text) {
  const row = await readWidgetRow(services, text);
  const action = {
    id: createId(),
    noteId: row.noteId,
    isCrossed: !row.isCrossed,
    timestamp: getActionTimestamp(services.clock.now(), row.timestamp),
  };
  await new FakeWidgetFiles(services.widgetFiles.storage).writeActionFile(
    `${action.id}.json`,
    JSON.stringify(action),
  );
  return action;
}
