import {expect, getButton, openPreview, test} from './support';

async function selectItem(page, tabName, itemName) {
  await page.getByRole('tab', {name: tabName, exact: true}).click();
  await page.getByRole('radio', {name: itemName}).click();
}

function getLookPreview(page) {
  return page.getByRole('img', {name: /^Preview:/});
}

test.beforeEach(async ({page}) => {
  await openPreview(page, {seed: 'demo'});
  await getButton(page, 'Appearance').click();
});

test('acceptance 6: a free user previews a Plus theme, and applying opens Plus', async ({
  page,
}) => {
  await selectItem(page, 'Theme', 'Gilded');
  await expect(getLookPreview(page)).toHaveAccessibleName(/Gilded theme/);
  await expect(getLookPreview(page).getByText('Buy milk')).toHaveCSS(
    'color',
    'rgb(245, 243, 236)',
  );

  await getButton(page, 'Apply with Plus').click();
  await expect(page.getByRole('heading', {name: 'Squeaky Plus'})).toBeVisible();
});

test('a mixed look survives a reload', async ({page}) => {
  await selectItem(page, 'Theme', 'Ocean');
  await selectItem(page, 'Frame', 'Oak');
  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'New note')).toBeVisible();

  await page.reload();
  await getButton(page, 'Appearance').click();

  await expect(getLookPreview(page)).toHaveAccessibleName(
    /Ocean theme, Oak frame/,
  );
});

test('a tab opens scrolled to its selected item on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await selectItem(page, 'Theme', 'Forest');

  await page.getByRole('tab', {name: 'Frame'}).click();

  await expect(page.getByRole('radio', {name: 'Birch'})).toBeInViewport();
});
