import {
  ICON_GEOMETRY,
  drawCheckMark,
  drawIcon,
  getIconLook,
} from '../../src/theme/artwork/icons';
import {drawContour} from '../../src/theme/artwork/frame_geometry';
import {
  buildSvg,
  fillRect,
  transformElements,
} from '../../src/theme/artwork/svg';
import {CATALOG} from '../../src/theme/catalog';
import {TEMPLATE_COLOR} from './widget_images';

const ADAPTIVE_CANVAS_SIZE = 108;
/** The largest board inside the 66 dp circle that every launcher mask keeps. */
const ADAPTIVE_BOARD_SIZE = 52;

/** Returns a square document with elements of an icon centered at iconSize. */
function buildCenteredSvg(canvasSize, iconSize, elements) {
  const offset = (canvasSize - iconSize) / 2;
  const scale = iconSize / ICON_GEOMETRY.width;
  return buildSvg({width: canvasSize, height: canvasSize}, [
    transformElements(
      `translate(${offset} ${offset}) scale(${scale})`,
      elements,
    ),
  ]);
}

/** The frame's color fills the corners, which the iOS mask removes. */
export function buildFullBleedIconSvg(iconId) {
  const {width, height} = ICON_GEOMETRY;
  const [, frameColor] = getIconLook(iconId).frame.gradientColors;
  return buildCenteredSvg(1024, 1024, [
    fillRect([0, 0, width, height], frameColor),
    drawIcon(iconId),
  ]);
}

export function buildLegacyIconSvg(iconId) {
  return buildCenteredSvg(48, 44, [drawIcon(iconId)]);
}

export function buildAdaptiveForegroundSvg(iconId) {
  return buildCenteredSvg(ADAPTIVE_CANVAS_SIZE, ADAPTIVE_BOARD_SIZE, [
    drawIcon(iconId),
  ]);
}

export const MONOCHROME_ICON_SVG = buildCenteredSvg(ADAPTIVE_CANVAS_SIZE, 44, [
  drawContour(ICON_GEOMETRY, {
    inset: 0.5,
    thickness: 0.8,
    color: TEMPLATE_COLOR,
  }),
  drawCheckMark(TEMPLATE_COLOR),
]);

export const LAUNCH_MARK_SVG = buildCenteredSvg(120, 120, [
  drawIcon(CATALOG.icon[0].id),
]);

// The icon is larger than the canvas, so that its check mark alone fills it.
export const NOTIFICATION_ICON_SVG = buildCenteredSvg(24, 38, [
  drawCheckMark(TEMPLATE_COLOR),
]);
