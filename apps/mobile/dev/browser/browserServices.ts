import type { Services } from '../../src/services/services';
import { API_PORT } from '../apiPort';
import { createFakeBilling } from '../fakeBilling';
import { fakePush } from '../fakePush';
import { browserDatePicker } from './datePicker';
import { browserFiles } from './files';
import { browserPasskeys } from './passkeys';
import { browserSharing } from './sharing';
import { browserSystemSettings } from './systemSettings';
import { browserTokenStore } from './tokenStore';
import { browserVideoSource } from './videoSource';

export function createBrowserServices(): Services {
  // End-to-end tests set this key to reach their own server.
  const apiUrl =
    localStorage.getItem('goodturn.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  return {
    apiUrl,
    billing: createFakeBilling(apiUrl, browserTokenStore),
    push: fakePush,
    datePicker: browserDatePicker,
    files: browserFiles,
    passkeys: browserPasskeys,
    sharing: browserSharing,
    systemSettings: browserSystemSettings,
    tokenStore: browserTokenStore,
    videoSource: browserVideoSource,
  };
}
