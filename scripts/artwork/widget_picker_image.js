import path from 'node:path';
import sharp from 'sharp';
import {drawBoard} from '../../src/theme/artwork/boards';
import {
  CROSSED_TEXT_OPACITY,
  drawStroke,
} from '../../src/theme/artwork/strokes';
import {
  buildSvg,
  fillPath,
  getCirclesPath,
  getRectPath,
  strokePath,
} from '../../src/theme/artwork/svg';
import {
  DEFAULT_THEME_ID,
  getMarkerColor,
  getThemeLookIds,
  resolveLook,
} from '../../src/theme/catalog';
import {FONTS} from '../../src/theme/tokens';
import {renderPng} from './png';
import {WIDGET_FRAME, WIDGET_SIZES} from './widget_images';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const LOOK = resolveLook(getThemeLookIds(DEFAULT_THEME_ID));
const ROWS_PER_COLUMN = 4;
const SAMPLE_NOTES = [
  {text: 'Oat milk', colorId: 'black'},
  {text: 'Sourdough', colorId: 'black', strokeLength: 86},
  {text: 'Lemons ×4', colorId: 'green'},
  {text: 'Coffee beans', colorId: 'orange'},
  {text: 'Dish soap', colorId: 'blue', strokeLength: 80},
  {text: 'Candles', colorId: 'purple'},
  {text: 'Tomatoes', colorId: 'red'},
  {text: 'Basil', colorId: 'green'},
];

/** sharp loads a font file only for text input; SVG text can use it afterward. */
function loadFont(fontName) {
  const fontfile = path.join(FONT_DIRECTORY, `${fontName}.ttf`);
  return sharp({text: {text: fontName, fontfile}}).toBuffer();
}

function drawText(text, {x, y, fontSize, fontWeight, color, opacity = 1}) {
  return `<text x="${x}" y="${y}" font-family="Shantell Sans" font-size="${fontSize}" font-weight="${fontWeight}" fill="${color}" fill-opacity="${opacity}">${text}</text>`;
}

function drawButton(x, symbolPath, opacity) {
  return (
    fillPath(getCirclesPath([x, 26, 12.5]), LOOK.inkColor, 0.12 * opacity) +
    strokePath(`M${x} 26${symbolPath}`, LOOK.inkColor, 1.8, opacity)
  );
}

function drawHeader() {
  return [
    drawText('Groceries', {
      x: 17,
      y: 32,
      fontSize: 18,
      fontWeight: 700,
      color: LOOK.inkColor,
    }),
    drawButton(238, 'm2 -4.5l-4.5 4.5l4.5 4.5', 0.35),
    drawText('1/2', {
      x: 257,
      y: 30,
      fontSize: 12,
      fontWeight: 500,
      color: LOOK.secondaryInkColor,
    }),
    drawButton(296, 'm-2 -4.5l4.5 4.5l-4.5 4.5', 1),
    drawButton(336, 'm-5 0h10m-5 -5v10', 1),
  ];
}

function drawNote({text, colorId, strokeLength}, noteIndex) {
  const x = 18 + 176 * Math.floor(noteIndex / ROWS_PER_COLUMN);
  const y = 58 + 29 * (noteIndex % ROWS_PER_COLUMN);
  const color = getMarkerColor(colorId, LOOK.isDark);
  const isCrossed = strokeLength !== undefined;
  const elements = [
    strokePath(getRectPath([x, y - 7, 14, 14, 2]), color, 1.6),
    drawText(text, {
      x: x + 25,
      y: y + 5,
      fontSize: 15,
      fontWeight: 500,
      color,
      opacity: isCrossed ? CROSSED_TEXT_OPACITY : 1,
    }),
  ];
  if (isCrossed) {
    elements.push(
      strokePath(`M${x + 3.5} ${y}l2.5 3l4.5 -6`, color, 1.6),
      drawStroke({
        strokeStyle: LOOK.markerSet.strokeStyle,
        seed: text,
        color,
        x: x + 22,
        y: y + 1,
        length: strokeLength,
        scale: 0.7,
      }),
    );
  }
  return elements.join('');
}

/** Renders the medium widget that Android's widget picker shows. */
export async function renderWidgetPickerImage(scale) {
  await Promise.all(Object.values(FONTS).map(loadFont));
  const geometry = {...WIDGET_SIZES.medium, ...WIDGET_FRAME};
  const svg = buildSvg(geometry, [
    drawBoard(LOOK, geometry, 1),
    ...drawHeader(),
    ...SAMPLE_NOTES.map(drawNote),
  ]);
  return renderPng(svg, scale);
}
