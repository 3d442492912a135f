import {useState} from 'react';
import {PixelRatio, StyleSheet, Text, View} from 'react-native';
import {CROSSED_TEXT_OPACITY} from '../../theme/artwork/strokes';
import {TYPOGRAPHY} from '../../theme/tokens';
import {CrossingStrokes} from './crossing_strokes';

/**
 * Handwritten text with a stroke over each line while isCrossed is true. seed
 * decides the shape of the strokes. textProps go to the Text.
 */
export function MarkerText({
  text,
  color,
  isCrossed,
  strokeStyle,
  seed,
  textStyle,
  allowFontScaling = true,
  ...textProps
}) {
  const [lines, setLines] = useState(null);
  // Text that mounts crossed shows its strokes without the animation.
  const [hasBeenOpen, setHasBeenOpen] = useState(!isCrossed);
  if (!isCrossed && !hasBeenOpen) {
    setHasBeenOpen(true);
  }

  const style = [styles.text, textStyle, {color}, isCrossed && styles.crossed];
  const fontScale = allowFontScaling ? PixelRatio.getFontScale() : 1;
  const storeLines = event => setLines(event.nativeEvent.lines);
  return (
    <View style={styles.container}>
      <Text
        {...textProps}
        allowFontScaling={allowFontScaling}
        onTextLayout={isCrossed ? storeLines : undefined}
        style={style}>
        {text}
      </Text>
      {isCrossed && (
        <CrossingStrokes
          lines={lines}
          lineHeight={StyleSheet.flatten(style).lineHeight * fontScale}
          strokeStyle={strokeStyle}
          seed={seed}
          color={color}
          isAnimated={hasBeenOpen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%'},
  text: {...TYPOGRAPHY.note, textAlign: 'left'},
  crossed: {opacity: CROSSED_TEXT_OPACITY},
});
