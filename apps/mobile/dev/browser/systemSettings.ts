import type { SystemSettings } from '../../src/services/systemSettings';

export const browserSystemSettings: SystemSettings = {
  openSettings() {
    window.alert("On a phone, this opens Goodturn's page in the system settings.");
    return Promise.resolve();
  },
};
