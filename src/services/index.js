import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import PagerView from 'react-native-pager-view';
import {backgroundTasks} from './background_tasks';
import {appState, haptics, network, toast} from './device';
import {links} from './links';
import {createCloudServices} from './cloud';
import {createPlusServices} from './plus';
import {createSharingServices} from './sharing';
import {widgetFiles} from './widget_files';

/** Returns the real services. */
export function createServices() {
  return {
    appState,
    backgroundTasks,
    clock: Date,
    haptics,
    links,
    network,
    Pager: PagerView,
    storage: createAsyncStorage('squeaky'),
    toast,
    widgetFiles,
    ...createCloudServices(),
    ...createPlusServices(),
    ...createSharingServices(),
  };
}
