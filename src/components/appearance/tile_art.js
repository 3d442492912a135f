import {StyleSheet, View} from 'react-native';
import {
  buildPatternSwatchSvg,
  buildStrokeSwatchSvg,
} from '../../theme/artwork/swatches';
import {getThemeLookIds, resolveLook} from '../../theme/catalog';
import {RADII} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppIconArt} from '../artwork/app_icon_art';
import {BoardSurface} from '../artwork/board_surface';
import {BoardThumbnail} from '../artwork/board_thumbnail';
import {EraserArt} from '../artwork/eraser_art';
import {FittedArtwork} from '../artwork/fitted_artwork';
import {MarkerArt} from '../artwork/marker_art';

function Swatch({color, size, style, children}) {
  const colors = useColors();
  const colorStyle = {backgroundColor: color, borderColor: colors.separator};
  return (
    <View style={[styles.swatch, size, colorStyle, style]}>{children}</View>
  );
}

function ThemeArt({id, size}) {
  return (
    <BoardThumbnail look={resolveLook(getThemeLookIds(id))} style={size} />
  );
}

function FrameArt({id, themeId, size}) {
  return (
    <BoardSurface
      look={resolveLook({themeId, frameId: id})}
      frameWidth={11}
      cornerRadius={14}
      style={size}
    />
  );
}

function PatternArt({id, themeId, size}) {
  const look = resolveLook({themeId, patternId: id});
  return (
    <Swatch color={look.theme.surfaceColor} size={size}>
      <FittedArtwork buildSvg={area => buildPatternSwatchSvg(look, area)} />
    </Swatch>
  );
}

function MarkerSetArt({id, themeId, size}) {
  const look = resolveLook({themeId, markerSetId: id});
  const layoutStyle = {paddingTop: size.height * 0.27, gap: size.height * 0.07};
  return (
    <Swatch color={look.theme.surfaceColor} size={size} style={layoutStyle}>
      <FittedArtwork buildSvg={area => buildStrokeSwatchSvg(look, area)} />
      <EraserArt markerSet={look.markerSet} width={size.width * 0.56} />
      <MarkerArt markerSet={look.markerSet} width={size.width * 0.76} />
    </Swatch>
  );
}

function IconArt({id, size}) {
  const colors = useColors();
  return (
    <Swatch color={colors.card} size={size}>
      <AppIconArt iconId={id} size={size.height * 0.8} />
    </Swatch>
  );
}

const ART_BY_KIND = {
  theme: ThemeArt,
  frame: FrameArt,
  pattern: PatternArt,
  markerSet: MarkerSetArt,
  icon: IconArt,
};

/** Draws one catalog item alone. A board's part lies on the surface of themeId. */
export function TileArt({kind, id, themeId, width}) {
  const Art = ART_BY_KIND[kind];
  const size = {width, height: Math.round(width * 0.7)};
  return <Art id={id} themeId={themeId} size={size} />;
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
