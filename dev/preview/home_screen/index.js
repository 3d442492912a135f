import {HomeScreen} from './HomeScreen';

/** Replaces the Home Screen with the same device's app, opened by link. */
function openLink(link) {
  const parameters = new URLSearchParams(location.search);
  parameters.delete('surface');
  parameters.set('link', link);
  location.search = parameters.toString();
}

/** Returns the root component of the stand-in Home Screen. */
export function createHomeScreen({widgetFiles}) {
  // The app writes from another tab, or from this one before the user goes back.
  for (const eventName of ['storage', 'pageshow']) {
    window.addEventListener(eventName, () => widgetFiles.reloads.emitValue());
  }
  return () => <HomeScreen widgetFiles={widgetFiles} onOpenLink={openLink} />;
}
