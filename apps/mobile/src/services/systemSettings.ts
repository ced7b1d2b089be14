import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

export type MediaPermission = 'library' | 'camera';

export interface SystemSettings {
  /** Prompts if the system still allows it, and resolves to whether access is granted. */
  requestMediaPermission: (permission: MediaPermission) => Promise<boolean>;
  /** Opens the app's page in the system settings, where its permissions are. */
  openSettings: () => Promise<void>;
}

export const deviceSystemSettings: SystemSettings = {
  async requestMediaPermission(permission) {
    const { granted } = await (permission === 'camera'
      ? requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync());
    return granted;
  },
  openSettings,
};
