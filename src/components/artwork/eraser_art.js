import {ERASER_SIZE, buildEraserSvg} from '../../theme/artwork/erasers';
import {Artwork} from './artwork';

/** The eraser of markerSet, a catalog item. The height follows from width. */
export function EraserArt({markerSet, width}) {
  const height = (width * ERASER_SIZE.height) / ERASER_SIZE.width;
  return (
    <Artwork svg={buildEraserSvg(markerSet)} width={width} height={height} />
  );
}
