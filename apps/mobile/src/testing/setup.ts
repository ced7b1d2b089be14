import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { PHONE_SIZE, setWindowSize } from './device';
import { FakeSocket } from './FakeSocket';
import { mockServer } from './mockApi';

// The timeout only bounds a failing test; it is long enough to compile a screen on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

// React's development build records a stack for every element, and Jest's default depth is 100.
Error.stackTraceLimit = 8;

beforeAll(() => {
  // Responses and timers update the real store at any time, outside act; tests wait for the result.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  mockServer.listen();
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

beforeEach(async () => {
  jest.clearAllMocks();
  mockServer.resetHandlers();
  FakeSocket.instances = [];
  setWindowSize(PHONE_SIZE);
  await AsyncStorage.clear();
});

afterAll(() => mockServer.close());
