import {AppRegistry, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {appState} from './device';

const WIDGET_TASK_NAME = 'SqueakyWidgetActions';
const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

function waitForForeground() {
  return new Promise(resolve => {
    const unsubscribe = appState.subscribe(isForeground => {
      if (isForeground) {
        unsubscribe();
        resolve();
      }
    });
  });
}

async function configureRefresh(runTask, finishTask) {
  // On Android, configure cancels the job that launched the app headless.
  if (Platform.OS === 'android' && !appState.isForeground()) {
    await waitForForeground();
  }
  // configure rejects when the user has turned background refresh off.
  BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask).catch(() => {});
}

export const backgroundTasks = {
  /** Runs handler at each background refresh, and after an Android widget tap. */
  registerHandler(handler) {
    const finishTask = taskId => BackgroundFetch.finish(taskId);
    const runTask = taskId => handler().finally(() => finishTask(taskId));

    AppRegistry.registerHeadlessTask(WIDGET_TASK_NAME, () => () => handler());
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    configureRefresh(runTask, finishTask);
  },
};
