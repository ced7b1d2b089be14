import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';
import { devicePasskeys } from './src/services/passkeys';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const deviceServices = createDeviceServices(apiUrl, devicePasskeys);

registerRootComponent(() => <App services={deviceServices} />);
