import {formatDay} from '../../utils/time';

export const PROVIDERS = {
  icloud: {
    name: 'iCloud',
    account: 'iCloud account',
    devices: 'iPhone, iPad and Mac',
  },
  drive: {
    name: 'Google Drive',
    account: 'Google account',
    devices: 'Android phones and tablets',
  },
};

const TITLES_BY_STATUS = {
  synced: 'Up to date',
  syncing: 'Syncing…',
  damaged_file: 'Partly synced',
};

export function getStatusTitle(status) {
  return TITLES_BY_STATUS[status] ?? 'Not synced';
}

/** Returns what is wrong and what to do about it, or null if nothing is wrong. */
export function getStatusMessage(status, {name, account}) {
  switch (status) {
    case 'synced':
    case 'syncing':
      return null;
    case 'offline':
      return `There’s no connection to ${name}. Your changes are saved on this device and will sync when you’re back online.`;
    case 'signed_out':
      return 'Sign in to iCloud in this device’s settings, with Squeaky turned on, to see your boards on your other devices.';
    case 'not_connected':
      return `Connect ${name} to see your boards on your other devices and get them back after a reinstall.`;
    case 'account_changed':
      return `This device now uses a different ${account}. Sync is paused, and none of your boards have gone there.`;
    case 'storage_full':
      return `Your ${name} storage is full. Your changes are saved on this device and will sync once you free up some space.`;
    case 'rate_limited':
      return `${name} is busy right now. Squeaky will try again shortly.`;
    case 'newer_format':
      return 'Some changes were made with a newer version of Squeaky. Update Squeaky on this device to keep syncing.';
    case 'damaged_file':
      return `Another device’s copy in ${name} is damaged, so its latest changes may be missing here. Open Squeaky on that device to repair it.`;
    default:
      return `Squeaky couldn’t sync with ${name} and will keep trying. Your changes are saved on this device.`;
  }
}

export function getConnectionMessage(errorCode) {
  return errorCode === 'no_play_services'
    ? 'Google Drive needs Google Play services, which is missing or out of date on this device.'
    : 'Squeaky couldn’t reach Google. Check your connection and try again.';
}

export function formatLastSync(lastSyncAt, now) {
  const time = new Date(lastSyncAt).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `Last synced ${formatDay(lastSyncAt, now)} at ${time}`;
}
