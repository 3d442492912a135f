import {
  createTexts,
  getCrossedTexts,
  getNoteTexts,
  startStoreWithNotes,
} from '../../test/stores';

async function typeNewNote(text, noteTexts = {}) {
  const {store, board, notes} = await startStoreWithNotes(noteTexts);
  store.editor.openNewNote();
  store.editor.setText(text);
  return {editor: store.editor, board, notes};
}

async function openCrossedNote() {
  const {store, board, notes} = await startStoreWithNotes({
    crossedNotes: ['Rice'],
  });
  store.editor.openNote(notes[0]);
  return {store, editor: store.editor, board, note: notes[0]};
}

describe('a new note', () => {
  it('becomes one note for each pasted line', async () => {
    const {editor, board} = await typeNewNote('- Rice\r\n\r\n- [x] Basil\r\n');

    editor.saveDraft();

    expect(getNoteTexts(board)).toEqual(['Rice', 'Basil']);
    expect(getCrossedTexts(board)).toEqual(['Basil']);
  });

  it('is not saved while blank', async () => {
    const {editor, board} = await typeNewNote(' \n ');

    editor.saveDraft();

    expect(board.notes).toEqual([]);
  });

  it('can have 200 emoji', async () => {
    const {editor} = await typeNewNote('🍋'.repeat(200));

    expect(editor.saveDraft()).toBe(true);
  });

  it('keeps over-long text uncut', async () => {
    const {editor} = await typeNewNote('a'.repeat(201));

    editor.saveDraft();

    expect(editor.text).toHaveLength(201);
  });

  it.each([
    [
      'a'.repeat(201),
      'A note can have up to 200 characters. This one has 201.',
    ],
    [
      `Rice\n\n${'a'.repeat(250)}`,
      'A note can have up to 200 characters. Line 3 has 250.',
    ],
    [
      createTexts(201).join('\n'),
      'You can paste up to 200 lines at once. This list has 201.',
    ],
  ])('names the exceeded limit (case %#)', async (text, expected) => {
    const {editor} = await typeNewNote(text);

    expect(editor.limitError).toBe(expected);
  });

  it('is refused on a full board', async () => {
    const {editor} = await typeNewNote('Rice', {openNotes: createTexts(2000)});

    expect(editor.limitError).toContain('up to 2,000 notes');
  });

  it('keeps its text while another note is edited', async () => {
    const {editor, notes} = await typeNewNote('Bas', {openNotes: ['Rice']});
    editor.closeEditor();
    editor.openNote(notes[0]);
    editor.closeEditor();

    editor.openNewNote();

    expect(editor.text).toBe('Bas');
  });

  it('is not saved with a locked color', async () => {
    const {editor, board} = await typeNewNote('Rice');
    editor.selectColor('blue');

    editor.selectColor('pink');
    editor.saveDraft();

    expect(board.notes[0].colorId).toBe('blue');
  });
});

describe('an existing note', () => {
  it('gets spaces for line breaks', async () => {
    const {editor, board} = await openCrossedNote();

    editor.setText('Brown\nrice');
    editor.saveDraft();

    expect(getNoteTexts(board)).toEqual(['Brown rice']);
  });

  it.each(['pink', 'from-a-newer-release'])(
    'keeps the color %s when its text changes',
    async colorId => {
      const {editor, board, note} = await openCrossedNote();
      board.editNotes([[note, {colorId}]]);
      editor.openNote(board.notes[0]);

      editor.setText('Brown rice');
      editor.saveDraft();

      expect(board.notes[0].colorId).toBe(colorId);
    },
  );

  it('keeps a concurrent text edit when only its color changes', async () => {
    const {editor, board, note} = await openCrossedNote();
    board.editNotes([[note, {text: 'Brown rice'}]]);

    editor.selectColor('red');
    editor.saveDraft();

    expect(board.notes[0]).toMatchObject({text: 'Brown rice', colorId: 'red'});
  });

  it('returns with the typed text if it was erased meanwhile', async () => {
    const {editor, board, note} = await openCrossedNote();
    board.eraseNotes([note]);

    editor.setText('Brown rice');
    editor.saveDraft();

    expect(getNoteTexts(board)).toEqual(['Brown rice']);
  });

  it('moves to another board with its state', async () => {
    const {store, editor, board} = await openCrossedNote();
    const targetBoard = store.boards.createBoard('Work');

    editor.selectBoard(targetBoard.id);
    editor.saveDraft();

    expect(board.notes).toEqual([]);
    expect(getCrossedTexts(targetBoard)).toEqual(['Rice']);
  });

  it('goes to Recently Erased when deleted', async () => {
    const {store, editor} = await openCrossedNote();

    editor.eraseNote();

    expect(store.erased.records).toMatchObject([{text: 'Rice'}]);
  });
});
