import {
  addNote,
  expect,
  getButton,
  openPreview,
  pressButtons,
  test,
} from './support';

const TAP_INTERVAL_MS = 80;
/** Longer than any sheet or screen transition. */
const TRANSITION_MS = 600;

async function doubleTap(locator) {
  await locator.dblclick({delay: TAP_INTERVAL_MS / 2});
  await locator.page().waitForTimeout(TRANSITION_MS);
}

test.beforeEach(({page}) => openPreview(page, {seed: 'demo'}));

test('a double tap on + leaves the editor open', async ({page}) => {
  await doubleTap(getButton(page, 'New note'));

  await expect(page.getByLabel('Note text')).toBeVisible();
});

test('a double tap on Save adds one note', async ({page}) => {
  await pressButtons(page, 'New note');
  await page.getByLabel('Note text').fill('Olives');

  await doubleTap(getButton(page, 'Save'));

  await expect(page.getByRole('checkbox', {name: 'Olives'})).toHaveCount(1);
});

test('a double tap on Back closes one screen', async ({page}) => {
  await pressButtons(page, 'Boards', /^Recently Erased/);

  await doubleTap(getButton(page, 'Back'));

  await expect(page.getByRole('heading', {name: 'Boards'})).toBeVisible();
});

test('a double tap on Restore restores one note', async ({page}) => {
  await pressButtons(
    page,
    'Erase crossed-off notes',
    'Boards',
    /^Recently Erased/,
  );

  await doubleTap(getButton(page, 'Restore').first());

  await expect(getButton(page, 'Restore')).toHaveCount(1);
});

test('a double tap on Undo does not cross the note under it', async ({
  page,
}) => {
  await addNote(page, 'Olives\nRice\nBasil\nTea\nLemons');
  await pressButtons(page, 'Erase crossed-off notes');

  await doubleTap(getButton(page, 'Undo'));

  await expect(page.getByRole('checkbox', {checked: true})).toHaveText([
    'Call the dentist',
    'Water the plants',
  ]);
});
