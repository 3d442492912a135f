import {act, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../src/utils/time';
import {
  addNote,
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  startAppStore,
  typeText,
} from '../../test/render_app';
import {runSync, startSharedBoard} from '../../test/sharing/devices';
import {addNotes, restartStore} from '../../test/stores';

let server, owner, memberBoard;

beforeEach(async () => {
  ({server, owner, memberBoard} = await startSharedBoard(
    {openNotes: ['Rice']},
    startAppStore,
  ));
  addNotes(memberBoard, {openNotes: ['Basil']});
  await runSync();
});

it("shows the writer's initial on other members' notes only", async () => {
  await renderApp(owner);

  expect(screen.getByLabelText(/Written by/)).toHaveTextContent('M');
});

it('marks a note that the server rejected', async () => {
  await renderApp(owner);
  owner.services.clock.offsetMs = 11 * 365 * DAY_MS;

  await addNote('Lemons');

  expect(screen.getByText('Not shared')).toBeOnTheScreen();
});

it('opens the board of a tapped notification', async () => {
  const {boards, services} = owner;
  boards.selectBoard(boards.createBoard('Work').id);
  await renderApp(owner);
  await pressButton('Settings');

  const [notification] = services.notifier.notifications;
  act(() => services.notifier.pressNotification(notification));
  await advanceTime();

  expect(screen.getByRole('tab', {name: 'Groceries'})).toBeSelected();
});

describe('Settings', () => {
  let serverMember;

  beforeEach(async () => {
    [serverMember] = server.membersByToken.values();
    await renderApp(owner);
    await pressButton('Settings');
  });

  it('changes the display name', async () => {
    await pressButton(/Display name/);
    typeText('Your name', ' Robin K. ');
    await pressButton('Save');

    expect(serverMember.displayName).toBe('Robin K.');
  });

  it('refuses a display name over 30 characters', async () => {
    await pressButton(/Display name/);
    typeText('Your name', 'R'.repeat(31));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 30 characters/);
  });

  it.each([
    ['Note added', {notifyAdded: false, notifyChecked: true}],
    ['Note checked', {notifyAdded: true, notifyChecked: false}],
  ])('turns off "%s"', async (label, expectedToggles) => {
    await pressControl('switch', label);
    await advanceTime();

    expect(serverMember).toMatchObject(expectedToggles);
  });
});

describe('the banner for denied notifications', () => {
  const queryBanner = () => screen.queryByText('Notifications are off');

  beforeEach(async () => {
    owner.services.notifier.isGranted = false;
    owner = await renderApp(await restartStore(owner));
  });

  it("links to the system's settings", async () => {
    await pressButton('Turn on');

    expect(owner.services.notifier.hasOpenedSettings).toBe(true);
  });

  it('goes when the user returns with permission granted', async () => {
    const {appState, notifier} = owner.services;
    act(() => appState.setForeground(false));
    notifier.isGranted = true;

    act(() => appState.setForeground(true));
    await advanceTime();

    expect(queryBanner()).toBeNull();
  });

  it('stays in Settings after it is dismissed from the board', async () => {
    await pressButton('Dismiss');
    expect(queryBanner()).toBeNull();

    await pressButton('Settings');

    expect(queryBanner()).toBeOnTheScreen();
  });
});
