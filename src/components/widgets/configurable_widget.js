import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {getPageSize, getResizedPageIndex} from '../../widgets/paging';
import {AppText} from '../controls/app_text';
import {SegmentedControl} from '../controls/segmented_control';
import {useStore} from '../store_context';
import {WidgetBoardChoices} from './widget_board_choices';
import {WidgetPreview} from './widget_preview';

const SIZE_OPTIONS = [
  {id: 'small', label: 'Small'},
  {id: 'medium', label: 'Medium'},
  {id: 'large', label: 'Large'},
];

/** A working widget of the user's boards, with a choice of size and board. */
export const ConfigurableWidget = observer(function ConfigurableWidget() {
  const {boards, links, widgets} = useStore();
  const [size, setSize] = useState('medium');
  const [boardId, setBoardId] = useState(boards.currentBoard.id);
  const [pageIndex, setPageIndex] = useState(0);

  function selectSize(newSize) {
    setPageIndex(
      getResizedPageIndex(pageIndex, getPageSize(size), getPageSize(newSize)),
    );
    setSize(newSize);
  }

  function selectBoard(newBoardId) {
    setPageIndex(0);
    setBoardId(newBoardId);
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        options={SIZE_OPTIONS}
        selectedId={size}
        onSelect={selectSize}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.choices}
        contentContainerStyle={styles.choicesContent}>
        <WidgetBoardChoices
          boards={widgets.snapshot.boards}
          boardId={boardId}
          onSelect={selectBoard}
        />
      </ScrollView>
      <View style={styles.preview}>
        <WidgetPreview
          snapshot={widgets.snapshot}
          boardId={boardId}
          size={size}
          pageIndex={pageIndex}
          onPageIndexChange={setPageIndex}
          onAction={action => widgets.mergeActions([action])}
          onOpenLink={links.openUrl}
        />
        <AppText
          variant="caption"
          tone="secondaryText"
          align="center"
          style={styles.hint}>
          Try it: a tap crosses the note off on your board. With more than{' '}
          {getPageSize(size)} notes, ‹ and › turn the page.
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {gap: SPACING.md},
  choices: {marginHorizontal: -SPACING.lg},
  choicesContent: {paddingHorizontal: SPACING.lg},
  preview: {alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm},
  hint: {maxWidth: 310},
});
