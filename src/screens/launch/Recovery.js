import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/layout/empty_state';
import {Screen} from '../../components/layout/screen';

export function RecoveryScreen({title, message, onRetry}) {
  return (
    <Screen>
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        {onRetry && <Button title="Try again" onPress={() => onRetry()} />}
      </EmptyState>
    </Screen>
  );
}
