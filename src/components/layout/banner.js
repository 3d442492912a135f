import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';

/** A warning that stays in view. children are its actions. */
export function Banner({icon: Icon = TriangleAlert, message, style, children}) {
  const colors = useColors();
  return (
    <View style={[styles.banner, {backgroundColor: colors.warningFill}, style]}>
      <Icon size={20} color={colors.warning} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="callout"
        style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
  },
  message: {flex: 1, padding: SPACING.md},
});
