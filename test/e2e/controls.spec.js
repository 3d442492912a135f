/** On every screen and sheet, each control has a role, a name and a 44 pt target. */
import {MIN_TARGET_SIZE} from '../../src/theme/tokens';
import {
  answerPrompt,
  dragPointer,
  expect,
  getButton,
  getNote,
  LONG_PRESS_MS,
  openPreview,
  pressButtons,
  reopenOnThirdDay,
  shareBoard,
  test,
} from './support';

// react-native-web gives every Pressable a tabindex, with or without a role.
const CONTROL_SELECTOR =
  ':is([tabindex], input, textarea):not([role=dialog], [role=none], [role=presentation], [aria-hidden=true] *):visible';

/** Runs in the page. */
function describeControls(elements) {
  return elements.map(element => ({
    role: element.matches('input, textarea') ? 'textbox' : element.role,
    name: element.ariaLabel ?? element.textContent,
    size: Math.min(element.offsetWidth, element.offsetHeight),
    canBeSmall:
      element.closest('[data-testid^=widget-], [data-testid=page-dots]') !==
      null,
  }));
}

function isFaulty({role, name, size, canBeSmall}) {
  return !role || !name || (size < MIN_TARGET_SIZE && !canBeSmall);
}

/** Checks every visible control, once the button named buttonName is shown. */
async function checkControls(page, buttonName) {
  await expect(getButton(page, buttonName).first()).toBeVisible();
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(describeControls);
  expect(controls).not.toEqual([]);
  expect(controls.filter(isFaulty)).toEqual([]);
}

/** path holds the buttons that lead to a screen, and buttonName is one that it shows. */
const SCREENS = [
  {title: 'a board', path: ['Erase crossed-off notes'], buttonName: 'Undo'},
  {title: 'a new note', path: ['New note', /^Board: /], buttonName: 'Save'},
  {title: 'Boards', path: ['Boards'], buttonName: 'Options for Work'},
  {title: 'a prompt', path: ['Boards', 'New board'], buttonName: 'Save'},
  {title: 'a menu', path: ['Boards', 'Options for Work'], buttonName: 'Rename'},
  {title: 'Settings', path: ['Settings'], buttonName: 'Sync now'},
  {title: 'Widgets', path: ['Settings', /^Widgets/], buttonName: 'New note'},
  {title: 'Plus', path: ['Settings', /^Squeaky Plus/], buttonName: /^Buy for/},
];

test.beforeEach(({page}) =>
  openPreview(page, {seed: 'demo', notifications: 'denied'}),
);

for (const {title, path, buttonName} of SCREENS) {
  test(`the controls of ${title} are accessible`, async ({page}) => {
    await pressButtons(page, ...path);

    await checkControls(page, buttonName);
  });
}

test('the controls of an edited note are accessible', async ({page}) => {
  await dragPointer(getNote(page, 'Buy milk'), {holdMs: LONG_PRESS_MS});

  await checkControls(page, 'Delete');
});

test('the controls of Recently Erased and its confirmation are accessible', async ({
  page,
}) => {
  await pressButtons(page, 'Boards', 'Options for Work', 'Delete');
  await pressButtons(page, /^Recently Erased/, 'Delete now');

  await checkControls(page, 'Delete for good');
});

test('the controls of each Appearance tab are accessible', async ({page}) => {
  await pressButtons(page, 'Appearance');

  for (const name of ['Theme', 'Frame', 'Pattern', 'Markers', 'Icon']) {
    await page.getByRole('tab', {name}).click();
    await checkControls(page, 'Apply');
  }
});

test('the controls of the ad are accessible', async ({page}) => {
  await expect(getButton(page, 'New note')).toBeVisible();
  await page.clock.install();
  await reopenOnThirdDay(page);

  await checkControls(page, 'Not now');
});

test('the controls of the sharing screens are accessible', async ({
  page,
  context,
}) => {
  const link = await shareBoard(page, 'Robin');
  const member = await context.newPage();

  await openPreview(member, {device: 'member', link});
  await checkControls(member, 'Decline');
  await pressButtons(member, 'Join');
  await answerPrompt(member, 'Your name', 'Maya');
  await pressButtons(member, 'Share');
  await checkControls(member, 'Leave board');

  await page.bringToFront();
  await checkControls(page, 'Remove Maya');
  await pressButtons(page, 'Back');
  await checkControls(page, 'Dismiss');
});
