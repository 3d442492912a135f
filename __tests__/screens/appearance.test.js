import {act, screen} from '@testing-library/react-native';
import {TileArt} from '../../src/components/appearance/tile_art';
import {BoardPreview} from '../../src/components/artwork/board_preview';
import {SegmentedControl} from '../../src/components/controls/segmented_control';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../test/render_app';
import {countRenders} from '../../test/render_count';

async function openAppearance(tabName = 'Theme') {
  const store = await renderApp();
  await pressButton('Appearance');
  await pressControl('tab', tabName);
  return store;
}

async function applyLockedItem(tabName, itemName) {
  const store = await openAppearance(tabName);
  await pressControl('radio', `${itemName}, needs Plus`);
  await pressButton('Apply with Plus');
  return store;
}

it.each([
  ['Theme', 15, 11],
  ['Frame', 15, 11],
  ['Pattern', 15, 11],
  ['Markers', 12, 9],
  ['Icon', 6, 5],
])(
  'lists under %s %i items, %i locked',
  async (tabName, count, lockedCount) => {
    await openAppearance(tabName);

    expect(screen.getAllByRole('radio')).toHaveLength(count);
    expect(screen.getAllByLabelText(/needs Plus/)).toHaveLength(lockedCount);
  },
);

it('disables Apply until something changes', async () => {
  await openAppearance();

  expect(screen.getByRole('button', {name: 'Apply'})).toBeDisabled();
});

it('applies a free theme and returns to the board', async () => {
  const {boards} = await openAppearance();

  await pressControl('radio', 'Ocean');
  await pressButton('Apply');

  expect(boards.currentBoard.themeId).toBe('ocean');
  expect(screen.getByRole('button', {name: 'New note'})).toBeOnTheScreen();
});

it('discards the selection on leaving', async () => {
  await openAppearance();
  await pressControl('radio', 'Ocean');

  await pressButton('Back');
  await pressButton('Appearance');

  expect(screen.getByRole('radio', {name: 'Classic'})).toBeChecked();
});

describe('a locked selection', () => {
  it('is named on the other tabs', async () => {
    await openAppearance('Icon');
    await pressControl('radio', 'Neon, needs Plus');

    await pressControl('tab', 'Frame');

    expect(screen.getByText('The Neon icon needs Plus.')).toBeOnTheScreen();
  });

  it('is kept on returning from Plus', async () => {
    await applyLockedItem('Theme', 'Gilded');

    await pressButton('Back');

    expect(screen.getByRole('radio', {name: /Gilded/})).toBeChecked();
  });

  it('is applied by a purchase', async () => {
    const {boards} = await applyLockedItem('Theme', 'Gilded');

    await pressButton('Buy for $4.99');

    expect(boards.currentBoard.themeId).toBe('gilded');
    expect(screen.getByRole('button', {name: 'New note'})).toBeOnTheScreen();
  });

  it('is not applied by an approval after the user left Plus', async () => {
    const {boards, services} = await applyLockedItem('Theme', 'Gilded');
    await pressButton('Back');

    await act(() => services.billing.approvePurchase());
    await advanceTime();

    expect(boards.currentBoard.themeId).toBe('classic');
  });
});

describe('the app icon', () => {
  it('changes after a purchase', async () => {
    const {services} = await applyLockedItem('Icon', 'Neon');

    await pressButton('Buy for $4.99');

    expect(await services.appIcon.getIconId()).toBe('neon');
  });

  it('can be applied again after the system refuses it', async () => {
    const {plus, services} = await openAppearance('Icon');
    await act(() => plus.buyPlus());
    jest.spyOn(services.appIcon, 'setIconId').mockRejectedValue(new Error());

    await pressControl('radio', 'Neon');
    await pressButton('Apply');

    expect(services.toast.showMessage).toHaveBeenCalledWith(
      'The icon didn’t change. Try again.',
    );
    expect(screen.getByRole('button', {name: 'Apply'})).toBeEnabled();
  });

  it('has a footnote where its change is deferred', async () => {
    const {services} = await openAppearance();
    services.appIcon.isChangeDeferred = true;

    await pressControl('tab', 'Icon');

    expect(screen.getByText(/after you leave Squeaky/)).toBeOnTheScreen();
  });
});

describe('a change through sync', () => {
  it('appears in the preview beside the selection', async () => {
    const {boards} = await openAppearance('Frame');
    await pressControl('radio', 'Oak');

    await act(async () => boards.currentBoard.editBoard({patternId: 'waves'}));

    expect(screen.getByLabelText(/Oak frame, Waves pattern/)).toBeOnTheScreen();
  });

  it('is explained if it removes the board', async () => {
    const {boards, records} = await openAppearance();
    const boardId = boards.currentBoard.id;

    await act(async () => {
      boards.createBoard('Work');
      records.discardBoard(boardId);
    });

    expect(screen.getByText('This board is gone')).toBeOnTheScreen();
  });
});

describe('selecting an item', () => {
  it.each([
    ['Theme', /Gilded/],
    ['Frame', /Oak/],
    ['Pattern', /Stars/],
    ['Markers', /Chalk/],
    ['Icon', /Neon/],
  ])('renders two tiles under %s', async (tabName, itemName) => {
    await openAppearance(tabName);
    const selectItem = () => pressControl('radio', itemName);

    expect(await countRenders(TileArt, selectItem)).toBe(2);
  });

  it.each([
    ['renders the preview', BoardPreview, 1],
    ['does not render the tabs', SegmentedControl, 0],
  ])('%s', async (_, Component, expected) => {
    await openAppearance();
    const selectItem = () => pressControl('radio', 'Ocean');

    expect(await countRenders(Component, selectItem)).toBe(expected);
  });
});
