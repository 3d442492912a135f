import {
  getBlossomPath,
  getDashPath,
  getLeafPath,
  getSnowflakePath,
  getSparklePath,
  getStreamerPath,
} from './pattern_shapes';
import {createRandom} from './random';
import {getRelativeCirclePath} from './svg';

const ERASER_SMEARS = [
  [30, 52, 'q80 -34 170 -8'],
  [150, 138, 'q70 -26 160 6'],
  [50, 218, 'q60 -30 140 -22'],
];

function scatterSpecks(count, tileSize) {
  const getRandom = createRandom('dust');
  return Array.from({length: count}, () => [
    Math.round(getRandom(3, tileSize)),
    Math.round(getRandom(3, tileSize)),
    getDashPath(getRandom(0.2, 1.6), getRandom(0, 180)),
  ]);
}

function createTile(width, height, ...layers) {
  return {width, height, layers};
}

function createLineLayer(lineWidth, opacity, ...shapes) {
  return {lineWidth, opacity, shapes};
}

function createFillLayer(opacity, ...shapes) {
  return {opacity, shapes};
}

/** The repeating tile of each pattern. A shape is [x, y, relative path data]. */
export const PATTERN_TILES = {
  plain: createTile(8, 8),
  dust: createTile(
    280,
    260,
    ...[58, 48, 36, 20].map(width =>
      createLineLayer(width, 0.012, ...ERASER_SMEARS),
    ),
    createLineLayer(1.1, 0.1, ...scatterSpecks(70, 280)),
  ),
  waves: createTile(
    56,
    30,
    createLineLayer(1.5, 0.08, [0, 15, 'q14 -10 28 0q14 10 28 0']),
  ),
  snowflakes: createTile(
    104,
    104,
    createLineLayer(
      1.2,
      0.09,
      [24, 24, getSnowflakePath(10, 30)],
      [76, 76, getSnowflakePath(7.5, 10)],
    ),
    createFillLayer(
      0.08,
      [78, 22, getRelativeCirclePath(1.8)],
      [26, 80, getRelativeCirclePath(2)],
      [54, 50, getRelativeCirclePath(1.2)],
    ),
  ),
  diamonds: createTile(
    36,
    56,
    createLineLayer(1, 0.09, [0, 0, 'l36 56m0 -56l-36 56']),
  ),
  grid: createTile(
    96,
    96,
    createLineLayer(
      0.7,
      0.08,
      ...[36, 60, 84].flatMap(offset => [
        [offset, 0, 'v96'],
        [0, offset, 'h96'],
      ]),
    ),
    createLineLayer(1.3, 0.1, [12, 0, 'v96'], [0, 12, 'h96']),
  ),
  linen: createTile(
    20,
    20,
    createLineLayer(
      0.9,
      0.07,
      [1, 3, 'h8m-8 4h8m2 6h8m-8 4h8'],
      [13, 1, 'v8m4 -8v8m-14 2v8m4 -8v8'],
    ),
  ),
  petals: createTile(
    108,
    108,
    createFillLayer(
      0.06,
      [26, 28, getBlossomPath(5, 11, 10)],
      [80, 82, getBlossomPath(5, 8.5, 40)],
      [74, 30, getBlossomPath(1, 10, -40)],
      [24, 78, getBlossomPath(1, 9, 60)],
      [58, 54, getBlossomPath(1, 7, 160)],
    ),
  ),
  dots: createTile(
    22,
    22,
    createFillLayer(0.1, [11, 11, getRelativeCirclePath(1.7)]),
  ),
  stripes: createTile(
    36,
    36,
    createFillLayer(0.035, [0, 36, 'l36 -36h16l-36 36z']),
  ),
  crosses: createTile(
    40,
    40,
    createLineLayer(1.5, 0.1, [16, 20, 'h8m-4 -4v8']),
  ),
  stars: createTile(
    112,
    112,
    createFillLayer(
      0.1,
      [26, 28, getSparklePath(9)],
      [84, 78, getSparklePath(6.5)],
      [40, 92, getSparklePath(4)],
      [74, 18, getRelativeCirclePath(1.6)],
      [56, 56, getRelativeCirclePath(1.2)],
      [102, 42, getRelativeCirclePath(1.2)],
      [12, 68, getRelativeCirclePath(1.6)],
    ),
  ),
  ruled: createTile(64, 26, createFillLayer(0.1, [0, 20, 'h64v1h-64z'])),
  confetti: createTile(
    92,
    92,
    createLineLayer(
      2.6,
      0.08,
      [10, 12, getDashPath(7, 35)],
      [76, 44, getDashPath(6, 100)],
      [16, 76, getDashPath(7, -50)],
      [50, 20, getStreamerPath(-25)],
      [54, 68, getStreamerPath(50)],
    ),
    createFillLayer(
      0.08,
      [32, 46, getRelativeCirclePath(2.4)],
      [84, 84, getRelativeCirclePath(2)],
    ),
  ),
  leaves: createTile(
    104,
    104,
    createLineLayer(
      1.2,
      0.1,
      [14, 36, getLeafPath(24, -50)],
      [84, 88, getLeafPath(21, -125)],
      [70, 20, getLeafPath(13, 25)],
      [32, 74, getLeafPath(12, 140)],
    ),
  ),
};
