import {drawPattern} from './patterns';
import {drawStroke} from './strokes';
import {buildSvg, transformElements} from './svg';

const PATTERN_SCALE = 0.62;
/** A pattern is faint behind notes, so its swatch stacks this many copies. */
const PATTERN_COPY_COUNT = 5;

export function buildPatternSwatchSvg(look, size) {
  const pattern = drawPattern(
    look.pattern.id,
    {width: size.width / PATTERN_SCALE, height: size.height / PATTERN_SCALE},
    look.inkColor,
  );
  return buildSvg(size, [
    transformElements(`scale(${PATTERN_SCALE})`, [
      pattern.repeat(PATTERN_COPY_COUNT),
    ]),
  ]);
}

export function buildStrokeSwatchSvg(look, size) {
  return buildSvg(size, [
    drawStroke({
      strokeStyle: look.markerSet.strokeStyle,
      seed: look.markerSet.id,
      color: look.inkColor,
      x: 0.15 * size.width,
      y: 0.2 * size.height,
      length: 0.7 * size.width,
      scale: size.height / 76,
    }),
  ]);
}
