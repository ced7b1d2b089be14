import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../api/api';
import { pressDialogButton } from '../../testing/dialog';
import { buildPerson } from '../../testing/factories/profile';
import { buildUser, viewer } from '../../testing/factories/user';
import { pressButton } from '../../testing/interactions';
import { createErrorResponse, mockDelayed, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';

describe('Followers', () => {
  it("removes one of the viewer's followers after a confirmation", async () => {
    const follower = buildPerson();
    mockSuccess('get', '/users/:id/followers', { items: [follower] });
    const requests = mockSuccess('delete', `/me/followers/${follower.id}`);
    await renderScreen(['Followers', { userId: viewer.id }]);

    await pressButton('Remove Tomas Keller');
    mockSuccess('get', '/users/:id/followers', { items: [] });
    await pressDialogButton('Remove follower');

    expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it('lets the viewer follow a follower back', async () => {
    mockSuccess('get', '/users/:id/followers', { items: [buildPerson()] });
    const requests = mockSuccess('put', '/users/:id/follow');
    await renderScreen(['Followers', { userId: viewer.id }]);

    await pressButton('Follow Tomas Keller');

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("offers Follow without Remove for another user's followers", async () => {
    mockSuccess('get', '/users/:id/followers', { items: [buildPerson()] });

    await renderScreen(['Followers', { userId: buildUser().id }]);

    expect(await screen.findByRole('button', { name: 'Follow Tomas Keller' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove Tomas Keller' })).toBeNull();
  });

  it("has no Follow button on the viewer's own row", async () => {
    mockSuccess('get', '/users/:id/followers', { items: [buildPerson(viewer)] });

    await renderScreen(['Followers', { userId: buildUser().id }]);

    expect(await screen.findByText(viewer.displayName)).toBeOnTheScreen();
    expect(screen.queryByText('Follow')).toBeNull();
  });
});

describe('Following', () => {
  it('keeps an unfollowed person in the list, so that the viewer can undo it', async () => {
    mockSuccess('get', '/users/:id/following', { items: [buildPerson({ isFollowed: true })] });
    mockSuccess('delete', '/users/:id/follow');
    await renderScreen(['Following', { userId: viewer.id }]);

    await pressButton('Following Tomas Keller');

    expect(await screen.findByRole('button', { name: 'Follow Tomas Keller' })).toBeOnTheScreen();
  });

  it('rolls back to the initial state if two quick toggles both fail', async () => {
    mockSuccess('get', '/users/:id/following', { items: [buildPerson({ isFollowed: true })] });
    const { requests, releaseResponses } = mockDelayed('all', '/users/:id/follow', () =>
      createErrorResponse(500, 'internal_error'),
    );
    const { store } = await renderScreen(['Following', { userId: viewer.id }]);

    await pressButton('Following Tomas Keller');
    await pressButton('Follow Tomas Keller');
    releaseResponses();
    await waitFor(() => expect(requests).toHaveLength(2));
    await act(() => Promise.all(store.dispatch(api.util.getRunningMutationsThunk())));

    expect(screen.getByRole('button', { name: 'Following Tomas Keller' })).toBeOnTheScreen();
  });

  it('offers to find people when the viewer follows nobody', async () => {
    mockSuccess('get', '/users/:id/following', { items: [] });

    await renderScreen(['Following', { userId: viewer.id }]);

    expect(await screen.findByRole('button', { name: 'Find people' })).toBeOnTheScreen();
  });
});

describe('Blocked people', () => {
  it('removes a person from the list after a confirmed unblock', async () => {
    const blockedUser = buildUser();
    mockSuccess('get', '/me/blocked', { items: [blockedUser] });
    const requests = mockSuccess('delete', `/users/${blockedUser.id}/block`);
    await renderScreen(['BlockedPeople']);

    await pressButton('Unblock Tomas Keller');
    mockSuccess('get', '/me/blocked', { items: [] });
    await pressDialogButton('Unblock');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it('keeps the block when the confirmation is cancelled', async () => {
    mockSuccess('get', '/me/blocked', { items: [buildUser()] });
    const requests = mockSuccess('delete', '/users/:id/block');
    await renderScreen(['BlockedPeople']);

    await pressButton('Unblock Tomas Keller');
    await pressDialogButton('Cancel');

    expect(requests).toHaveLength(0);
  });
});
