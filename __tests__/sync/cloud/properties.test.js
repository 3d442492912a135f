import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {v4 as createId} from 'uuid';
import {POLL_INTERVAL_MS} from '../../../src/sync/cloud/schedule';
import {recordRequests, startDevice} from '../../../test/cloud/devices';
import {DEVICE_COUNT, Simulation} from '../../../test/cloud/Simulation';
import {ACTIONS} from '../../../test/cloud/simulation_actions';
import {runTeardowns} from '../../../test/teardown';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270108);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 60);
const TIMEOUT_PER_RUN_MS = 3000;

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.nat(DEVICE_COUNT - 1),
    fc.nat(2),
    fc.nat(4),
  ),
  {maxLength: 120, size: 'max'},
);

/** Ids break ties between versions and positions, so a run repeats only if they do. */
function resetIdSequence() {
  let idCount = 0;
  jest.spyOn(global.crypto, 'randomUUID').mockImplementation(() => {
    idCount += 1;
    return createId({
      random: createHash('md5').update(`${SEED}:${idCount}`).digest(),
    });
  });
}

function getLiveBoards({boards}) {
  return boards.liveBoards
    .filter(board => board.id !== boards.provisionalBoardId)
    .map(board => ({
      ...board.record,
      // The writer's device has "me" where the others have a member id.
      notes: board.notes.map(note => ({...note, createdBy: null})),
    }));
}

function getIds(notes) {
  return notes.map(note => note.id);
}

async function checkSteps(steps) {
  const simulation = new Simulation();
  await simulation.startDevices();
  for (const step of steps) {
    await simulation.runStep(step);
  }
  await simulation.waitUntilIdle();
  const {account, stores, erasedIds, purgedIds} = simulation;
  const expectedBoards = getLiveBoards(stores[0]);
  const newDevice = await startDevice(account, {
    server: stores[0].services.server,
  });
  await simulation.waitUntilIdle();
  const requests = recordRequests(account);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  for (const store of [...stores, newDevice]) {
    expect(getLiveBoards(store)).toEqual(expectedBoards);
    expect(getIds(store.records.notes.getAllNotes())).toEqual(
      expect.arrayContaining(simulation.getNoteIdsExcept(purgedIds)),
    );
  }
  expect(getIds(expectedBoards.flatMap(board => board.notes))).toEqual(
    expect.arrayContaining(simulation.getNoteIdsExcept(erasedIds)),
  );
  expect(new Set(requests)).toEqual(new Set(['listFiles']));
}

it(
  'ends with identical, idle devices that lost no note which none of them purged',
  () =>
    fc.assert(
      fc
        .asyncProperty(stepsArbitrary, checkSteps)
        .beforeEach(resetIdSequence)
        .afterEach(runTeardowns),
      {seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true},
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
