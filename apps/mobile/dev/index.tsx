import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createBrowserServices } from './browser/browserServices';
import { patchBrowserGlobals } from './browser/patchBrowserGlobals';
import { DemoAccounts } from './DemoAccounts';
import { FakeBillingPrompt } from './fakeBilling';
import { FakePushBanner } from './fakePush';
import { createPhoneServices } from './phoneServices';

const isBrowser = Platform.OS === 'web';
if (isBrowser) patchBrowserGlobals();
const services = isBrowser ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => (
  <App services={services}>
    <DemoAccounts />
    <FakeBillingPrompt />
    <FakePushBanner />
  </App>
));
