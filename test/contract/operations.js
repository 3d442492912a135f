import {createTombstone} from '../../src/records/edits';
import {createBoardOperation} from '../../src/sync/shared/server_records';
import {DAY_MS} from '../../src/utils/time';
import {BOARD, createNote, DATETIME, editFields, expectError} from './support';

const createNotes = length => Array.from({length}, () => createNote('Rice'));

export function describeOperations(fixture) {
  const note = createNote('Crème brûlée 👩‍🍳');
  let owner, member;

  beforeEach(() => {
    ({owner, member} = fixture);
  });

  it('returns a note as it was sent, with its writer', async () => {
    const crossedNote = editFields(note, {crossedAt: DATETIME});

    await member.sendNotes([crossedNote]);

    expect((await owner.getChanges()).notes).toEqual([
      {...crossedNote, createdBy: member.memberId},
    ]);
  });

  it('merges concurrent edits per field', async () => {
    await owner.sendNotes([editFields(note, {text: 'Flan'})]);
    await member.sendNotes([editFields(note, {colorId: 'red'})]);

    expect((await owner.getChanges()).notes).toMatchObject([
      {text: 'Flan', colorId: 'red'},
    ]);
  });

  it("merges a member's change of the board", async () => {
    const board = editFields(BOARD, {name: 'Market'});

    await fixture.api.sendOperations(member.token, fixture.id, [
      createBoardOperation(board),
    ]);

    expect(await owner.getChanges()).toMatchObject({revision: 1, board});
  });

  it('raises no revision for a repeated or empty batch', async () => {
    await member.sendNotes([note]);

    expect((await member.sendNotes([note])).revision).toBe(1);
    expect((await member.sendNotes([])).revision).toBe(1);
  });

  it.each([
    ['text over the limit', createNote('x'.repeat(201))],
    [
      'a version 11 years ahead',
      editFields(
        createNote('Rice'),
        {text: 'Flan'},
        Date.now() + 11 * 365 * DAY_MS,
      ),
    ],
  ])('rejects only the operation with %s', async (name, invalidNote) => {
    expect(await member.sendNotes([invalidNote, note])).toMatchObject({
      revision: 1,
      rejected: [{index: 0, code: 'invalid_operation'}],
    });
  });

  it('refuses more than 200 operations', async () => {
    await expectError(
      member.sendNotes(createNotes(201)),
      400,
      'too_many_operations',
    );
  });

  it('keeps a tombstone over a stale copy of its note', async () => {
    const tombstone = createTombstone(note);

    await member.sendNotes([note, tombstone, note]);

    expect(await owner.getChanges()).toMatchObject({
      notes: [],
      tombstones: [tombstone],
      events: [],
    });
  });

  it('pages changes in revision order', async () => {
    const batches = [200, 200, 150].map(createNotes);
    for (const notes of batches) {
      await member.sendNotes(notes);
    }

    const firstPage = await owner.getChanges();
    const pages = [firstPage, await owner.getChanges(firstPage.revision)];

    expect(pages.map(page => page.hasMore)).toEqual([true, false]);
    expect(pages.flatMap(page => page.notes)).toMatchObject(batches.flat());
  });

  it('gives events to everyone but the actor', async () => {
    await member.sendNotes([note, editFields(note, {crossedAt: DATETIME})]);

    expect((await member.getChanges()).events).toEqual([]);
    expect((await owner.getChanges()).events).toMatchObject([
      {type: 'note_added', actorName: 'Maya', noteText: note.text},
      {type: 'note_checked', actorId: member.memberId, noteId: note.id},
    ]);
  });

  it('withholds the events that a member turned off', async () => {
    await fixture.api.updateSettings(owner.token, {notifyAdded: false});

    await member.sendNotes([note]);

    expect((await owner.getChanges()).events).toEqual([]);
  });

  it('gives a member no events from before they joined', async () => {
    await member.removeMember(member);
    await owner.sendNotes([note]);

    await fixture.api.joinBoard(member.token, fixture.invite.code);

    expect((await member.getChanges()).events).toEqual([]);
  });
}
