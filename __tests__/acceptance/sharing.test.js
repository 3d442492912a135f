import {act, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../src/utils/time';
import {
  advanceTime,
  getVisibleNoteTexts,
  openUrl,
  pressButton,
  pressControl,
  renderApp,
  startAppStore,
} from '../../test/render_app';
import {
  getCheckedEventTexts,
  getNotificationBodies,
  joinWithCode,
  startOwner,
  startSharedBoard,
  startUser,
} from '../../test/sharing/devices';
import {addNotes, getBoardNames, getCrossedTexts} from '../../test/stores';

const NOTES = {openNotes: ['Rice', 'Basil']};

it("acceptance 8: the owner sees a member's note and is notified, and the member is not", async () => {
  const {server, owner} = await startOwner({}, startAppStore);
  await renderApp(owner);
  await pressButton('Share');
  await pressButton('Invite with a link');
  await pressButton('Back');
  const member = await startUser('Maya', {server});
  await act(() =>
    joinWithCode(member, owner.services.shareSheet.sharedTexts[0]),
  );

  addNotes(member.boards.currentBoard, {openNotes: ['Oat milk']});
  await advanceTime(5000);

  expect(getVisibleNoteTexts()).toEqual(['Oat milk']);
  expect(getNotificationBodies(owner)).toEqual(['Maya added “Oat milk”']);
  expect(getNotificationBodies(member)).toEqual([]);
});

describe('with an owner and a member', () => {
  let server, owner, ownerBoard, member, invite;

  beforeEach(async () => {
    ({server, owner, ownerBoard, member, invite} = await startSharedBoard(
      NOTES,
      startAppStore,
    ));
  });

  it('acceptance 9: two notes checked offline reach the owner in order', async () => {
    member.services.network.setOnline(false);
    await renderApp(member);
    await pressControl('checkbox', 'Basil');
    await pressControl('checkbox', 'Rice');
    expect(getCrossedTexts(ownerBoard)).toEqual([]);

    act(() => member.services.network.setOnline(true));
    await advanceTime();

    expect(getCrossedTexts(ownerBoard)).toEqual(['Rice', 'Basil']);
    expect(getCheckedEventTexts(server)).toEqual(['Basil', 'Rice']);
  });

  it('acceptance 12: an expired invite link is no longer valid', async () => {
    jest.setSystemTime(Date.now() + 7 * DAY_MS);
    const store = await renderApp(await startAppStore({server}));

    await openUrl(store, invite.url);

    expect(
      screen.getByText('This invitation is no longer valid'),
    ).toBeOnTheScreen();
  });

  it('takes the board from a member whom the owner removes', async () => {
    await renderApp(owner);
    await pressButton('Share');

    await pressButton('Remove Maya');
    await pressButton('Remove from board');

    expect(screen.getByText('1 person')).toBeOnTheScreen();
    expect(getBoardNames(member)).toEqual(['My board']);
  });

  it('returns a member who leaves to their own board', async () => {
    await renderApp(member);
    await pressButton('Share');

    await pressButton('Leave board');
    await pressButton('Leave');

    expect(
      screen.getByText('Board is clean – tap + to write'),
    ).toBeOnTheScreen();
    expect(owner.sharing.members.getKnownMembers(ownerBoard.id)).toHaveLength(
      1,
    );
  });

  it('leaves only the owner a copy when they stop sharing', async () => {
    await renderApp(owner);
    await pressButton('Share');

    await pressButton('Stop sharing');
    await pressButton('Make it private');
    await pressButton('Back');

    expect(getVisibleNoteTexts()).toEqual(['Rice', 'Basil']);
    expect(ownerBoard.isShared).toBe(false);
    expect(getBoardNames(member)).toEqual(['My board']);
  });
});
