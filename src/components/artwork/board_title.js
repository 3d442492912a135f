import {StyleSheet, Text, View} from 'react-native';
import {UNDERLINE_HEIGHT, buildUnderlineSvg} from '../../theme/artwork/strokes';
import {FONT_SCALE_CAP, TYPOGRAPHY} from '../../theme/tokens';
import {FittedArtwork} from './fitted_artwork';

/** A board's name with its underline. */
export function BoardTitle({text, look, numberOfLines}) {
  return (
    <View style={styles.container}>
      <Text
        accessibilityRole="header"
        maxFontSizeMultiplier={FONT_SCALE_CAP}
        numberOfLines={numberOfLines}
        style={[styles.text, {color: look.inkColor}]}>
        {text}
      </Text>
      <View style={styles.underline}>
        <FittedArtwork
          buildSvg={({width}) => buildUnderlineSvg(width, look.accentColor)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%'},
  text: {...TYPOGRAPHY.title, textAlign: 'left'},
  underline: {height: UNDERLINE_HEIGHT, marginHorizontal: -4},
});
