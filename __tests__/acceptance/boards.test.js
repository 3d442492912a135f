import {screen} from '@testing-library/react-native';
import {
  addNote,
  getVisibleNoteTexts,
  pressButton,
  pressControl,
  renderApp,
  renderAppWithNotes,
  startAppStore,
  swipeToPage,
} from '../../test/render_app';
import {getBoardNames} from '../../test/stores';

it('acceptance 1: a fresh install shows one empty board, "My board"', async () => {
  const store = await renderApp();

  expect(getBoardNames(store)).toEqual(['My board']);
  expect(screen.getByRole('header', {name: 'My board'})).toBeVisible();
  expect(screen.getByText('Board is clean – tap + to write')).toBeVisible();
});

it('acceptance 2: a new note is open, a tap crosses it and another reopens it', async () => {
  await renderApp();

  await addNote('Buy milk');
  expect(screen.getByRole('checkbox', {name: 'Buy milk'})).not.toBeChecked();

  await pressControl('checkbox', 'Buy milk');
  expect(screen.getByRole('checkbox', {name: 'Buy milk'})).toBeChecked();

  await pressControl('checkbox', 'Buy milk');
  expect(screen.getByRole('checkbox', {name: 'Buy milk'})).not.toBeChecked();
});

it('acceptance 3: the eraser clears crossed notes and undo brings them back', async () => {
  await renderAppWithNotes({
    openNotes: ['Rice'],
    crossedNotes: ['Basil', 'Tea'],
  });

  await pressButton('Erase crossed-off notes');
  expect(getVisibleNoteTexts()).toEqual(['Rice']);

  await pressButton('Undo');
  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
});

it('acceptance 4: a restored note returns to its board, open', async () => {
  await renderAppWithNotes({crossedNotes: ['Basil']});
  await pressButton('Erase crossed-off notes');

  await pressButton('Boards');
  await pressButton(/Recently Erased/);
  await pressButton('Restore');
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByRole('checkbox', {name: 'Basil'})).not.toBeChecked();
});

it('acceptance 5: swiping left shows the second board and highlights its dot', async () => {
  const store = await startAppStore();
  store.boards.createBoard('Work');
  await renderApp(store);

  swipeToPage(1);

  expect(screen.getByRole('header', {name: 'Work'})).toBeVisible();
  expect(screen.getByRole('tab', {name: 'Work'})).toBeSelected();
});
