import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {buildBoardSvg} from '../../theme/artwork/boards';
import {resolveLook} from '../../theme/catalog';
import {FittedArtwork} from './fitted_artwork';

// The props are ids, so an equal look in a new object does not redraw the board.
const BoardBackground = memo(function BoardBackground({
  frameWidth,
  cornerRadius,
  patternScale,
  ...lookIds
}) {
  const look = resolveLook(lookIds);
  return (
    <FittedArtwork
      buildSvg={size =>
        buildBoardSvg(look, {...size, frameWidth, cornerRadius}, patternScale)
      }
    />
  );
});

/** A board of the size that style gives, with children inside its frame. */
export function BoardSurface({
  look,
  frameWidth = 10,
  cornerRadius = 20,
  patternScale = 1,
  style,
  children,
}) {
  const boardStyle = {
    backgroundColor: look.theme.surfaceColor,
    borderRadius: cornerRadius,
    boxShadow: `0 ${frameWidth / 2}px ${frameWidth * 1.4}px rgba(0, 0, 0, 0.18)`,
  };
  const contentStyle = {
    margin: frameWidth,
    borderRadius: cornerRadius - frameWidth,
  };
  return (
    <View style={[boardStyle, style]}>
      <BoardBackground
        themeId={look.theme.id}
        frameId={look.frame.id}
        patternId={look.pattern.id}
        frameWidth={frameWidth}
        cornerRadius={cornerRadius}
        patternScale={patternScale}
      />
      <View style={[styles.content, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With flex: 1, Yoga would not size a board without a height by its content.
  content: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
});
