import {PATTERN_TILES} from './pattern_tiles';
import {fillPath, strokePath} from './svg';

/** Starts one tile before the origin, because a shape can overhang its tile. */
function getRepeatedPath(shapes, tile, {width, height}) {
  let pathData = '';
  for (let top = -tile.height; top < height; top += tile.height) {
    for (let left = -tile.width; left < width; left += tile.width) {
      for (const [x, y, shapePath] of shapes) {
        pathData += `M${left + x} ${top + y}${shapePath}`;
      }
    }
  }
  return pathData;
}

/**
 * Covers size with a pattern, as one path per layer; the caller clips it.
 * <pattern> is not used, because react-native-svg ignores group transforms for
 * it on iOS and scales it as a bitmap on Android.
 */
export function drawPattern(patternId, size, color) {
  const tile = PATTERN_TILES[patternId];
  return tile.layers
    .map(({shapes, lineWidth, opacity}) => {
      const pathData = getRepeatedPath(shapes, tile, size);
      return lineWidth
        ? strokePath(pathData, color, lineWidth, opacity)
        : fillPath(pathData, color, opacity);
    })
    .join('');
}
