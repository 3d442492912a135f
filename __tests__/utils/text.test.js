import {
  countCodePoints,
  getNameError,
  normalizeText,
} from '../../src/utils/text';
import vectors from '../../test/vectors/text.json';

it.each(vectors)('normalizes $name', ({input, expected}) => {
  expect(normalizeText(input)).toBe(expected);
});

it.each(vectors)('counts the code points of $name', ({expected, length}) => {
  expect(countCodePoints(expected)).toBe(length);
});

it('replaces a lone surrogate and keeps the character before it', () => {
  expect(normalizeText('a\uDC00')).toBe('a\uFFFD');
});

it('accepts a name of exactly the maximum length', () => {
  expect(getNameError('🍋'.repeat(40), 40)).toBeNull();
});

it('names the limit and the length of an over-long name', () => {
  expect(getNameError('a'.repeat(41), 40)).toBe(
    'A name can have up to 40 characters. This one has 41.',
  );
});

it('refuses a blank name', () => {
  expect(getNameError('  ', 40)).toBe('Type a name first.');
});
