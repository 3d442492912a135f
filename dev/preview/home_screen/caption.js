import {StyleSheet, Text} from 'react-native';
import {TYPOGRAPHY} from '../../../src/theme/tokens';

export const CAPTION_COLOR = '#FFFFFF';

/** The label under an icon or a widget. */
export function Caption({children}) {
  return (
    <Text numberOfLines={1} style={styles.caption}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: {...TYPOGRAPHY.caption, color: CAPTION_COLOR, fontWeight: '500'},
});
