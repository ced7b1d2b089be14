import { deviceBilling } from './billing';
import { deviceDatePicker } from './datePicker';
import { deviceFiles } from './files';
import type { Passkeys } from './passkeys';
import { devicePush } from './push';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceSystemSettings } from './systemSettings';
import { deviceTokenStore } from './tokenStore';
import { deviceVideoSource } from './videoSource';

/** `passkeys` is a parameter because importing its library throws where its native module is absent. */
export function createDeviceServices(apiUrl: string, passkeys: Passkeys): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    billing: deviceBilling,
    datePicker: deviceDatePicker,
    files: deviceFiles,
    passkeys,
    push: devicePush,
    sharing: deviceSharing,
    systemSettings: deviceSystemSettings,
    tokenStore: deviceTokenStore,
    videoSource: deviceVideoSource,
  };
}
