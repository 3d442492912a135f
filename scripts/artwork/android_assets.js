import {getIconLook} from '../../src/theme/artwork/icons';
import {CATALOG} from '../../src/theme/catalog';
import {
  LAUNCH_MARK_SVG,
  MONOCHROME_ICON_SVG,
  NOTIFICATION_ICON_SVG,
  buildAdaptiveForegroundSvg,
  buildLegacyIconSvg,
} from './icon_images';
import {renderNinePatch, renderPng} from './png';
import {
  FRAME_IMAGES,
  PATTERN_IMAGES,
  STROKE_IMAGES,
  WIDGET_FRAME,
} from './widget_images';
import {renderWidgetPickerImage} from './widget_picker_image';

export const ANDROID_OUTPUT_DIRECTORY = 'android/app/src/main/res-artwork';

const DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const XML_NAMESPACE =
  'xmlns:android="http://schemas.android.com/apk/res/android"';

function createResource(resourcePath, render) {
  return {path: `${ANDROID_OUTPUT_DIRECTORY}/${resourcePath}`, render};
}

function createXmlResource(resourcePath, lines) {
  return createResource(resourcePath, () =>
    ['<?xml version="1.0" encoding="utf-8"?>', ...lines, ''].join('\n'),
  );
}

/** Drawables have one density, which Android scales for other screens. */
function createDrawable(name, svg) {
  return createResource(`drawable-xxhdpi/${name}.png`, () =>
    renderPng(svg, DENSITY_SCALES.xxhdpi),
  );
}

function createMipmap(name, svg, density) {
  return createResource(`mipmap-${density}/${name}.png`, () =>
    renderPng(svg, DENSITY_SCALES[density]),
  );
}

function getWidgetResourceName(image) {
  return `widget_${image.name.replaceAll('-', '_')}`;
}

function createFrame(image) {
  const capSize = WIDGET_FRAME.cornerRadius + WIDGET_FRAME.frameWidth;
  return createResource(
    `drawable-xxhdpi/${getWidgetResourceName(image)}.9.png`,
    () => renderNinePatch(image.svg, DENSITY_SCALES.xxhdpi, capSize),
  );
}

function createPattern(image) {
  const name = getWidgetResourceName(image);
  return [
    createDrawable(`${name}_tile`, image.svg),
    createXmlResource(`drawable/${name}.xml`, [
      `<bitmap ${XML_NAMESPACE}`,
      `    android:src="@drawable/${name}_tile"`,
      '    android:tileMode="repeat" />',
    ]),
  ];
}

function createLauncherIcon({id}) {
  const name = `ic_launcher_${id}`;
  return [
    createXmlResource(`mipmap-anydpi-v26/${name}.xml`, [
      `<adaptive-icon ${XML_NAMESPACE}>`,
      `    <background android:drawable="@color/${name}_background" />`,
      `    <foreground android:drawable="@mipmap/${name}_foreground" />`,
      '    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />',
      '</adaptive-icon>',
    ]),
    createMipmap(
      `${name}_foreground`,
      buildAdaptiveForegroundSvg(id),
      'xxxhdpi',
    ),
    ...Object.keys(DENSITY_SCALES).map(density =>
      createMipmap(name, buildLegacyIconSvg(id), density),
    ),
  ];
}

function formatIconBackground({id}) {
  const {backgroundColor} = getIconLook(id).theme;
  return `    <color name="ic_launcher_${id}_background">${backgroundColor}</color>`;
}

export const ANDROID_ASSETS = [
  ...FRAME_IMAGES.map(createFrame),
  ...PATTERN_IMAGES.flatMap(createPattern),
  ...STROKE_IMAGES.map(image =>
    createDrawable(getWidgetResourceName(image), image.svg),
  ),
  ...CATALOG.icon.flatMap(createLauncherIcon),
  createMipmap('ic_launcher_monochrome', MONOCHROME_ICON_SVG, 'xxxhdpi'),
  createXmlResource('values/icon_colors.xml', [
    '<resources>',
    ...CATALOG.icon.map(formatIconBackground),
    '</resources>',
  ]),
  createDrawable('launch_mark', LAUNCH_MARK_SVG),
  createDrawable('ic_notification', NOTIFICATION_ICON_SVG),
  createResource('drawable-xxhdpi/widget_preview.png', () =>
    renderWidgetPickerImage(DENSITY_SCALES.xxhdpi),
  ),
];
