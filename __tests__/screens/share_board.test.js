import {act, screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
  startAppStore,
  typeText,
} from '../../test/render_app';
import {startOwner, startSharedBoard} from '../../test/sharing/devices';
import {answerRequests, dropRequests} from '../../test/sharing/faults';
import {getBoardNames} from '../../test/stores';

async function openShareScreen(store) {
  const appStore = await renderApp(store);
  await pressButton('Share');
  return appStore;
}

const queryButton = name => screen.queryByRole('button', {name});

describe('a private board', () => {
  it('stays off the server while its Share screen is only viewed', async () => {
    const {services} = await openShareScreen();

    expect(screen.getByText(/Only you can see this board/)).toBeOnTheScreen();
    expect(services.server.requests).toEqual([]);
  });

  it('asks for a name and notification permission, then opens the share sheet', async () => {
    const {services} = await openShareScreen();
    expect(services.notifier.isGranted).toBe(false);

    await pressButton('Invite with a link');
    typeText('Your name', 'Robin');
    await pressButton('Continue');

    expect(screen.getByText('Robin (you)')).toBeOnTheScreen();
    expect(services.notifier.isGranted).toBe(true);
    expect(services.shareSheet.sharedTexts[0]).toContain(
      'https://squeaky.test/join/',
    );
  });

  it('stays private if the name prompt is dismissed', async () => {
    const {services} = await openShareScreen();

    await pressButton('Invite with a link');
    await pressButton('Close');

    expect(services.server.requests).toEqual([]);
  });

  it.each([
    ['Connect', false],
    ['Not now', true],
  ])(
    'offers Google Drive on Android, and is shared after "%s"',
    async (answer, canStillConnect) => {
      const {owner, ownerBoard} = await startOwner({}, services =>
        startAppStore({...services, cloudProvider: 'drive'}),
      );
      await openShareScreen(owner);

      await pressButton('Invite with a link');
      await pressButton(answer);

      expect(owner.cloud.canConnect).toBe(canStillConnect);
      expect(ownerBoard.isShared).toBe(true);
    },
  );

  it('says why the server refused to share it', async () => {
    const {owner} = await startOwner({}, startAppStore);
    answerRequests(owner, {status: 429, body: {code: 'throttled'}});
    await openShareScreen(owner);

    await pressButton('Invite with a link');

    expect(screen.getByRole('alert')).toHaveTextContent(/too many tries/);
  });
});

describe('a shared board', () => {
  let server, owner, ownerBoard, member;

  beforeEach(async () => {
    ({server, owner, ownerBoard, member} = await startSharedBoard(
      {openNotes: ['Rice']},
      startAppStore,
    ));
  });

  it("shows a member the list without the owner's controls", async () => {
    await openShareScreen(member);

    expect(screen.getByText('Robin')).toBeOnTheScreen();
    expect(screen.getByText('Maya (you)')).toBeOnTheScreen();
    expect(queryButton(/Remove|Invite|Stop sharing/)).toBeNull();
  });

  it('shows the known members, with the controls disabled, while offline', async () => {
    owner.services.network.setOnline(false);

    await openShareScreen(owner);

    expect(screen.getByText('Sharing needs a connection')).toBeOnTheScreen();
    expect(screen.getByText('Maya')).toBeOnTheScreen();
    expect(queryButton('Invite with a link')).toBeDisabled();
    expect(queryButton('Stop sharing')).toBeDisabled();
  });

  it('says that it needs a connection when the server does not answer', async () => {
    dropRequests(member);

    await openShareScreen(member);
    await advanceTime(2000);

    expect(screen.getByText('Sharing needs a connection')).toBeOnTheScreen();
  });

  it('says so when the server no longer knows this device', async () => {
    server.membersByToken.clear();

    await openShareScreen(member);

    expect(screen.getByRole('alert')).toHaveTextContent(/lost its link/);
  });

  it("closes a member's Share screen, and says why, when sharing stops", async () => {
    await openShareScreen(member);

    await act(() => owner.sharing.members.endMembership(ownerBoard.id));
    await advanceTime();

    expect(queryButton('New note')).toBeOnTheScreen();
    expect(member.services.toast.showMessage.mock.calls).toEqual([
      ['“Groceries” is no longer shared with you'],
    ]);
  });

  describe('deleted in Boards', () => {
    beforeEach(() => {
      owner.boards.createBoard('Work');
    });

    async function deleteBoard(store, confirmLabel) {
      await renderApp(store);
      for (const name of [
        'Boards',
        'Options for Groceries',
        'Delete',
        confirmLabel,
      ]) {
        await pressButton(name);
      }
    }

    it("goes to the owner's Recently Erased, and members lose it", async () => {
      await deleteBoard(owner, 'Stop sharing and delete');

      expect(owner.erased.records).toMatchObject([
        {name: 'Groceries', membership: null},
      ]);
      expect(getBoardNames(member)).toEqual(['My board']);
    });

    it('is left by a member, and stays for the owner', async () => {
      await deleteBoard(member, 'Leave');

      expect(getBoardNames(member)).toEqual(['My board']);
      expect(ownerBoard.isShared).toBe(true);
    });

    it('stays, with a message, while offline', async () => {
      owner.services.network.setOnline(false);

      await deleteBoard(owner, 'Stop sharing and delete');

      expect(getBoardNames(owner)).toContain('Groceries');
      expect(owner.services.toast.showMessage).toHaveBeenCalledWith(
        'Sharing needs a connection',
      );
    });
  });
});
