import {act, screen} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '../../src/sync/cloud/schedule';
import {editFirstNote, startPhone} from '../../test/cloud/devices';
import {renderDevice} from '../../test/cloud/render_device';
import {
  advanceTime,
  getVisibleNoteTexts,
  pressButton,
  pressControl,
  typeText,
} from '../../test/render_app';
import {getCrossedTexts} from '../../test/stores';

function setOnline(stores, isOnline) {
  return act(async () =>
    stores.forEach(store => store.services.network.setOnline(isOnline)),
  );
}

it('keeps both a new text and a crossing that two devices made offline', async () => {
  const {account, phone} = await startPhone();
  const tablet = await renderDevice(account);
  await setOnline([phone, tablet], false);
  editFirstNote(phone, {text: 'Oat milk'});
  await pressControl('checkbox', 'Milk');

  await setOnline([phone, tablet], true);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('checkbox', {name: 'Oat milk'})).toBeChecked();
  expect(getCrossedTexts(phone.boards.currentBoard)).toEqual(['Oat milk']);
});

it('keeps a note that is being typed when the first sync replaces "My board"', async () => {
  const {account} = await startPhone();
  const tablet = await renderDevice(null);
  await pressButton('New note');
  typeText('Note text', 'Tea');

  tablet.services.cloudStorage.account = account;
  await act(() => tablet.cloud.syncFiles());
  await pressButton('Save');

  expect(getVisibleNoteTexts()).toEqual(['Milk', 'Tea']);
});
