import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  getVisibleNoteTexts,
  pressButton,
  pressControl,
  renderApp,
  startAppStore,
} from '../../../test/render_app';
import {addNotes, createTexts, getCrossedTexts} from '../../../test/stores';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

async function openWidgetHelp() {
  const store = await startAppStore();
  addNotes(store.boards.currentBoard, {openNotes: createTexts(10)});
  addNotes(store.boards.createBoard('Work'), {openNotes: ['Send invoice']});
  await renderApp(store);
  await pressButton('Settings');
  await pressButton(/^Widgets/);
  return store;
}

it('previews the chosen board', async () => {
  await openWidgetHelp();

  await pressControl('radio', 'Work');

  expect(getVisibleNoteTexts()).toEqual(['Send invoice']);
});

it('keeps the first note of the page when the size changes', async () => {
  await openWidgetHelp();
  await pressButton('Next page');

  await pressControl('tab', 'Small');

  expect(screen.getByTestId('widget-small')).toBeVisible();
  expect(getVisibleNoteTexts()).toEqual(['Note 9', 'Note 10']);
});

it('crosses a tapped note in the preview and on its board', async () => {
  const store = await openWidgetHelp();

  await pressControl('checkbox', 'Note 2');

  expect(screen.getByRole('checkbox', {name: 'Note 2'})).toBeChecked();
  expect(getCrossedTexts(store.boards.currentBoard)).toEqual(['Note 2']);
});

it('opens the editor on the previewed board from "+"', async () => {
  const {editor} = await openWidgetHelp();
  await pressControl('radio', 'Work');

  await pressButton('New note');

  expect([editor.isOpen, editor.board.name]).toEqual([true, 'Work']);
});

it.each([
  ['ios', 'Control Center', 'Quick Settings'],
  ['android', 'Quick Settings', 'Control Center'],
])('on %s explains %s, not %s', async (platformName, shown, omitted) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  await openWidgetHelp();

  expect(screen.getByText(shown)).toBeVisible();
  expect(screen.queryByText(omitted)).toBeNull();
});
