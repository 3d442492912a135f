import {buildSquigglesSvg} from '../../theme/artwork/boards';
import {BoardSurface} from './board_surface';
import {FittedArtwork} from './fitted_artwork';

/** A small board, of the size that style gives, with three colored squiggles. */
export function BoardThumbnail({look, style}) {
  return (
    <BoardSurface
      look={look}
      frameWidth={5}
      cornerRadius={12}
      patternScale={0.55}
      style={style}>
      <FittedArtwork buildSvg={size => buildSquigglesSvg(look, size)} />
    </BoardSurface>
  );
}
