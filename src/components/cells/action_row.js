import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../theme/use_colors';
import {confirmAction} from '../sheets/prompts';
import {Row} from './row';

/**
 * A row that is disabled, with a spinner, until the promise of onPress resolves.
 * With confirmation, the options of confirmAction, it asks first.
 */
export function ActionRow({
  confirmation,
  onPress,
  tone = 'accent',
  disabled = false,
  ...props
}) {
  const colors = useColors();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    if (confirmation && !(await confirmAction(confirmation))) {
      return;
    }
    setIsBusy(true);
    await onPress();
    setIsBusy(false);
  }

  return (
    <Row
      {...props}
      tone={tone}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
    </Row>
  );
}
