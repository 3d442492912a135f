import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/layout/empty_state';
import {Screen} from '../../components/layout/screen';

export function RecoveryScreen({title, message, onRetry}) {
  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      <Screen>
        <EmptyState icon={TriangleAlert} title={title} message={message}>
          {onRetry && <Button title="Try again" onPress={() => onRetry()} />}
        </EmptyState>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
