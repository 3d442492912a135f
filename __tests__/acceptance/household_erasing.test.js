import {RETENTION_DAYS} from '../../src/stores/Erased';
import {
  addNote,
  eraseNote,
  getBoard,
  getErasedTexts,
  getTexts,
  inviteMember,
  restoreNote,
  setOnline,
  skipDays,
  startHousehold,
  waitForSync,
} from '../../test/household/devices';
import {runSync} from '../../test/sharing/devices';
import {restartStore} from '../../test/stores';

let phone, tablet, maya;

beforeEach(async () => {
  ({phone, tablet, maya} = await startHousehold());
});

describe('a board that the tablet erased offline', () => {
  beforeEach(async () => {
    setOnline(tablet, false);
    tablet.boards.eraseBoard(getBoard(tablet));
    await runSync(1000);
  });

  async function reconnectTablet() {
    tablet = await restartStore(tablet);
    await runSync();
    setOnline(tablet, true);
    await waitForSync();
    tablet = await restartStore(tablet);
    await waitForSync();
  }

  it('stays if the phone has shared it', async () => {
    await inviteMember(phone, maya);

    await reconnectTablet();

    expect(getTexts(tablet)).toEqual(['Milk', 'Rice']);
  });

  it('stays if the phone shared it after "Delete now"', async () => {
    tablet.erased.purgeRecord(tablet.erased.records[0]);
    await runSync(1000);
    await inviteMember(phone, maya);

    await reconnectTablet();

    expect(getTexts(tablet)).toEqual(['Milk', 'Rice']);
  });

  it('can be restored for 30 days after the phone last wrote on it', async () => {
    skipDays(RETENTION_DAYS + 1);
    addNote(phone, 'Tea');
    await waitForSync();

    await reconnectTablet();

    expect(getErasedTexts(phone)).toEqual(['Groceries']);
  });

  it('is purged after 30 days if no device has written on it', async () => {
    skipDays(RETENTION_DAYS + 1);

    await reconnectTablet();

    expect([getBoard(phone), getErasedTexts(phone)]).toEqual([undefined, []]);
  });
});

it('keeps a shared board that the tablet erases before it learns of the share', async () => {
  setOnline(tablet, false);
  await inviteMember(phone, maya);
  await runSync(1000);
  tablet.boards.eraseBoard(getBoard(tablet));

  setOnline(tablet, true);
  await waitForSync();

  expect(getTexts(phone)).toEqual(['Milk', 'Rice']);
  expect(getTexts(tablet)).toEqual(['Milk', 'Rice']);
});

it('ignores a tap on a note that another member has just purged', async () => {
  await inviteMember(phone, maya);
  const [milk] = getBoard(phone).notes;
  eraseNote(maya, 'Milk');
  maya.erased.purgeRecord(maya.erased.records[0]);
  await runSync();

  getBoard(phone).toggleNote(milk.id);

  expect(getTexts(phone)).toEqual(['Rice']);
});

describe('a shared note that Maya restores', () => {
  beforeEach(async () => {
    await inviteMember(phone, maya);
    eraseNote(phone, 'Milk');
    await waitForSync();
  });

  it('outlasts the 30-day purge of a device that was offline', async () => {
    setOnline(tablet, false);
    restoreNote(maya, 'Milk');
    skipDays(RETENTION_DAYS + 1);

    tablet = await restartStore(tablet);
    setOnline(tablet, true);
    await waitForSync();

    expect(getTexts(tablet)).toEqual(['Milk', 'Rice']);
  });

  it('outlasts a "Delete now" that was waiting for confirmation', async () => {
    const [erasedNote] = phone.erased.records;
    restoreNote(maya, 'Milk');
    await runSync(1000);

    phone.erased.purgeRecord(erasedNote);
    await runSync();

    expect(getTexts(maya)).toEqual(['Milk', 'Rice']);
  });
});
