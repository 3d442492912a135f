import Sparkles from 'lucide-react-native/icons/sparkles';
import {StyleSheet, Text, View} from 'react-native';
import {FONTS, SPACING} from '../../theme/tokens';

export function EmptyBoard({look}) {
  return (
    <View style={styles.container}>
      <Sparkles size={48} strokeWidth={1.5} color={look.accentColor} />
      <Text style={[styles.message, {color: look.secondaryInkColor}]}>
        Board is clean – tap + to write
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  message: {
    fontFamily: FONTS.marker,
    fontSize: 20,
    lineHeight: 28,
    textAlign: 'center',
  },
});
