import fs from 'node:fs';
import sharp from 'sharp';
import {ANDROID_ASSETS} from '../../../scripts/artwork/android_assets';
import {IOS_ASSETS} from '../../../scripts/artwork/ios_assets';
import {CATALOG} from '../../../src/theme/catalog';

const APP_CATALOG = 'ios/Squeaky/Images.xcassets';
const WIDGET_CATALOG = 'ios/SqueakyWidgets/Artwork.xcassets';
const RESOURCES = 'android/app/src/main/res-artwork';

function findMissingFiles(paths) {
  return paths.filter(path => !fs.existsSync(path));
}

/** Returns the indexes of the pure black pixels in one row of an image. */
async function findBlackPixels(path, rowIndex) {
  const {data, info} = await sharp(path)
    .raw()
    .toBuffer({resolveWithObject: true});
  return Array.from({length: info.width}, (_, index) => index).filter(
    index =>
      data.readUInt32BE(4 * (rowIndex * info.width + index)) === 0x000000ff,
  );
}

it('has every file that the generator writes', () => {
  const paths = [...IOS_ASSETS, ...ANDROID_ASSETS].map(({path}) => path);

  expect(findMissingFiles(paths)).toEqual([]);
});

it.each(CATALOG.frame)('has the frame $id in every widget size', ({id}) => {
  const paths = ['small', 'medium', 'large'].flatMap(size => [
    `${WIDGET_CATALOG}/frame-${id}-${size}.imageset`,
    `${RESOURCES}/drawable-xxhdpi/widget_frame_${id}_${size}.9.png`,
  ]);

  expect(findMissingFiles(paths)).toEqual([]);
});

it.each(CATALOG.pattern)('has the pattern $id for widgets', ({id}) => {
  const paths = [
    `${WIDGET_CATALOG}/pattern-${id}.imageset`,
    `${RESOURCES}/drawable/widget_pattern_${id}.xml`,
  ];

  expect(findMissingFiles(paths)).toEqual([]);
});

it.each(CATALOG.markerSet)(
  'has the stroke of $id for widgets',
  ({strokeStyle}) => {
    const paths = [
      `${WIDGET_CATALOG}/stroke-${strokeStyle}.imageset`,
      `${RESOURCES}/drawable-xxhdpi/widget_stroke_${strokeStyle}.png`,
    ];

    expect(findMissingFiles(paths)).toEqual([]);
  },
);

it.each(CATALOG.icon)(
  'has adaptive and legacy Android icons for $id',
  ({id}) => {
    const paths = [
      `${RESOURCES}/mipmap-anydpi-v26/ic_launcher_${id}.xml`,
      `${RESOURCES}/mipmap-xxhdpi/ic_launcher_${id}.png`,
    ];

    expect(findMissingFiles(paths)).toEqual([]);
  },
);

it.each(CATALOG.icon)(
  'has an opaque 1024 px iOS icon for $id',
  async ({id}) => {
    const name = id === 'classic' ? 'AppIcon' : `AppIcon-${id}`;
    const icon = sharp(`${APP_CATALOG}/${name}.appiconset/${name}.png`);

    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  },
);

it('stretches a nine-patch frame only between its 28 dp corners', async () => {
  const path = `${RESOURCES}/drawable-xxhdpi/widget_frame_oak_small.9.png`;

  const guide = await findBlackPixels(path, 0);

  expect(guide[0]).toBe(1 + 28 * 3);
  expect(guide).toHaveLength((170 - 2 * 28) * 3);
});
