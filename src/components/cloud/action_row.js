import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../theme/use_colors';
import {Row} from '../cells/row';
import {confirmAction} from '../sheets/prompts';

/**
 * A row that is disabled, with a spinner, until the promise of onPress resolves.
 * With confirmation, the options of confirmAction, it asks first.
 */
export function ActionRow({confirmation, onPress, tone = 'accent', ...props}) {
  const colors = useColors();
  const [isBusy, setBusy] = useState(false);

  async function handlePress() {
    if (confirmation && !(await confirmAction(confirmation))) {
      return;
    }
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
