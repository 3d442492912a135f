import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {Touchable} from './touchable';

/** color overrides the color token that tone names. */
export function IconButton({
  icon: Icon,
  label,
  tone = 'text',
  color,
  size = 24,
  ...props
}) {
  const colors = useColors();
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon size={size} color={color ?? colors[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
