import {getThemeLookIds} from '../../src/theme/catalog';
import {startStore} from '../../test/stores';

/** Starts a free user's preview of a board that has boardFields. */
async function startPreview(boardFields = {}) {
  const {appearance, boards} = await startStore();
  const board = boards.currentBoard;
  board.editBoard(boardFields);
  await appearance.startPreview(board.id);
  return {appearance, board};
}

it('applies the frame, pattern and marker set of a theme', async () => {
  const {appearance, board} = await startPreview();

  appearance.selectItem('theme', 'ocean');
  await appearance.applySelection();

  expect(board.record).toMatchObject({
    themeId: 'ocean',
    frameId: 'teal',
    patternId: 'waves',
    markerSetId: 'sponge',
  });
});

it('mixes a theme with another part', async () => {
  const {appearance, board} = await startPreview();

  appearance.selectItem('theme', 'ocean');
  appearance.selectItem('frame', 'oak');
  await appearance.applySelection();

  expect(board.record).toMatchObject({themeId: 'ocean', frameId: 'oak'});
});

it('versions only the part that changed', async () => {
  const {appearance, board} = await startPreview();
  const {versions} = board;

  appearance.selectItem('frame', 'oak');
  await appearance.applySelection();

  const versionedFields = Object.keys(versions).filter(
    field => board.versions[field] !== versions[field],
  );
  expect(versionedFields).toEqual(['frameId']);
});

it('keeps a concurrent edit of another part', async () => {
  const {appearance, board} = await startPreview();
  appearance.selectItem('frame', 'oak');

  board.editBoard({patternId: 'waves'});
  await appearance.applySelection();

  expect(board.record).toMatchObject({frameId: 'oak', patternId: 'waves'});
});

it('has no changes once the applied item is selected again', async () => {
  const {appearance} = await startPreview();

  appearance.selectItem('frame', 'oak');
  appearance.selectItem('frame', 'aluminum');

  expect(appearance.hasChanges).toBe(false);
});

describe('an unknown look id', () => {
  it('previews as the default', async () => {
    const {appearance} = await startPreview({themeId: 'aurora'});

    expect(appearance.look.theme.id).toBe('classic');
  });

  it('is preserved when another part is applied', async () => {
    const {appearance, board} = await startPreview({themeId: 'aurora'});

    appearance.selectItem('frame', 'oak');
    await appearance.applySelection();

    expect(board.record).toMatchObject({themeId: 'aurora', frameId: 'oak'});
  });
});

describe('without Plus', () => {
  it.each([
    ['theme', 'gilded'],
    ['frame', 'gold'],
    ['pattern', 'stars'],
    ['markerSet', 'brass'],
    ['icon', 'ocean'],
  ])('refuses the %s %s', async (kind, id) => {
    const {appearance} = await startPreview();

    appearance.selectItem(kind, id);

    expect(await appearance.applySelection()).toBe('needsPlus');
  });

  it('keeps applied Plus items when another part changes', async () => {
    const {appearance, board} = await startPreview(getThemeLookIds('gilded'));

    appearance.selectItem('frame', 'oak');
    await appearance.applySelection();

    expect(board.record).toMatchObject({themeId: 'gilded', frameId: 'oak'});
  });

  it('refuses a Plus item once it was replaced', async () => {
    const {appearance} = await startPreview({frameId: 'gold'});
    appearance.selectItem('frame', 'oak');
    await appearance.applySelection();

    appearance.selectItem('frame', 'gold');

    expect(await appearance.applySelection()).toBe('needsPlus');
  });
});

it('leaves "My board" provisional when only the icon changes', async () => {
  const {appearance, boards, plus} = await startStore();
  await plus.buyPlus();
  await appearance.startPreview(boards.currentBoard.id);

  appearance.selectItem('icon', 'neon');
  await appearance.applySelection();

  expect(boards.provisionalBoardId).toBe(boards.currentBoard.id);
});
