import {drawFrame} from '../../src/theme/artwork/frames';
import {PATTERN_TILES} from '../../src/theme/artwork/pattern_tiles';
import {drawPattern} from '../../src/theme/artwork/patterns';
import {STROKE_STYLES, drawStroke} from '../../src/theme/artwork/strokes';
import {buildSvg} from '../../src/theme/artwork/svg';
import {CATALOG} from '../../src/theme/catalog';

/** The color of an image that the platform tints at run time. */
export const TEMPLATE_COLOR = '#FFFFFF';
export const WIDGET_FRAME = {frameWidth: 6, cornerRadius: 22};
export const WIDGET_SIZES = {
  small: {width: 170, height: 170},
  medium: {width: 364, height: 170},
  large: {width: 364, height: 382},
};

export const FRAME_IMAGES = CATALOG.frame.flatMap(frame =>
  Object.entries(WIDGET_SIZES).map(([sizeName, size]) => ({
    name: `frame-${frame.id}-${sizeName}`,
    svg: buildSvg(size, [drawFrame(frame, {...size, ...WIDGET_FRAME})]),
  })),
);

export const PATTERN_IMAGES = CATALOG.pattern.map(({id}) => ({
  name: `pattern-${id}`,
  svg: buildSvg(PATTERN_TILES[id], [
    drawPattern(id, PATTERN_TILES[id], TEMPLATE_COLOR),
  ]),
}));

export const STROKE_IMAGES = STROKE_STYLES.map(strokeStyle => ({
  name: `stroke-${strokeStyle}`,
  svg: buildSvg({width: 120, height: 16}, [
    drawStroke({
      strokeStyle,
      seed: 'widget',
      color: TEMPLATE_COLOR,
      x: 3,
      y: 8,
      length: 114,
      scale: 0.8,
    }),
  ]),
}));
