import {expireInvite} from '../sharing/real_server';
import {
  addNote,
  answerPrompt,
  expect,
  getNote,
  openPreview,
  pressButtons,
  shareBoard,
  test as baseTest,
} from './support';

async function pasteInviteLink(page, inviteUrl) {
  await openPreview(page, {device: 'member'});
  await pressButtons(page, 'Boards', 'Join with a code');
  await answerPrompt(page, 'Invite code or link', inviteUrl);
}

const test = baseTest.extend({
  /** The texts of the notes in the owner's socket messages, in order. */
  ownerReceivedTexts: [
    async ({page}, runTest) => {
      const texts = [];
      page.on('websocket', socket =>
        socket.on('framereceived', ({payload}) => {
          const {notes = []} = JSON.parse(payload);
          texts.push(...notes.map(note => note.text));
        }),
      );
      await runTest(texts);
    },
    {auto: true},
  ],

  /** Robin's device, showing "Today". */
  owner: async ({page}, runTest) => {
    await openPreview(page, {device: 'owner', seed: 'demo'});
    await runTest(page);
  },

  inviteUrl: async ({owner}, runTest) => {
    const inviteUrl = await shareBoard(owner, 'Robin');
    await pressButtons(owner, 'Back');
    await runTest(inviteUrl);
  },

  /** A second device, in its own context so that it can go offline alone. */
  guest: async ({browser}, runTest) => {
    const page = await browser.newPage();
    await runTest(page);
    expect(await page.pageErrors()).toEqual([]);
    await page.close();
  },

  /** The second device, after it has joined as Maya. */
  member: async ({guest, inviteUrl}, runTest) => {
    await pasteInviteLink(guest, inviteUrl);
    await pressButtons(guest, 'Join');
    await answerPrompt(guest, 'Your name', 'Maya');
    await expect(getNote(guest, 'Buy milk')).toBeVisible();
    await runTest(guest);
  },
});

test("acceptance 8: the owner sees a member's note and is notified, and the member is not", async ({
  owner,
  member,
}) => {
  await addNote(member, 'Olives');

  await expect(getNote(owner, 'Olives')).toBeVisible({timeout: 5000});
  await expect(owner.getByTestId('notification')).toContainText(
    'Maya added “Olives”',
  );
  expect(await member.getByTestId('notification').count()).toBe(0);
});

test('acceptance 9: two notes checked offline reach the owner in order', async ({
  owner,
  ownerReceivedTexts,
  member,
}) => {
  await member.context().setOffline(true);
  await getNote(member, 'Pay the water bill').click();
  await getNote(member, 'Buy milk').click();
  await expect(getNote(owner, 'Pay the water bill')).not.toBeChecked();

  await member.context().setOffline(false);

  await expect(getNote(owner, 'Pay the water bill')).toBeChecked();
  await expect(getNote(owner, 'Buy milk')).toBeChecked();
  expect(ownerReceivedTexts.slice(-2)).toEqual([
    'Pay the water bill',
    'Buy milk',
  ]);
});

test('acceptance 12: an expired invite link is no longer valid', async ({
  guest,
  inviteUrl,
}) => {
  const {databaseSuffix} = test.info().config.metadata;
  expireInvite(databaseSuffix, inviteUrl.split('/').at(-1));

  await openPreview(guest, {device: 'member', link: inviteUrl});

  await expect(
    guest.getByText('This invitation is no longer valid'),
  ).toBeVisible();
});

test('a tapped notification opens its board', async ({owner, member}) => {
  await owner.getByRole('tab', {name: 'Work'}).click();
  await getNote(member, 'Buy milk').click();

  await owner.getByTestId('notification').click();

  await expect(getNote(owner, 'Buy milk')).toBeInViewport();
});

test('a removed member loses the board', async ({owner, member}) => {
  await pressButtons(owner, 'Share', 'Remove Maya', 'Remove from board');

  await expect(
    member.getByText('“Today” is no longer shared with you'),
  ).toBeVisible();
  await expect(getNote(member, 'Buy milk')).toBeHidden();
});

test("a member who leaves drops off the owner's list", async ({
  owner,
  member,
}) => {
  await pressButtons(owner, 'Share');
  await expect(owner.getByText('2 people')).toBeVisible();

  await pressButtons(member, 'Share', 'Leave board', 'Leave');

  await expect(member.getByText('Board is clean')).toBeVisible();
  await expect(owner.getByText('1 person')).toBeVisible();
});

test('only the owner keeps the board after sharing stops', async ({
  owner,
  member,
}) => {
  await pressButtons(owner, 'Share', 'Stop sharing', 'Make it private');

  await expect(getNote(member, 'Buy milk')).toBeHidden();
  await expect(owner.getByText('Only you can see this board')).toBeVisible();
  await pressButtons(owner, 'Back');
  await expect(getNote(owner, 'Buy milk')).toBeVisible();
});
