import fc from 'fast-check';
import {MAX_BACKOFF_MS} from '../../../src/api/timing';
import {mergeEntries} from '../../../src/records/merge';
import {createNoteOperation} from '../../../src/sync/shared/server_records';
import {waitMilliseconds} from '../../../src/utils/time';
import {
  joinWithCode,
  runSync,
  startSharedBoard,
  startUser,
} from '../../../test/sharing/devices';
import {clearFaults} from '../../../test/sharing/faults';
import {createTexts, restartStore} from '../../../test/stores';
import {runTeardowns} from '../../../test/teardown';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 40);
const DELAY_MS = 3000;
const HOUR_MS = 60 * 60 * 1000;

const dropTransfer = () =>
  Promise.reject(new Error('The transfer was dropped.'));

const REQUEST_FAULTS = {
  none: deliver => deliver(),
  dropRequest: dropTransfer,
  dropResponse: deliver => Promise.resolve(deliver()).then(dropTransfer),
  repeatRequest: deliver => Promise.resolve(deliver()).then(deliver),
  delayRequest: deliver => waitMilliseconds(DELAY_MS).then(deliver),
  delayResponse(deliver) {
    const response = deliver();
    return waitMilliseconds(DELAY_MS).then(() => response);
  },
};

const MESSAGE_FAULTS = {
  none: deliver => deliver(),
  drop() {},
  delay: deliver => setTimeout(deliver, DELAY_MS),
  repeat: deliver => [0, DELAY_MS].forEach(ms => setTimeout(deliver, ms)),
};

const ACTIONS = {
  add: ({board, number}) => board.addNotes([{text: `Added ${number}`}]),
  toggle: ({board, note}) => note && board.toggleNote(note.id),
  edit: ({board, note, number}) =>
    note && board.editNotes([[note, {text: `Edited ${number}`}]]),
  move: ({board, note}) => board.moveNote(board.notes.indexOf(note), 0),
  erase: ({board, note}) => note && board.eraseNotes([note]),
  restore: ({store, erasedNote}) =>
    erasedNote && store.erased.restoreNote(erasedNote),
  purge: ({store, erasedNote}) =>
    erasedNote && store.erased.purgeRecord(erasedNote),
  rename: ({board, number}) => board.editBoard({name: `Board ${number}`}),
  toggleNetwork: ({store}) =>
    store.services.network.setOnline(!store.device.isOnline),
};

const generateNames = object => fc.constantFrom(...Object.keys(object));
const generateFaults = faults =>
  fc.array(generateNames(faults), {minLength: 7});

const scenarios = fc.record({
  clockOffsets: fc.array(fc.constantFrom(0, HOUR_MS, -HOUR_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  requestFaults: generateFaults(REQUEST_FAULTS),
  messageFaults: generateFaults(MESSAGE_FAULTS),
  steps: fc.array(
    fc.record({
      clientIndex: fc.nat(2),
      action: generateNames(ACTIONS),
      number: fc.nat(99),
      restarts: fc.nat(7).map(number => number === 7),
      waitMs: fc.constantFrom(0, 10, 1000, 4000),
    }),
    {minLength: 40, maxLength: 80},
  ),
});

/** Returns an interceptor that applies the named faults in rotation. */
function createInterceptor(faults, names) {
  let callCount = 0;
  return deliver => faults[names[callCount++ % names.length]](deliver);
}

async function startClients({clockOffsets, requestFaults, messageFaults}) {
  const {server, owner, member, invite} = await startSharedBoard({
    openNotes: createTexts(3),
  });
  const thirdMember = await startUser('Jonas', {server});
  await joinWithCode(thirdMember, invite.code);
  const stores = [owner, member, thirdMember];
  stores.forEach(({services: {clock, connection}}, index) => {
    clock.offsetMs = clockOffsets[index];
    connection.interceptRequest = createInterceptor(
      REQUEST_FAULTS,
      requestFaults,
    );
    connection.interceptMessage = createInterceptor(
      MESSAGE_FAULTS,
      messageFaults,
    );
  });
  return stores;
}

function performAction(store, {action, number}) {
  const board = store.boards.currentBoard;
  const pickItem = items => items[number % items.length];
  const note = pickItem(board.notes);
  const erasedNote = pickItem(store.erased.records);
  ACTIONS[action]({store, board, note, erasedNote, number});
}

/** Returns the store's notes and tombstones by id, in the server's shape. */
function getEntriesById({records}) {
  const entries = [
    ...records.notes.getAllNotes(),
    ...records.tombstonesByKey.values(),
  ];
  return Object.fromEntries(
    entries.map(entry => [entry.id, createNoteOperation(entry).record]),
  );
}

/** Runs the steps, and returns the merge of every state that any client held. */
async function runSteps(stores, steps) {
  const expectedById = {};
  const purgedIds = new Set();
  for (const step of steps) {
    const store = stores[step.clientIndex];
    performAction(store, step);
    for (const entry of Object.values(getEntriesById(store))) {
      expectedById[entry.id] = mergeEntries(expectedById[entry.id], entry);
      if (entry.purgedVersion) {
        purgedIds.add(entry.id);
      }
    }
    if (step.restarts) {
      await runSync();
      stores[step.clientIndex] = await restartStore(store);
    }
    await runSync(step.waitMs);
  }
  // A purge discards fields, so its result depends on the order of arrival.
  purgedIds.forEach(id => delete expectedById[id]);
  return expectedById;
}

async function checkConvergence(scenario) {
  const stores = await startClients(scenario);
  const expectedById = await runSteps(stores, scenario.steps);

  stores.forEach(clearFaults);
  stores.forEach(store => store.services.network.setOnline(true));
  await runSync(3 * MAX_BACKOFF_MS);

  const [state, ...otherStates] = stores.map(store => ({
    name: store.boards.currentBoard.name,
    entriesById: getEntriesById(store),
  }));
  expect(otherStates).toEqual([state, state]);
  expect(state.entriesById).toMatchObject(expectedById);
}

it(
  'converges three clients, losing no edit, through faults and restarts',
  async () => {
    // Jitter would make a seed's timing differ between runs.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await fc.assert(
      fc.asyncProperty(scenarios, checkConvergence).afterEach(runTeardowns),
      {
        seed: SEED,
        numRuns: RUN_COUNT,
        endOnFailure: true,
      },
    );
  },
  RUN_COUNT * 3000,
);
