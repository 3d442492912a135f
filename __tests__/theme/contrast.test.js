import sharp from 'sharp';
import {PATTERN_IMAGES} from '../../scripts/artwork/widget_images';
import {CROSSED_TEXT_OPACITY} from '../../src/theme/artwork/strokes';
import {CATALOG, getMarkerColor} from '../../src/theme/catalog';

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map(byte => parseInt(byte, 16) / 255);
}

function blendColors(foreground, background, opacity) {
  return foreground.map(
    (value, index) => value * opacity + background[index] * (1 - opacity),
  );
}

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(color) {
  const [red, green, blue] = color.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const values = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

/** Returns "<color> on <theme>" for each pair below minContrast. */
function findLowContrastPairs(
  minContrast,
  {patternOpacity = 0, textOpacity = 1} = {},
) {
  return CATALOG.theme.flatMap(theme => {
    const getColor = id => parseColor(getMarkerColor(id, theme.isDark));
    const surface = blendColors(
      getColor('black'),
      parseColor(theme.surfaceColor),
      patternOpacity,
    );
    return CATALOG.color
      .filter(({id}) => {
        const text = blendColors(getColor(id), surface, textOpacity);
        return getContrast(text, surface) < minContrast;
      })
      .map(({id}) => `${id} on ${theme.id}`);
  });
}

async function measureOpacity(svg) {
  const {channels} = await sharp(Buffer.from(svg)).stats();
  const alpha = channels[3];
  return {mean: alpha.mean / 255, max: alpha.max / 255};
}

it('gives every color 4.5:1 on every theme', () => {
  expect(findLowContrastPairs(4.5)).toEqual([]);
});

it('gives crossed text 3:1 on every theme', () => {
  expect(findLowContrastPairs(3, {textOpacity: CROSSED_TEXT_OPACITY})).toEqual(
    [],
  );
});

describe.each(PATTERN_IMAGES)('$name', ({svg}) => {
  it('leaves every color 4.5:1 against its mean color', async () => {
    const {mean} = await measureOpacity(svg);

    expect(findLowContrastPairs(4.5, {patternOpacity: mean})).toEqual([]);
  });

  it('leaves every color 3:1 against its most opaque pixel', async () => {
    const {max} = await measureOpacity(svg);

    expect(findLowContrastPairs(3, {patternOpacity: max})).toEqual([]);
  });
});
