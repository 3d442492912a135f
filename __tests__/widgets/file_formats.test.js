import {parseActionFiles, parseSnapshot} from '../../src/widgets/file_formats';
import vectors from '../../test/vectors/widget_paging.json';
import snapshot from '../../test/vectors/widget_snapshot.json';

const ACTION = {
  id: 'action-1',
  noteId: 'note-1',
  isCrossed: true,
  timestamp: 1799388000001,
};

function createActionFile(action) {
  return {name: `${action.id}.json`, contents: JSON.stringify(action)};
}

describe('parseSnapshot', () => {
  it('reads the fixture', () => {
    expect(parseSnapshot(JSON.stringify(snapshot))).toEqual(snapshot);
  });

  it('returns null for a missing file', () => {
    expect(parseSnapshot(null)).toBeNull();
  });

  it.each(vectors.unreadableSnapshots)(
    'returns null for $name',
    ({contents}) => {
      expect(parseSnapshot(contents)).toBeNull();
    },
  );
});

describe('parseActionFiles', () => {
  it('reads an action', () => {
    expect(parseActionFiles([createActionFile(ACTION)])).toEqual([ACTION]);
  });

  it.each(vectors.unreadableActions)('skips $name', ({contents}) => {
    const files = [{name: 'corrupt.json', contents}, createActionFile(ACTION)];

    expect(parseActionFiles(files)).toEqual([ACTION]);
  });

  it.each([-1, 1.5, 10 ** 13])(
    'skips the timestamp %d, which fits no record version',
    timestamp => {
      const file = createActionFile({...ACTION, timestamp});

      expect(parseActionFiles([file])).toEqual([]);
    },
  );
});
