import {buildSvg, fillPath, fillRect, strokePath} from './svg';
import {
  drawHighlight,
  drawPart,
  drawRectPart,
  drawShading,
} from './tool_shapes';

export const MARKER_SIZE = {width: 122, height: 18};

const METAL_COLOR = '#C3C8D0';
const WOOD_COLOR = '#EBCFA0';
const GRAPHITE_COLOR = '#3B3F46';

function drawDryEraseMarker(barrelColor, capColor) {
  return [
    drawRectPart([0.5, 3, 10, 12.5, 2], capColor),
    drawRectPart([7, 1.2, 80, 16, 3], barrelColor),
    drawShading('M10 15H82', 2.5, 0.06),
    strokePath('M27 9H62', capColor, 4),
    drawRectPart([82, 0.5, 39.5, 17, 5], capColor),
    drawHighlight('M88 4.5H115', 2.6),
  ];
}

function drawChalkStick(stickColor, stubColor) {
  return [
    drawPart(
      'M14 6H78Q80 6 80 8V15.5Q80 17.5 78 17.5H9Q5 17.5 6.5 14L10 8Q11 6 14 6Z',
      stickColor,
    ),
    drawPart('M91 6H110Q114 6 114 11.5T110 17.5H89L91 13L88.5 10Z', stubColor),
    drawShading('M10 15.3H77.5M93 15.3H110', 2.8, 0.09),
    drawShading('M24 10h3M43 9h1M56 11h4M69 9h1M101 10h2', 0.9),
  ];
}

function drawPaintbrush(handleColor, paintColor) {
  return [
    drawPart(
      'M38 4Q52 7 66 5Q100 1 115 4.5Q121.5 6 121.5 9.5T115 14.5Q100 18 66 14Q52 12 38 15Z',
      handleColor,
    ),
    fillPath('M84 3.6h5v11.8h-5zM93 3.3h2.5v12.4H93z', paintColor),
    drawShading('M113 9.5h.1', 3.6, 0.3),
    drawPart('M4 1.5L25 3V16L1 17.5Q4 13 2 10Q5 6 4 1.5Z', paintColor),
    drawShading('M11 5.5L24 6M9 9.5H24M11 13.5L24 13', 0.8, 0.2),
    drawRectPart([24, 2.5, 16, 14, 1.5], METAL_COLOR),
    drawShading('M33 3.5V15.5M36 3.5V15.5', 0.8, 0.25),
  ];
}

function drawFountainPen(barrelColor, trimColor) {
  return [
    drawPart('M.5 10.5L15 4.5Q19 7 24 7V14Q19 14 15 16.5Z', trimColor),
    drawShading('M3 10.5H14', 0.7, 0.6),
    drawShading('M15 10.5h.1', 2.4, 0.6),
    drawRectPart([23, 5.5, 18, 10, 2], barrelColor),
    drawPart('M39 3.5H102Q121.5 4.5 121.5 10.5T102 17.5H39Z', barrelColor),
    fillPath(
      'M38 3.5h3v14h-3zM72 3.5h5v14h-5zM112 4.8l2.5 .7v10l-2.5 .7z',
      trimColor,
    ),
    strokePath('M86 10.5H112', trimColor, 2.4),
    drawHighlight('M44 6.5H104', 1.4, 0.28),
  ];
}

function drawMechanicalPencil(barrelColor, gripColor) {
  return [
    strokePath('M1 12H9', gripColor, 1.6),
    drawPart('M8 10.5L19 7V17L8 13.5Z', gripColor),
    drawRectPart([108, 8.5, 13.5, 7, 1.5], gripColor),
    drawRectPart([44, 6.5, 68, 11, 1.5], barrelColor),
    drawRectPart([19, 6.5, 27, 11, 1], gripColor),
    drawShading(`M22 7.5${'v9m3 -9'.repeat(8)}`, 0.9, 0.3),
    drawHighlight('M49 10H100', 1.4),
    drawPart('M78 2.5H107V17.5H102V5H82L78 6.5Z', gripColor),
  ];
}

function drawCrayon(wrapperColor, waxColor) {
  const zigzag = 'l-2 3.2l2 3.2l-2 3.2l2 3.2';
  return [
    drawPart('M9 8L25 4V16L9 12Q6.5 10 9 8Z', waxColor),
    drawRectPart([24, 3, 90, 14, 2], waxColor),
    drawRectPart([31, 2.5, 76, 15, 1], wrapperColor),
    drawShading(`M39 3.6${zigzag}M101 3.6${zigzag}`, 2, 0.65),
    fillPath('M52 10C52 3.5 86 3.5 86 10S52 16.5 52 10Z', waxColor),
    drawHighlight('M61 10H77', 1.6, 0.8),
  ];
}

