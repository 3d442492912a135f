import {App} from './screens/App';
import {createRootStore} from './stores/Root';

/**
 * Starts the stores on services and returns the root component. The stores do
 * not wait for a screen, because a background launch renders none.
 */
export function createApp(services) {
  const store = createRootStore(services);
  // The timeout lets the first screen render before the remaining work starts.
  store.loadData().then(() => setTimeout(store.startApp));
  services.backgroundTasks.registerHandler(store.refreshInBackground);

  return function Squeaky() {
    return <App store={store} />;
  };
}
