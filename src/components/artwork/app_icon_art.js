import {buildIconSvg} from '../../theme/artwork/icons';
import {Artwork} from './artwork';

export function AppIconArt({iconId, size}) {
  return <Artwork svg={buildIconSvg(iconId)} width={size} height={size} />;
}
