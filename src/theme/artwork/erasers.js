import {
  SHADOW_COLOR,
  buildSvg,
  fillPath,
  fillRect,
  getCirclesPath,
  strokePath,
} from './svg';
import {
  drawHighlight,
  drawPart,
  drawRectPart,
  drawShading,
} from './tool_shapes';

export const ERASER_SIZE = {width: 96, height: 38};

function drawFeltEraser(bodyColor, padColor) {
  return [
    drawRectPart([3, 22, 90, 15.5, 3], padColor),
    drawShading('M4 30.5H92M4 34H92', 0.8),
    drawRectPart([0.5, 0.5, 95, 26, 9], bodyColor),
    drawHighlight('M10 5.5H86', 3.5, 0.2),
    drawShading('M24 16H72', 5.5, 0.3),
  ];
}

function drawWoodBlock(bodyColor, padColor) {
  return [
    drawRectPart([3, 18, 90, 19.5, 2], padColor),
    drawShading('M18 22V37M33 22V37M48 22V37M63 22V37M78 22V37', 1, 0.35),
    drawHighlight('M6 35.5H30M38 35.5H58M68 35.5H90', 3, 0.3),
    drawRectPart([0.5, 3, 95, 19, 4], bodyColor),
    drawHighlight('M6 6H90', 2),
    drawShading('M6 11Q24 8 42 12T62 13M12 17Q40 15 58 18T90 16', 0.9, 0.2),
    drawShading('M67 12.5q6 -4 13 0q-6 4 -13 0', 0.9, 0.25),
  ];
}

function drawSponge(bodyColor, padColor) {
  const largeHoles = getCirclesPath(
    [15, 12, 3.2],
    [42, 20, 3],
    [74, 11, 2.6],
    [84, 21, 2.8],
  );
  const smallHoles = 'M27 21h.1M30 11h.1M54 12h.1M63 21h.1M9 22h.1M86 9h.1';
  return [
    drawRectPart([2, 25, 92, 12.5, 4], padColor),
    drawHighlight(`M8 33${'l3 -1.5l3 2.5m4 -1'.repeat(8)}l2 -1`, 0.9, 0.3),
    drawPart(
      'M10 1Q48 7 86 1Q95 0 95 9Q91 16 95 23Q96 28 90 28H6Q0 28 1 23Q5 16 1 9Q1 0 10 1Z',
      bodyColor,
    ),
    fillPath(largeHoles, SHADOW_COLOR, 0.14),
    drawShading(smallHoles, 3.4),
  ];
}

function drawRockerBlotter(bodyColor, padColor) {
  return [
    drawPart('M3 19H93V24Q72 37.5 48 37.5T3 24Z', padColor),
    drawPart('M7 19H89V21Q70 31 48 31T7 21Z', bodyColor),
    drawShading('M24 23Q48 32 72 23', 1, 0.3),
    drawPart('M44 8H52L55 15H41Z', bodyColor),
    drawRectPart([37, 0.5, 22, 10, 5], bodyColor),
    drawShading('M8 21H88', 1.5, 0.3),
    drawRectPart([0.5, 14, 95, 6.5, 3], bodyColor),
    drawHighlight('M6 16H90M43 3.5H52', 1.5, 0.55),
  ];
}

function drawSleevedEraser(bodyColor, sleeveColor) {
  return [
    drawRectPart([0.5, 8, 92, 28.5, 6], bodyColor),
    drawShading('M6 33H30', 3, 0.07),
    drawRectPart([27, 6.5, 68.5, 31, 2], sleeveColor),
    drawHighlight(`M34 8${'v8m6 -8v4m6 -4v4m6 -4'.repeat(3)}v8`, 1, 0.85),
    fillRect([27, 24, 68.5, 6], bodyColor),
    fillRect([27, 30, 68.5, 7.5], SHADOW_COLOR, 0.25),
  ];
}

function drawFoldedCloth(bodyColor, stripeColor) {
  return [
    drawRectPart([1, 24, 94, 13.5, 6.5], bodyColor),
    drawShading('M9 28H88', 4, 0.25),
    strokePath('M14 33H91', stripeColor, 1.2, 0.8),
    drawPart(
      'M13 5Q46 2 84 5Q92 6 92 14V22Q92 27 86 27H12Q2 27 2 16Q2 6 13 5Z',
      bodyColor,
    ),
    fillPath(`M14 5${'h7v22h-7zm15 0'.repeat(5)}`, stripeColor, 0.45),
    fillPath('M4 9H91V14H2ZM2 19H92V24H4Z', stripeColor, 0.45),
  ];
}

