import CloudIcon from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {Row} from '../cells/row';
import {AppText} from '../controls/app_text';
import {ErrorText} from '../controls/error_text';
import {useStore} from '../store_context';
import {
  formatLastSync,
  getConnectionMessage,
  getStatusMessage,
  getStatusTitle,
} from './status_text';

const DOT_SIZE = 10;
const ICONS_BY_STATUS = {
  synced: CloudCheck,
  syncing: CloudIcon,
  damaged_file: CloudIcon,
};

export const SyncStatus = observer(function SyncStatus({provider}) {
  const {cloud, services} = useStore();
  const {connectionErrorCode, lastSyncAt, status} = cloud;
  const colors = useColors();
  const message = getStatusMessage(status, provider);
  return (
    <View aria-live="polite">
      <Row
        icon={ICONS_BY_STATUS[status] ?? CloudOff}
        title={getStatusTitle(status)}
        subtitle={
          lastSyncAt && formatLastSync(lastSyncAt, services.clock.now())
        }>
        {message && (
          <View
            testID="not-synced-dot"
            style={[styles.dot, {backgroundColor: colors.warning}]}
          />
        )}
      </Row>
      {message && (
        <AppText variant="callout" tone="secondaryText" style={styles.message}>
          {message}
        </AppText>
      )}
      {connectionErrorCode && (
        <ErrorText
          message={getConnectionMessage(connectionErrorCode)}
          style={styles.message}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    marginRight: SPACING.xs,
  },
  message: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
