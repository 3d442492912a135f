import {fireEvent, render, screen, within} from '@testing-library/react-native';
import {HomeScreen} from '../../dev/preview/home_screen/HomeScreen';
import {editRecord} from '../../src/records/edits';
import {
  advanceTime,
  openUrl,
  pressButton,
  pressControl,
  renderApp,
  startAppStore,
} from '../../test/render_app';
import {addNotes, createTexts, stopStore} from '../../test/stores';

let store, services, board;

beforeEach(async () => {
  store = await startAppStore();
  services = store.services;
  board = store.boards.currentBoard;
  addNotes(board, {openNotes: createTexts(10)});
});

async function showHomeScreen() {
  services.appState.setForeground(false);
  await advanceTime(0);
  const onOpenLink = jest.fn();
  render(
    <HomeScreen widgetFiles={services.widgetFiles} onOpenLink={onOpenLink} />,
  );
  await advanceTime(0);
  return onOpenLink;
}

async function showApp() {
  screen.unmount();
  services.appState.setForeground(true);
  await renderApp(store);
}

function getWidget(size = 'medium') {
  return within(screen.getByTestId(`widget-${size}`));
}

async function pressInWidget(role, name) {
  fireEvent.press(getWidget().getByRole(role, {name}));
  await advanceTime(0);
}

function getRowNames(container, filter) {
  return container
    .queryAllByRole('checkbox', filter)
    .map(row => row.props.accessibilityLabel);
}

it('acceptance 10: › shows notes 9 and 10, and a tap crosses the note in the app', async () => {
  await showHomeScreen();

  await pressInWidget('button', 'Next page');
  expect(getRowNames(getWidget())).toEqual(['Note 9', 'Note 10']);

  await pressInWidget('checkbox', 'Note 9');
  await showApp();
  expect(getRowNames(screen, {checked: true})).toEqual(['Note 9']);
});

it('acceptance 10: the widget pages and crosses a note while the app is closed', async () => {
  await showHomeScreen();
  await stopStore(store);

  await pressInWidget('button', 'Next page');
  await pressInWidget('checkbox', 'Note 10');
  expect(getRowNames(getWidget(), {checked: true})).toEqual(['Note 10']);

  screen.unmount();
  await renderApp(await startAppStore(services));
  expect(getRowNames(screen, {checked: true})).toEqual(['Note 10']);
});

it('moves no row and loses no tap when three notes are crossed quickly', async () => {
  const texts = ['Note 1', 'Note 2', 'Note 5'];
  await showHomeScreen();

  texts.forEach(name =>
    fireEvent.press(getWidget().getByRole('checkbox', {name})),
  );
  await advanceTime();
  expect(getRowNames(getWidget())).toEqual(createTexts(8));

  await showApp();
  expect(getRowNames(screen, {checked: true})).toEqual(texts);
});

it('reopens a note that was crossed by accident on a second tap', async () => {
  await showHomeScreen();

  await pressInWidget('checkbox', 'Note 3');
  await pressInWidget('checkbox', 'Note 3');

  await showApp();
  expect(screen.getByRole('checkbox', {name: 'Note 3'})).not.toBeChecked();
});

it('opens the editor on the board of the widget whose "+" was tapped', async () => {
  store.boards.createBoard('Work');
  const onOpenLink = await showHomeScreen();
  expect(getWidget('small').getByText('My board')).toBeVisible();

  await pressInWidget('button', 'New note');
  await showApp();
  await openUrl(store, ...onOpenLink.mock.lastCall);

  expect(screen.getByLabelText('Board: Work')).toBeOnTheScreen();
});

it('keeps its page and taps after a restart without the app', async () => {
  await showHomeScreen();
  await stopStore(store);
  await pressInWidget('button', 'Next page');
  await pressInWidget('checkbox', 'Note 9');

  screen.unmount();
  await showHomeScreen();

  expect(getRowNames(getWidget(), {checked: true})).toEqual(['Note 9']);
});

it('shows an edit from another device that arrives in the background', async () => {
  await showHomeScreen();
  const writer = {now: Date.now(), installationId: 'ffffffff'};
  const note = editRecord(board.notes[0], {text: 'Oat milk'}, writer);

  store.records.mergeChanges({notes: [note]}, 'cloud');
  await advanceTime(0);

  expect(getRowNames(getWidget())[0]).toBe('Oat milk');
});

it('starts on page 1 when another board is chosen', async () => {
  await showHomeScreen();
  await pressInWidget('button', 'Next page');

  await pressButton('Edit medium widget');
  await pressControl('radio', 'All boards');

  expect(getRowNames(getWidget())[0]).toBe('Note 1, My board');
});

it("shows no other board's notes once its board is erased", async () => {
  const workBoard = store.boards.createBoard('Work');
  await showHomeScreen();

  store.boards.eraseBoard(workBoard);
  await advanceTime();

  expect(getWidget().getByText('Board not found')).toBeVisible();
  expect(getRowNames(getWidget())).toEqual([]);
});

it.each([
  ['missing', null],
  ['truncated', '{"formatVersion": 1, "boards": [{"id'],
  ['newer', '{"formatVersion": 2, "pages": []}'],
])('asks to open the app when the snapshot is %s', async (_, contents) => {
  await stopStore(store);
  await services.widgetFiles.writeSnapshot(contents);

  await showHomeScreen();

  expect(getWidget().getByText('Open Squeaky to get started')).toBeVisible();
});

it('draws its notes beside a corrupt action file', async () => {
  await store.widgets.flushSnapshot();
  await stopStore(store);
  await services.widgetFiles.writeActionFile('corrupt.json', '{"id": "a');

  await showHomeScreen();

  expect(getRowNames(getWidget())).toEqual(createTexts(8));
});

it.each([
  'squeaky://new-note',
  'squeaky://new-note?boardId=erased-board',
  'squeaky://new-note?boardId=%E0%A4%A',
])('opens the editor on the last-used board for %s', async url => {
  store.boards.selectBoard(store.boards.createBoard('Work').id);
  await renderApp(store);

  await openUrl(store, url);

  expect(screen.getByLabelText('Board: Work')).toBeOnTheScreen();
});

it.each(['squeaky://board/erased-board', 'squeaky://board/%', 'squeaky:'])(
  'stays on the current board for %s',
  async url => {
    await renderApp(store);

    await openUrl(store, url);

    expect(screen.getByRole('header', {name: 'My board'})).toBeVisible();
  },
);
