import {observer} from 'mobx-react-lite';
import {useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BoardPages} from '../../components/board/board_pages';
import {PageDots} from '../../components/board/page_dots';
import {UndoToast} from '../../components/board/undo_toast';
import {FontScaleCap} from '../../components/controls/app_text';
import {BoardToolbar} from '../../components/header/board_toolbar';
import {DoubleTapGuard} from '../../components/layout/double_tap_guard';
import {WriteFailureBanner} from '../../components/layout/write_failure_banner';
import {NotificationBanner} from '../../components/sharing/notification_banner';
import {useStore} from '../../components/store_context';
import {MAX_BOARD_WIDTH, SPACING} from '../../theme/tokens';
import {useLinks} from './use_links';
import {useNoteEditor} from './use_note_editor';

const BACKGROUND_TRANSITION = {
  transitionProperty: 'backgroundColor',
  transitionDuration: 200,
};

export const BoardPagerScreen = observer(function BoardPagerScreen({
  navigation,
}) {
  const {boards, eraser} = useStore();
  const insets = useSafeAreaInsets();
  const {look} = boards.currentBoard;
  const [undoCount, setUndoCount] = useState(0);
  useLinks();
  useNoteEditor();

  useLayoutEffect(() => {
    navigation.setOptions({statusBarStyle: look.isDark ? 'light' : 'dark'});
  }, [navigation, look.isDark]);

  function undoWipe() {
    eraser.undoWipe();
    setUndoCount(undoCount + 1);
  }

  const screenStyle = {
    backgroundColor: look.theme.backgroundColor,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom - SPACING.md, 0),
  };
  return (
    <Animated.View style={[styles.fill, BACKGROUND_TRANSITION, screenStyle]}>
      <View style={styles.header}>
        <BoardToolbar board={boards.currentBoard} />
        <FontScaleCap>
          <WriteFailureBanner style={styles.banner} />
          {boards.currentBoard.isShared && (
            <NotificationBanner isDismissible style={styles.banner} />
          )}
        </FontScaleCap>
      </View>
      <View style={styles.fill}>
        {/* The native pager keeps its index when pages move, so it is remounted. */}
        <BoardPages key={boards.liveBoards.map(board => board.id).join()} />
        <View style={styles.overlay}>
          {eraser.lastWipe && (
            <UndoToast wipe={eraser.lastWipe} look={look} onUndo={undoWipe} />
          )}
          <PageDots />
        </View>
        {undoCount > 0 && <DoubleTapGuard key={undoCount} />}
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {alignSelf: 'center', width: '100%', maxWidth: MAX_BOARD_WIDTH},
  banner: {marginHorizontal: SPACING.sm, marginBottom: SPACING.xs},
  overlay: {
    position: 'absolute',
    left: SPACING.xxl,
    right: SPACING.xxl,
    bottom: 80,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
