import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { Activity, ActivityKind } from '../../api/generated';
import { i18n } from '../../i18n/i18n';
import { createFormatters } from '../../i18n/useFormat';
import { selectAccount } from '../../store/sessionSlice';
import { setWindowSize, TABLET_LANDSCAPE_SIZE } from '../../testing/device';
import { buildContribution } from '../../testing/factories/contribution';
import { buildProfile } from '../../testing/factories/profile';
import { buildAccount, buildUser, viewer } from '../../testing/factories/user';
import { acceptSocket, emitServerEvent } from '../../testing/FakeSocket';
import { pressTab, pressText } from '../../testing/interactions';
import { mockSuccess } from '../../testing/mockApi';
import { renderScreen, renderTab } from '../../testing/renderScreen';
import { ACTIVITY_KINDS } from './activityKinds';
import { getActivityRoute } from './activityRoute';
import { getActivitySentence } from './activityText';

const refId = crypto.randomUUID();
const guide = { id: crypto.randomUUID(), type: 'guide', excerpt: 'Size a heat pump' } as const;
const community = { id: refId, name: 'Home Energy', visibility: 'public' } as const;
const liveSession = {
  id: refId,
  title: 'Solar quotes',
  state: 'scheduled',
  scheduledAt: '2027-01-09T18:00:00Z',
} as const;

function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: crypto.randomUUID(),
    kind: 'follow',
    refId,
    actor: buildUser({ displayName: 'Joon' }),
    otherActorCount: 0,
    points: 0,
    coins: 0,
    amountMinor: 0,
    read: true,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function getSentence(overrides: Partial<Activity>, language = 'en') {
  const t = i18n.getFixedT(language);
  return getActivitySentence(t, createFormatters(t, language), buildActivity(overrides));
}

function renderActivity(items: object[]) {
  mockSuccess('get', '/activity', { items });
  return renderTab(['Inbox', { segment: 'activity' }]);
}

