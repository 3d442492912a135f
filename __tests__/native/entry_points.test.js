import {loadReactNative} from '../../test/native/native_modules';
import {addTeardown} from '../../test/teardown';

const NEW_NOTE_URL = 'squeaky://new-note';
const LAUNCH_DURATION_MS = 500;

// With an empty cache, the first test transforms the whole app.
jest.setTimeout(180000);

beforeEach(() => {
  // Hermes has no crypto, so each entry point must install the polyfill.
  delete global.crypto;
  // Without this hook, the polyfill assumes a remote debugger and skips its module.
  global.nativeCallSyncHook = () => {};
});
afterEach(() => jest.clearAllTimers());

function loadEntryPoint(entryPath) {
  require(`../../${entryPath}`);
  return jest.advanceTimersByTimeAsync(LAUNCH_DURATION_MS);
}

/** Renders the component that entryPath registers as "Squeaky". */
async function launchApp(entryPath) {
  const {AppRegistry} = require('react-native');
  const {act, render} = require('@testing-library/react-native/pure');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await loadEntryPoint(entryPath);
  const Squeaky = new Map(registerComponent.mock.calls).get('Squeaky')();

  const view = render(<Squeaky />);
  addTeardown(view.unmount);
  await act(() => jest.advanceTimersByTimeAsync(LAUNCH_DURATION_MS));
  return view;
}

describe.each(['ios', 'android'])('on %s', platform => {
  it.each(['index.js', 'dev/index.js'])(
    '%s reaches the first board',
    async entryPath => {
      loadReactNative(platform);

      const view = await launchApp(entryPath);

      expect(view.getByText('My board')).toBeTruthy();
    },
  );

  it('writes the widget snapshot in a launch that renders no screen', async () => {
    const {NativeModules} = loadReactNative(platform, 'background');

    await loadEntryPoint('index.js');

    expect(NativeModules.SqueakyWidgets.writeSnapshot).toHaveBeenCalledWith(
      expect.stringContaining('My board'),
    );
  });
});

it('opens the editor from the link that launched the app on iOS', async () => {
  const {SqueakyWidgets} = loadReactNative('ios').NativeModules;
  SqueakyWidgets.consumePendingLink.mockResolvedValueOnce(NEW_NOTE_URL);

  const view = await launchApp('index.js');

  expect(await view.findByLabelText('Note text')).toBeTruthy();
});

it('opens the editor from the link that launched the app on Android', async () => {
  const {Linking} = loadReactNative('android');
  Linking.getInitialURL.mockResolvedValue(NEW_NOTE_URL);

  const view = await launchApp('index.js');

  expect(await view.findByLabelText('Note text')).toBeTruthy();
});
