import {
  getNotificationBodies,
  runSync,
  startSharedBoard,
} from '../../../test/sharing/devices';
import {
  addNotes,
  getCrossedTexts,
  getNoteTexts,
  startStore,
  stopStore,
} from '../../../test/stores';
import {readWidgetRow, tapWidgetRow} from '../../widgets/support';

let server, ownerBoard, services;

beforeEach(async () => {
  let member;
  ({server, ownerBoard, member} = await startSharedBoard({
    openNotes: ['Rice'],
  }));
  member.services.appState.setForeground(false);
  member.services.connection.blockSockets();
  await runSync();
  services = await stopStore(member);
});

/** Runs no timer, because timers pause in the background. */
async function refreshInBackground() {
  const store = await startStore(services);
  await store.refreshInBackground();
  return store;
}

it('sends a note crossed in the widget to the other members', async () => {
  await tapWidgetRow(services, 'Rice');

  await stopStore(await refreshInBackground());
  await runSync();

  expect(getCrossedTexts(ownerBoard)).toEqual(['Rice']);
});

it('shows a remote edit in the widget', async () => {
  ownerBoard.toggleNote(ownerBoard.notes[0].id);
  await runSync();

  await refreshInBackground();

  expect(await readWidgetRow(services, 'Rice')).toMatchObject({
    isCrossed: true,
  });
});

it('notifies of the events that the closed app missed', async () => {
  addNotes(ownerBoard, {openNotes: ['Basil']});
  await runSync();

  const store = await refreshInBackground();

  expect(getNotificationBodies(store)).toEqual(['Robin added “Basil”']);
});

it('finishes, with the board intact, while the server fails', async () => {
  jest.spyOn(server, 'handleRequest').mockReturnValue({status: 503});

  const store = await refreshInBackground();

  expect(getNoteTexts(store.boards.currentBoard)).toEqual(['Rice']);
});

it('sends a widget tap once a locked keychain can be read', async () => {
  await tapWidgetRow(services, 'Rice');
  const readSecret = jest
    .spyOn(services.keychain, 'readSecret')
    .mockRejectedValue(new Error('Locked'));
  const store = await refreshInBackground();

  readSecret.mockRestore();
  await store.refreshInBackground();
  await runSync();

  expect(getCrossedTexts(ownerBoard)).toEqual(['Rice']);
});
