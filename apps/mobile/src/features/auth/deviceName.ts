import Constants from 'expo-constants';

import { limits } from '../../api/limits.generated';

/** Returns the name under which Settings lists this device's session and passkey. */
export function getDeviceName(): string {
  return Array.from(Constants.deviceName ?? '')
    .slice(0, limits.DeviceName.maxLength)
    .join('');
}
