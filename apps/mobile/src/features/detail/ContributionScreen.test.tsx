import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import type { Contribution } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildContribution } from '../../testing/factories/contribution';
import { buildMedia } from '../../testing/factories/media';
import { viewer } from '../../testing/factories/user';
import { pressButton } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));

const community = { id: crypto.randomUUID(), name: 'Home Energy', visibility: 'public' } as const;

async function renderDetail(overrides: Partial<Contribution>) {
  const contribution = buildContribution(overrides);
  mockSuccess('get', '/contributions/:id', contribution);
  const replyRequests = mockSuccess('get', '/contributions/:id/replies', { items: [] });
  await renderScreen(['Contribution', { id: contribution.id }]);
  await screen.findByRole('button', { name: 'More options' });
  return { replyRequests };
}

function renderGuideStep(body: string) {
  return renderDetail({ type: 'guide', steps: [{ body }], stepCount: 1 });
}

describe('states', () => {
  const id = crypto.randomUUID();

  it('shows a skeleton while loading', async () => {
    mockPending('get', '/contributions/:id');
    await renderScreen(['Contribution', { id }]);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('retries a failed request', async () => {
    mockError('get', '/contributions/:id', 500, 'internal_error');
    await renderScreen(['Contribution', { id }]);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockSuccess('get', '/contributions/:id', buildContribution({ id, title: 'Which pump?' }));

    await userEvent.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Which pump?' })).toBeVisible();
  });

  it('says that a deleted contribution is unavailable', async () => {
    mockError('get', '/contributions/:id', 404, 'not_found');
    await renderScreen(['Contribution', { id }]);

    expect(await screen.findByText("This isn't available")).toBeVisible();
  });

  it("shows a private community's gate to a non-member", async () => {
    mockError('get', '/contributions/:id', 403, 'membership_required', { community });
    await renderScreen(['Contribution', { id }]);

    expect(await screen.findByRole('button', { name: 'Request to join' })).toBeVisible();
    expect(screen.getByText('Home Energy')).toBeVisible();
  });

  it('shows the preview and the price of a locked contribution, without replies', async () => {
    const { replyRequests } = await renderDetail({
      access: 'coins',
      coinPrice: 5,
      isLocked: true,
      preview: 'Most quotes oversize by a third.',
    });

    expect(screen.getByText('Most quotes oversize by a third.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Unlock for 5 Coins' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
    expect(replyRequests).toHaveLength(0);
  });

  it('keeps a removed contribution read-only for its buyer', async () => {
    await renderDetail({
      state: 'removed',
      access: 'coins',
      coinPrice: 5,
      body: 'Divide by 2,900.',
    });

    expect(screen.getByText('This was taken down')).toBeVisible();
    expect(screen.getByText('Divide by 2,900.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('invites the first answer to a question', async () => {
    await renderDetail({});

    expect(await screen.findByText('No answers yet')).toBeVisible();
  });

  it('goes back from the header that floats over a hero', async () => {
    await renderDetail({ type: 'media', media: [buildMedia()] });

    await pressButton('Back');

    expect(await waitForScreenClose()).toBeOnTheScreen();
  });

  it('says that a challenge has no participants', async () => {
    mockSuccess('get', '/contributions/:id/participants', { items: [] });
    await renderScreen(['ChallengeParticipants', { id }]);

    expect(await screen.findByText('Nobody has joined yet')).toBeVisible();
  });
});

describe('menu', () => {
  it('offers a member Report and Block, and no action of an author or a moderator', async () => {
    await renderDetail({ community });

    await pressButton('More options');

    expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Block/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete|Remove/ })).toBeNull();
  });

  it('closes after a deletion without asking about a typed reply', async () => {
    mockSuccess('delete', '/contributions/:id');
    await renderDetail({ author: viewer });
    fireEvent.changeText(screen.getByPlaceholderText('Write an answer'), 'Unsent reply');

    await pressButton('More options');
    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(await waitForScreenClose()).toBeOnTheScreen();
  });

  it('lets a moderator remove the contribution', async () => {
    const id = crypto.randomUUID();
    const requests = mockSuccess('post', `/communities/${community.id}/removals`);
    await renderDetail({ id, community, canModerate: true });

    await pressButton('More options');
    await pressButton('Remove from community');
    await pressDialogButton('Remove');

    await waitForScreenClose();
    expect(requests[0]?.body).toEqual({ targetType: 'contribution', targetId: id });
  });
});

it.each<[string, Partial<Contribution>]>([
  ['Only people who follow', { audience: 'followers' }],
  ['Only members of Home Energy', { community: { ...community, visibility: 'private' } }],
])('says "%s" in the share sheet of a restricted contribution', async (expectedText, overrides) => {
  mockSuccess('get', '/threads', { items: [] });
  await renderDetail(overrides);

  await pressButton('Share');

  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

describe('rich text', () => {
  it('numbers the steps of a guide and shows their images', async () => {
    const media = buildMedia({ altText: 'The bleed valve' });
    await renderDetail({
      type: 'guide',
      steps: [{ body: 'Wait.' }, { body: '**Turn** it.', media }],
    });

    expect(screen.getByRole('heading', { name: 'Step 2 of 2' })).toBeVisible();
    expect(screen.getByText('Turn it.')).toBeVisible();
    expect(screen.getByRole('button', { name: /The bleed valve/ })).toBeVisible();
  });

  it('opens a Markdown link in the in-app browser', async () => {
    await renderGuideStep('Read [the manual](https://example.com/manual).');

    await userEvent.press(screen.getByRole('link', { name: 'the manual' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/manual', expect.anything());
  });

  it('renders a javascript: link as plain text', async () => {
    await renderGuideStep('[Press here](javascript:alert(1))');

    expect(screen.getByText('Press here')).toBeVisible();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('renders the alt text of a remote image instead of loading it', async () => {
    await renderGuideStep('![A diagram](https://example.com/diagram.png)');

    expect(screen.getByText('A diagram')).toBeVisible();
    expect(screen.queryByLabelText('A diagram')).toBeNull();
  });

  it.each(['guide', 'text'] as const)('renders HTML in a %s body as text', async (type) => {
    const body = '<script>alert(1)</script> <b>bold</b>';
    await renderDetail({ type, body });

    expect(screen.getByText(body)).toBeVisible();
  });

  it.each(['>', '- '])('renders a step that nests %j 2,000 levels deep', async (marker) => {
    await renderGuideStep(`${marker.repeat(2000)}innermost`);

    expect(screen.getByText(/innermost/)).toBeVisible();
  });

  it('links a mention', async () => {
    await renderDetail({ body: 'Ask @joon_p first.' });

    expect(screen.getByRole('link', { name: '@joon_p' })).toBeVisible();
  });
});
