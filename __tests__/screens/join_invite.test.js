import {act, screen} from '@testing-library/react-native';
import {formatInviteCode} from '../../src/stores/sharing/invite_code';
import {
  advanceTime,
  getVisibleNoteTexts,
  openUrl,
  pressButton,
  renderApp,
  startAppStore,
  typeText,
} from '../../test/render_app';
import {joinWithCode, startOwner} from '../../test/sharing/devices';
import {
  answerRequests,
  clearFaults,
  holdResponses,
} from '../../test/sharing/faults';
import {getBoardNames} from '../../test/stores';

let server, invite, store;

beforeEach(async () => {
  let owner, ownerBoard;
  ({server, owner, ownerBoard} = await startOwner({openNotes: ['Rice']}));
  invite = await owner.sharing.invites.createInvite(ownerBoard.id);
  store = await renderApp(await startAppStore({server}));
});

async function joinAsMaya() {
  await pressButton('Join');
  typeText('Your name', 'Maya');
  await pressButton('Continue');
}

it("shows the board's name and the inviter's", async () => {
  await openUrl(store, invite.url);

  expect(screen.getByText('Robin invites you to')).toBeOnTheScreen();
  expect(screen.getByText('Groceries')).toBeOnTheScreen();
});

it('opens the board and asks for notification permission after Join', async () => {
  await openUrl(store, invite.url);

  await joinAsMaya();

  expect(getVisibleNoteTexts()).toEqual(['Rice']);
  expect(store.services.notifier.isGranted).toBe(true);
});

it('adds no board and registers nobody after Decline', async () => {
  await openUrl(store, invite.url);

  await pressButton('Decline');

  expect(getBoardNames(store)).toEqual(['My board']);
  expect(server.membersByToken.size).toBe(1);
});

it('opens the invitation of a code typed in Boards', async () => {
  await pressButton('Boards');
  await pressButton('Join with a code');

  typeText('Invite code or link', formatInviteCode(invite.code).toLowerCase());
  await pressButton('Continue');
  await advanceTime();

  expect(screen.getByText('Robin invites you to')).toBeOnTheScreen();
});

it('says that it is loading until the server answers', async () => {
  holdResponses(store);

  await openUrl(store, invite.url);

  expect(screen.getByText('Opening your invitation…')).toBeOnTheScreen();
});

it('waits for a connection, then shows the invitation', async () => {
  act(() => store.services.network.setOnline(false));
  await openUrl(store, invite.url);
  expect(screen.getByText('Sharing needs a connection')).toBeOnTheScreen();

  act(() => store.services.network.setOnline(true));
  await advanceTime();

  expect(screen.getByText('Robin invites you to')).toBeOnTheScreen();
});

it('offers another try after a server error', async () => {
  answerRequests(store, {status: 503});
  await openUrl(store, invite.url);
  await advanceTime(2000);
  clearFaults(store);

  await pressButton('Try again');

  expect(screen.getByText('Robin invites you to')).toBeOnTheScreen();
});

it('names the limit when the board is full', async () => {
  await openUrl(store, invite.url);
  const [serverBoard] = server.boardsById.values();
  for (let index = 1; index < 50; index += 1) {
    serverBoard.addMember({id: `member-${index}`, displayName: 'Guest'});
  }

  await joinAsMaya();

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 50 people/);
});

it('says that an invitation revoked while it was shown is no longer valid', async () => {
  await openUrl(store, invite.url);
  server.invitesByCode.clear();

  await joinAsMaya();

  expect(
    screen.getByText('This invitation is no longer valid'),
  ).toBeOnTheScreen();
});

it('offers to open a board that the user is already on', async () => {
  await act(() => joinWithCode(store, invite.code));
  act(() => store.boards.selectBoard(store.boards.liveBoards[0].id));
  await openUrl(store, invite.url);

  await pressButton('Open board');

  expect(store.boards.currentBoard.name).toBe('Groceries');
});
