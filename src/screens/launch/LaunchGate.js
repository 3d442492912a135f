import {observer} from 'mobx-react-lite';
import {useStore} from '../../components/store_context';
import {RecoveryScreen} from './Recovery';

/** Renders children once the stored data is loaded. */
export const LaunchGate = observer(function LaunchGate({children}) {
  const {status, startApp} = useStore();
  if (status === 'newerFormat') {
    return (
      <RecoveryScreen
        title="Update Squeaky"
        message="A newer version of Squeaky saved these notes. They are safe, and will open once you update."
      />
    );
  }
  if (status === 'unreadable') {
    return (
      <RecoveryScreen
        title="Your notes didn’t load"
        message="Nothing was changed. If this keeps happening, restart your device."
        onRetry={startApp}
      />
    );
  }
  return status === 'ready' ? children : null;
});
