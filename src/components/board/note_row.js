import {observer} from 'mobx-react-lite';
import {Touchable} from '../controls/touchable';
import {useReorderProps} from '../layout/reorderable_list';
import {NoteBadge} from '../sharing/note_badge';
import {useStore} from '../store_context';
import {NoteText} from './note_text';

export const NoteRow = observer(function NoteRow({board, note}) {
  const {editor, services} = useStore();
  const reorderProps = useReorderProps(moveBy, [
    {name: 'edit', label: 'Edit', onAction: () => editor.openNote(note)},
  ]);

  function moveBy(offset) {
    const index = board.notes.indexOf(note);
    board.moveNote(index, index + offset);
  }

  function toggleNote() {
    board.toggleNote(note.id);
    services.haptics.playTap();
  }

  return (
    <Touchable
      {...reorderProps}
      role="checkbox"
      aria-checked={note.crossedAt !== null}
      aria-label={note.text}
      onPress={toggleNote}>
      <NoteText note={note} look={board.look}>
        {board.isShared && <NoteBadge board={board} note={note} />}
      </NoteText>
    </Touchable>
  );
});
