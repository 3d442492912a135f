import {ActivityIndicator, StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from './app_text';
import {Touchable} from './touchable';

const VARIANTS = {
  filled: {background: 'accent', tone: 'onAccent'},
  tinted: {background: 'accentFill', tone: 'accent'},
  plain: {tone: 'accent'},
  destructive: {background: 'destructive', tone: 'onAccent'},
  plainDestructive: {tone: 'destructive'},
};

export function Button({
  title,
  icon: Icon,
  variant = 'filled',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const colors = useColors();
  const {background, tone} = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {Icon && !isBusy && <Icon size={20} color={colors[tone]} />}
      <AppText
        variant={isCompact ? 'label' : 'headline'}
        tone={tone}
        align="center"
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compact: {minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg},
  title: {flexShrink: 1},
});