function drawMacaron(shellColor, fillingColor) {
  return [
    drawRectPart([11, 15, 74, 11, 5], fillingColor),
    drawPart('M10 14C10 3 28 1 48 1S86 3 86 14Z', shellColor),
    drawPart('M10 27C10 36 24 37.5 48 37.5S86 36 86 27Z', shellColor),
    drawRectPart([7, 12.5, 82, 5, 2.5], shellColor),
    drawRectPart([7, 23.5, 82, 5, 2.5], shellColor),
    drawHighlight('M20 8Q26 5 36 4.6', 2.2, 0.7),
    drawHighlight('M52 5l3 1.5M62 8.5l3 -2M71 7.5l2.5 2M45 9l2 -.5', 1.5, 0.95),
  ];
}

function drawBambooBrush(bodyColor, bristleColor) {
  return [
    strokePath(
      `M9 18${'l-2 18.5m2 -18.5v19m0 -19l2 18.5m5.1 -18.5'.repeat(12)}`,
      bristleColor,
      1.7,
    ),
    drawRectPart([0.5, 5, 95, 16, 7], bodyColor),
    drawHighlight('M8 9H88', 2.2),
    drawShading('M8 18H88', 2.5, 0.08),
    drawRectPart([28, 3.8, 4, 18.4, 2], bodyColor),
    drawRectPart([64, 3.8, 4, 18.4, 2], bodyColor),
    fillPath('M39 16Q45 7 57 10Q51 18 39 16Z', bristleColor),
  ];
}

function drawHandledEraser(bodyColor, padColor) {
  return [
    drawRectPart([4, 28, 88, 9.5, 3], padColor),
    drawPart(
      'M22 16Q23 .5 37 .5H59Q73 .5 74 16H66Q65 7 58 7H38Q31 7 30 16Z',
      bodyColor,
    ),
    drawPart('M16 14H80Q95.5 14 95.5 31H.5Q.5 14 16 14Z', bodyColor),
    strokePath('M10 21H36M60 21H86M7 25.5H36M60 25.5H89', padColor, 1.5),
    fillPath('M48 18l7 5l-7 5l-7 -5Z', padColor),
    drawHighlight('M36 3.2H60', 1.5, 0.3),
  ];
}

function drawNeonEraser(bodyColor, lightColor) {
  return [
    fillRect([0, 25, 96, 13, 6], lightColor, 0.25),
    drawRectPart([5, 27, 86, 10, 4], lightColor),
    drawHighlight('M11 33.5H85', 1.6, 0.85),
    drawPart('M16 3H80L95 17V30H1V17Z', bodyColor),
    strokePath('M6 25V19L18 8H78L90 19V25', lightColor, 1.3, 0.9),
    fillPath('M51 11L41 20H47L45 27L55 17.5H49Z', lightColor),
  ];
}

function drawDomedEraser(bodyColor, padColor) {
  return [
    drawRectPart([5, 28, 86, 9.5, 4], padColor),
    drawPart(
      'M4 31Q0 31 1 27C6 9 26 2 48 2S90 9 95 27Q96 31 92 31Z',
      bodyColor,
    ),
    drawHighlight('M12 19Q20 9 36 7', 2.6, 0.75),
    drawShading('M5 28.5H91', 3, 0.1),
    fillPath(
      'M50 10C40 10 39 24 49 24Q54 24 56 20C49 22 45 15 50 10Z',
      padColor,
    ),
    fillPath(getCirclesPath([57, 13, 1.4], [63, 18, 1]), padColor),
  ];
}

function drawRubberEraser(bodyColor, tipColor) {
  return [
    drawPart('M19 10H64L50 37.5H4Q0 37.5 1.5 34L13 13Q15 10 19 10Z', bodyColor),
    drawPart('M64 10H92Q96 10 94.5 13.5L83 34.5Q81 37.5 77 37.5H50Z', tipColor),
    drawHighlight('M63.5 11L50.5 36.5', 2.2, 0.9),
    drawHighlight('M19 14H88', 2.4, 0.35),
    drawShading('M6 34.5H79', 3.5, 0.08),
    drawShading('M22 22H46M19.5 26.5H36', 1.6),
  ];
}

const ERASER_RENDERERS = {
  office: drawFeltEraser,
  chalk: drawWoodBlock,
  sponge: drawSponge,
  brass: drawRockerBlotter,
  drafting: drawSleevedEraser,
  crayon: drawFoldedCloth,
  candy: drawMacaron,
  bamboo: drawBambooBrush,
  retro: drawHandledEraser,
  glow: drawNeonEraser,
  silver: drawDomedEraser,
  pencil: drawRubberEraser,
};

export function buildEraserSvg({id, eraserBodyColor, eraserPadColor}) {
  const drawEraser = ERASER_RENDERERS[id];
  return buildSvg(ERASER_SIZE, drawEraser(eraserBodyColor, eraserPadColor));
}
