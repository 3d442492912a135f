import {StyleSheet, Text, View} from 'react-native';
import {RADII} from '../../theme/tokens';

/** The first character of name, in a ring whose diameter is size. */
export function MemberInitial({name, color, size, ...props}) {
  const [initial = '?'] = name.toUpperCase();
  const ringStyle = {width: size, height: size, borderColor: color};
  return (
    <View {...props} style={[styles.ring, ringStyle]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, {color, fontSize: Math.round(size / 2)}]}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  initial: {fontWeight: '700'},
});
