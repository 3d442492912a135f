import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from './app_text';
import {Touchable} from './touchable';

export function Chip({title, icon: Icon, isSelected = false, ...props}) {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.accentFill : colors.fill;
  return (
    <Touchable {...props} style={[styles.chip, {backgroundColor}]}>
      <AppText
        variant="label"
        tone={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {Icon && <Icon size={18} color={colors.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 240,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  title: {flexShrink: 1},
});
