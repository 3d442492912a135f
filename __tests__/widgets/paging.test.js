import {
  buildPage,
  clampPageIndex,
  getActionTimestamp,
  getResizedPageIndex,
} from '../../src/widgets/paging';
import vectors from '../../test/vectors/widget_paging.json';
import snapshot from '../../test/vectors/widget_snapshot.json';

describe('clampPageIndex', () => {
  it.each(vectors.clampPageIndex)(
    '$name',
    ({pageIndex, noteCount, pageSize, expected}) => {
      expect(clampPageIndex(pageIndex, noteCount, pageSize)).toBe(expected);
    },
  );
});

describe('getResizedPageIndex', () => {
  it.each(vectors.getResizedPageIndex)(
    '$name',
    ({pageIndex, previousPageSize, pageSize, expected}) => {
      expect(getResizedPageIndex(pageIndex, previousPageSize, pageSize)).toBe(
        expected,
      );
    },
  );
});

describe('getActionTimestamp', () => {
  it.each(vectors.getActionTimestamp)(
    '$name',
    ({now, displayedTimestamp, expected}) => {
      expect(getActionTimestamp(now, displayedTimestamp)).toBe(expected);
    },
  );
});

describe('buildPage', () => {
  it.each(vectors.buildPage)(
    '$name',
    ({hasSnapshot, actions, boardId, size, pageIndex, expected}) => {
      const {look, ...page} = buildPage(
        hasSnapshot ? snapshot : null,
        actions,
        boardId,
        size,
        pageIndex,
      );

      expect({...page, surfaceColor: look?.surfaceColor}).toEqual(expected);
    },
  );

  it('uses the ink color for a color id that the look lacks', () => {
    const [board] = snapshot.boards;
    const notes = [{...board.notes[0], colorId: 'ultraviolet'}];

    const page = buildPage({boards: [{...board, notes}]}, [], null, 'small', 0);

    expect(page.columns[0][0].color).toBe(board.look.inkColor);
  });
});
