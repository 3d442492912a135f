import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';

/** A warning that stays in view. children are its actions, which wrap below message. */
export function Banner({icon: Icon = TriangleAlert, message, style, children}) {
  const colors = useColors();
  return (
    <View style={[styles.banner, {backgroundColor: colors.warningFill}, style]}>
      <View style={styles.content}>
        <Icon size={20} color={colors.warning} />
        <AppText
          role="alert"
          aria-live="polite"
          variant="callout"
          style={styles.message}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADII.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  message: {flexShrink: 1},
  actions: {flexDirection: 'row', alignItems: 'center'},
});
