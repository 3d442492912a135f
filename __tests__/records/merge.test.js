import {mergeEntries} from '../../src/records/merge';
import vectors from '../../test/vectors/merge.json';

describe.each(vectors)('$name', ({left, right, expected}) => {
  it('merges the right entry into the left', () => {
    expect(mergeEntries(left, right)).toEqual(expected);
  });

  it('merges the left entry into the right', () => {
    expect(mergeEntries(right, left)).toEqual(expected);
  });

  it('returns the same object when an entry is merged again', () => {
    expect(mergeEntries(expected, right)).toBe(expected);
  });
});
