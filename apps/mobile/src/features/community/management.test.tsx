import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Community, MembershipRole } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildCommunity, buildCommunityMember } from '../../testing/factories/community';
import { buildMedia } from '../../testing/factories/media';
import { pressButton } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';

const community = buildCommunity({ membership: { role: 'owner', state: 'active' } });
const member = buildCommunityMember();
const params = { id: community.id };
const path = `/communities/${community.id}`;
const memberPath = `${path}/members/${member.user.id}`;

describe('Manage community', () => {
  function renderManagement(viewerRole: MembershipRole, memberRole: MembershipRole = 'member') {
    mockSuccess('get', path, {
      ...community,
      membership: { role: viewerRole, state: 'active' },
      pendingRequestCount: 2,
    });
    mockSuccess('get', `${path}/members`, { items: [{ ...member, role: memberRole }] });
    return renderScreen(['ManageCommunity', params]);
  }

  it('shows the number of pending requests', async () => {
    await renderManagement('moderator');

    expect(await screen.findByRole('button', { name: /Join requests/ })).toHaveTextContent(
      /2 waiting/,
    );
  });

  it.each([
    ['Make moderator', 'member', { role: 'moderator' }],
    ['Remove as moderator', 'moderator', { role: 'member' }],
    ['Transfer ownership', 'member', { role: 'owner' }],
    ['Remove member', 'member', { state: 'removed' }],
  ] as const)('sends "%s" after the owner confirms', async (label, memberRole, expectedBody) => {
    const requests = mockSuccess('put', memberPath);
    await renderManagement('owner', memberRole);

    await pressButton('Options for Tomas Keller');
    await pressButton(label);
    await pressDialogButton(label);

    await waitFor(() => expect(requests[0]?.body).toEqual(expectedBody));
  });

  it('offers a moderator only the removal of a member', async () => {
    await renderManagement('moderator');

    await pressButton('Options for Tomas Keller');

    expect(await screen.findByText('Remove member')).toBeOnTheScreen();
    expect(screen.queryByText(/Make moderator|Transfer ownership|Settings/)).not.toBeOnTheScreen();
  });

  it('offers a moderator no action on another moderator', async () => {
    await renderManagement('moderator', 'moderator');

    expect(await screen.findByText('Moderator · @tomas_k')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Options for/ })).not.toBeOnTheScreen();
  });

  it('is unavailable to a plain member', async () => {
    await renderManagement('member');

    expect(await screen.findByText(/Only the owner and moderators/)).toBeOnTheScreen();
  });
});

describe('Join requests', () => {
  async function renderRequests(wasRemoved = false) {
    mockSuccess('get', `${path}/members`, {
      items: [{ ...member, state: 'requested', wasRemoved }],
    });
    await renderScreen(['JoinRequests', params]);
    await screen.findByText('Tomas Keller');
  }

  it.each([
    ['Approve', 'active'],
    ['Decline', 'removed'],
  ])('removes a request from the list after %s', async (label, state) => {
    await renderRequests();
    const requests = mockSuccess('put', memberPath);
    mockSuccess('get', `${path}/members`, { items: [] });

    await pressButton(`${label} Tomas Keller`);

    expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ state, expectedState: 'requested' });
  });

  it('disables Decline while an approved request is still listed', async () => {
    await renderRequests();
    mockSuccess('put', memberPath);
    mockPending('get', `${path}/members`);

    await pressButton('Approve Tomas Keller');

    await screen.findByText('Tomas Keller is now a member');
    expect(screen.getByRole('button', { name: 'Decline Tomas Keller' })).toBeDisabled();
  });

  it('keeps a request when its decision fails', async () => {
    mockError('put', memberPath, 500, 'internal_error');
    await renderRequests();

    await pressButton('Approve Tomas Keller');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByText('Tomas Keller')).toBeOnTheScreen();
  });

  it('marks the request of a previously removed member', async () => {
    await renderRequests(true);

    expect(screen.getByText('Removed before')).toBeOnTheScreen();
  });
});

describe('Community settings', () => {
  async function renderSettings(overrides: Partial<Community> = {}) {
    mockSuccess('get', path, { ...community, ...overrides });
    const requests = mockSuccess('put', path, community);
    await renderScreen(['CommunitySettings', params]);
    return requests;
  }

  it('keeps the banner, rules and tags when only the name changes', async () => {
    const banner = buildMedia();
    const lists = { rules: ['Share numbers.'], tags: ['solar'] };
    const requests = await renderSettings({ banner, ...lists });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Warm Homes');

    await pressButton('Save');

    await waitForScreenClose();
    expect(requests[0]?.body).toMatchObject({
      name: 'Warm Homes',
      bannerMediaId: banner.id,
      ...lists,
    });
  });

  it('removes a rule', async () => {
    const requests = await renderSettings({ rules: ['Share numbers.', 'No selling.'] });

    await pressButton('Remove rule 1');
    await pressButton('Save');

    await waitForScreenClose();
    expect(requests[0]?.body).toMatchObject({ rules: ['No selling.'] });
  });

  it('makes a public community private after a confirmation', async () => {
    const requests = await renderSettings();
    await userEvent.press(await screen.findByRole('radio', { name: /Private/ }));

    await pressButton('Save');
    await pressDialogButton('Make private');

    await waitForScreenClose();
    expect(requests[0]?.body).toMatchObject({ visibility: 'private' });
  });

  it('disables Public for a private community', async () => {
    await renderSettings({ visibility: 'private' });

    expect(await screen.findByRole('radio', { name: /Public/ })).toBeDisabled();
  });

  it('is unavailable to a moderator', async () => {
    await renderSettings({ membership: { role: 'moderator', state: 'active' } });

    expect(await screen.findByText(/Only the owner can change/)).toBeOnTheScreen();
  });
});
