import {SNAPSHOT_DELAY_MS} from '../../src/stores/Widgets';
import {getThemeLookIds} from '../../src/theme/catalog';
import {waitMilliseconds} from '../../src/utils/time';
import {RETRY_DELAY_MS} from '../../src/utils/SerialTask';
import {startStore, startStoreWithNotes, stopStore} from '../../test/stores';
import {readSnapshot, readWidgetRow} from '../widgets/support';

let store, services, board, rice, writeSnapshot;

beforeEach(async () => {
  ({store, board} = await startStoreWithNotes({openNotes: ['Rice', 'Basil']}));
  await store.widgets.flushSnapshot();
  services = store.services;
  rice = board.notes[0];
  writeSnapshot = jest.spyOn(services.widgetFiles, 'writeSnapshot');
});

async function readBoardsAfterDelay() {
  await jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS);
  return (await readSnapshot(services)).boards;
}

async function isRiceCrossedAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return (await readWidgetRow(services, 'Rice')).isCrossed;
}

describe('contents', () => {
  it('lists notes in board order', async () => {
    board.moveNote(0, 1);

    const [{notes}] = await readBoardsAfterDelay();

    expect(notes.map(note => note.text)).toEqual(['Basil', 'Rice']);
  });

  it('omits an erased note', async () => {
    board.eraseNotes([rice]);

    const [{notes}] = await readBoardsAfterDelay();

    expect(notes.map(note => note.text)).toEqual(['Basil']);
  });

  it('lists boards in the order of the app', async () => {
    store.boards.createBoard('Work');
    store.boards.moveBoard(1, 0);

    const boards = await readBoardsAfterDelay();

    expect(boards.map(({name}) => name)).toEqual(['Work', 'My board']);
  });

  it('omits an erased board', async () => {
    store.boards.createBoard('Work');
    store.boards.eraseBoard(board);

    const boards = await readBoardsAfterDelay();

    expect(boards.map(({name}) => name)).toEqual(['Work']);
  });

  it('follows a change of look', async () => {
    board.editBoard(getThemeLookIds('chalkboard'));

    const [{look}] = await readBoardsAfterDelay();

    expect(look).toMatchObject({surfaceColor: '#263D35', frameId: 'oak'});
  });
});

describe('scheduling', () => {
  it('writes nothing while a tap in the app is handled', async () => {
    board.toggleNote(rice.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(writeSnapshot).not.toHaveBeenCalled();
  });

  it('writes once for 100 rapid toggles', async () => {
    for (let toggleCount = 0; toggleCount < 100; toggleCount++) {
      board.toggleNote(rice.id);
      await jest.advanceTimersByTimeAsync(150);
    }
    await jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS);

    expect(writeSnapshot).toHaveBeenCalledTimes(1);
  });

  it('writes a pending change when the app leaves the foreground', async () => {
    board.toggleNote(rice.id);

    services.appState.setForeground(false);

    expect(await isRiceCrossedAfter(0)).toBe(true);
  });

  it('writes a change in the background without a delay', async () => {
    services.appState.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    board.toggleNote(rice.id);

    expect(await isRiceCrossedAfter(0)).toBe(true);
  });

  it('skips the write when nothing has changed', async () => {
    await store.refreshInBackground();

    expect(writeSnapshot).not.toHaveBeenCalled();
  });

  it('writes a change only after the active write has finished', async () => {
    writeSnapshot.mockImplementationOnce(() => waitMilliseconds(3000));
    board.editBoard({name: 'Groceries'});
    await jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS);

    board.toggleNote(rice.id);

    expect(await isRiceCrossedAfter(2999)).toBe(false);
    expect(await isRiceCrossedAfter(1)).toBe(true);
  });
});

describe('faults', () => {
  it('retries a failed write until it succeeds', async () => {
    const error = new Error('No space left on device');
    writeSnapshot.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    board.toggleNote(rice.id);

    await store.widgets.flushSnapshot();

    expect(await isRiceCrossedAfter(2 * RETRY_DELAY_MS)).toBe(true);
  });

  it('writes at launch a change that a crash kept from the snapshot', async () => {
    board.toggleNote(rice.id);
    await stopStore(store);

    await startStore(services);

    expect(await isRiceCrossedAfter(0)).toBe(true);
  });

  it('repairs a truncated snapshot when the app is opened', async () => {
    services.appState.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    await services.widgetFiles.writeSnapshot('{"formatVersion": 1, "boa');

    services.appState.setForeground(true);

    expect(await readBoardsAfterDelay()).toHaveLength(1);
  });
});
