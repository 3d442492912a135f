import fc from 'fast-check';
import {STROKE_STYLES, drawStroke} from '../../../src/theme/artwork/strokes';
import {CATALOG} from '../../../src/theme/catalog';

it('has exactly the stroke styles that the marker sets use', () => {
  const usedStyles = CATALOG.markerSet.map(({strokeStyle}) => strokeStyle);

  expect(new Set(STROKE_STYLES)).toEqual(new Set(usedStyles));
});

describe.each(STROKE_STYLES)('the %s stroke', strokeStyle => {
  const stroke = {
    strokeStyle,
    seed: 'note-1',
    color: '#000000',
    x: 0,
    y: 0,
    length: 120,
    scale: 1,
  };

  it('has the same shape for the same seed', () => {
    expect(drawStroke(stroke)).toBe(drawStroke(stroke));
  });

  it('has another shape for another seed', () => {
    expect(drawStroke({...stroke, seed: 'note-2'})).not.toBe(
      drawStroke(stroke),
    );
  });

  it('has finite coordinates for any seed and length', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.integer({min: 1, max: 700}),
        (seed, length) => {
          expect(drawStroke({...stroke, seed, length})).not.toMatch(
            /NaN|Infinity/,
          );
        },
      ),
    );
  });
});
