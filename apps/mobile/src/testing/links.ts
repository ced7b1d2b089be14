import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

beforeEach(() => {
  jest
    .spyOn(Linking, 'addEventListener')
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
});

/** Delivers a link to the running app. */
export function receiveUrl(url: string) {
  act(() => DeviceEventEmitter.emit('url', { url }));
}
