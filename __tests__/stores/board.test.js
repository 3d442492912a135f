import {FakeClock} from '../../test/FakeClock';
import {
  addNotes,
  getCrossedTexts,
  getNoteTexts,
  startStoreWithNotes,
} from '../../test/stores';

const THREE_NOTES = {openNotes: ['Rice', 'Basil', 'Tea']};

it('crosses a note without moving it', async () => {
  const {board, notes} = await startStoreWithNotes(THREE_NOTES);

  board.toggleNote(notes[0].id);

  expect(getCrossedTexts(board)).toEqual(['Rice']);
  expect(getNoteTexts(board)).toEqual(['Rice', 'Basil', 'Tea']);
});

it('reopens a crossed note', async () => {
  const {board, notes} = await startStoreWithNotes({crossedNotes: ['Rice']});

  board.toggleNote(notes[0].id);

  expect(board.notes[0].crossedAt).toBeNull();
});

it('accepts an edit after the clock was set back', async () => {
  const clock = new FakeClock();
  const {board, notes} = await startStoreWithNotes(THREE_NOTES, {clock});

  clock.offsetMs = -3600000;
  board.toggleNote(notes[0].id);

  expect(getCrossedTexts(board)).toEqual(['Rice']);
});

it.each([
  [0, 1, ['Basil', 'Rice', 'Tea']],
  [0, 2, ['Basil', 'Tea', 'Rice']],
  [2, 0, ['Tea', 'Rice', 'Basil']],
  [0, -1, ['Rice', 'Basil', 'Tea']],
  [2, 3, ['Rice', 'Basil', 'Tea']],
])(
  'moves the note at index %i to index %i',
  async (fromIndex, toIndex, expected) => {
    const {board} = await startStoreWithNotes(THREE_NOTES);

    board.moveNote(fromIndex, toIndex);

    expect(getNoteTexts(board)).toEqual(expected);
  },
);

it('keeps the order when a note is added after a reorder', async () => {
  const {board} = await startStoreWithNotes(THREE_NOTES);

  board.moveNote(0, 2);
  addNotes(board, {openNotes: ['Salt']});

  expect(getNoteTexts(board)).toEqual(['Basil', 'Tea', 'Rice', 'Salt']);
});

it('keeps reordering after the gap between two positions is used up', async () => {
  const {board} = await startStoreWithNotes(THREE_NOTES);

  for (let moveCount = 0; moveCount < 41; moveCount += 1) {
    board.moveNote(2, 1);
  }

  expect(getNoteTexts(board)).toEqual(['Rice', 'Tea', 'Basil']);
});

it.each([
  ['toggle', board => board.toggleNote(board.notes[0].id)],
  ['reorder', board => board.moveNote(0, 1)],
])('writes one record for a %s', async (_, editBoard) => {
  const {store, board, notes} = await startStoreWithNotes(THREE_NOTES);
  const setMany = jest.spyOn(store.services.storage, 'setMany');

  editBoard(board);
  await store.database.flushWrites();

  expect(setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([
    [`note:${board.id}:${notes[0].id}`],
  ]);
});
