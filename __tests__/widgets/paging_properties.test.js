import fc from 'fast-check';
import {buildPage, getResizedPageIndex} from '../../src/widgets/paging';
import fixture from '../../test/vectors/widget_snapshot.json';

fc.configureGlobal({seed: 20270108, numRuns: 300});

const PAGE_SIZES = {small: 4, medium: 8, large: 16};

const anySize = fc.constantFrom(...Object.keys(PAGE_SIZES));

/** A widget's size, its board's index (null for all) and each note count. */
const anyWidget = fc
  .array(fc.nat(40), {minLength: 1, maxLength: 5})
  .chain(noteCounts =>
    fc.record({
      noteCounts: fc.constant(noteCounts),
      boardIndex: fc.option(fc.nat(noteCounts.length - 1), {freq: 2}),
      size: anySize,
      pageIndex: fc.nat(12),
    }),
  );

const anyEdit = fc.oneof(
  fc.record({type: fc.constant('turn'), offset: fc.constantFrom(-1, 1)}),
  fc.record({type: fc.constant('resize'), size: anySize}),
  fc.record({
    type: fc.constant('addOrEraseNotes'),
    boardIndex: fc.nat(4),
    difference: fc.integer({min: -40, max: 20}),
  }),
);

function createBoards(noteCounts) {
  const [fixtureBoard] = fixture.boards;
  return noteCounts.map((noteCount, boardIndex) => ({
    ...fixtureBoard,
    id: `board-${boardIndex}`,
    notes: Array.from({length: noteCount}, (_, noteIndex) => ({
      ...fixtureBoard.notes[0],
      id: `note-${boardIndex}-${noteIndex}`,
    })),
  }));
}

function drawPage({noteCounts, boardIndex, size, pageIndex}, actions = []) {
  const boards = createBoards(noteCounts);
  const boardId = boardIndex === null ? null : boards[boardIndex].id;
  return buildPage({boards}, actions, boardId, size, pageIndex);
}

function getPageNoteIds(page) {
  return page.columns.flat().map(row => row.noteId);
}

function getAllNoteIds({noteCounts, boardIndex}) {
  return createBoards(noteCounts)
    .filter((_, index) => boardIndex === null || index === boardIndex)
    .flatMap(board => board.notes.map(note => note.id));
}

function resizeWidget(widget, size) {
  const pageIndex = getResizedPageIndex(
    widget.pageIndex,
    PAGE_SIZES[widget.size],
    PAGE_SIZES[size],
  );
  return {...widget, size, pageIndex};
}

function applyEdit(widget, edit) {
  if (edit.type === 'turn') {
    return {...widget, pageIndex: widget.pageIndex + edit.offset};
  }
  if (edit.type === 'resize') {
    return resizeWidget(widget, edit.size);
  }
  const noteCounts = widget.noteCounts.map((count, index) =>
    index === edit.boardIndex ? Math.max(count + edit.difference, 0) : count,
  );
  return {...widget, noteCounts};
}

it('shows every note exactly once and in order across the pages', () => {
  fc.assert(
    fc.property(anyWidget, widget => {
      const {pageCount} = drawPage(widget);

      const pages = Array.from({length: pageCount}, (_, pageIndex) =>
        drawPage({...widget, pageIndex}),
      );

      expect(pages.flatMap(getPageNoteIds)).toEqual(getAllNoteIds(widget));
    }),
  );
});

it('fills every page before the last', () => {
  fc.assert(
    fc.property(anyWidget, widget => {
      const page = drawPage(widget);
      fc.pre(page.pageIndex < page.pageCount - 1);

      expect(getPageNoteIds(page)).toHaveLength(PAGE_SIZES[widget.size]);
    }),
  );
});

it('shows no empty or out-of-range page after any sequence of edits', () => {
  const anyEdits = fc.array(anyEdit, {maxLength: 20, size: 'max'});

  fc.assert(
    fc.property(anyWidget, anyEdits, (initialWidget, edits) => {
      let widget = initialWidget;
      for (const edit of edits) {
        const editedWidget = applyEdit(widget, edit);
        const page = drawPage(editedWidget);
        widget = {...editedWidget, pageIndex: page.pageIndex};

        const hasNotes = getAllNoteIds(widget).length > 0;
        expect(getPageNoteIds(page).length > 0).toBe(hasNotes);
        expect(page.pageIndex).toBeGreaterThanOrEqual(0);
        expect(page.pageIndex).toBeLessThan(page.pageCount);
      }
    }),
  );
});

it('keeps the first note of the page visible after any resize', () => {
  fc.assert(
    fc.property(anyWidget, anySize, (widget, size) => {
      const page = drawPage(widget);
      const [firstNoteId] = getPageNoteIds(page);
      fc.pre(firstNoteId !== undefined);

      const resizedPage = drawPage(
        resizeWidget({...widget, pageIndex: page.pageIndex}, size),
      );

      expect(getPageNoteIds(resizedPage)).toContain(firstNoteId);
    }),
  );
});

it('moves no row, whichever notes are crossed', () => {
  fc.assert(
    fc.property(anyWidget, fc.gen(), (widget, generate) => {
      const actions = generate(fc.subarray, getAllNoteIds(widget)).map(
        noteId => ({id: noteId, noteId, isCrossed: true, timestamp: 2e12}),
      );

      expect(getPageNoteIds(drawPage(widget, actions))).toEqual(
        getPageNoteIds(drawPage(widget)),
      );
    }),
  );
});
