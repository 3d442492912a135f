/** @jest-environment node */
import {resolveLook} from '../../src/theme/catalog';
import looks from '../../src/theme/looks.json';
import {WIDGET_GRIDS} from '../../src/widgets/paging';
import {
  findFiles,
  hasFile,
  loadTarget,
  readFile,
  readPngArea,
} from '../../test/native/ios_project';

// WidgetKit draws nothing if an image is too large. The limit is undocumented;
// this is the lowest value reported for a small widget, applied to @2x images.
const MAX_IMAGE_PIXEL_COUNT = 349905;

const app = loadTarget('Squeaky');

function findMissingWidgetImages(names) {
  return names.filter(
    name => !hasFile(`SqueakyWidgets/Artwork.xcassets/${name}.imageset`),
  );
}

function findMissingAppAssets(names) {
  return names.filter(name => !hasFile(`Squeaky/Images.xcassets/${name}`));
}

describe('the widget extension', () => {
  it('has an image of every frame in every size', () => {
    const names = looks.frames.flatMap(({id}) =>
      Object.keys(WIDGET_GRIDS).map(size => `frame-${id}-${size}`),
    );

    expect(findMissingWidgetImages(names)).toEqual([]);
  });

  it('has an image of every pattern', () => {
    const names = looks.patterns.map(({id}) => `pattern-${id}`);

    expect(findMissingWidgetImages(names)).toEqual([]);
  });

  it('has no pattern that is too large for a small widget', () => {
    const filePaths = findFiles(['SqueakyWidgets'], /pattern-.+@2x\.png$/);

    expect(
      filePaths.filter(file => readPngArea(file) > MAX_IMAGE_PIXEL_COUNT),
    ).toEqual([]);
  });

  it('has an image of every stroke style', () => {
    const names = looks.markerSets.map(set => `stroke-${set.strokeStyle}`);

    expect(findMissingWidgetImages(names)).toEqual([]);
  });

  it("draws its messages with the catalog's default look", () => {
    const matches = readFile('SqueakyWidgets/Views/BoardStyle.swift').matchAll(
      /^ +(\w+): "(.+)",$/gm,
    );
    const swiftLook = Object.fromEntries(
      [...matches].map(([, key, value]) => [key, value]),
    );
    const look = resolveLook({});

    expect(swiftLook).toEqual({
      surfaceColor: look.theme.surfaceColor,
      inkColor: look.inkColor,
      secondaryInkColor: look.secondaryInkColor,
      accentColor: look.accentColor,
      frameId: look.frame.id,
      patternId: look.pattern.id,
      strokeStyle: look.markerSet.strokeStyle,
    });
  });
});

describe('the app', () => {
  it('has an icon set for every icon in the catalog', () => {
    const names = looks.icons.map(({id}) =>
      id === 'classic' ? 'AppIcon.appiconset' : `AppIcon-${id}.appiconset`,
    );

    expect(findMissingAppAssets(names)).toEqual([]);
  });

  it('compiles the alternate icons', () => {
    expect(app.buildSettings).toMatchObject({
      ASSETCATALOG_COMPILER_APPICON_NAME: 'AppIcon',
      ASSETCATALOG_COMPILER_INCLUDE_ALL_APPICON_ASSETS: 'YES',
    });
  });

  it('has the image and color that its launch screen names', () => {
    const {UIImageName, UIColorName} = app.info.UILaunchScreen;
    const names = [`${UIImageName}.imageset`, `${UIColorName}.colorset`];

    expect(findMissingAppAssets(names)).toEqual([]);
  });
});
