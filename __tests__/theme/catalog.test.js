import {
  CATALOG,
  DEFAULT_THEME_ID,
  getLookItem,
  getMarkerColor,
  getThemeLookIds,
  resolveLook,
} from '../../src/theme/catalog';

const KINDS = Object.keys(CATALOG);

it.each([
  ['theme', 4, 11],
  ['pattern', 4, 11],
  ['markerSet', 3, 9],
  ['color', 6, 10],
  ['icon', 1, 5],
])(
  'offers the kind %s as %i free and %i Plus items',
  (kind, freeCount, plusCount) => {
    expect(CATALOG[kind].filter(item => !item.isPlus)).toHaveLength(freeCount);
    expect(CATALOG[kind].filter(item => item.isPlus)).toHaveLength(plusCount);
  },
);

it.each(KINDS)('gives every %s its own id', kind => {
  const ids = new Set(CATALOG[kind].map(item => item.id));

  expect(ids.size).toBe(CATALOG[kind].length);
});

it.each(CATALOG.frame)('makes the frame $id Plus when its theme is', frame => {
  const theme = CATALOG.theme.find(({frameId}) => frameId === frame.id);

  expect(frame.isPlus).toBe(theme.isPlus);
});

it.each(CATALOG.theme)('resolves the theme $id to its own parts', theme => {
  expect(resolveLook(getThemeLookIds(theme.id))).toMatchObject({
    frame: {id: theme.frameId},
    pattern: {id: theme.patternId},
    markerSet: {id: theme.markerSetId},
  });
});

it.each(KINDS)('resolves an unknown %s id to the default', kind => {
  expect(getLookItem(kind, 'unknown')).toBe(CATALOG[kind][0]);
});

it('keeps the known parts of a look whose theme is unknown', () => {
  const look = resolveLook({...getThemeLookIds('ocean'), themeId: 'unknown'});

  expect(look).toMatchObject({
    theme: {id: DEFAULT_THEME_ID},
    pattern: {id: 'waves'},
  });
});

it('draws an unknown color in the default color', () => {
  expect(getMarkerColor('unknown', true)).toBe(getMarkerColor('black', true));
});
