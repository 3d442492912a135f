import {getStroke} from 'perfect-freehand';
import {getPolylinePath} from './svg';

/** Returns getPoint(progress) at even steps of progress from 0 to 1. */
export function samplePoints(segmentCount, getPoint) {
  return Array.from({length: segmentCount + 1}, (_, index) =>
    getPoint(index / segmentCount),
  );
}

/** Returns the outline of a pen line through points, each [x, y, pressure]. */
export function getFreehandOutline(points, {thickness, taperLength = 0}) {
  return getStroke(points, {
    size: thickness,
    thinning: 0.5,
    smoothing: 0.3,
    streamline: 0,
    simulatePressure: false,
    end: {taper: taperLength},
    last: true,
  });
}

/** Returns getFreehandOutline(points, options) as closed path data. */
export function getFreehandPath(points, options) {
  return `${getPolylinePath(getFreehandOutline(points, options))}Z`;
}
