import { deviceBilling } from './billing';
import { deviceDatePicker } from './datePicker';
import { deviceFiles } from './files';
import { devicePasskeys } from './passkeys';
import { devicePush } from './push';
import { deviceSharing } from './sharing';
import { deviceSystemSettings } from './systemSettings';
import { deviceTokenStore } from './tokenStore';
import { deviceVideoSource } from './videoSource';
import type { Services } from './services';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    billing: deviceBilling,
    datePicker: deviceDatePicker,
    files: deviceFiles,
    passkeys: devicePasskeys,
    push: devicePush,
    sharing: deviceSharing,
    systemSettings: deviceSystemSettings,
    tokenStore: deviceTokenStore,
    videoSource: deviceVideoSource,
  };
}
