import {Text} from 'react-native';
import {TYPOGRAPHY} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';

/** Text whose variant names a typography token and whose tone names a color token. */
export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[tone], textAlign: align},
        style,
      ]}
    />
  );
}
