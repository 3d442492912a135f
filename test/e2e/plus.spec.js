import {
  expect,
  getButton,
  openPreview,
  reopenOnThirdDay,
  test,
} from './support';

const BUY_TITLE = 'Buy for $4.99';

async function openPlus(context, parameters) {
  const page = await context.newPage();
  await openPreview(page, parameters);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Squeaky Plus/).click();
  return page;
}

test('acceptance 7: a restore on a second device unlocks Plus and removes ads', async ({
  context,
}) => {
  await context.clock.install();
  const phone = await openPlus(context, {device: 'phone', account: 'robin'});
  await getButton(phone, BUY_TITLE).click();
  await expect(getButton(phone, 'Done')).toBeVisible();
  await phone.close();

  const tablet = await openPlus(context, {device: 'tablet', account: 'robin'});
  await getButton(tablet, 'Restore purchases').click();
  await expect(getButton(tablet, 'Done')).toBeVisible();
  await reopenOnThirdDay(tablet);
  await expect(getButton(tablet, 'Not now')).toBeHidden();

  await getButton(tablet, 'Appearance').click();
  await tablet.getByRole('radio', {name: 'Gilded', exact: true}).click();
  await getButton(tablet, 'Apply').click();
  await getButton(tablet, 'Appearance').click();
  await expect(tablet.getByRole('radio', {name: 'Gilded'})).toBeChecked();
});

test('another store account has nothing to restore', async ({context}) => {
  const phone = await openPlus(context, {device: 'phone', account: 'robin'});
  await getButton(phone, BUY_TITLE).click();
  const tablet = await openPlus(context, {device: 'tablet', account: 'maya'});

  await getButton(tablet, 'Restore purchases').click();

  await expect(tablet.getByRole('alert')).toHaveText(/Nothing to restore/);
});

test('a free user can dismiss the ad of the third day', async ({page}) => {
  await page.clock.install();
  await openPreview(page);
  await expect(getButton(page, 'New note')).toBeVisible();
  await page.clock.runFor(1000);
  await reopenOnThirdDay(page);

  await getButton(page, 'Not now').click();

  await expect(getButton(page, 'Not now')).toBeHidden();
});

test('a purchase returns to the editor with the text and the locked color', async ({
  page,
}) => {
  await openPreview(page);
  await getButton(page, 'New note').click();
  await page.getByLabel('Note text').fill('Roses');

  await page.getByRole('radio', {name: 'Pink, needs Plus'}).click();
  await getButton(page, BUY_TITLE).click();

  await expect(page.getByLabel('Note text')).toHaveValue('Roses');
  await expect(page.getByRole('radio', {name: 'Pink'})).toBeChecked();
});
