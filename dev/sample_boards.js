import {destroy} from 'mobx-state-tree';
import {createRootStore} from '../src/stores/Root';
import {getThemeLookIds} from '../src/theme/catalog';

const SAMPLE_BOARDS = [
  {
    name: 'Today',
    themeId: 'classic',
    notes: [
      {text: 'Buy milk'},
      {text: 'Call the dentist', colorId: 'blue', isCrossed: true},
      {text: 'Pay the water bill', colorId: 'red'},
      {text: 'Return the library books before Friday'},
      {text: 'Water the plants', colorId: 'green', isCrossed: true},
      {text: 'Book train tickets', colorId: 'purple'},
      {text: 'Fix the bike light', colorId: 'orange'},
    ],
  },
  {
    name: 'Groceries',
    themeId: 'chalkboard',
    notes: [
      {text: 'Oat milk'},
      {text: 'Sourdough', isCrossed: true},
      {text: 'Lemons ×4', colorId: 'green'},
      {text: 'Coffee beans', colorId: 'orange'},
      {text: 'Dish soap', colorId: 'blue', isCrossed: true},
      {text: 'Birthday candles', colorId: 'purple'},
      {text: 'Tomatoes', colorId: 'red'},
      {text: 'Basil', colorId: 'green'},
      {text: 'Parmesan'},
      {text: 'Rice', colorId: 'blue'},
    ],
  },
  {
    name: 'Lisbon trip',
    themeId: 'ocean',
    notes: [
      {text: 'Renew passport', colorId: 'red', isCrossed: true},
      {text: 'Book the ferry', colorId: 'blue'},
      {text: 'Pack sunscreen', colorId: 'orange'},
      {text: 'Find a cat sitter'},
    ],
  },
  {name: 'Work', themeId: 'snow', notes: []},
];

/** Writes the sample boards to a device whose storage is still empty. */
export async function writeSampleBoards(services) {
  if ((await services.storage.getAllKeys()).length > 0) {
    return;
  }
  const store = createRootStore(services);
  await store.loadData();
  SAMPLE_BOARDS.forEach(({name, themeId, notes}, index) => {
    const board =
      store.boards.liveBoards[index] ?? store.boards.createBoard(name);
    board.editBoard({name, ...getThemeLookIds(themeId)});
    board.addNotes(notes);
  });
  await store.widgets.flushSnapshot();
  await store.database.flushWrites();
  destroy(store);
}
