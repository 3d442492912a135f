import {NetworkTask} from './NetworkTask';
import {StoredValue} from './StoredValue';

/** Sends the display name and notification toggles for each credential in use. */
export class SettingsSync {
  constructor({database, device, services, settings, sharing}) {
    this.api = services.api;
    this.settings = settings;
    this.sharing = sharing;
    /** The JSON of the settings that the server last accepted, by member id. */
    this.sentSettings = new StoredValue(database, 'sentSettings', {});
    this.task = new NetworkTask(device, () => this.sendSettings());
  }

  loadState() {
    return this.sentSettings.loadValue();
  }

  async sendSettings() {
    const {activeCredentials, identity} = this.sharing;
    const {displayName, notifyAdded, notifyChecked} = this.settings.record;
    const settings = {
      displayName: displayName || undefined,
      notifyAdded,
      notifyChecked,
    };
    const json = JSON.stringify(settings);
    for (const {memberId} of activeCredentials) {
      if (this.sentSettings.value[memberId] !== json) {
        // If the response is lost, the server's settings are unknown.
        this.sentSettings.setFields({[memberId]: null});
        await identity.sendAsMember(memberId, token =>
          this.api.updateSettings(token, settings),
        );
        if (this.task.isStopped) {
          return;
        }
        this.sentSettings.setFields({[memberId]: json});
      }
    }
  }
}
