import {MARKER_SIZE, buildMarkerSvg} from '../../theme/artwork/markers';
import {Artwork} from './artwork';

/** The marker of markerSet, a catalog item. The height follows from width. */
export function MarkerArt({markerSet, width}) {
  const height = (width * MARKER_SIZE.height) / MARKER_SIZE.width;
  return (
    <Artwork svg={buildMarkerSvg(markerSet)} width={width} height={height} />
  );
}
