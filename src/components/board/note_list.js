import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {View} from 'react-native';
import {LinearTransition} from 'react-native-reanimated';
import {isLive} from '../../records/merge';
import {ReorderableList} from '../layout/reorderable_list';
import {useStore} from '../store_context';
import {EmptyBoard} from './empty_board';
import {NoteRow} from './note_row';
import {useRowLayout} from './use_row_layout';
import {useScrollToNewNote} from './use_scroll_to_new_note';
import {WipedNoteRow} from './wiped_note_row';

const GAP_TRANSITION = LinearTransition.duration(200);

export const NoteList = observer(function NoteList({board}) {
  const {editor, eraser} = useStore();
  const scrollProps = useScrollToNewNote(board);
  const notes = eraser.getVisibleNotes(board);
  const {getItemLayout, storeRowHeight} = useRowLayout(notes);

  const renderNote = useCallback(
    ({item}) => (
      <View onLayout={event => storeRowHeight(item, event)}>
        {isLive(item) ? (
          <NoteRow board={board} note={item} />
        ) : (
          <WipedNoteRow look={board.look} note={item} />
        )}
      </View>
    ),
    [board, storeRowHeight],
  );
  const editNote = useCallback(
    index => {
      const note = board.notes[index];
      if (note) {
        editor.openNote(note);
      }
    },
    [board, editor],
  );

  if (notes.length === 0) {
    return <EmptyBoard look={board.look} />;
  }
  return (
    <ReorderableList
      {...scrollProps}
      data={notes}
      renderItem={renderNote}
      getItemLayout={getItemLayout}
      onMove={board.moveNote}
      onDropInPlace={editNote}
      itemLayoutAnimation={GAP_TRANSITION}
      initialNumToRender={14}
      windowSize={7}
      indicatorStyle={board.look.isDark ? 'white' : 'black'}
      strictMode
    />
  );
});
