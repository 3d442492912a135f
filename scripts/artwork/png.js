import sharp from 'sharp';

/** sharp draws one SVG unit as one pixel at this density. */
const BASE_DPI = 72;
const PALETTE_OPTIONS = {palette: true, dither: 0, compressionLevel: 9};
const TRANSPARENT = {r: 0, g: 0, b: 0, alpha: 0};

function rasterizeSvg(svg, scale) {
  return sharp(Buffer.from(svg), {density: BASE_DPI * scale});
}

export function renderPng(svg, scale) {
  return rasterizeSvg(svg, scale).png(PALETTE_OPTIONS).toBuffer();
}

/** Renders svg in RGB, because the App Store rejects an icon with alpha. */
export function renderOpaquePng(svg, scale) {
  return rasterizeSvg(svg, scale)
    .removeAlpha()
    .png({compressionLevel: 9, adaptiveFiltering: true})
    .toBuffer();
}

function createGuide(left, top, width, height) {
  return {
    input: {create: {width, height, channels: 4, background: 'black'}},
    left,
    top,
  };
}

/**
 * Renders svg as an Android nine-patch with fixed corners of capSize and no
 * content padding. The border is added after the colors are reduced, because
 * aapt2 accepts only pure black and fully transparent pixels in it.
 */
export async function renderNinePatch(svg, scale, capSize) {
  const image = sharp(await renderPng(svg, scale));
  const {width, height} = await image.metadata();
  const capPixels = capSize * scale;
  const stretchGuides = [
    createGuide(1 + capPixels, 0, width - 2 * capPixels, 1),
    createGuide(0, 1 + capPixels, 1, height - 2 * capPixels),
  ];
  const contentGuides = [
    createGuide(1, height + 1, width, 1),
    createGuide(width + 1, 1, 1, height),
  ];
  return image
    .extend({top: 1, bottom: 1, left: 1, right: 1, background: TRANSPARENT})
    .composite([...stretchGuides, ...contentGuides])
    .png({compressionLevel: 9})
    .toBuffer();
}
