import {FakeCloudAccount} from '../../dev/fakes/FakeCloudAccount';
import {POLL_INTERVAL_MS} from '../../src/sync/cloud/schedule';
import {startOwner} from '../sharing/devices';
import {addNotes} from '../stores';
import {startDevice, syncDevices} from './devices';
import {ACTIONS} from './simulation_actions';

export const DEVICE_COUNT = 3;

const CLOCK_OFFSETS_MS = [-3600000, -1000, 0, 1000, 3600000];

/** One user's devices, with a record of what they wrote, erased and purged. */
export class Simulation {
  account = new FakeCloudAccount();
  stores = [];
  addedNotes = [];
  erasedIds = new Set();
  purgedIds = new Set();
  stepCount = 0;

  /** Another user owns a board that the devices can join. */
  async startDevices() {
    const {server, owner, ownerBoard} = await startOwner({openNotes: ['Milk']});
    this.createInvite = () => owner.sharing.invites.createInvite(ownerBoard.id);
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      const store = await startDevice(this.account, {server});
      this.stores.push(store);
      this.addNote(store.boards.currentBoard);
    }
    await syncDevices(...this.stores);
  }

  addNote(board) {
    const [note] = addNotes(board, {openNotes: [`Note ${this.stepCount}`]});
    // The notes of another user's board are gone after leaving it.
    if (board.membership?.role !== 'member') {
      this.addedNotes.push(note);
    }
  }

  async runStep([actionName, deviceIndex, boardIndex, itemIndex]) {
    const getItem = (items, index = itemIndex) => items[index % items.length];
    const store = this.stores[deviceIndex];
    const board = getItem(store.boards.liveBoards, boardIndex);
    this.stepCount += 1;
    await ACTIONS[actionName](this, {
      store,
      board,
      note: getItem(board.notes),
      erasedRecord: getItem(store.erased.records),
      clockOffsetMs: getItem(CLOCK_OFFSETS_MS),
      text: `Text ${this.stepCount}`,
    });
    await jest.advanceTimersByTimeAsync(100);
  }

  /** Reconnects every device, and leaves the rest to their own schedules. */
  async waitUntilIdle() {
    this.stores.forEach(store => store.services.network.setOnline(true));
    await jest.advanceTimersByTimeAsync(5 * POLL_INTERVAL_MS);
  }

  /** Returns the ids of the added notes whose own id and boardId are not in ids. */
  getNoteIdsExcept(ids) {
    return this.addedNotes
      .filter(note => !ids.has(note.id) && !ids.has(note.boardId))
      .map(note => note.id);
  }
}
