import fs from 'node:fs';
import path from 'node:path';
import looks from '../../src/theme/looks.json';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/tokens';
import {WIDGET_GRIDS} from '../../src/widgets/paging';
import {
  APP_DIRECTORY,
  findCaptures,
  findElements,
  readAppFile,
  readKotlinClass,
  readXml,
} from '../../test/native/android_project';
import {
  listDefinedResources,
  listKotlinReferences,
  listXmlReferences,
  XML_FILES,
} from '../../test/native/android_resources';

const CATALOG_ARTWORK = [
  ...looks.frames.flatMap(({id}) =>
    Object.keys(WIDGET_GRIDS).map(
      size => `drawable/widget_frame_${id}_${size}`,
    ),
  ),
  ...looks.patterns.map(({id}) => `drawable/widget_pattern_${id}`),
  ...looks.markerSets.map(set => `drawable/widget_stroke_${set.strokeStyle}`),
];

const REMOTE_VIEWS_TAGS = [
  'FrameLayout',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'TextView',
  'include',
  'merge',
];

function findMissing(expectedItems, items) {
  return expectedItems.filter(item => !items.includes(item));
}

describe('Android resources', () => {
  const definedResources = listDefinedResources();

  it('are well-formed XML', () => {
    expect(() => XML_FILES.forEach(readXml)).not.toThrow();
  });

  it('include everything that Kotlin refers to', () => {
    expect(findMissing(listKotlinReferences(), definedResources)).toEqual([]);
  });

  it('include everything that XML refers to', () => {
    expect(findMissing(listXmlReferences(), definedResources)).toEqual([]);
  });

  it('include artwork for every frame, pattern and stroke in the catalog', () => {
    expect(findMissing(CATALOG_ARTWORK, definedResources)).toEqual([]);
  });

  it('survive resource shrinking, except the file of keep rules', () => {
    const references = [...listKotlinReferences(), ...listXmlReferences()];

    expect(findMissing(definedResources, references)).toEqual([
      'raw/squeaky_keep',
    ]);
  });

  it('use only views that RemoteViews can inflate in widget layouts', () => {
    const tagNames = XML_FILES.filter(file => file.includes('layout/widget'))
      .flatMap(file => findElements(readXml(file).ownerDocument, '*'))
      .map(element => element.tagName);

    expect(findMissing(tagNames, REMOTE_VIEWS_TAGS)).toEqual([]);
  });

  it('include a widget cell for each note of the largest page', () => {
    const {columnCount, rowCount} = WIDGET_GRIDS.large;
    const grid = readXml('src/main/res/layout/widget_grid.xml');

    expect(findElements(grid, 'FrameLayout')).toHaveLength(
      columnCount * rowCount,
    );
  });

  it.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('match the design tokens in %s', (directory, tokens) => {
    const root = readXml(`src/main/res/${directory}/colors.xml`);
    const colors = findElements(root, 'color').map(color => [
      color.getAttribute('name'),
      color.textContent,
    ]);

    expect(Object.fromEntries(colors)).toEqual({
      background: tokens.background,
      card: tokens.card,
      separator: tokens.separator,
      text: tokens.text,
      secondary_text: tokens.secondaryText,
      accent: tokens.accent,
    });
  });

  it('include the fonts that the widget loads', () => {
    const [assetsDirectory] = findCaptures(
      readAppFile('build.gradle'),
      /assets\.srcDir\("(.+)"\)/g,
    );
    const assets = fs.readdirSync(path.join(APP_DIRECTORY, assetsDirectory), {
      recursive: true,
    });
    const source = readKotlinClass('.widget.views.MarkerText');

    expect(findMissing(findCaptures(source, /"(.+\.ttf)"/g), assets)).toEqual(
      [],
    );
  });
});
