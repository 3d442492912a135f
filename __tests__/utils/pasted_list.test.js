import {isLineBreakTyped, parseNoteLines} from '../../src/utils/pasted_list';

function parseTexts(input) {
  return parseNoteLines(input).map(line => line.text);
}

it.each(['\n', '\r\n', '\r', '\u2028'])('splits lines at %j', lineEnding => {
  expect(parseTexts(`Rice${lineEnding}Basil`)).toEqual(['Rice', 'Basil']);
});

it.each(['- ', '* ', '•\t', '1. ', '12) ', '[ ] ', '- [ ] ', '  ◦ ', '☐ '])(
  'removes the list marker %j',
  marker => {
    expect(parseTexts(`${marker}Rice\n${marker}Basil`)).toEqual([
      'Rice',
      'Basil',
    ]);
  },
);

it.each(['1.5 kg flour', '-5 degrees', '*important*', '2027. A good year'])(
  'keeps %j, which only resembles a list item',
  text => {
    expect(parseTexts(`${text}\nBasil`)).toEqual([text, 'Basil']);
  },
);

it('skips blank lines and lines that hold only a marker', () => {
  expect(parseTexts('Rice\n\n  \n- \n- [ ]\nBasil\n')).toEqual([
    'Rice',
    'Basil',
  ]);
});

it('marks checked items as crossed', () => {
  const lines = parseNoteLines('- [x] Rice\n[X] Basil\n[ ] Tea');

  expect(lines.map(line => line.isCrossed)).toEqual([true, true, false]);
});

it('leaves a single line as typed', () => {
  expect(parseTexts('1. FC Köln tickets')).toEqual(['1. FC Köln tickets']);
});

it('recognizes a line break typed in the middle of the text', () => {
  expect(isLineBreakTyped('Rice', 'Ri\nce')).toBe(true);
});

it('does not take a pasted line for a typed line break', () => {
  expect(isLineBreakTyped('', 'Rice\n')).toBe(false);
});
