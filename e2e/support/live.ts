import { randomUUID } from 'node:crypto';

import type { LiveSession, LiveSessionInput } from '../../apps/mobile/src/api/generated';
import type { Member } from './member';

/** Starts a Live now, or schedules it if `minutesUntilStart` is given. Returns its path in the API and the app. */
export async function createLiveSession(
  host: Member,
  minutesUntilStart?: number,
  overrides: Partial<LiveSessionInput> = {},
) {
  const input: LiveSessionInput = {
    id: randomUUID(),
    title: 'Ask me about solar quotes',
    // A public room would appear in the feeds of other tests.
    audience: 'followers',
    giftsEnabled: host.account.isCreator,
    scheduledAt: minutesUntilStart
      ? new Date(Date.now() + minutesUntilStart * 60_000).toISOString()
      : undefined,
    ...overrides,
  };
  const { id } = await host.sendRequest<LiveSession>('POST', '/live', input);
  return `/live/${id}`;
}
