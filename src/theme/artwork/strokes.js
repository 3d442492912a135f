import {getFreehandOutline, getFreehandPath, samplePoints} from './freehand';
import {createRandom} from './random';
import {
  buildSvg,
  fillPath,
  getPolylinePath,
  strokePath,
  transformElements,
} from './svg';

/** The line height at which the stroke styles are drawn unscaled. */
const BASE_LINE_HEIGHT = 29;
/** The middle of the lowercase letters, as a fraction of the line height. */
const STROKE_CENTER_RATIO = 0.56;
/** At this opacity, every color keeps a contrast of 3:1 on every theme. */
export const CROSSED_TEXT_OPACITY = 0.75;
export const UNDERLINE_HEIGHT = 10;

/** Returns the points of a slightly tilted and bowed line along the x axis. */
function getBowedPoints(length, getRandom, offsetY = 0) {
  const tilt = getRandom(-3.2, 1.6);
  const bow = getRandom(0.6, 1.4);
  const phase = getRandom(0, 2 * Math.PI);
  return samplePoints(Math.ceil(length / 3) + 4, progress => [
    progress * length,
    offsetY + tilt * (progress - 0.5) + bow * Math.sin(phase + progress * 4.5),
    0.5 + 0.1 * Math.sin(progress * Math.PI),
  ]);
}

function drawChisel(length, color, getRandom) {
  const points = getBowedPoints(length, getRandom);
  const taperLength = Math.min(16, length / 3);
  return fillPath(
    getFreehandPath(points, {thickness: 3.1, taperLength}),
    color,
  );
}

function drawChalk(length, color, getRandom) {
  const points = getBowedPoints(length, getRandom);
  return [4.6, 3.2, 1.8]
    .map(thickness => {
      const roughOutline = getFreehandOutline(points, {thickness}).map(
        ([x, y]) => [x + getRandom(-1, 1), y + getRandom(-0.9, 0.9)],
      );
      return fillPath(getPolylinePath(roughOutline), color, 0.48);
    })
    .join('');
}

function drawWave(length, color, getRandom) {
  const wavelength = getRandom(20, 25);
  const phase = getRandom(0, 2 * Math.PI);
  const points = samplePoints(Math.ceil(length / 1.5) + 4, progress => {
    const angle = phase + (2 * Math.PI * progress * length) / wavelength;
    const amplitude = 2.7 + 0.5 * Math.sin(angle / 3.7);
    return [progress * length, amplitude * Math.sin(angle), 0.5];
  });
  return fillPath(
    getFreehandPath(points, {thickness: 2.6, taperLength: 8}),
    color,
  );
}

function drawFine(length, color, getRandom) {
  const points = getBowedPoints(length, getRandom).map(([x, y, pressure]) => {
    const flickHeight = 4 * Math.exp((x - length) / 7);
    return [x, y - flickHeight, pressure];
  });
  return fillPath(
    getFreehandPath(points, {thickness: 1.6, taperLength: 10}),
    color,
  );
}

function drawDouble(length, color, getRandom) {
  const upperPoints = getBowedPoints(length, getRandom, -2.3);
  const spread = getRandom(-0.6, 1);
  const lowerPoints = upperPoints
    .slice(1)
    .map(([x, y, pressure]) => [x, y + 4.4 + (spread * x) / length, pressure]);
  return [upperPoints, lowerPoints]
    .map(points => getFreehandPath(points, {thickness: 1.6, taperLength: 6}))
    .map(pathData => fillPath(pathData, color))
    .join('');
}

function drawScribble(length, color, getRandom) {
  const segmentCount = 2 * Math.ceil(length / 30) + 1;
  const slant = Math.min(26, length / 2);
  const points = Array.from({length: segmentCount + 1}, (_, index) => {
    const x = (index / segmentCount) * (length - slant) + getRandom(-1, 1);
    const amplitude = getRandom(2, 3.6);
    return index % 2 === 0 ? [x, amplitude] : [x + slant, -amplitude];
  });
  return strokePath(getPolylinePath(points), color, 1.4, 0.9);
}

/** Each function draws its style from the origin along the x axis. */
const STROKE_RENDERERS = {
  chisel: drawChisel,
  chalk: drawChalk,
  wave: drawWave,
  fine: drawFine,
  double: drawDouble,
  scribble: drawScribble,
};

export const STROKE_STYLES = Object.keys(STROKE_RENDERERS);

/** Draws a horizontal stroke that starts at x, y. seed decides its shape. */
export function drawStroke({strokeStyle, seed, color, x, y, length, scale}) {
  const drawStyle = STROKE_RENDERERS[strokeStyle];
  return transformElements(`translate(${x} ${y}) scale(${scale})`, [
    drawStyle(length / scale, color, createRandom(seed)),
  ]);
}

/** Returns the strokes that cross off lines, each {x, y, width, height}. */
export function buildCrossingSvg({size, lines, strokeStyle, seed, color}) {
  const strokes = lines.map((line, lineIndex) =>
    drawStroke({
      strokeStyle,
      seed: `${lineIndex}:${seed}`,
      color,
      x: line.x - 2,
      y: line.y + line.height * STROKE_CENTER_RATIO,
      length: line.width + 7,
      scale: line.height / BASE_LINE_HEIGHT,
    }),
  );
  return buildSvg(size, strokes);
}

export function buildUnderlineSvg(width, color) {
  const points = samplePoints(32, progress => [
    2.5 + progress * (width - 3),
    5 + 1.7 * Math.cos(0.2 + progress * 4.2),
    0.42 + 0.2 * Math.sin(progress * Math.PI),
  ]);
  const taperLength = Math.min(18, width / 3);
  return buildSvg({width, height: UNDERLINE_HEIGHT}, [
    fillPath(getFreehandPath(points, {thickness: 4, taperLength}), color),
  ]);
}
