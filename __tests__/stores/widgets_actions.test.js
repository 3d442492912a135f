import {destroy} from 'mobx-state-tree';
import {getTimestamp} from '../../src/records/versions';
import {RETRY_DELAY_MS} from '../../src/utils/SerialTask';
import {
  getCrossedTexts,
  startStore,
  startStoreWithNotes,
  stopStore,
} from '../../test/stores';
import {readWidgetRow, tapWidgetRow} from '../widgets/support';

let store, services, board, rice;

beforeEach(async () => {
  ({store, board} = await startStoreWithNotes({openNotes: ['Rice', 'Basil']}));
  await store.widgets.flushSnapshot();
  services = store.services;
  rice = board.notes[0];
});

describe('triggers', () => {
  it('applies a tap at launch', async () => {
    await stopStore(store);
    await tapWidgetRow(services, 'Rice');

    const {boards} = await startStore(services);

    expect(getCrossedTexts(boards.currentBoard)).toEqual(['Rice']);
  });

  it('applies a tap on returning to the foreground', async () => {
    services.appState.setForeground(false);
    await tapWidgetRow(services, 'Rice');

    services.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getCrossedTexts(board)).toEqual(['Rice']);
  });

  it('applies a tap when the widget announces it', async () => {
    await tapWidgetRow(services, 'Rice');

    services.widgetFiles.emitValue();
    await jest.advanceTimersByTimeAsync(0);

    expect(getCrossedTexts(board)).toEqual(['Rice']);
  });

  it('applies a tap in a background refresh', async () => {
    await tapWidgetRow(services, 'Rice');

    await store.refreshInBackground();

    expect(getCrossedTexts(board)).toEqual(['Rice']);
  });
});

describe('merging', () => {
  it('leaves a note open after two taps in one millisecond', async () => {
    await tapWidgetRow(services, 'Rice');
    await tapWidgetRow(services, 'Rice');

    await store.widgets.applyActions();

    expect(getCrossedTexts(board)).toEqual([]);
  });

  it('applies a tap made after the clock was set back', async () => {
    services.clock.offsetMs = -3600000;
    await tapWidgetRow(services, 'Rice');

    await store.widgets.applyActions();

    expect(getCrossedTexts(board)).toEqual(['Rice']);
  });

  it('does not let an old tap override a later edit', async () => {
    await tapWidgetRow(services, 'Rice');
    jest.advanceTimersByTime(1000);
    board.toggleNote(rice.id);
    board.toggleNote(rice.id);
    jest.advanceTimersByTime(1000);

    await store.widgets.applyActions();

    expect(getCrossedTexts(board)).toEqual([]);
  });

  it('keeps both a tap and a later edit of the text', async () => {
    await tapWidgetRow(services, 'Rice');
    jest.advanceTimersByTime(1000);
    board.editNotes([[rice, {text: 'Brown rice'}]]);

    await store.widgets.applyActions();

    expect(getCrossedTexts(board)).toEqual(['Brown rice']);
  });

  it('ignores a tap on a note that has since been erased', async () => {
    await tapWidgetRow(services, 'Rice');
    board.eraseNotes([rice]);
    const erasedRice = board.getNote(rice.id);

    await store.widgets.applyActions();

    expect(board.getNote(rice.id)).toBe(erasedRice);
  });

  it('reports a tap as one local change, however often it runs', async () => {
    const listener = jest.fn();
    store.records.addChangeListener(listener);
    await tapWidgetRow(services, 'Rice');
    jest.spyOn(services.widgetFiles, 'deleteActionFiles').mockResolvedValue();

    await store.widgets.applyActions();
    await store.widgets.applyActions();

    expect(listener.mock.calls).toEqual([[expect.anything(), 'local']]);
  });
});

describe('action files', () => {
  it('applies a tap beside a corrupt file', async () => {
    await tapWidgetRow(services, 'Rice');
    await services.widgetFiles.writeActionFile('corrupt.json', '{"id": "a');

    await store.widgets.applyActions();

    expect(getCrossedTexts(board)).toEqual(['Rice']);
  });

  it('deletes applied and corrupt files', async () => {
    await tapWidgetRow(services, 'Rice');
    await services.widgetFiles.writeActionFile('corrupt.json', '{"id": "a');

    await store.widgets.applyActions();

    expect(await services.widgetFiles.readActionFiles()).toEqual([]);
  });

  it('keeps a file that is written while others are applied', async () => {
    await tapWidgetRow(services, 'Rice');
    jest
      .spyOn(services.widgetFiles, 'writeSnapshot')
      .mockImplementationOnce(() => tapWidgetRow(services, 'Basil'));

    await store.widgets.applyActions();
    await store.widgets.applyActions();

    expect(getCrossedTexts(board)).toEqual(['Rice', 'Basil']);
  });

  it('keeps the files while the snapshot cannot be written', async () => {
    await tapWidgetRow(services, 'Rice');
    jest
      .spyOn(services.widgetFiles, 'writeSnapshot')
      .mockRejectedValue(new Error('ENOSPC'));

    await store.widgets.applyActions();

    expect((await readWidgetRow(services, 'Rice')).isCrossed).toBe(true);
  });

  it('keeps the files when the stored records cannot be read', async () => {
    await stopStore(store);
    await tapWidgetRow(services, 'Rice');
    jest.spyOn(services.storage, 'getMany').mockRejectedValue(new Error('EIO'));

    await (await startStore(services)).refreshInBackground();

    expect((await readWidgetRow(services, 'Rice')).isCrossed).toBe(true);
  });
});

describe.each([
  ['reading the action files', 'widgetFiles', 'readActionFiles'],
  ['storing the records', 'storage', 'setMany'],
  ['writing the snapshot', 'widgetFiles', 'writeSnapshot'],
  ['deleting the action files', 'widgetFiles', 'deleteActionFiles'],
])('%s', (_, serviceName, methodName) => {
  /** Ends the app inside the step, which never takes effect or returns. */
  async function crashInStep() {
    const step = jest
      .spyOn(services[serviceName], methodName)
      .mockReturnValue(new Promise(() => {}));
    store.widgets.applyActions();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(step).toHaveBeenCalled();
    destroy(store);
    step.mockRestore();
  }

  it('still shows the tap in the widget after a crash', async () => {
    await tapWidgetRow(services, 'Rice');

    await crashInStep();

    expect((await readWidgetRow(services, 'Rice')).isCrossed).toBe(true);
  });

  it('applies the tap once, at its own time, after a crash', async () => {
    const action = await tapWidgetRow(services, 'Rice');
    await crashInStep();

    const {boards} = await startStore(services);

    const note = boards.currentBoard.getNote(rice.id);
    expect(note.crossedAt).toBe(new Date(action.timestamp).toISOString());
    expect(getTimestamp(note.versions.crossedAt)).toBe(action.timestamp);
  });

  it('finishes by itself after a failure', async () => {
    await tapWidgetRow(services, 'Rice');
    jest
      .spyOn(services[serviceName], methodName)
      .mockRejectedValueOnce(new Error('EIO'));

    store.widgets.applyActions();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(await services.widgetFiles.readActionFiles()).toEqual([]);
    expect((await readWidgetRow(services, 'Rice')).isCrossed).toBe(true);
  });
});
