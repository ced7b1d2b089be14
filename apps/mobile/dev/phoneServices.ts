import Constants from 'expo-constants';

import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { API_PORT } from './apiPort';
import { fakeBilling } from './fakeBilling';
import { fakePush } from './fakePush';

/** Returns the device's own services, with the API on the computer that serves the bundle. */
export function createPhoneServices(): Services {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return {
    ...createDeviceServices(`http://${host}:${API_PORT}`),
    billing: fakeBilling,
    push: fakePush,
  };
}
