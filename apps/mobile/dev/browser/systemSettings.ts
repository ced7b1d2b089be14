import type { SystemSettings } from '../../src/services/systemSettings';

export const browserSystemSettings: SystemSettings = {
  // The file chooser needs no permission; the camera follows the browser's site settings.
  async requestMediaPermission(permission) {
    if (permission === 'library') return true;
    return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
  },
  openSettings() {
    window.alert("On a phone, this opens Goodturn's page in the system settings.");
    return Promise.resolve();
  },
};
