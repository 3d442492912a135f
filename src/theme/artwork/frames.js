import {DECORATION_RENDERERS, DETAIL_RENDERERS} from './frame_decorations';
import {drawContour} from './frame_geometry';
import {
  HIGHLIGHT_COLOR,
  SHADOW_COLOR,
  buildSvg,
  defineGradient,
  fillPath,
  fillRect,
} from './svg';

export const TRAY_HEIGHT = 18;

const BASE_CONTOURS = [
  // The shadow on the surface.
  {inset: 1.1, thickness: 0.4, color: SHADOW_COLOR, opacity: 0.05},
  // The body.
  {inset: 0.5, thickness: 1, color: 'url(#frame)'},
  // The outer and inner bevels.
  {inset: 0.07, thickness: 0.1, color: HIGHLIGHT_COLOR, opacity: 0.3},
  {inset: 1, thickness: 0.1, color: SHADOW_COLOR, opacity: 0.22},
];

/** Draws a catalog frame with a transparent center. */
export function drawFrame(frame, geometry) {
  return [
    defineGradient('frame', frame.gradientColors, [
      geometry.width,
      geometry.height,
    ]),
    ...BASE_CONTOURS.map(contour => drawContour(geometry, contour)),
    DECORATION_RENDERERS[frame.decorationType]?.(geometry),
    DETAIL_RENDERERS[frame.id]?.(geometry),
  ].join('');
}

/** Returns the ledge under a board, in the material of frame. */
export function buildTraySvg(frame, width) {
  const [lightColor, darkColor] = frame.gradientColors;
  const outline = `M4 0H${width - 4}q4 0 4 4v4q0 10 -11 10H11q-11 0 -11 -10V4q0 -4 4 -4Z`;
  return buildSvg({width, height: TRAY_HEIGHT}, [
    defineGradient('tray', [lightColor, darkColor], [0, TRAY_HEIGHT]),
    fillPath(outline, 'url(#tray)'),
    fillPath(`M4 0H${width - 4}q4 0 4 4H0q0 -4 4 -4Z`, SHADOW_COLOR, 0.08),
    fillRect([0, 4, width, 1], HIGHLIGHT_COLOR, 0.45),
  ]);
}
