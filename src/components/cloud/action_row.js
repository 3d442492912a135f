import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../theme/use_colors';
import {Row} from '../cells/row';

/** A row that is disabled, with a spinner, until the promise of onPress resolves. */
export function ActionRow({onPress, tone = 'accent', ...props}) {
  const colors = useColors();
  const [isBusy, setBusy] = useState(false);

  async function handlePress() {
    setBusy(true);
    await onPress();
    setBusy(false);
  }

  return (
    <Row
      {...props}
      tone={tone}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={handlePress}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
    </Row>
  );
}
