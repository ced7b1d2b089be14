import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Community } from '../../api/generated';
import { setWindowSize, TABLET_LANDSCAPE_SIZE } from '../../testing/device';
import { buildCommunity } from '../../testing/factories/community';
import { buildContribution } from '../../testing/factories/contribution';
import { emitServerEvent } from '../../testing/FakeSocket';
import { fillField, pressButton, pressText } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen, renderTab } from '../../testing/renderScreen';

describe('Communities tab', () => {
  function renderCommunities(ownCommunities: Community[], suggestions: Community[] = []) {
    mockSuccess('get', '/me/communities', { items: ownCommunities });
    mockSuccess('get', '/suggestions/communities', { items: suggestions });
    return renderTab(['Communities']);
  }

  it('lists joined, pending and suggested communities in that order', async () => {
    await renderCommunities(
      [
        buildCommunity({
          name: 'Pending club',
          membership: { role: 'member', state: 'requested' },
        }),
        buildCommunity({ name: 'Joined club', membership: { role: 'member', state: 'active' } }),
      ],
      [buildCommunity({ name: 'Suggested club' })],
    );

    await screen.findByText('Suggested club');

    expect(screen.getAllByText(/club$/).flatMap((text) => text.children)).toEqual([
      'Joined club',
      'Pending club',
      'Suggested club',
    ]);
  });

  it.each(['Joined club', 'Suggested club'])(
    'marks "%s" as selected while it is in the detail pane',
    async (name) => {
      setWindowSize(TABLET_LANDSCAPE_SIZE);
      await renderCommunities(
        [buildCommunity({ name: 'Joined club', membership: { role: 'member', state: 'active' } })],
        [buildCommunity({ name: 'Suggested club' })],
      );

      await pressText(name);

      expect(screen.getByRole('button', { selected: true })).toHaveTextContent(name, {
        exact: false,
      });
    },
  );

  it('opens a suggestion from its description', async () => {
    const community = buildCommunity();
    mockSuccess('get', `/communities/${community.id}`, community);
    await renderCommunities([], [community]);

    await pressText(community.description);

    expect(await screen.findByRole('heading', { name: community.name })).toBeOnTheScreen();
  });

  it('names the tags that a suggestion shares with the viewer', async () => {
    await renderCommunities([], [buildCommunity({ sharedTags: ['retrofit', 'solar'] })]);

    expect(await screen.findByText('Matches your tags: retrofit, solar')).toBeOnTheScreen();
  });

  it('moves a joined suggestion to "Your communities"', async () => {
    const community = buildCommunity();
    const joinedCommunity = { ...community, membership: { role: 'member', state: 'active' } };
    await renderCommunities([], [community]);
    await screen.findByText('Suggested for you');
    mockSuccess('post', `/communities/${community.id}/join`, joinedCommunity);
    mockSuccess('get', '/me/communities', { items: [joinedCommunity] });

    await pressButton('Join Home Energy');

    expect(await screen.findByText('Your communities')).toBeOnTheScreen();
    expect(screen.queryByText('Suggested for you')).not.toBeOnTheScreen();
  });

  it('offers a new request for a suggestion whose request is declined', async () => {
    const community = buildCommunity({ visibility: 'private' });
    await renderCommunities(
      [],
      [{ ...community, membership: { role: 'member', state: 'requested' } }],
    );
    await screen.findByRole('button', { name: 'Cancel request to join Home Energy' });
    mockSuccess('get', '/suggestions/communities', { items: [community] });

    emitServerEvent({ type: 'activity', kind: 'join_declined', refId: community.id });

    expect(
      await screen.findByRole('button', { name: 'Request to join Home Energy' }),
    ).toBeOnTheScreen();
  });

  it('explains that joining needs a connection while offline', async () => {
    const { setOffline } = await renderCommunities([], [buildCommunity()]);
    await screen.findByText('Home Energy');
    setOffline(true);

    await pressButton('Join Home Energy');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  it('browses one category', async () => {
    const requests = mockSuccess('get', '/communities', { items: [buildCommunity()] });
    await renderCommunities([]);

    await userEvent.press(await screen.findByRole('radio', { name: 'Cause' }));

    expect(await screen.findByText('Home Energy')).toBeOnTheScreen();
    expect(requests[0]?.url.searchParams.get('category')).toBe('cause');
  });

  it('shows the empty state when there are no communities', async () => {
    await renderCommunities([]);

    expect(await screen.findByText('No communities yet')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    mockPending('get', '/me/communities');
    await renderTab(['Communities']);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('keeps joined communities visible when suggestions fail', async () => {
    const community = buildCommunity({ membership: { role: 'member', state: 'active' } });
    mockSuccess('get', '/me/communities', { items: [community] });
    mockError('get', '/suggestions/communities', 500, 'internal_error');
    await renderTab(['Communities']);

    expect(await screen.findByText("Couldn't load suggestions.")).toBeOnTheScreen();
    expect(screen.getByText('Home Energy')).toBeOnTheScreen();
  });

  it('offers Retry when the joined list fails', async () => {
    mockError('get', '/me/communities', 500, 'internal_error');
    mockSuccess('get', '/suggestions/communities', { items: [buildCommunity()] });
    await renderTab(['Communities']);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it("drops a private community's posts from For you when the viewer is removed", async () => {
  mockSuccess('get', '/feed/for-you', { items: [buildContribution({ title: 'Members only' })] });
  await renderTab(['Discover']);
  await screen.findByText('Members only');
  mockSuccess('get', '/feed/for-you', { items: [] });

  emitServerEvent({ type: 'activity', kind: 'member_removed', refId: crypto.randomUUID() });

  await waitFor(() => expect(screen.queryByText('Members only')).not.toBeOnTheScreen());
});

describe('Create community', () => {
  async function renderFilledForm() {
    await renderScreen(['CreateCommunity']);
    fillField('Name', ' Home Energy ');
    fillField('Description', 'Warmer homes.');
  }

  it('sends the entered settings without blank rules', async () => {
    const requests = mockPending('post', '/communities');
    await renderFilledForm();
    await userEvent.press(await screen.findByRole('radio', { name: 'Cause' }));
    await userEvent.press(screen.getByRole('radio', { name: /Private/ }));
    await pressButton('Add a rule');
    await pressButton('Add a rule');
    fillField('Rule 2', 'Share numbers.');

    await pressButton('Create community');

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(requests[0]?.body).toMatchObject({
      name: 'Home Energy',
      category: 'cause',
      description: 'Warmer homes.',
      visibility: 'private',
      rules: ['Share numbers.'],
    });
  });

  it('opens the new community', async () => {
    mockSuccess('post', '/communities', buildCommunity());
    mockSuccess('get', '/communities/:id', buildCommunity());
    await renderFilledForm();

    await pressButton('Create community');

    expect(await screen.findByRole('heading', { name: 'Home Energy' })).toBeOnTheScreen();
  });

  it('repeats the same id and values after a failure', async () => {
    const requests = mockError('post', '/communities', 500, 'internal_error');
    await renderFilledForm();
    await pressButton('Create community');
    await screen.findByText(/Something went wrong on our side/);

    await pressButton('Create community');

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });

  it('saves a visibility that was changed before a retry', async () => {
    mockError('post', '/communities', 500, 'internal_error');
    const updateRequests = mockPending('put', '/communities/:id');
    await renderFilledForm();
    await pressButton('Create community');
    await screen.findByText(/Something went wrong on our side/);
    mockSuccess('post', '/communities', buildCommunity({ visibility: 'public' }));

    await userEvent.press(screen.getByRole('radio', { name: /Private/ }));
    await pressButton('Create community');

    await waitFor(() => expect(updateRequests[0]?.body).toMatchObject({ visibility: 'private' }));
  });

  it('shows the limit beside a name that is too long', async () => {
    await renderFilledForm();
    fillField('Name', 'x'.repeat(61));

    await pressButton('Create community');

    expect(await screen.findByText('Use at most 60 characters.')).toBeOnTheScreen();
  });

  it("shows the server's error beside a rule", async () => {
    mockError('post', '/communities', 400, 'validation_failed', {
      fields: { 'rules.0': { code: 'invalid' } },
    });
    await renderFilledForm();
    await pressButton('Add a rule');
    fillField('Rule 1', 'Share numbers.');

    await pressButton('Create community');

    expect(await screen.findByText("This doesn't look right.")).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderFilledForm();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
