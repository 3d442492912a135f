import {StyleSheet, Switch, View} from 'react-native';
import {LIGHT_COLORS} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {Row} from './row';

/** The whole row is the control, because a Switch alone is smaller than a target. */
export function SwitchRow({icon, title, isOn, onChange}) {
  const colors = useColors();
  return (
    <Row
      icon={icon}
      title={title}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={LIGHT_COLORS.card}
          trackColor={{false: colors.secondaryText, true: colors.accent}}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
