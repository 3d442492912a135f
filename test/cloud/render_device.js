import {renderApp, startAppStore} from '../render_app';
import {flushPromises} from './devices';

/** Renders the app after its launch sync and returns the store. */
export async function renderDevice(cloudAccount, serviceOverrides) {
  const store = await startAppStore({cloudAccount, ...serviceOverrides});
  await flushPromises();
  return renderApp(store);
}
