import {act, screen} from '@testing-library/react-native';
import {
  advanceTime,
  getVisibleNoteTexts,
  openUrl,
  pressButton,
  pressControl,
  renderApp,
  renderAppWithNotes,
  runNoteAction,
  startAppStore,
} from '../../test/render_app';
import {countRenders} from '../../test/render_count';
import {BoardSurface} from '../../src/components/artwork/board_surface';
import {NoteText} from '../../src/components/board/note_text';
import {WRITE_RETRY_DELAY_MS} from '../../src/storage/Database';
import {createTexts} from '../../test/stores';

async function renderAppWithBoards(names) {
  const store = await startAppStore();
  names.forEach(name => store.boards.createBoard(name));
  return renderApp(store);
}

it('says so when there is nothing to erase', async () => {
  const store = await renderAppWithNotes({openNotes: ['Rice']});

  await pressButton('Erase crossed-off notes');

  expect(store.services.toast.showMessage).toHaveBeenCalledWith(
    'Nothing to erase. Tap a note to cross it off.',
  );
});

it('shows no message over Undo when the eraser is tapped again', async () => {
  const store = await renderAppWithNotes({crossedNotes: ['Rice']});
  await pressButton('Erase crossed-off notes');

  await pressButton('Erase crossed-off notes');

  expect(store.services.toast.showMessage).not.toHaveBeenCalled();
});

it('offers undo for five seconds', async () => {
  await renderAppWithNotes({crossedNotes: ['Rice', 'Tea']});
  await pressButton('Erase crossed-off notes');
  expect(screen.getByText('2 notes erased')).toBeVisible();

  await advanceTime(4500);

  expect(screen.queryByText('Undo')).toBeNull();
});

it('moves a note through its accessibility action', async () => {
  await renderAppWithNotes({openNotes: ['Rice', 'Tea']});

  await runNoteAction('Tea', 'moveUp');

  expect(getVisibleNoteTexts()).toEqual(['Tea', 'Rice']);
});

it('renders one row for a toggle on a board of 2,000 notes', async () => {
  await renderAppWithNotes({openNotes: createTexts(2000)});

  const renderCount = await countRenders(NoteText, () =>
    pressControl('checkbox', 'Note 2'),
  );

  expect(renderCount).toBe(1);
});

it('does not render the frame or pattern for a toggle', async () => {
  await renderAppWithNotes({openNotes: ['Rice']});

  const renderCount = await countRenders(BoardSurface, () =>
    pressControl('checkbox', 'Rice'),
  );

  expect(renderCount).toBe(0);
});

it('mounts only the first rows of a long board', async () => {
  await renderAppWithNotes({openNotes: createTexts(2000)});

  expect(getVisibleNoteTexts()).toEqual(createTexts(14));
});

it('mounts only the current board and its neighbors', async () => {
  await renderAppWithBoards(['Second', 'Third', 'Fourth', 'Fifth']);

  await pressControl('tab', 'Third');

  expect(screen.UNSAFE_getAllByType(BoardSurface)).toHaveLength(3);
});

it('shows a banner until a failed write succeeds', async () => {
  const store = await renderAppWithNotes({openNotes: ['Rice']});
  jest
    .spyOn(store.services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));

  await pressControl('checkbox', 'Rice');
  expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);

  await advanceTime(WRITE_RETRY_DELAY_MS);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows another board when the current one is erased', async () => {
  const store = await renderAppWithBoards(['Work']);

  act(() => store.boards.eraseBoard(store.boards.currentBoard));

  expect(screen.getByRole('header', {name: 'Work'})).toBeVisible();
});

describe('a link', () => {
  it('opens the editor on its board from any screen', async () => {
    const store = await renderAppWithBoards(['Work']);
    await pressButton('Boards');
    await pressButton('Options for Work');

    await openUrl(
      store,
      `squeaky://new-note?boardId=${store.boards.liveBoards[1].id}`,
    );

    expect(screen.getByLabelText('Board: Work')).toBeOnTheScreen();
  });

  it('opens the editor on the last-used board if its board is gone', async () => {
    const store = await renderApp();

    await openUrl(store, 'squeaky://new-note?boardId=gone');

    expect(screen.getByLabelText('Board: My board')).toBeOnTheScreen();
  });

  it('leaves the screen unchanged if it is malformed', async () => {
    const store = await renderApp();
    await pressButton('Boards');

    await openUrl(store, 'squeaky://%E0%A4%A');

    expect(screen.getByText('Recently Erased')).toBeVisible();
  });
});
