import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';

/** Fills a screen that has nothing else to show. children are its actions. */
export function EmptyState({icon: Icon, title, message, children}) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, {backgroundColor: colors.accentFill}]}>
        <Icon size={36} strokeWidth={1.75} color={colors.accent} />
      </View>
      <AppText role="heading" variant="boardName" align="center">
        {title}
      </AppText>
      <AppText
        variant="callout"
        tone="secondaryText"
        align="center"
        style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: 2 * SPACING.xxl,
  },
  icon: {
    padding: SPACING.section,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
  },
  message: {maxWidth: 340, marginBottom: SPACING.md},
});
