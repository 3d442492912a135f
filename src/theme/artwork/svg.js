// The artwork is SVG markup that react-native-svg and sharp must draw alike, so
// it uses only shapes, linear gradients, transforms and clip paths.

export const HIGHLIGHT_COLOR = '#FFFFFF';
export const SHADOW_COLOR = '#000000';

/** Returns an SVG document of the given size that contains elements. */
export function buildSvg({width, height}, elements) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}

/** Returns svg with prefix added to every id and every reference to an id. */
export function prefixIds(svg, prefix) {
  return svg.replace(/ id="|url\(#/g, match => match + prefix);
}

export function transformElements(transform, elements) {
  return `<g transform="${transform}">${elements.join('')}</g>`;
}

/** Defines a gradient of evenly spaced colors from the origin to [endX, endY]. */
export function defineGradient(id, colors, [endX, endY]) {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<defs><linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="${endX}" y2="${endY}">${stops.join('')}</linearGradient></defs>`;
}

export function fillPath(pathData, color, opacity = 1) {
  return `<path d="${pathData}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(pathData, color, lineWidth, opacity = 1) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${lineWidth}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillRect(rect, color, opacity) {
  return fillPath(getRectPath(rect), color, opacity);
}

export function getRectPath([x, y, width, height, radius = 0]) {
  if (radius === 0) {
    return `M${x} ${y}h${width}v${height}H${x}Z`;
  }
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}` +
    `H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}Z`
  );
}

/** Returns the path data of circles, each given as [x, y, radius]. */
export function getCirclesPath(...circles) {
  return circles
    .map(([x, y, radius]) => `M${x} ${y}${getRelativeCirclePath(radius)}`)
    .join('');
}

/** Returns the relative path data of a circle around the current point. */
export function getRelativeCirclePath(radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** Returns the path data of line segments through points, each [x, y]. */
export function getPolylinePath(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatPoint([x, y]) {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
