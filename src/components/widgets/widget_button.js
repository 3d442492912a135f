import {StyleSheet, View} from 'react-native';
import {Touchable} from '../controls/touchable';

/** A round header button. When disabled it is dimmed and keeps its position. */
export function WidgetButton({icon: Icon, label, color, isDisabled, onPress}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <View style={[styles.circle, {backgroundColor: `${color}22`}]}>
        <Icon size={17} strokeWidth={2.75} color={color} />
      </View>
    </Touchable>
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
});
