import {HIGHLIGHT_COLOR, buildSvg, fillRect} from './svg';

export const ERASER_SIZE = {width: 96, height: 38};
export const MARKER_SIZE = {width: 122, height: 18};

export function buildEraserSvg(markerSet) {
  return buildSvg(ERASER_SIZE, [
    fillRect([3, 22, 90, 16, 3], markerSet.eraserPadColor),
    fillRect([0, 0, 96, 26, 9], markerSet.eraserBodyColor),
    fillRect([8, 3, 80, 4, 2], HIGHLIGHT_COLOR, 0.2),
  ]);
}

export function buildMarkerSvg(markerSet) {
  return buildSvg(MARKER_SIZE, [
    fillRect([0, 3, 10, 13, 2], markerSet.markerCapColor),
    fillRect([7, 1, 80, 17, 3], markerSet.markerBarrelColor),
    fillRect([82, 0, 40, 18, 5], markerSet.markerCapColor),
  ]);
}
