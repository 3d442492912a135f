import {isValidBoard, isValidNote} from '../../src/records/validation';
import storedValues from '../../test/vectors/storage_format_1.json';

const findValue = prefix =>
  Object.entries(storedValues).find(([key]) => key.startsWith(prefix))[1];
const board = findValue('board:');
const note = findValue('note:');

it.each([
  {text: ''},
  {position: 1.5},
  {boardId: undefined},
  {crossedAt: '2027-13-08T06:00:00.000Z'},
  {erasedAt: '2027/01/08'},
  {purgedVersion: note.versions.text},
  {versions: null},
  {versions: {...note.versions, text: 1799388000000}},
  {versions: {...note.versions, text: 'not-a-timestamp-at-all'}},
])('rejects a note with %j', fields => {
  expect(isValidNote({...note, ...fields})).toBe(false);
});

it('rejects a board with an unknown role', () => {
  const membership = {sharedBoardId: 'a', memberId: 'b', role: 'guest'};

  expect(isValidBoard({...board, membership})).toBe(false);
});

it('accepts a board with a look from a newer release', () => {
  expect(isValidBoard({...board, themeId: 'marble'})).toBe(true);
});
