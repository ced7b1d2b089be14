import type { Services } from '../services/services';
import { API_URL } from './mockApi';
import { createMockBilling } from './services/billing';
import { createMockDatePicker } from './services/datePicker';
import { createMockFiles } from './services/files';
import { createMockPasskeys } from './services/passkeys';
import { createMockPush } from './services/push';
import { createMockSharing } from './services/sharing';
import { createMockSystemSettings } from './services/systemSettings';
import { createMockTokenStore } from './services/tokenStore';
import { createMockVideoSource } from './services/videoSource';

export function createMockServices() {
  return {
    apiUrl: API_URL,
    billing: createMockBilling(),
    datePicker: createMockDatePicker(),
    files: createMockFiles(),
    passkeys: createMockPasskeys(),
    push: createMockPush(),
    sharing: createMockSharing(),
    systemSettings: createMockSystemSettings(),
    tokenStore: createMockTokenStore(),
    videoSource: createMockVideoSource(),
  } satisfies Services;
}
