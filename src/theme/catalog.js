import looks from './looks.json';

/** The look items of each kind. The first item of a kind is its default. */
export const CATALOG = {
  theme: looks.themes,
  frame: looks.frames,
  pattern: looks.patterns,
  markerSet: looks.markerSets,
  color: looks.colors,
  icon: looks.icons,
};

export const DEFAULT_THEME_ID = CATALOG.theme[0].id;
export const DEFAULT_COLOR_ID = CATALOG.color[0].id;

/** Returns the item of kind with id, or the default for an unknown id. */
export function getLookItem(kind, id) {
  return CATALOG[kind].find(item => item.id === id) ?? CATALOG[kind][0];
}

/** Returns the four look fields that applying themeId sets on a board. */
export function getThemeLookIds(themeId) {
  const {id, frameId, patternId, markerSetId} = getLookItem('theme', themeId);
  return {themeId: id, frameId, patternId, markerSetId};
}

/** Returns the hex value of colorId on a dark or light surface. */
export function getMarkerColor(colorId, isDark) {
  const color = getLookItem('color', colorId);
  return isDark ? color.darkThemeColor : color.lightThemeColor;
}

/** Resolves a board's look ids to the items and colors that draw it. */
export function resolveLook({themeId, frameId, patternId, markerSetId}) {
  const theme = getLookItem('theme', themeId);
  return {
    theme,
    frame: getLookItem('frame', frameId),
    pattern: getLookItem('pattern', patternId),
    markerSet: getLookItem('markerSet', markerSetId),
    isDark: theme.isDark,
    inkColor: getMarkerColor('black', theme.isDark),
    secondaryInkColor: getMarkerColor('gray', theme.isDark),
    accentColor: getMarkerColor('blue', theme.isDark),
  };
}
