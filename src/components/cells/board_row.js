import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {BoardThumbnail} from '../artwork/board_thumbnail';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {CardSlice} from '../layout/card';
import {useReorderProps} from '../layout/reorderable_list';
import {useStore} from '../store_context';
import {SharedBadge} from './shared_badge';

export const BoardRow = observer(function BoardRow({
  board,
  index,
  onOpen,
  onOpenMenu,
}) {
  const {boards} = useStore();
  const reorderProps = useReorderProps(offset =>
    boards.moveBoard(index, index + offset),
  );
  return (
    <CardSlice
      isFirst={index === 0}
      isLast={index === boards.liveBoards.length - 1}>
      <View style={styles.row}>
        <Touchable
          {...reorderProps}
          onPress={() => onOpen(board)}
          style={styles.main}>
          <BoardThumbnail look={board.look} style={styles.thumbnail} />
          <View style={styles.details}>
            <View style={styles.text}>
              <AppText variant="boardName" align="left" numberOfLines={2}>
                {board.name}
              </AppText>
              <AppText variant="caption" tone="secondaryText">
                {board.summary}
              </AppText>
            </View>
            {board.isShared && <SharedBadge />}
          </View>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={`Options for ${board.name}`}
          tone="secondaryText"
          onPress={() => onOpenMenu(board)}
        />
      </View>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  thumbnail: {width: 56, height: 56},
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  text: {flexShrink: 1},
});
