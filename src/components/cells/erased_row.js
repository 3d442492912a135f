import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {getMarkerColor, resolveLook} from '../../theme/catalog';
import {SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {formatCount} from '../../utils/text';
import {formatDay} from '../../utils/time';
import {BoardThumbnail} from '../artwork/board_thumbnail';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {useStore} from '../store_context';

function describeNote(board, day) {
  return `Erased ${day} from ${board ? `“${board.name}”` : 'a deleted board'}`;
}

function describeBoard(board, day) {
  return `Erased ${day} with ${formatCount(board?.notes.length ?? 0, 'note')}`;
}

/** An erased note or board. */
export const ErasedRow = observer(function ErasedRow({
  record,
  onRestore,
  onPurge,
}) {
  const {records, services} = useStore();
  const colors = useColors();
  const isNote = Boolean(record.boardId);
  const board = records.boardsById.get(record.boardId ?? record.id);
  const title = record.text ?? record.name;
  const day = formatDay(record.erasedAt, services.clock.now());

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        {!isNote && (
          <BoardThumbnail look={resolveLook(record)} style={styles.thumbnail} />
        )}
        <View style={styles.text}>
          <AppText
            variant={isNote ? 'note' : 'boardName'}
            align="left"
            style={{color: getMarkerColor(record.colorId, colors.isDark)}}>
            {title}
          </AppText>
          <AppText variant="caption" tone="secondaryText">
            {isNote ? describeNote(board, day) : describeBoard(board, day)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          title="Delete now"
          variant="plainDestructive"
          isCompact
          accessibilityHint={title}
          onPress={() => onPurge(record)}
        />
        <Button
          title="Restore"
          variant="tinted"
          isCompact
          accessibilityHint={title}
          onPress={() => onRestore(record)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  thumbnail: {width: 48, height: 48},
  text: {flex: 1},
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