function drawCandyPen(barrelColor, stripeColor) {
  return [
    drawPart('M2 10.5L16 6V17L2 12.5Z', stripeColor),
    drawRectPart([15, 5.5, 90, 12, 3], barrelColor),
    fillPath(`M26 5.5${'h6l-7 12h-6zm14 0'.repeat(6)}`, stripeColor),
    drawPart(
      'M111 17.5C96 9 102 -3 111 3.5C120 -3 126 9 111 17.5Z',
      stripeColor,
    ),
    drawHighlight('M19 8.5H98M105 6.5Q105 4 107.5 4.5', 1.4, 0.6),
  ];
}

function drawInkBrush(handleColor, inkColor) {
  return [
    strokePath('M112 12C124 3 124 20 112 12', inkColor, 1.3),
    drawPart('M.5 13Q9 11 14 7Q21 3.5 29 8V16Q14 20 .5 13Z', inkColor),
    drawHighlight('M11 12Q18 8 25 9.5M14 14.5H25', 0.8, 0.35),
    drawRectPart([28, 7, 85, 10, 2], handleColor),
    fillRect([27, 6.5, 6, 11, 1.5], GRAPHITE_COLOR),
    drawHighlight('M36 9.5H109', 1.5),
    drawRectPart([56, 6.2, 3.5, 11.4, 1.7], handleColor),
    drawRectPart([86, 6.2, 3.5, 11.4, 1.7], handleColor),
  ];
}

function drawClickPen(barrelColor, gripColor) {
  return [
    drawPart('M1 10.5L11 7.5V14.5L1 11.5Z', METAL_COLOR),
    drawRectPart([106, 7.5, 15.5, 7, 3], gripColor),
    drawPart('M10 7.5Q32 4 60 4.5V17.5Q32 18 10 14.5Z', gripColor),
    drawPart(
      'M60 4.5L107 5.5Q110 5.5 110 8V14Q110 16.5 107 16.5L60 17.5Z',
      barrelColor,
    ),
    drawRectPart([58, 4.2, 5, 13.4, 1], METAL_COLOR),
    drawPart('M75 1.5H101Q104 1.5 104 5.5H100V3.8H80L75 4.8Z', METAL_COLOR),
    drawHighlight('M18 9Q36 7 54 7.5', 1.5),
    strokePath('M72 10H100M78 13H100', gripColor, 1),
  ];
}

function drawHighlighter(barrelColor, inkColor) {
  return [
    drawPart('M9 6H19V13H4Z', inkColor),
    drawPart(
      'M17 5Q26 5 31 1H110Q117 1 117 9.2T110 17.5H31Q26 14 17 14Z',
      barrelColor,
    ),
    fillPath('M32 1h3v16.5h-3zM104 1h3v16.5h-3z', inkColor),
    strokePath('M48 9.2H91', inkColor, 10, 0.25),
    strokePath('M48 9.2H91', inkColor, 5),
    drawHighlight('M48 9.2H91', 1.5, 0.9),
  ];
}

function drawQuill(shaftColor, featherColor) {
  return [
    drawPart(
      'M36 11Q48 1 72 1L70 4L79 1Q104 0 121.5 6Q110 14 93 16L86 13.5L87 16.5Q52 20 36 11Z',
      featherColor,
    ),
    drawHighlight(`M56 5.5${'l-7 5.2l8 4m11 -9.9'.repeat(4)}`, 0.8, 0.35),
    strokePath('M24 12Q70 10 112 6.5', shaftColor, 1.6),
    drawPart('M.5 13.5L13 8.5L18 10L32 9V14.5L18 15L14 17Z', shaftColor),
    drawShading('M4 13.3L13 12.7M20 10.5V14.5M23 10.2V14.3', 0.8, 0.45),
  ];
}

function drawPencil(barrelColor, eraserColor) {
  return [
    drawPart('M1 11L20 4.5V17.5Z', WOOD_COLOR),
    drawPart('M1 11L8 8.6V13.4Z', GRAPHITE_COLOR),
    drawRectPart([104, 4.5, 17.5, 13, 4], eraserColor),
    drawPart(
      'M20 4.5H100V17.5H20Q17 15.3 20 13.2Q17 11 20 8.8Q17 6.7 20 4.5Z',
      barrelColor,
    ),
    drawHighlight('M22 6.8H98', 3, 0.35),
    drawShading('M22 15.3H98', 3.6, 0.12),
    drawRectPart([98, 4.2, 12, 13.4, 1], METAL_COLOR),
    drawShading('M101 5V17M104 5V17M107 5V17', 0.8, 0.25),
  ];
}

const MARKER_RENDERERS = {
  office: drawDryEraseMarker,
  chalk: drawChalkStick,
  sponge: drawPaintbrush,
  brass: drawFountainPen,
  drafting: drawMechanicalPencil,
  crayon: drawCrayon,
  candy: drawCandyPen,
  bamboo: drawInkBrush,
  retro: drawClickPen,
  glow: drawHighlighter,
  silver: drawQuill,
  pencil: drawPencil,
};

export function buildMarkerSvg({id, markerBarrelColor, markerCapColor}) {
  const drawMarker = MARKER_RENDERERS[id];
  return buildSvg(MARKER_SIZE, drawMarker(markerBarrelColor, markerCapColor));
}
