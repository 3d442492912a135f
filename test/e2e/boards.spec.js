import {
  addNote,
  dragPointer,
  expect,
  getButton,
  getNote,
  LONG_PRESS_MS,
  openPreview,
  test,
} from './support';

test('acceptance 1: a fresh install shows one empty board', async ({page}) => {
  await openPreview(page);

  await expect(page.getByRole('heading')).toHaveText('My board');
  await expect(page.getByText('Board is clean – tap + to write')).toBeVisible();
});

test('acceptance 2: a tap crosses a new note and another reopens it', async ({
  page,
}) => {
  await openPreview(page);
  await addNote(page, 'Buy milk');
  const note = getNote(page, 'Buy milk');
  await expect(note).not.toBeChecked();

  await note.click();
  await expect(note).toBeChecked();

  await note.click();
  await expect(note).not.toBeChecked();
});

test('acceptance 3: undo brings back the wiped notes', async ({page}) => {
  await openPreview(page);
  await addNote(page, '[x] Basil\nRice\n[x] Tea');

  await getButton(page, 'Erase crossed-off notes').click();
  await expect(page.getByRole('checkbox')).toHaveText(['Rice']);

  await getButton(page, 'Undo').click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveText([
    'Basil',
    'Tea',
  ]);
});

test('acceptance 4: a restored note returns to its board, open', async ({
  page,
}) => {
  await openPreview(page);
  await addNote(page, '[x] Basil\nRice');
  await getButton(page, 'Erase crossed-off notes').click();

  await getButton(page, 'Boards').click();
  await getButton(page, /Recently Erased/).click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Nothing erased')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getNote(page, 'Basil')).not.toBeChecked();
});

test('acceptance 5: swiping left shows the second board', async ({page}) => {
  await openPreview(page, {seed: 'demo'});

  await dragPointer(getNote(page, 'Buy milk'), {x: -180});

  await expect(page.getByRole('heading', {name: 'Groceries'})).toBeInViewport();
  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Groceries',
  );
});

test('a swipe does not cross the note under the finger', async ({page}) => {
  await openPreview(page, {seed: 'demo'});

  await dragPointer(getNote(page, 'Buy milk'), {x: -180});
  await page.getByRole('tab', {name: 'Today'}).click();

  await expect(getNote(page, 'Buy milk')).not.toBeChecked();
});

test('notes survive a restart', async ({page}) => {
  await openPreview(page);
  await addNote(page, 'Buy milk');
  await getNote(page, 'Buy milk').click();

  await page.reload();

  await expect(getNote(page, 'Buy milk')).toBeChecked();
});

test('a long press released in place opens the editor', async ({page}) => {
  await openPreview(page, {seed: 'demo'});

  await dragPointer(getNote(page, 'Buy milk'), {holdMs: LONG_PRESS_MS});

  await expect(page.getByLabel('Note text')).toHaveValue('Buy milk');
});

test('dragging a note reorders it', async ({page}) => {
  await openPreview(page);
  await addNote(page, 'Rice\nBasil\nTea');

  await dragPointer(getNote(page, 'Rice'), {holdMs: LONG_PRESS_MS, y: 130});

  await expect(page.getByRole('checkbox')).toHaveText(['Basil', 'Tea', 'Rice']);
});

test('dragging reorders a note in a scrolled list', async ({page}) => {
  const lines = Array.from({length: 40}, (_, index) => `Note ${index + 1}`);
  await openPreview(page);
  await addNote(page, lines.join('\n'));
  await expect(getNote(page, 'Note 40')).toBeInViewport({ratio: 1});

  await dragPointer(getNote(page, 'Note 35'), {holdMs: LONG_PRESS_MS, y: 70});

  await expect(getNote(page, /Note 3[4-7]/)).toHaveText([
    'Note 34',
    'Note 36',
    'Note 35',
    'Note 37',
  ]);
});

test('Undo on another board restores the wiped board', async ({page}) => {
  await openPreview(page, {seed: 'demo'});
  await getButton(page, 'Erase crossed-off notes').click();
  await page.getByRole('tab', {name: 'Groceries'}).click();

  await getButton(page, 'Undo').click();

  await page.getByRole('tab', {name: 'Today'}).click();
  await expect(getNote(page, 'Call the dentist')).toBeChecked();
});

test('dragging a board reorders it', async ({page}) => {
  await openPreview(page, {seed: 'demo'});
  await getButton(page, 'Boards').click();

  await dragPointer(getButton(page, /^Groceries/), {
    holdMs: LONG_PRESS_MS,
    y: -80,
  });

  await expect(getButton(page, /^Options for/).first()).toHaveAccessibleName(
    'Options for Groceries',
  );
});

test('Return saves a note and leaves the editor open for the next', async ({
  page,
}) => {
  await openPreview(page);
  await getButton(page, 'New note').click();
  await expect(page.getByLabel('Note text')).toBeFocused();

  await page.keyboard.type('Rice\nBasil');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('checkbox')).toHaveText(['Rice', 'Basil']);
});

test('a new note on a long board is scrolled into view', async ({page}) => {
  const lines = Array.from({length: 200}, (_, index) =>
    'Long note '.repeat(1 + (index % 7)),
  );
  await openPreview(page);
  await addNote(page, lines.join('\n'));
  await page.reload();

  await addNote(page, 'Buy milk');

  await expect(getNote(page, 'Buy milk')).toBeInViewport();
});

test('a new board at the end of a long list is scrolled into view', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 380});
  await openPreview(page, {seed: 'demo'});
  await getButton(page, 'Boards').click();

  await getButton(page, 'New board').click();
  await page.getByLabel('Board name').fill('Garden');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Garden/)).toBeInViewport();
});

test('a note added to a board that is not mounted is scrolled into view', async ({
  page,
}) => {
  await openPreview(page, {seed: 'demo'});
  await addNote(page, 'Rice\n'.repeat(60));
  await page.getByRole('tab', {name: 'Work'}).click();

  await getButton(page, 'New note').click();
  await page.getByLabel('Note text').fill('Olives');
  await getButton(page, 'Board: Work').click();
  await page.getByRole('radio', {name: 'Today'}).click();
  await getButton(page, 'Save').click();

  await expect(getNote(page, 'Olives')).toBeInViewport();
});

test('a 200-character note and Save fit above a small phone’s keyboard', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568 - 253});
  await openPreview(page);
  await getButton(page, 'New note').click();

  await page.getByLabel('Note text').fill('Buy milks '.repeat(20));

  await expect(page.getByLabel('Note text')).toBeInViewport({ratio: 1});
  await expect(getButton(page, 'Save')).toBeInViewport({ratio: 1});
});
