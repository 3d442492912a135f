import {
  getLookItem,
  getMarkerColor,
  getThemeLookIds,
  resolveLook,
} from '../catalog';
import {drawBoard} from './boards';
import {buildSvg, fillPath} from './svg';

export const ICON_GEOMETRY = {
  width: 100,
  height: 100,
  frameWidth: 9,
  cornerRadius: 22,
};

const PATTERN_SCALE = 0.6;
const CHECK_MARK_PATH =
  'M25.6 56.2C22.6 52 28 46.6 32.6 50.4C36 53.2 39.4 56.6 42.4 60.2C50.4 47.6 61 35 73.4 27.2C76.6 25.2 79.2 28.2 76.8 31C65.6 44 56.4 57.6 48.4 72.6C46.2 76.6 40.8 76.8 38.2 73C34.2 67.2 30 62.2 25.6 56.2Z';

/** An icon shows the theme with the same id and a check mark of this color. */
const CHECK_COLOR_IDS = {
  classic: 'blue',
  chalkboard: 'black',
  gilded: 'gold',
  ocean: 'teal',
  snow: 'blue',
  neon: 'teal',
};

export function getIconLook(iconId) {
  return resolveLook(getThemeLookIds(getLookItem('icon', iconId).id));
}

export function drawCheckMark(color) {
  return fillPath(CHECK_MARK_PATH, color);
}

export function drawIcon(iconId) {
  const look = getIconLook(iconId);
  const checkColor = getMarkerColor(
    CHECK_COLOR_IDS[look.theme.id],
    look.isDark,
  );
  return (
    drawBoard(look, ICON_GEOMETRY, PATTERN_SCALE) + drawCheckMark(checkColor)
  );
}

export function buildIconSvg(iconId) {
  return buildSvg(ICON_GEOMETRY, [drawIcon(iconId)]);
}
