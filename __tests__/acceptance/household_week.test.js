import {getThemeLookIds} from '../../src/theme/catalog';
import {restartDevice} from '../../test/cloud/devices';
import {
  addNote,
  endMembership,
  eraseNote,
  getBoard,
  getErasedTexts,
  getTexts,
  inviteMember,
  moveNote,
  restoreNote,
  setOnline,
  skipDays,
  startHousehold,
  toggleNote,
  waitForSync,
} from '../../test/household/devices';
import {getNotificationBodies} from '../../test/sharing/devices';
import {clearFaults, dropEverySecondResponse} from '../../test/sharing/faults';
import {
  getBoardNames,
  getCrossedTexts,
  startStore,
  stopStore,
} from '../../test/stores';
import {readSnapshot, readWidgetRow, tapWidgetRow} from '../widgets/support';

const HOUR_MS = 3600000;

let server, phone, tablet, maya;

/** Each day continues from the one before. */
const ACTIONS_BY_DAY = {
  async monday() {
    tablet.services.clock.offsetMs = HOUR_MS;
    maya.services.clock.offsetMs = -HOUR_MS;
    addNote(tablet, 'Present for Maya');
    eraseNote(tablet, 'Present for Maya');
    await waitForSync();
    setOnline(tablet, false);
    addNote(tablet, 'Basil');
    await inviteMember(phone, maya);
    setOnline(tablet, true);
  },

  async tuesday() {
    [phone, tablet, maya].forEach(dropEverySecondResponse);
    maya.services.appState.setForeground(false);
    setOnline(maya, false);
    const services = await stopStore(maya);
    await tapWidgetRow(services, 'Milk');
    await tapWidgetRow(services, 'Basil');
    addNote(phone, 'Tea');
    maya = await startStore(services);
    await maya.refreshInBackground();
    maya = await restartDevice(maya);
    setOnline(maya, true);
    await maya.refreshInBackground();
  },

  async wednesday() {
    maya.services.appState.setForeground(true);
    setOnline(tablet, false);
    getBoard(tablet).editBoard(getThemeLookIds('chalkboard'));
    maya.eraser.wipeBoard(getBoard(maya));
    tablet = await restartDevice(tablet);
    await waitForSync();
    restoreNote(phone, 'Milk');
    setOnline(tablet, true);
  },

  async thursday() {
    addNote(phone, 'Soap', 'Chores');
    await waitForSync();
    moveNote(tablet, 'Soap', 'Groceries');
    moveNote(maya, 'Tea', 'My board');
  },

  async friday() {
    toggleNote(tablet, 'Rice');
    await waitForSync();
    await tapWidgetRow(maya.services, 'Rice');
    await maya.refreshInBackground();
  },

  async saturday() {
    clearFaults(phone);
    setOnline(tablet, false);
    addNote(tablet, 'Jam');
    await tapWidgetRow(tablet.services, 'Soap');
    addNote(maya, 'Eggs');
    await waitForSync();
    await endMembership(phone);
    setOnline(tablet, true);
    await tablet.refreshInBackground();
  },

  async sunday() {
    [tablet, maya].forEach(clearFaults);
    await inviteMember(tablet, maya);
  },
};

async function runWeekThrough(lastDay) {
  ({server, phone, tablet, maya} = await startHousehold());
  const days = Object.keys(ACTIONS_BY_DAY);
  for (const day of days.slice(0, days.indexOf(lastDay) + 1)) {
    skipDays(1);
    await ACTIONS_BY_DAY[day]();
    await waitForSync();
  }
}

function expectOnEveryDevice(getValue, expected) {
  expect([phone, tablet, maya].map(store => getValue(store))).toEqual([
    expected,
    expected,
    expected,
  ]);
}

const getSortedTexts = store => getTexts(store).sort();
const getCrossedGroceries = store => getCrossedTexts(getBoard(store));

describe('on Monday, Robin shares Groceries while the tablet is offline', () => {
  beforeEach(() => runWeekThrough('monday'));

  it('gives everyone the note that the tablet added', () => {
    expectOnEveryDevice(getTexts, ['Milk', 'Rice', 'Basil']);
  });

  it('hides the erased note from Maya', () => {
    expect(getErasedTexts(maya)).toEqual([]);
  });
});

describe('on Tuesday, Maya shops with the widget and never opens the app', () => {
  beforeEach(() => runWeekThrough('tuesday'));

  it('crosses her notes everywhere', () => {
    expectOnEveryDevice(getCrossedGroceries, ['Milk', 'Basil']);
  });

  it('notifies Robin once', () => {
    expect(getNotificationBodies(phone)).toEqual(['Maya crossed off 2 notes']);
  });

  it("shows Robin's new note in her widget", async () => {
    expect(await readWidgetRow(maya.services, 'Tea')).toBeDefined();
  });
});

describe('on Wednesday, Maya wipes while Robin changes the look', () => {
  beforeEach(() => runWeekThrough('wednesday'));

  it('keeps the open notes and the one that Robin restored', () => {
    expectOnEveryDevice(getTexts, ['Milk', 'Rice', 'Tea']);
  });

  it("gives Maya's widget the look", async () => {
    const {boards} = await readSnapshot(maya.services);

    expect(boards.at(-1).look.frameId).toBe(
      getThemeLookIds('chalkboard').frameId,
    );
  });
});

describe('on Thursday, both move notes between boards', () => {
  beforeEach(() => runWeekThrough('thursday'));

  it('updates the shared board', () => {
    expectOnEveryDevice(getTexts, ['Milk', 'Rice', 'Soap']);
  });

  it('updates the private boards', () => {
    expect(getTexts(phone, 'Chores')).toEqual(['Vacuum']);
    expect(getTexts(maya, 'My board')).toEqual(['Tea']);
  });
});

describe('on Friday, Maya reopens a note crossed on a clock two hours ahead', () => {
  beforeEach(() => runWeekThrough('friday'));

  it('leaves the note open', () => {
    expectOnEveryDevice(getCrossedGroceries, []);
  });
});

describe('on Saturday, Robin stops sharing while the tablet is offline', () => {
  beforeEach(() => runWeekThrough('saturday'));

  it("keeps Maya's and the tablet's notes in the private copy", () => {
    expect(getSortedTexts(phone)).toEqual([
      'Eggs',
      'Jam',
      'Milk',
      'Rice',
      'Soap',
    ]);
    expect(getTexts(tablet)).toEqual(getTexts(phone));
  });

  it("keeps the tablet's widget tap", () => {
    expect(getCrossedGroceries(phone)).toEqual(['Soap']);
  });

  it("removes the board from Maya's app and widget", async () => {
    expect(getBoardNames(maya)).toEqual(['My board']);
    expect(await readWidgetRow(maya.services, 'Eggs')).toBeUndefined();
  });
});

describe('on Sunday, Robin shares again from the tablet', () => {
  beforeEach(() => runWeekThrough('sunday'));

  it('gives everyone the whole board', () => {
    expectOnEveryDevice(getSortedTexts, [
      'Eggs',
      'Jam',
      'Milk',
      'Rice',
      'Soap',
    ]);
  });

  it('has sent the server nothing private all week', () => {
    expect(JSON.stringify(server.requests)).not.toMatch(
      /Present|Chores|Vacuum/,
    );
  });
});
