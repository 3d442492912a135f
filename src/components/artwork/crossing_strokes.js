import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {buildCrossingSvg} from '../../theme/artwork/strokes';
import {Artwork} from './artwork';
import {useLayoutSize} from './use_layout_size';

/** The space on each side of the text for the ends of a stroke. */
const OVERHANG = 8;
const REVEAL_TIMING = {
  duration: 180,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.System,
};

/** Divides the text's box into lines, for use until line metrics arrive. */
function estimateLines(size, lineHeight) {
  const lineCount = Math.max(Math.round(size.height / lineHeight), 1);
  const height = size.height / lineCount;
  return Array.from({length: lineCount}, (_, index) => ({
    x: 0,
    y: index * height,
    width: size.width,
    height,
  }));
}

/** Converts lines to the coordinates of the drawing, limited to the text's box. */
function getVisibleLines(lines, size) {
  const textWidth = size.width - 2 * OVERHANG;
  return lines
    .filter(line => line.width > 0 && line.y + line.height / 2 < size.height)
    .map(line => ({
      ...line,
      x: line.x + OVERHANG,
      width: Math.min(line.width, textWidth),
    }));
}

/**
 * Reveals children from left to right. The clip and its content move by
 * opposite offsets, so no frame needs a layout pass or redraws the SVG.
 */
function Reveal({width, isAnimated, children}) {
  const hiddenRatio = useSharedValue(isAnimated ? 1 : 0);
  useEffect(() => {
    hiddenRatio.set(withTiming(0, REVEAL_TIMING));
  }, [hiddenRatio]);
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -hiddenRatio.get() * width}],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: hiddenRatio.get() * width}],
  }));
  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <Animated.View testID="crossing-strokes" style={contentStyle}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

/** Covers a text with one stroke per line. lines is null until it is measured. */
export const CrossingStrokes = memo(function CrossingStrokes({
  lines,
  lineHeight,
  strokeStyle,
  seed,
  color,
  isAnimated,
}) {
  const [size, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.container}>
      {size && (
        <Reveal width={size.width} isAnimated={isAnimated}>
          <Artwork
            svg={buildCrossingSvg({
              size,
              lines: getVisibleLines(
                lines ?? estimateLines(size, lineHeight),
                size,
              ),
              strokeStyle,
              seed,
              color,
            })}
            {...size}
          />
        </Reveal>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -OVERHANG,
    right: -OVERHANG,
    pointerEvents: 'none',
  },
  clip: {overflow: 'hidden'},
});
