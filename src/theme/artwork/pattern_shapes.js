// Each function returns relative path data around the current point, so a
// shape can be repeated by prefixing a move command. Angles are in degrees.
import {formatPoint} from './svg';

/** Returns path data for commands, each [letter, ...points], rotated by angle. */
function getRotatedPath(angle, commands) {
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  const rotatePoint = ([x, y]) => [
    x * cosine - y * sine,
    x * sine + y * cosine,
  ];
  return commands
    .map(
      ([letter, ...points]) =>
        letter + points.map(rotatePoint).map(formatPoint).join(' '),
    )
    .join('');
}

/** Repeats commands, which must end at their start point, around a circle. */
function getRadialPath(count, startAngle, commands) {
  return Array.from({length: count}, (_, index) =>
    getRotatedPath(startAngle + (360 * index) / count, commands),
  ).join('');
}

export function getDashPath(length, angle) {
  return getRotatedPath(angle, [['l', [length, 0]]]);
}

export function getStreamerPath(angle) {
  return getRotatedPath(angle, [
    ['q', [3, -5], [6, 0]],
    ['q', [3, 5], [6, 0]],
  ]);
}

export function getSnowflakePath(radius, angle) {
  const branch = radius / 4;
  return getRadialPath(6, angle, [
    ['l', [radius, 0]],
    ['m', [-0.6 * branch, -branch]],
    ['l', [-branch, branch], [branch, branch]],
    ['m', [0.6 * branch - radius, -branch]],
  ]);
}

export function getBlossomPath(petalCount, radius, angle) {
  const unit = radius / 10;
  return getRadialPath(petalCount, angle, [
    ['c', [4 * unit, -4 * unit], [8 * unit, -5 * unit], [radius, -1.4 * unit]],
    ['l', [-1.4 * unit, 1.4 * unit], [1.4 * unit, 1.4 * unit]],
    [
      'c',
      [-2 * unit, 3.6 * unit],
      [-6 * unit, 2.6 * unit],
      [-radius, -1.4 * unit],
    ],
  ]);
}

export function getSparklePath(radius) {
  const side = ['q', [0.12 * radius, 0.88 * radius], [radius, radius]];
  return `m0 ${-radius}${getRadialPath(4, 0, [side])}z`;
}

export function getLeafPath(length, angle) {
  return getRotatedPath(angle, [
    ['q', [0.35 * length, -0.5 * length], [length, 0]],
    ['q', [-0.65 * length, 0.5 * length], [-length, 0]],
    ['m', [-0.2 * length, 0]],
    ['l', [0.85 * length, 0]],
  ]);
}
