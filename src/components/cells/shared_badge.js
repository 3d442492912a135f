import Users from 'lucide-react-native/icons/users';
import {StyleSheet, View} from 'react-native';
import {FONT_SCALE_CAP, RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';

export function SharedBadge() {
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors.accentFill}]}>
      <Users size={14} color={colors.accent} />
      <AppText
        variant="captionBold"
        tone="accent"
        maxFontSizeMultiplier={FONT_SCALE_CAP}>
        Shared
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
