import { screen, userEvent, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo } from 'react-native';

import type { Contribution } from '../../api/generated';
import * as userLineModule from '../../components/UserLine';
import { setWindowSize, TABLET_LANDSCAPE_SIZE } from '../../testing/device';
import { pressDialogButton } from '../../testing/dialog';
import { buildContribution } from '../../testing/factories/contribution';
import { buildMedia } from '../../testing/factories/media';
import { viewer } from '../../testing/factories/user';
import { pressButton, pressCheckbox, pressText } from '../../testing/interactions';
import { API_URL, mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderTab } from '../../testing/renderScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));

// Each render of a row renders its UserLine.
const userLineSpy = jest.spyOn(userLineModule, 'UserLine');

async function renderFeed(...items: Contribution[]) {
  mockSuccess('get', '/feed/following', { items });
  await renderTab(['Discover', { segment: 'following' }]);
  await screen.findAllByRole('button', { name: 'Share' });
}

describe('row', () => {
  const community = { id: crypto.randomUUID(), name: 'Home Energy', visibility: 'public' } as const;

  it.each<[string, Partial<Contribution>]>([
    ['Question · Home Energy · now', { community }],
    ['Guide · 8 steps · 6 min', { type: 'guide', stepCount: 8, readingMinutes: 6 }],
    ['Poll · closes in 2 days', { type: 'poll', endsAt: dayjs().add(2, 'day').toISOString() }],
    ['Photos · now', { type: 'media', media: [buildMedia(), buildMedia()] }],
    ['Post · now · Edited', { type: 'text', editedAt: dayjs().toISOString() }],
  ])('shows the caption "%s"', async (expectedCaption, overrides) => {
    await renderFeed(buildContribution(overrides));

    expect(screen.getByText(expectedCaption)).toBeVisible();
  });

  it('marks a question with an accepted reply as answered', async () => {
    await renderFeed(buildContribution({ acceptedReplyId: crypto.randomUUID() }));

    expect(screen.getByText('Answered')).toBeVisible();
  });

  it('opens Detail from a press outside its controls', async () => {
    const contribution = buildContribution({
      title: 'Which pump?',
      acceptedReplyId: crypto.randomUUID(),
    });
    mockSuccess('get', '/contributions/:id', contribution);
    mockSuccess('get', '/contributions/:id/replies', { items: [] });
    await renderFeed(contribution);

    await pressText('Answered');

    expect(await screen.findByRole('heading', { name: 'Which pump?' })).toBeVisible();
  });

  it('loads the medium variant of its first two photos and no other image', async () => {
    const media = [buildMedia(), buildMedia(), buildMedia()];

    await renderFeed(buildContribution({ type: 'media', media }));

    expect(screen.UNSAFE_getAllByType(Image).map((image) => image.props)).toMatchObject(
      media.slice(0, 2).map(({ id }) => ({ source: { uri: `${API_URL}/media/${id}/medium` } })),
    );
  });

  it('states why it is recommended', async () => {
    await renderFeed(buildContribution({ reason: { kind: 'shared_tag', tag: 'retrofit' } }));

    expect(screen.getByText('Because you chose retrofit')).toBeVisible();
  });

  it("strips the Markdown from a guide's excerpt", async () => {
    await renderFeed(buildContribution({ type: 'guide', body: '## Tools\n- A **brass** key' }));

    expect(screen.getByText('Tools A brass key')).toBeVisible();
  });

  it('opens a resource in the in-app browser', async () => {
    await renderFeed(buildContribution({ type: 'resource', url: 'https://www.example.com/pumps' }));

    await userEvent.press(screen.getByRole('link', { name: 'Open example.com' }));

    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://www.example.com/pumps',
      expect.anything(),
    );
  });

  it('counts the viewer as a participant on joining a challenge', async () => {
    const challenge = buildContribution({
      type: 'challenge',
      endsAt: dayjs().add(1, 'day').toISOString(),
      challenge: { participantCount: 3, isJoined: false, hasEntry: false },
    });
    const requests = mockSuccess('put', `/contributions/${challenge.id}/participation`);
    await renderFeed(challenge);

    await pressButton('Join the challenge');

    expect(await screen.findByText('4 participants')).toBeVisible();
    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe('actions', () => {
  it('counts a Helpful mark before the server answers', async () => {
    mockPending('put', '/contributions/:id/helpful');
    await renderFeed(buildContribution({ helpfulCount: 17 }));

    await pressCheckbox('Helpful · 17');

    expect(await screen.findByRole('checkbox', { name: 'Helpful · 18' })).toBeChecked();
  });

  it('rolls back a Helpful mark that fails', async () => {
    mockError('put', '/contributions/:id/helpful', 500, 'internal_error');
    await renderFeed(buildContribution({ helpfulCount: 17 }));

    await pressCheckbox('Helpful · 17');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Helpful · 17' })).not.toBeChecked();
  });

  it('re-renders only the row that is marked helpful', async () => {
    const markedContribution = buildContribution({ helpfulCount: 17 });
    const requests = mockSuccess('put', `/contributions/${markedContribution.id}/helpful`);
    await renderFeed(buildContribution(), markedContribution, buildContribution({ title: 'Last' }));
    await screen.findByText('Last');
    userLineSpy.mockClear();

    await pressCheckbox('Helpful · 17');
    await screen.findByRole('checkbox', { name: 'Helpful · 18' });
    await waitFor(() => expect(requests).toHaveLength(1));

    const renderedAuthorIds = userLineSpy.mock.calls.map(([props]) => props.user.id);
    expect(renderedAuthorIds).toEqual([markedContribution.author.id]);
  });

  it("shows only the Helpful count on the viewer's own contribution", async () => {
    await renderFeed(buildContribution({ author: viewer, helpfulCount: 4 }));

    expect(screen.getByText('Helpful · 4')).toBeVisible();
    expect(screen.queryByRole('checkbox', { name: /Helpful/ })).toBeNull();
  });

  it('saves a contribution', async () => {
    const requests = mockSuccess('put', '/contributions/:id/save');
    await renderFeed(buildContribution());

    await pressCheckbox('Save');

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(screen.getByRole('checkbox', { name: 'Save' })).toBeChecked();
  });

  it("shares the contribution's link", async () => {
    const contribution = buildContribution();
    mockSuccess('get', '/threads', { items: [] });
    await renderFeed(contribution);

    await pressButton('Share');

    expect(await screen.findByText(`goodturn.example.com/c/${contribution.id}`)).toBeOnTheScreen();
  });

  it("deletes the viewer's contribution after a confirmation", async () => {
    mockSuccess('delete', '/contributions/:id');
    await renderFeed(buildContribution({ author: viewer, title: 'Obsolete question' }));
    mockPending('get', '/feed/following');

    await pressButton('More options');
    await pressButton('Delete');
    await pressDialogButton('Delete');

    await waitFor(() => expect(screen.queryByText('Obsolete question')).not.toBeOnTheScreen());
  });

  it("clears a tablet's detail pane when its contribution is deleted from the row", async () => {
    const contribution = buildContribution({ author: viewer, title: 'Obsolete question' });
    mockSuccess('get', '/contributions/:id', contribution);
    mockSuccess('get', '/contributions/:id/replies', { items: [] });
    mockSuccess('delete', '/contributions/:id');
    setWindowSize(TABLET_LANDSCAPE_SIZE);
    await renderFeed(contribution);
    const rowMenu = screen.getByRole('button', { name: 'More options' });
    await pressButton(/^Obsolete question/);
    await screen.findByRole('heading', { name: 'Obsolete question' });
    mockError('get', '/contributions/:id', 404, 'not_found');

    await userEvent.press(rowMenu);
    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(await screen.findByText("This isn't available")).toBeVisible();
  });
});

describe('poll', () => {
  const loftOption = { id: crypto.randomUUID(), label: 'Loft' };
  const wallOption = { id: crypto.randomUUID(), label: 'Walls' };
  const results = {
    options: [
      { ...loftOption, voteCount: 1 },
      { ...wallOption, voteCount: 3 },
    ],
    areOptionsEditable: false,
  };
  const buildPoll = (endsAt = dayjs().add(1, 'day')) =>
    buildContribution({
      type: 'poll',
      endsAt: endsAt.toISOString(),
      poll: { options: [loftOption, wallOption], areOptionsEditable: false },
    });

  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  it('replaces the options with the results after a vote', async () => {
    mockSuccess('post', '/contributions/:id/vote', { ...results, votedOptionId: wallOption.id });
    await renderFeed(buildPoll());

    await pressButton('Vote for Walls');

    expect(await screen.findByLabelText('Walls, 75%, your vote')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Vote for/ })).toBeNull();
  });

  it('announces a counted vote', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    mockSuccess('post', '/contributions/:id/vote', { ...results, votedOptionId: wallOption.id });
    await renderFeed(buildPoll());

    await pressButton('Vote for Walls');

    await waitFor(() => expect(announceSpy).toHaveBeenCalledWith('Your vote was counted'));
  });

  it('offers the options again after a vote fails', async () => {
    mockError('post', '/contributions/:id/vote', 500, 'internal_error');
    await renderFeed(buildPoll());

    await pressButton('Vote for Walls');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByRole('button', { name: 'Vote for Walls' })).toBeVisible();
  });

  it('shows the vote that was cast on another device', async () => {
    const contribution = buildPoll();
    const poll = { ...results, votedOptionId: loftOption.id };
    mockError('post', '/contributions/:id/vote', 409, 'already_voted');
    mockSuccess('get', '/contributions/:id', { ...contribution, poll });
    await renderFeed(contribution);

    await pressButton('Vote for Walls');

    expect(await screen.findByLabelText('Loft, 25%, your vote')).toBeVisible();
  });

  it('closes at endsAt', async () => {
    const startTime = Date.now();
    const endTime = startTime + 50;
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(startTime);
    await renderFeed(buildPoll(dayjs(endTime)));
    expect(screen.getByText('Poll · closes in 1 minute')).toBeVisible();

    clockSpy.mockReturnValue(endTime);

    expect(await screen.findByText('Poll · closed')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Vote for/ })).toBeNull();
  });

  it('fetches the results of a poll that closed after it was loaded', async () => {
    const contribution = buildPoll(dayjs().subtract(1, 'second'));
    mockSuccess('get', '/contributions/:id', { ...contribution, state: 'closed', poll: results });
    await renderFeed(contribution);

    await pressButton('See the results');

    expect(await screen.findByLabelText('Walls, 75%')).toBeVisible();
  });
});
