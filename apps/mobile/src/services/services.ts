import { createContext, use } from 'react';

import type { Billing } from './billing';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { Passkeys } from './passkeys';
import type { Push } from './push';
import type { Sharing } from './sharing';
import type { SystemSettings } from './systemSettings';
import type { TokenStore } from './tokenStore';
import type { VideoSource } from './videoSource';

/** Everything that an entry point hands to the app. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  datePicker: DatePicker;
  files: Files;
  passkeys: Passkeys;
  push: Push;
  sharing: Sharing;
  systemSettings: SystemSettings;
  tokenStore: TokenStore;
  videoSource: VideoSource;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
