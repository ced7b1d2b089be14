/**
 * Fakes timeouts and the clock while the app runs. Intervals stay real: a fake clearInterval cannot
 * stop the real interval of a redux-persist write, which would then keep Jest's worker alive.
 */
export function installFakeTimers() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'setInterval', 'clearInterval'],
  });
}
