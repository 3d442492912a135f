import {screen} from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  startAppStore,
  typeText,
} from '../../test/render_app';
import {addNotes, getBoardNames} from '../../test/stores';

async function openBoards() {
  const store = await startAppStore();
  addNotes(store.boards.createBoard('Work'), {
    openNotes: ['Invoice', 'Slides'],
    crossedNotes: ['Email'],
  });
  await renderApp(store);
  await pressButton('Boards');
  return store;
}

async function deleteWorkBoard() {
  await pressButton('Options for Work');
  await pressButton('Delete');
}

it('shows the open-note count of a board', async () => {
  await openBoards();

  expect(screen.getByRole('button', {name: 'Work'})).toHaveTextContent(
    /2 to do/,
  );
});

it('opens a tapped board', async () => {
  await openBoards();

  await pressButton('Work');

  expect(screen.getByRole('checkbox', {name: 'Invoice'})).toBeVisible();
});

it('creates a board', async () => {
  const store = await openBoards();

  await pressButton('New board');
  typeText('Board name', 'Garden');
  await pressButton('Save');

  expect(getBoardNames(store)).toEqual(['My board', 'Work', 'Garden']);
});

it('keeps an over-long name beside its error', async () => {
  await openBoards();

  await pressButton('New board');
  typeText('Board name', 'a'.repeat(41));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 40 characters/);
  expect(screen.getByLabelText('Board name')).toHaveDisplayValue(
    'a'.repeat(41),
  );
});

it('keeps the name typed into a dismissed prompt', async () => {
  await openBoards();
  await pressButton('New board');
  typeText('Board name', 'Gard');

  await pressButton('Close');
  await pressButton('New board');

  expect(screen.getByLabelText('Board name')).toHaveDisplayValue('Gard');
});

it('renames a board', async () => {
  const store = await openBoards();

  await pressButton('Options for Work');
  await pressButton('Rename');
  typeText('Board name', 'Office');
  await pressButton('Save');

  expect(getBoardNames(store)).toEqual(['My board', 'Office']);
});

it('disables Delete for the last board', async () => {
  await openBoards();
  await deleteWorkBoard();

  await pressButton('Options for My board');

  expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
});

it('lists a deleted board in Recently Erased with its date', async () => {
  await openBoards();

  await deleteWorkBoard();
  await pressButton('Recently Erased');

  expect(screen.getByText(/^Erased today with 3 notes$/)).toBeOnTheScreen();
});

it('shows "Nothing erased" after the last item is deleted for good', async () => {
  await openBoards();
  await deleteWorkBoard();
  await pressButton('Recently Erased');

  await pressButton('Delete now');
  await pressButton('Delete for good');

  expect(screen.getByText('Nothing erased')).toBeVisible();
});
