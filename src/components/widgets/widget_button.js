import {Pressable, StyleSheet, View} from 'react-native';

/** A round header button. When disabled it is dimmed and keeps its position. */
export function WidgetButton({icon: Icon, label, color, isDisabled, onPress}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}>
      <View style={[styles.circle, {backgroundColor: `${color}22`}]}>
        <Icon size={17} strokeWidth={2.75} color={color} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: 2, paddingVertical: 5},
  circle: {
    width: 25,
    height: 25,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.3},
});
