import {CATALOG} from '../../src/theme/catalog';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/tokens';
import {LAUNCH_MARK_SVG, buildFullBleedIconSvg} from './icon_images';
import {renderOpaquePng, renderPng} from './png';
import {FRAME_IMAGES, PATTERN_IMAGES, STROKE_IMAGES} from './widget_images';

const APP_CATALOG = 'ios/Squeaky/Images.xcassets';
const WIDGET_CATALOG = 'ios/SqueakyWidgets/Artwork.xcassets';
const SCALES = [2, 3];

function createContentsFile(directory, contents = {}) {
  const info = {author: 'xcode', version: 1};
  return {
    path: `${directory}/Contents.json`,
    render: () => `${JSON.stringify({...contents, info}, null, 2)}\n`,
  };
}

function createImageSet(catalog, {name, svg}, renderingIntent) {
  const directory = `${catalog}/${name}.imageset`;
  const getFilename = scale => `${name}@${scale}x.png`;
  return [
    createContentsFile(directory, {
      images: SCALES.map(scale => ({
        filename: getFilename(scale),
        idiom: 'universal',
        scale: `${scale}x`,
      })),
      properties: {'template-rendering-intent': renderingIntent},
    }),
    ...SCALES.map(scale => ({
      path: `${directory}/${getFilename(scale)}`,
      render: () => renderPng(svg, scale),
    })),
  ];
}

function createIconSet(icon) {
  const name = icon === CATALOG.icon[0] ? 'AppIcon' : `AppIcon-${icon.id}`;
  const directory = `${APP_CATALOG}/${name}.appiconset`;
  const filename = `${name}.png`;
  return [
    createContentsFile(directory, {
      images: [
        {filename, idiom: 'universal', platform: 'ios', size: '1024x1024'},
      ],
    }),
    {
      path: `${directory}/${filename}`,
      render: () => renderOpaquePng(buildFullBleedIconSvg(icon.id), 1),
    },
  ];
}

function createColorEntry(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(byte => `0x${byte}`);
  return {
    color: {
      'color-space': 'srgb',
      components: {alpha: '1.000', red, green, blue},
    },
    idiom: 'universal',
  };
}

export const IOS_OUTPUT_DIRECTORIES = [APP_CATALOG, WIDGET_CATALOG];

export const IOS_ASSETS = [
  createContentsFile(APP_CATALOG),
  ...CATALOG.icon.flatMap(createIconSet),
  ...createImageSet(
    APP_CATALOG,
    {name: 'LaunchMark', svg: LAUNCH_MARK_SVG},
    'original',
  ),
  createContentsFile(`${APP_CATALOG}/LaunchBackground.colorset`, {
    colors: [
      createColorEntry(LIGHT_COLORS.background),
      {
        appearances: [{appearance: 'luminosity', value: 'dark'}],
        ...createColorEntry(DARK_COLORS.background),
      },
    ],
  }),
  createContentsFile(WIDGET_CATALOG),
  ...FRAME_IMAGES.flatMap(image =>
    createImageSet(WIDGET_CATALOG, image, 'original'),
  ),
  ...[...PATTERN_IMAGES, ...STROKE_IMAGES].flatMap(image =>
    createImageSet(WIDGET_CATALOG, image, 'template'),
  ),
];
