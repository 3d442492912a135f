import {drawContour, getCornerPoints} from './frame_geometry';
import {
  HIGHLIGHT_COLOR,
  SHADOW_COLOR,
  fillPath,
  getCirclesPath,
  transformElements,
} from './svg';

const CORNER_CAP_COLOR = '#474E5A';
const GRAIN_COLOR = '#3A1F08';
const THREAD_COLOR = '#FFF4E0';
/** A dash this short draws as a dot, because its line cap is round. */
const DOT = 0.01;

function drawContours(geometry, sharedOptions, contours) {
  return contours
    .map(options => drawContour(geometry, {...sharedOptions, ...options}))
    .join('');
}

function drawCornerCaps({width, height, frameWidth, cornerRadius}) {
  const innerRadius = cornerRadius - frameWidth;
  const cap = fillPath(
    `M0 ${cornerRadius + frameWidth}V${cornerRadius}` +
      `A${cornerRadius} ${cornerRadius} 0 0 1 ${cornerRadius} 0` +
      `h${frameWidth}v${frameWidth}H${cornerRadius}` +
      `A${innerRadius} ${innerRadius} 0 0 0 ${frameWidth} ${cornerRadius}` +
      `v${frameWidth}Z`,
    CORNER_CAP_COLOR,
  );
  return [
    cap,
    transformElements(`translate(${width} 0) rotate(90)`, [cap]),
    transformElements(`translate(${width} ${height}) rotate(180)`, [cap]),
    transformElements(`translate(0 ${height}) rotate(270)`, [cap]),
  ].join('');
}

function drawGrain(geometry) {
  return drawContours(
    geometry,
    {color: GRAIN_COLOR, thickness: 0.07, opacity: 0.24},
    [
      {inset: 0.25, dashes: [9, 2, 4, 3, 14, 5]},
      {inset: 0.5, dashes: [3, 4, 12, 2, 6, 2]},
      {inset: 0.74, dashes: [13, 3, 2, 5]},
      {
        inset: 0.38,
        dashes: [5, 6, 8, 7],
        color: HIGHLIGHT_COLOR,
        opacity: 0.18,
      },
    ],
  );
}

function drawBeads(geometry) {
  return drawContours(geometry, {inset: 0.5, dashes: [DOT, 0.8]}, [
    {thickness: 0.54, color: SHADOW_COLOR, opacity: 0.16},
    {thickness: 0.38, color: HIGHLIGHT_COLOR, opacity: 0.75},
  ]);
}

function drawStitches(geometry) {
  return drawContours(geometry, {inset: 0.5}, [
    {thickness: 0.22, color: SHADOW_COLOR, opacity: 0.12},
    {thickness: 0.14, color: THREAD_COLOR, opacity: 0.9, dashes: [0.55, 0.5]},
  ]);
}

function drawScrews(geometry) {
  const radius = 0.22 * geometry.frameWidth;
  const heads = getCornerPoints(geometry).map(([x, y]) => [x, y, radius]);
  return fillPath(getCirclesPath(...heads), HIGHLIGHT_COLOR, 0.7);
}

function drawBubbles(geometry) {
  return drawContours(geometry, {color: HIGHLIGHT_COLOR, opacity: 0.4}, [
    {inset: 0.45, thickness: 0.36, dashes: [DOT, 4.3, DOT, 7.1], opacity: 0.3},
    {inset: 0.66, thickness: 0.2, dashes: [DOT, 0.7, DOT, 4.6]},
    {inset: 0.3, thickness: 0.14, dashes: [DOT, 2.2, DOT, 1.5]},
  ]);
}

function drawIceGlints(geometry) {
  return drawContours(geometry, {color: HIGHLIGHT_COLOR}, [
    {inset: 0.55, thickness: 0.86, color: '#8DB6F0', opacity: 0.28},
    {inset: 0.4, thickness: 0.2, dashes: [3.2, 0.5, 0.6, 0.5, DOT, 4.4]},
    {inset: 0.7, thickness: 0.13, dashes: [DOT, 1.3, DOT, 2.1]},
  ]);
}

function drawPinstripes(geometry) {
  return drawContours(geometry, {color: '#3F8F78', opacity: 0.7}, [
    {inset: 0.36, thickness: 0.12},
    {inset: 0.62, thickness: 0.05},
  ]);
}

function drawRivets(geometry) {
  return drawContours(geometry, {inset: 0.5, dashes: [DOT, 4.5]}, [
    {thickness: 0.5, color: '#6B2A10', opacity: 0.55},
    {thickness: 0.3, color: '#FFD3B0'},
  ]);
}

function drawNeonTube(geometry) {
  return drawContours(geometry, {color: 'url(#frame)'}, [
    {inset: 1.2, thickness: 0.4, opacity: 0.14},
    {inset: 1.4, thickness: 0.8, opacity: 0.08},
    {inset: 0.5, thickness: 0.46, color: HIGHLIGHT_COLOR, opacity: 0.22},
    {inset: 0.5, thickness: 0.16, color: HIGHLIGHT_COLOR, opacity: 0.85},
  ]);
}

function drawKnurling(geometry) {
  return drawContour(geometry, {
    inset: 0.5,
    thickness: 0.46,
    color: HIGHLIGHT_COLOR,
    opacity: 0.18,
    dashes: [0.12, 0.24],
    lineCap: 'butt',
  });
}

function drawBarkMarks(geometry) {
  return drawContours(
    geometry,
    {color: '#3D342A', opacity: 0.6, lineCap: 'butt'},
    [
      {inset: 0.28, thickness: 0.5, dashes: [0.14, 0.25, 0.08, 3.4, 0.2, 5.2]},
      {inset: 0.74, thickness: 0.44, dashes: [0.08, 2.3, 0.2, 0.2, 0.08, 4.1]},
    ],
  );
}

/** The decoration of each decorationType in the catalog. */
export const DECORATION_RENDERERS = {
  corners: drawCornerCaps,
  grain: drawGrain,
  beads: drawBeads,
  stitches: drawStitches,
};

/** Details that belong to one frame id, drawn over its decoration. */
export const DETAIL_RENDERERS = {
  teal: drawBubbles,
  frost: drawIceGlints,
  steel: drawScrews,
  porcelain: drawPinstripes,
  copper: drawRivets,
  neon: drawNeonTube,
  graphite: drawKnurling,
  birch: drawBarkMarks,
};
