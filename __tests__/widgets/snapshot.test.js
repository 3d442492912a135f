import {getThemeLookIds, resolveLook} from '../../src/theme/catalog';
import {buildSnapshot} from '../../src/widgets/snapshot';
import fixture from '../../test/vectors/widget_snapshot.json';

const FIXTURE_THEME_IDS = ['classic', 'chalkboard', 'snow', 'ocean'];

function createNote({id, text, colorId, isCrossed}) {
  return {
    id,
    text,
    colorId,
    createdBy: 'me',
    crossedAt: isCrossed ? '2027-01-01T00:00:00.000Z' : null,
    versions: {
      text: '1799399999999-a1b2c3d4',
      crossedAt: '1799388000000-a1b2c3d4',
    },
  };
}

it('builds the fixture that the native widgets are tested against', () => {
  const boards = fixture.boards.map(({id, name, notes}, index) => ({
    id,
    name,
    look: resolveLook(getThemeLookIds(FIXTURE_THEME_IDS[index])),
    notes: notes.map(createNote),
  }));

  expect(buildSnapshot(boards)).toStrictEqual(fixture);
});

it('replaces ids from a later release with the defaults', () => {
  const board = {
    look: resolveLook({frameId: 'marble', patternId: 'fern'}),
    notes: [createNote({colorId: 'ultraviolet'})],
  };

  expect(buildSnapshot([board]).boards[0]).toMatchObject({
    look: {frameId: 'aluminum', patternId: 'plain'},
    notes: [{colorId: 'black'}],
  });
});
