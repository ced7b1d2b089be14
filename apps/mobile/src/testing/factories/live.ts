import type { LiveMessage, LiveRoom, LiveSession } from '../../api/generated';
import { buildUser } from './user';

export function buildLiveSession(overrides: Partial<LiveSession> = {}): LiveSession {
  return {
    id: crypto.randomUUID(),
    host: buildUser({ handle: 'maya_o', displayName: 'Maya Okafor' }),
    title: 'Ask me about solar quotes',
    state: 'live',
    audience: 'public',
    giftsEnabled: false,
    viewerCount: 128,
    scheduledAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildLiveRoom(overrides: Partial<LiveRoom> = {}): LiveRoom {
  return {
    session: buildLiveSession(),
    role: 'viewer',
    isHandRaised: false,
    isHostConnected: true,
    speakers: [],
    raisedHands: [],
    gifts: [],
    ...overrides,
  };
}

export function buildLiveMessage(
  sessionId: string,
  overrides: Partial<LiveMessage> = {},
): LiveMessage {
  return {
    id: crypto.randomUUID(),
    sessionId,
    user: buildUser(),
    kind: 'chat',
    body: 'Does a battery pay back yet?',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
