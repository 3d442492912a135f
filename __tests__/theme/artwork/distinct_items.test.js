import {buildEraserSvg} from '../../../src/theme/artwork/erasers';
import {drawFrame} from '../../../src/theme/artwork/frames';
import {buildIconSvg} from '../../../src/theme/artwork/icons';
import {buildMarkerSvg} from '../../../src/theme/artwork/markers';
import {drawPattern} from '../../../src/theme/artwork/patterns';
import {STROKE_STYLES, drawStroke} from '../../../src/theme/artwork/strokes';
import {CATALOG} from '../../../src/theme/catalog';

const GEOMETRY = {width: 200, height: 120, frameWidth: 10, cornerRadius: 20};
const STROKE = {seed: 'a', color: '#000000', x: 0, y: 0, length: 90, scale: 1};
// Sets with equal colors can differ only in shape.
const SAME_COLOR_SETS = CATALOG.markerSet.map(({id}) => ({
  ...CATALOG.markerSet[0],
  id,
}));

describe.each([
  ['frame', CATALOG.frame, frame => drawFrame(frame, GEOMETRY)],
  ['pattern', CATALOG.pattern, ({id}) => drawPattern(id, GEOMETRY, '#000000')],
  ['eraser', SAME_COLOR_SETS, buildEraserSvg],
  ['marker', SAME_COLOR_SETS, buildMarkerSvg],
  [
    'stroke',
    STROKE_STYLES,
    strokeStyle => drawStroke({...STROKE, strokeStyle}),
  ],
  ['icon', CATALOG.icon, ({id}) => buildIconSvg(id)],
])('%s artwork', (_, items, drawItem) => {
  it('differs for every item', () => {
    expect(new Set(items.map(drawItem)).size).toBe(items.length);
  });

  it('has no missing value', () => {
    expect(items.map(drawItem).join('')).not.toMatch(/NaN|undefined/);
  });
});

it('draws an unknown icon id as the default icon', () => {
  expect(buildIconSvg('unknown')).toBe(buildIconSvg('classic'));
});
