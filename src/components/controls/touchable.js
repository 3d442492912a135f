import {Pressable, StyleSheet} from 'react-native';

/** A button that dims while it is pressed or disabled. */
export function Touchable({role = 'button', disabled, style, ...props}) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
