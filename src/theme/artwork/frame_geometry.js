/**
 * @typedef {object} FrameGeometry
 * @property {number} width Outer width.
 * @property {number} height Outer height.
 * @property {number} frameWidth Thickness of the frame.
 * @property {number} cornerRadius Outer radius.
 */

/** Returns [x, y, width, height, radius] of the outer edge moved in by inset. */
export function getInsetRect({width, height, cornerRadius}, inset) {
  const radius = Math.max(cornerRadius - inset, 0);
  return [inset, inset, width - 2 * inset, height - 2 * inset, radius];
}

/** Scales dashes to repeat a whole number of times, which leaves no seam. */
function fitDashes(dashes, perimeter) {
  const period = dashes.reduce((sum, length) => sum + length);
  const repeatCount = Math.max(Math.round(perimeter / period), 1);
  return dashes.map(length => (length * perimeter) / (repeatCount * period));
}

/**
 * Draws a line around the frame. inset, thickness and dashes are multiples of
 * frameWidth: inset 0 is the outer edge, and inset 1 is the inner edge.
 */
export function drawContour(
  geometry,
  {inset, thickness, color, opacity = 1, dashes, lineCap = 'round'},
) {
  const {frameWidth} = geometry;
  const [x, y, width, height, radius] = getInsetRect(
    geometry,
    inset * frameWidth,
  );
  let dashAttributes = '';
  if (dashes) {
    const perimeter = 2 * (width + height) - (8 - 2 * Math.PI) * radius;
    const lengths = fitDashes(
      dashes.map(length => length * frameWidth),
      perimeter,
    );
    dashAttributes = ` stroke-dasharray="${lengths.join(' ')}" stroke-linecap="${lineCap}"`;
  }
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="none" stroke="${color}" stroke-width="${thickness * frameWidth}" stroke-opacity="${opacity}"${dashAttributes}/>`;
}

/** Returns the [x, y] of the middle of the frame at each of its corners. */
export function getCornerPoints({width, height, frameWidth, cornerRadius}) {
  const offset = cornerRadius - (cornerRadius - frameWidth / 2) * Math.SQRT1_2;
  return [
    [offset, offset],
    [width - offset, offset],
    [width - offset, height - offset],
    [offset, height - offset],
  ];
}
