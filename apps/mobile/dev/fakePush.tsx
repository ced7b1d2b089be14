import type { Push } from '../src/services/push';

export const fakePush: Push = {}; // TODO

export function FakePushBanner() {
  return null;
}
