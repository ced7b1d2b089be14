import { openSettings } from 'expo-linking';

export interface SystemSettings {
  /** Opens the app's page in the system settings, where its permissions are. */
  openSettings: () => Promise<void>;
}

export const deviceSystemSettings: SystemSettings = { openSettings };
