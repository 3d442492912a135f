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

async function openDevice(context, device, parameters) {
  const page = await context.newPage();
  await openPreview(page, {device, account: 'robin', ...parameters});
  return page;
}

async function syncDevice(page) {
  await page.bringToFront();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sync now').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await getButton(page, 'Back').click();
}

async function openPhoneWithNote(context) {
  const phone = await openDevice(context, 'phone');
  await addNote(phone, 'Milk');
  await syncDevice(phone);
  return phone;
}

test('two devices edit one note offline and keep both changes', async ({
  context,
}) => {
  const phone = await openPhoneWithNote(context);
  const tablet = await openDevice(context, 'tablet');
  await expect(getNote(tablet, 'Milk')).toBeVisible();

  await context.setOffline(true);
  await phone.bringToFront();
  await dragPointer(getNote(phone, 'Milk'), {holdMs: LONG_PRESS_MS});
  await phone.getByLabel('Note text').fill('Oat milk');
  await getButton(phone, 'Save').click();
  await tablet.bringToFront();
  await getNote(tablet, 'Milk').click();
  await getButton(tablet, 'Settings').click();
  await expect(tablet.getByText('Not synced')).toBeVisible();

  await context.setOffline(false);
  await expect(tablet.getByText('Up to date')).toBeVisible();
  await getButton(tablet, 'Back').click();
  await syncDevice(phone);
  await syncDevice(tablet);

  await expect(getNote(phone, 'Oat milk')).toBeChecked();
  await expect(getNote(tablet, 'Oat milk')).toBeChecked();
});

test('an Android device gets its boards after connecting Google Drive', async ({
  context,
}) => {
  await openPhoneWithNote(context);
  const tablet = await openDevice(context, 'tablet', {cloud: 'drive'});

  await getButton(tablet, 'Settings').click();
  await getButton(tablet, 'Connect Google Drive').click();
  await getButton(tablet, 'Back').click();

  await expect(getNote(tablet, 'Milk')).toBeVisible();
});

test('another account gets the boards only after the user agrees', async ({
  context,
}) => {
  const phone = await openPhoneWithNote(context);
  await openPreview(phone, {device: 'phone', account: 'maya'});
  await getButton(phone, 'Settings').click();
  await getButton(phone, 'Sync with this account').click();
  const tablet = await openDevice(context, 'tablet', {account: 'maya'});
  await syncDevice(tablet);
  await expect(tablet.getByText(/Board is clean/)).toBeVisible();

  await getButton(phone, 'Combine boards').click();
  await expect(phone.getByText('Up to date')).toBeVisible();
  await syncDevice(tablet);

  await expect(getNote(tablet, 'Milk')).toBeVisible();
});
