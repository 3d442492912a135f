import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {App} from '../src/screens/App';
import {addNotes, startStore} from './stores';
import {addTeardown} from './teardown';

/** Longer than any sheet, screen or eraser transition. */
const TRANSITION_MS = 500;

function FakePager({ref, ...props}) {
  useImperativeHandle(ref, () => ({setPageWithoutAnimation() {}}));
  return <View testID="pager" {...props} />;
}

/** Returns a started store with the services that only screens need. */
export function startAppStore(serviceOverrides) {
  return startStore({
    haptics: {playTap: jest.fn()},
    Pager: FakePager,
    toast: {showMessage: jest.fn()},
    ...serviceOverrides,
  });
}

/** Renders the whole app on store, or on a fresh install, and returns the store. */
export async function renderApp(store) {
  const appStore = store ?? (await startAppStore());
  const view = render(<App store={appStore} />);
  addTeardown(view.unmount);
  await advanceTime();
  return appStore;
}

export async function renderAppWithNotes(noteTexts) {
  const store = await startAppStore();
  addNotes(store.boards.currentBoard, noteTexts);
  return renderApp(store);
}

export function advanceTime(durationMs = TRANSITION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function addNote(text) {
  await pressButton('New note');
  typeText('Note text', text);
  await pressButton('Save');
}

/** Runs the accessibility action "edit", "moveUp" or "moveDown" of a note. */
export async function runNoteAction(text, actionName) {
  fireEvent(screen.getByRole('checkbox', {name: text}), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await advanceTime();
}

export async function openUrl(store, url) {
  await act(async () => store.services.links.openUrl(url));
  await advanceTime();
}

export function swipeToPage(position) {
  fireEvent(screen.getByTestId('pager'), 'pageSelected', {
    nativeEvent: {position},
  });
}

export function getVisibleNoteTexts() {
  return screen
    .queryAllByRole('checkbox')
    .map(note => note.props.accessibilityLabel);
}
