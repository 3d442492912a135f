import {getMarkerColor} from '../catalog';
import {getInsetRect} from './frame_geometry';
import {drawFrame} from './frames';
import {drawPattern} from './patterns';
import {drawStroke} from './strokes';
import {buildSvg, fillRect, transformElements} from './svg';

const SQUIGGLES = [
  {colorId: 'black', yRatio: 0.25, lengthRatio: 0.74},
  {colorId: 'blue', yRatio: 0.5, lengthRatio: 0.62},
  {colorId: 'red', yRatio: 0.75, lengthRatio: 0.5},
];

/** Draws the surface, pattern and frame of look. */
export function drawBoard(look, geometry, patternScale) {
  // The surface ends under the frame, which hides the aliased edge that
  // Android gives a clip path.
  const surfaceRect = getInsetRect(geometry, geometry.frameWidth / 2);
  const surface = fillRect(surfaceRect, look.theme.surfaceColor);
  const patternSize = {
    width: geometry.width / patternScale,
    height: geometry.height / patternScale,
  };
  const pattern = transformElements(`scale(${patternScale})`, [
    drawPattern(look.pattern.id, patternSize, look.inkColor),
  ]);
  return [
    `<defs><clipPath id="surface">${surface}</clipPath></defs>`,
    surface,
    `<g clip-path="url(#surface)">${pattern}</g>`,
    drawFrame(look.frame, geometry),
  ].join('');
}

export function buildBoardSvg(look, geometry, patternScale = 1) {
  return buildSvg(geometry, [drawBoard(look, geometry, patternScale)]);
}

/** Returns three strokes that stand for the notes on a thumbnail. */
export function buildSquigglesSvg(look, size) {
  const squiggles = SQUIGGLES.map(({colorId, yRatio, lengthRatio}) =>
    drawStroke({
      strokeStyle: look.markerSet.strokeStyle,
      seed: colorId,
      color: getMarkerColor(colorId, look.isDark),
      x: 0.14 * size.width,
      y: yRatio * size.height,
      length: lengthRatio * size.width,
      scale: Math.min(size.height / 64, 1),
    }),
  );
  return buildSvg(size, squiggles);
}
