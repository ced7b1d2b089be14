import { screen, waitFor } from '@testing-library/react-native';

import type { Profile } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildContribution } from '../../testing/factories/contribution';
import { buildProfile } from '../../testing/factories/profile';
import { buildReply } from '../../testing/factories/reply';
import { buildAccount, viewer } from '../../testing/factories/user';
import { pressButton, pressTab } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen, renderTab } from '../../testing/renderScreen';

beforeEach(() => {
  mockSuccess('get', '/users/:id/contributions', { items: [] });
});

async function renderUserProfile(overrides?: Partial<Profile>) {
  const profile = buildProfile(overrides);
  mockSuccess('get', '/users/:id', profile);
  const app = await renderScreen(['UserProfile', { id: profile.id }]);
  await screen.findByRole('button', { name: 'More options' });
  return { ...app, profile };
}

async function renderOwnProfile(account = buildAccount()) {
  mockSuccess('get', '/users/:id', buildProfile(viewer));
  await renderTab(['OwnProfile'], { account });
  await screen.findByRole('heading', { name: viewer.displayName });
}

describe('any profile', () => {
  it('shows a skeleton while it loads', async () => {
    mockPending('get', '/users/:id');

    await renderScreen(['UserProfile', { id: viewer.id }]);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    mockError('get', '/users/:id', 500, 'internal_error');
    await renderScreen(['UserProfile', { id: viewer.id }]);
    await screen.findByText("This didn't load");
    mockSuccess('get', '/users/:id', buildProfile());

    await pressButton('Retry');

    expect(await screen.findByText('Heating engineer.')).toBeOnTheScreen();
  });

  it('shows the score with its points by kind', async () => {
    await renderUserProfile({
      reputation: 1200,
      reputationSummary: {
        peopleHelpedCount: 87,
        byKind: [
          { kind: 'accepted_answer', points: 1230 },
          { kind: 'report_upheld', points: -30 },
        ],
        byTag: [],
      },
    });

    expect(screen.getByRole('button', { name: /Helped 87 people/ })).toHaveTextContent(
      /1,200.*\+1,230Answers0Helpful.*−30Reports/,
    );
  });

  it('lists each tag once, with its points', async () => {
    const byTag = [{ tag: 'retrofit', points: 410 }];

    await renderUserProfile({
      tags: ['solar', 'retrofit'],
      reputationSummary: { peopleHelpedCount: 1, byKind: [], byTag },
    });

    expect(screen.getByRole('button', { name: /retrofit/ })).toHaveTextContent('retrofit 410');
    expect(screen.getByRole('button', { name: 'solar' })).toBeOnTheScreen();
  });

  it('lists replies on the Replies tab', async () => {
    mockSuccess('get', '/users/:id/replies', {
      items: [buildReply({ body: 'Do the loft first.' })],
    });
    await renderUserProfile();

    await pressTab('Replies');

    expect(await screen.findByText('Do the loft first.')).toBeOnTheScreen();
  });

  it('opens by handle', async () => {
    const profile = buildProfile();
    mockSuccess('get', '/handles/tomas_k', profile);
    mockSuccess('get', `/users/${profile.id}`, profile);

    await renderScreen(['HandleProfile', { handle: 'tomas_k' }]);

    expect(await screen.findByRole('heading', { name: 'Tomas Keller' })).toBeOnTheScreen();
  });

  it('is unavailable for an unknown handle', async () => {
    mockError('get', '/handles/unknown', 404, 'not_found');

    await renderScreen(['HandleProfile', { handle: 'unknown' }]);

    expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
  });
});

describe("the viewer's profile", () => {
  it('offers Edit profile, Wallet, Studio and Settings, but not Review', async () => {
    await renderOwnProfile();

    for (const name of ['Edit profile', 'Wallet', 'Studio', 'Settings'])
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
  });

  it('offers staff Review, with the number of open cases', async () => {
    const counts = { openReportCount: 2, pendingCreatorCount: 1, requestedPayoutCount: 1 };
    mockSuccess('get', '/staff/counts', counts);

    await renderOwnProfile(buildAccount({ isStaff: true }));

    expect(await screen.findByRole('button', { name: 'Review · 4' })).toBeOnTheScreen();
  });

  it('lists saved contributions on the Saved tab', async () => {
    mockSuccess('get', '/me/saved', { items: [buildContribution({ title: 'Bleed a radiator' })] });
    await renderOwnProfile();

    await pressTab('Saved');

    expect(await screen.findByText('Bleed a radiator')).toBeOnTheScreen();
  });

  it('shares its link as a QR code', async () => {
    await renderOwnProfile();

    await pressButton('Share profile');

    expect(await screen.findByRole('img', { name: /\/u\/ana_build/ })).toBeOnTheScreen();
  });
});

describe("another user's profile", () => {
  it('has no Saved tab', async () => {
    await renderUserProfile();

    expect(screen.queryByRole('tab', { name: 'Saved' })).toBeNull();
  });

  it.each([true, false])(
    'offers Join membership only with tiers (hasTiers: %s)',
    async (hasTiers) => {
      await renderUserProfile({ hasTiers });

      expect(screen.queryByRole('button', { name: 'Join membership' }) !== null).toBe(hasTiers);
    },
  );

  it('requests a direct thread on Message', async () => {
    const requests = mockPending('post', '/threads');
    const { profile } = await renderUserProfile();

    await pressButton('Message');

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ memberIds: [profile.id] }));
  });

  it('shows "Following" before the server answers', async () => {
    mockPending('put', '/users/:id/follow');
    await renderUserProfile();

    await pressButton('Follow Tomas Keller');

    expect(await screen.findByRole('button', { name: 'Following Tomas Keller' })).toBeOnTheScreen();
  });

  it('rolls back an unfollow that fails', async () => {
    const requests = mockError('delete', '/users/:id/follow', 500, 'internal_error');
    await renderUserProfile({ isFollowed: true });
    mockPending('get', '/users/:id');

    await pressButton('Following Tomas Keller');

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(await screen.findByRole('button', { name: 'Following Tomas Keller' })).toBeOnTheScreen();
  });

  it('does not follow while offline', async () => {
    const { setOffline } = await renderUserProfile();
    setOffline(true);

    await pressButton('Follow Tomas Keller');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow Tomas Keller' })).toBeOnTheScreen();
  });

  it('is hidden after a confirmed block', async () => {
    mockSuccess('put', '/users/:id/block');
    const { profile } = await renderUserProfile();
    mockSuccess('get', '/users/:id', { ...profile, isBlocked: true });

    await pressButton('More options');
    await pressButton('Block Tomas Keller');
    await pressDialogButton('Block');

    expect(
      await screen.findByRole('heading', { name: 'You blocked Tomas Keller' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Heating engineer.')).toBeNull();
  });

  it('shows again after a confirmed unblock', async () => {
    mockSuccess('delete', '/users/:id/block');
    const { profile } = await renderUserProfile({ isBlocked: true });
    mockSuccess('get', '/users/:id', { ...profile, isBlocked: false });

    await pressButton('Unblock Tomas Keller');
    await pressDialogButton('Unblock');

    expect(await screen.findByText('Heating engineer.')).toBeOnTheScreen();
  });
});
