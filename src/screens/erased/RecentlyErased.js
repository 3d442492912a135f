import {FlashList} from '@shopify/flash-list';
import Eraser from 'lucide-react-native/icons/eraser';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {ErasedRow} from '../../components/cells/erased_row';
import {AppText} from '../../components/controls/app_text';
import {CardSlice} from '../../components/layout/card';
import {DoubleTapGuard} from '../../components/layout/double_tap_guard';
import {EmptyState} from '../../components/layout/empty_state';
import {Screen, useContentPadding} from '../../components/layout/screen';
import {confirmAction} from '../../components/sheets/prompts';
import {useStore} from '../../components/store_context';
import {RETENTION_DAYS} from '../../stores/Erased';
import {SPACING} from '../../theme/tokens';

const RETENTION_MESSAGE = `Erased notes and boards stay here for ${RETENTION_DAYS} days.`;

export const RecentlyErasedScreen = observer(function RecentlyErasedScreen() {
  const {erased, services} = useStore();
  const padding = useContentPadding();
  const {records} = erased;

  function restoreRecord(record) {
    if (record.boardId) {
      const board = erased.restoreNote(record);
      services.toast.showMessage(`Restored to “${board.name}”`);
    } else {
      erased.restoreBoard(record);
      services.toast.showMessage(`“${record.name}” is back`);
    }
  }

  async function purgeRecord(record) {
    const isConfirmed = await confirmAction({
      title: `Delete “${record.text ?? record.name}”?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      erased.purgeRecord(record);
    }
  }

  if (records.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={Eraser}
          title="Nothing erased"
          message={RETENTION_MESSAGE}
        />
      </Screen>
    );
  }
  return (
    <>
      <FlashList
        data={records}
        keyExtractor={record => `${record.boardId}:${record.id}`}
        contentContainerStyle={padding}
        renderItem={({item, index}) => (
          <CardSlice
            isFirst={index === 0}
            isLast={index === records.length - 1}>
            <ErasedRow
              record={item}
              onRestore={restoreRecord}
              onPurge={purgeRecord}
            />
          </CardSlice>
        )}
        ListHeaderComponent={
          <AppText
            variant="caption"
            tone="secondaryText"
            style={styles.caption}>
            {RETENTION_MESSAGE}
          </AppText>
        }
      />
      <DoubleTapGuard key={records.length} />
    </>
  );
});

const styles = StyleSheet.create({
  caption: {paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm},
});
