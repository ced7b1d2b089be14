import Constants from 'expo-constants';

import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { API_PORT } from './apiPort';
import { createFakeBilling } from './fakeBilling';
import { fakePush } from './fakePush';
import { phonePasskeys } from './phonePasskeys';

/** Returns the device's own services, with the API on the computer that serves the bundle. */
export function createPhoneServices(): Services {
  // Only Expo Go receives hostUri; a debug build uses the configuration embedded in it.
  const host =
    process.env.EXPO_PUBLIC_API_HOST ?? Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const deviceServices = createDeviceServices(`http://${host}:${API_PORT}`, phonePasskeys);
  return {
    ...deviceServices,
    billing: createFakeBilling(deviceServices.apiUrl, deviceServices.tokenStore),
    push: fakePush,
  };
}
