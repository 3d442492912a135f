import {parseLink} from '../../src/utils/links';

it.each([
  ['squeaky://new-note', {type: 'newNote'}],
  ['squeaky://new-note?boardId=a-1', {type: 'newNote', boardId: 'a-1'}],
  ['squeaky://new-note?boardId=%E0%A4%A', {type: 'newNote'}],
  ['squeaky://board', {type: 'board'}],
  ['squeaky://board/a-1', {type: 'board', boardId: 'a-1'}],
  ['squeaky://join/ABCD2345EFGH', {type: 'join', code: 'ABCD2345EFGH'}],
  [
    'https://example.com/join/ABCD2345EFGH/?utm=1',
    {type: 'join', code: 'ABCD2345EFGH'},
  ],
])('parses %s', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

it.each(['', 'squeaky://', 'squeaky://boardroom', 'https://example.com/', '%'])(
  'finds no destination in %j',
  url => {
    expect(parseLink(url)).toBeNull();
  },
);