describe('sentences', () => {
  it.each(['en', 'es'])('has a distinct sentence for every kind in %s', (language) => {
    // Object.keys widens the keys of a Record to string.
    const kinds = Object.keys(ACTIVITY_KINDS) as ActivityKind[];

    const sentences = kinds.map((kind) =>
      getSentence({ kind, liveSession, note: 'coffee' }, language),
    );

    expect(new Set(sentences).size).toBe(kinds.length);
    expect(sentences.join()).not.toMatch(/\{\{|activity\./);
  });

  it.each<[string, Partial<Activity>]>([
    ['Joon found your guide helpful', { kind: 'helpful_mark', contribution: guide }],
    [
      'Joon and 2 others found your reply helpful',
      { kind: 'helpful_mark', replyId: refId, otherActorCount: 2 },
    ],
    [
      'Joon answered your question',
      { kind: 'reply', contribution: { ...guide, type: 'question' } },
    ],
    [
      "You're now a moderator of Home Energy",
      { kind: 'role_changed', community, note: 'moderator' },
    ],
    [
      "You're no longer a moderator of Home Energy",
      { kind: 'role_changed', community, note: 'member' },
    ],
    ['Joon sent you a gift: Coffee', { kind: 'gift', note: 'coffee' }],
    ['Your payout of $25.20 was paid', { kind: 'payout_paid', amountMinor: 2520 }],
    ['Joon goes Live at 6:00\u00a0PM', { kind: 'live_reminder', liveSession }],
    ['Joon is Live now', { kind: 'live_reminder', liveSession: { ...liveSession, state: 'live' } }],
  ])('reads "%s"', (expectedSentence, overrides) => {
    expect(getSentence(overrides)).toBe(expectedSentence);
  });
});

describe('routes', () => {
  it.each<[Partial<Activity>, unknown[]]>([
    [{ kind: 'follow' }, ['UserProfile', { id: refId }]],
    [{ kind: 'participation_week' }, ['Reputation', { userId: viewer.id }]],
    [{ kind: 'join_requested' }, ['JoinRequests', { id: refId }]],
    [{ kind: 'post_removed', contribution: guide }, ['Community', { id: refId }]],
    [{ kind: 'report_upheld', contribution: guide }, ['Guidelines']],
    [{ kind: 'gift', liveSession }, ['LiveRoom', { id: refId }]],
    [{ kind: 'tier_joined' }, ['Earnings']],
    [{ kind: 'tier_lapsed' }, ['JoinMembership', { creatorId: refId }]],
    [{ kind: 'refund' }, ['Wallet']],
    [{ kind: 'creator_approved' }, ['Studio']],
    [{ kind: 'payout_failed' }, ['Payouts']],
    [{ kind: 'collab_cancelled' }, ['OwnOpportunities']],
  ])('maps %j to its source', (overrides, expectedRoute) => {
    expect(getActivityRoute(buildActivity(overrides), viewer.id)).toEqual(expectedRoute);
  });
});

describe('list', () => {
  it('puts items in day sections', async () => {
    await renderActivity(
      [0, 1, 3, 9].map((days) =>
        buildActivity({ createdAt: dayjs().subtract(days, 'day').toISOString() }),
      ),
    );

    for (const name of ['Today', 'Yesterday', 'This week', 'Earlier']) {
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it("shows a decision's reason and points", async () => {
    await renderActivity([buildActivity({ kind: 'report_upheld', points: -30, note: 'Spam' })]);

    expect(await screen.findByText('Spam')).toBeOnTheScreen();
    expect(screen.getByText('−30')).toBeOnTheScreen();
  });

  it('omits an item of an unknown kind', async () => {
    await renderActivity([{ ...buildActivity(), kind: 'added_by_newer_server' }]);

    expect(await screen.findByText('No activity yet')).toBeVisible();
  });

  it("opens an item's source", async () => {
    mockSuccess('get', `/contributions/${guide.id}`, buildContribution({ title: 'The source' }));
    await renderActivity([buildActivity({ kind: 'mention', contribution: guide })]);

    await pressText('Joon mentioned you');

    expect(await screen.findByText('The source')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  it('marks Activity as read up to the newest item', async () => {
    const item = buildActivity({ read: false });
    const requests = mockSuccess('put', '/activity/read');
    mockSuccess('get', '/activity/unread-count', { count: 1 });

    await renderActivity([item]);

    await waitFor(() => expect(requests).toMatchObject([{ body: { until: item.createdAt } }]));
  });

  it('leaves an item unread while another segment is selected', async () => {
    const requests = mockSuccess('put', '/activity/read');
    await renderActivity([]);
    await pressTab('Messages');
    mockSuccess('get', '/activity', { items: [buildActivity({ read: false })] });
    mockSuccess('get', '/activity/unread-count', { count: 1 });

    emitServerEvent({ type: 'activity', kind: 'follow', refId });

    await screen.findByText('Joon followed you', { includeHiddenElements: true });
    await screen.findByRole('tab', { name: 'Activity, 1 unread' });
    expect(requests).toHaveLength(0);
  });

  it('removes the unread markers after the viewer leaves the list', async () => {
    await renderActivity([buildActivity({ read: false })]);
    await screen.findByLabelText('Unread');

    await pressTab('Messages');
    await pressTab('Activity');

    await screen.findByText('Joon followed you');
    expect(screen.queryByLabelText('Unread')).toBeNull();
  });
});

describe('realtime events', () => {
  it('fetches missed items when the socket is ready', async () => {
    await renderActivity([]);
    await screen.findByText('No activity yet');
    mockSuccess('get', '/activity', { items: [buildActivity()] });

    acceptSocket();

    expect(await screen.findByText('Joon followed you')).toBeOnTheScreen();
  });

  it('refetches the account when the creator status changes', async () => {
    const { store } = await renderActivity([]);
    await screen.findByText('No activity yet');
    mockSuccess('get', '/me', buildAccount({ isCreator: true }));

    emitServerEvent({ type: 'activity', kind: 'creator_approved', refId });

    await waitFor(() => expect(selectAccount(store.getState())?.isCreator).toBe(true));
  });

  it('refetches the profile when reputation changes', async () => {
    const requests = mockSuccess('get', `/users/${viewer.id}`, buildProfile(viewer));
    await renderTab(['OwnProfile']);

    emitServerEvent({ type: 'activity', kind: 'accepted_answer', refId });

    await waitFor(() => expect(requests).toHaveLength(2));
  });

  it('refetches the balance after a refund', async () => {
    const requests = mockSuccess('get', '/coins/balance', { balance: 5 });
    await renderScreen(['Wallet']);

    emitServerEvent({ type: 'activity', kind: 'refund', refId });

    await waitFor(() => expect(requests).toHaveLength(2));
  });
});

describe('on a tablet', () => {
  it('marks only the opened item as selected when two share a source', async () => {
    setWindowSize(TABLET_LANDSCAPE_SIZE);
    await renderActivity([
      buildActivity({ kind: 'reply', contribution: guide, replyExcerpt: 'First reply' }),
      buildActivity({ kind: 'reply', contribution: guide, replyExcerpt: 'Second reply' }),
    ]);

    await pressText('Second reply');

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Second reply/);
  });
});
