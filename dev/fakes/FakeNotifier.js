import {FakeEmitter} from './FakeEmitter';

/** The system's notification center. Subscribers get the url of each press. */
export class FakeNotifier extends FakeEmitter {
  /** Emits each notification as it is shown or updated. */
  displays = new FakeEmitter();
  notificationsById = new Map();
  /** How the user answers the permission prompt. */
  willGrantPermission = true;
  isGranted = false;
  hasOpenedSettings = false;

  get notifications() {
    return Array.from(this.notificationsById.values());
  }

  async hasPermission() {
    return this.isGranted;
  }

  async requestPermission() {
    this.isGranted = this.willGrantPermission;
    return this.isGranted;
  }

  openSettings() {
    this.hasOpenedSettings = true;
  }

  async showNotification(notification) {
    if (this.isGranted) {
      this.notificationsById.set(notification.id, notification);
      this.displays.emitValue(notification);
    }
  }

  pressNotification({id, url}) {
    this.notificationsById.delete(id);
    this.emitValue(url);
  }
}
