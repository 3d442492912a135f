import {Switch} from 'react-native';
import {LIGHT_COLORS} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {Row} from './row';

export function SwitchRow({icon, title, isOn, onChange}) {
  const colors = useColors();
  return (
    <Row icon={icon} title={title}>
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        thumbColor={LIGHT_COLORS.card}
        trackColor={{false: colors.secondaryText, true: colors.accent}}
      />
    </Row>
  );
}
