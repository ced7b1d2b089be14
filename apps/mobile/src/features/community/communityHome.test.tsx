import { screen } from '@testing-library/react-native';

import type { Community, Membership } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildCommunity, buildCommunityMember } from '../../testing/factories/community';
import { buildContribution } from '../../testing/factories/contribution';
import { pressButton, pressTab } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';

const ACTIVE: Membership = { role: 'member', state: 'active' };
const REQUESTED: Membership = { role: 'member', state: 'requested' };
const POST_TITLE = 'Which workshop should we run next?';

const community = buildCommunity();
const path = `/communities/${community.id}`;

async function renderCommunity(overrides: Partial<Community> = {}) {
  mockSuccess('get', path, { ...community, ...overrides });
  const feedRequests = mockSuccess('get', `${path}/contributions`, {
    items: [buildContribution({ title: POST_TITLE })],
  });
  await renderScreen(['Community', { id: community.id }]);
  await screen.findByRole('heading', { name: community.name });
  return { feedRequests };
}

/** Answers a join or a leave, and the refetch that follows it, with `overrides` applied. */
function mockMembershipChange(method: 'post' | 'delete', overrides: Partial<Community>) {
  mockSuccess(method, `${path}/join`, { ...community, ...overrides });
  mockSuccess('get', path, { ...community, ...overrides });
}

describe('Community home', () => {
  it("shows a public community's summary and posts to a visitor", async () => {
    await renderCommunity();

    expect(screen.getByText('Cause · Public · 2,481 members')).toBeOnTheScreen();
    expect(await screen.findByText(POST_TITLE)).toBeOnTheScreen();
  });

  it("shares the community's link", async () => {
    await renderCommunity();

    await pressButton('Community options');
    await pressButton('Share');

    expect(await screen.findByText(`/g/${community.id}`, { exact: false })).toBeOnTheScreen();
  });

  it('requests only unanswered questions on their tab', async () => {
    await renderCommunity();
    await screen.findByText(POST_TITLE);
    const requests = mockSuccess('get', `${path}/contributions`, { items: [] });

    await pressTab('Unanswered');

    expect(await screen.findByText('No open questions')).toBeOnTheScreen();
    expect(requests[0]?.url.searchParams.get('unanswered')).toBe('true');
  });

  it('lists members without management menus for a plain member', async () => {
    mockSuccess('get', `${path}/members`, { items: [buildCommunityMember()] });
    await renderCommunity({ membership: ACTIVE });

    await pressTab('Members');

    expect(await screen.findByText('@tomas_k')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Options for/ })).not.toBeOnTheScreen();
  });

  it('expands a long description', async () => {
    await renderCommunity({ description: 'Warmer homes. '.repeat(60) });

    await pressButton('Show more');

    expect(screen.getByText(/Warmer homes/)).not.toHaveProp('numberOfLines', 3);
  });

  it('offers posting after a join', async () => {
    await renderCommunity();
    mockMembershipChange('post', { membership: ACTIVE });

    await pressButton('Join Home Energy');

    expect(await screen.findByRole('button', { name: 'Ask or share something' })).toBeOnTheScreen();
  });

  it('offers a removed member a request instead of Join', async () => {
    await renderCommunity({ membership: { role: 'member', state: 'removed' } });

    expect(screen.getByRole('button', { name: 'Request to join Home Energy' })).toBeOnTheScreen();
  });

  it('tells the owner to transfer ownership before leaving', async () => {
    await renderCommunity({ membership: { role: 'owner', state: 'active' } });

    await pressButton('Community options');
    await pressButton('Leave community');

    expect(await screen.findByRole('button', { name: 'Choose a new owner' })).toBeOnTheScreen();
  });

  it('opens the report form from the menu', async () => {
    await renderCommunity();

    await pressButton('Community options');
    await pressButton('Report');

    expect(await screen.findByText("What's wrong with this community?")).toBeOnTheScreen();
  });

  it('keeps Back available while loading', async () => {
    mockPending('get', path);
    await renderScreen(['Community', { id: community.id }]);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  it('shows a removed community as unavailable', async () => {
    mockError('get', path, 404, 'not_found');
    await renderScreen(['Community', { id: community.id }]);

    expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
  });
});

describe('Private community', () => {
  it('requests no posts for a visitor', async () => {
    const { feedRequests } = await renderCommunity({ visibility: 'private' });

    expect(screen.getByText('This community is private')).toBeOnTheScreen();
    expect(feedRequests).toHaveLength(0);
  });

  it('shows its rules to a visitor', async () => {
    await renderCommunity({ visibility: 'private', rules: ['Ask before you give advice.'] });

    await pressTab('Rules');

    expect(await screen.findByText('Ask before you give advice.')).toBeOnTheScreen();
  });

  it('shows a sent request as pending', async () => {
    await renderCommunity({ visibility: 'private' });
    mockMembershipChange('post', { visibility: 'private', membership: REQUESTED });

    await pressButton('Request to join');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });

  it('cancels a pending request', async () => {
    await renderCommunity({ visibility: 'private', membership: REQUESTED });
    mockMembershipChange('delete', { visibility: 'private' });

    await pressButton('Cancel request to join Home Energy');

    expect(await screen.findByText('This community is private')).toBeOnTheScreen();
  });

  it('hides its posts after the viewer leaves', async () => {
    await renderCommunity({ visibility: 'private', membership: ACTIVE });
    await screen.findByText(POST_TITLE);
    mockMembershipChange('delete', { visibility: 'private' });

    await pressButton('Joined Home Energy');
    await pressDialogButton('Leave');

    expect(await screen.findByText('This community is private')).toBeOnTheScreen();
    expect(screen.queryByText(POST_TITLE)).not.toBeOnTheScreen();
  });

  it('shows its name and "Request to join" in place of a linked post', async () => {
    const { id } = buildContribution();
    mockError('get', `/contributions/${id}`, 403, 'membership_required', {
      community: { id: community.id, name: community.name },
    });
    await renderScreen(['Contribution', { id }]);

    expect(await screen.findByRole('heading', { name: community.name })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request to join' })).toBeOnTheScreen();
  });
});
