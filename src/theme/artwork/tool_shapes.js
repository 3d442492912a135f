import {
  HIGHLIGHT_COLOR,
  SHADOW_COLOR,
  fillPath,
  getRectPath,
  strokePath,
} from './svg';

const OUTLINE_COLOR = '#6B6F76';

/** Fills a part of a tool, with an outline that shows on any board surface. */
export function drawPart(pathData, color) {
  return (
    fillPath(pathData, color) + strokePath(pathData, OUTLINE_COLOR, 0.8, 0.4)
  );
}

/** Draws a part whose shape is rect, [x, y, width, height, radius]. */
export function drawRectPart(rect, color) {
  return drawPart(getRectPath(rect), color);
}

export function drawHighlight(pathData, lineWidth, opacity = 0.4) {
  return strokePath(pathData, HIGHLIGHT_COLOR, lineWidth, opacity);
}

export function drawShading(pathData, lineWidth, opacity = 0.14) {
  return strokePath(pathData, SHADOW_COLOR, lineWidth, opacity);
}
