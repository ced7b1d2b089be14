import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { useReducedMotion } from 'react-native-reanimated';

import { setWindowSize, TABLET_LANDSCAPE_SIZE, TABLET_PORTRAIT_SIZE } from '../testing/device';
import { pressDialogButton } from '../testing/dialog';
import { buildContribution } from '../testing/factories/contribution';
import { buildProfile } from '../testing/factories/profile';
import { buildAccount, viewer } from '../testing/factories/user';
import { pressButton, pressTab, pressText } from '../testing/interactions';
import { mockDelayed, mockSuccess } from '../testing/mockApi';
import { renderScreen, renderTab } from '../testing/renderScreen';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('stack', () => {
  it('fades a screen in instead of sliding it up if motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderScreen(['Create']);

    expect(screen.UNSAFE_queryAllByProps({ stackAnimation: 'fade' })).not.toHaveLength(0);
  });

  it('opens one screen for a double tap', async () => {
    await renderScreen(['Settings']);
    const row = screen.getByRole('button', { name: /Community guidelines/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  it('closes no other screen if a save finishes after its form was closed', async () => {
    const { releaseResponses } = mockDelayed('put', '/me/profile', () =>
      HttpResponse.json(buildAccount()),
    );
    await renderScreen(['Settings']);
    await pressButton(/Edit profile/);
    await pressButton('Save');
    await pressButton('Back');

    releaseResponses();
    await screen.findByText('Profile saved');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

describe('tablet panes', () => {
  const BOILER = { title: 'Which boiler?', body: 'Ours is 20 years old.' };
  const GLUE = { title: 'Which glue?', body: 'For an oak table.' };
  const REPLY_TEXT = 'Half an answer';

  /** Only the detail has the body, so that a test can tell the panes apart. */
  async function renderFeed(windowSize: typeof TABLET_PORTRAIT_SIZE) {
    const details = [buildContribution(BOILER), buildContribution({ ...GLUE, author: viewer })];
    for (const detail of details) mockSuccess('get', `/contributions/${detail.id}`, detail);
    const items = details.map((detail) => ({ ...detail, body: undefined }));
    mockSuccess('get', '/feed/for-you', { items });
    mockSuccess('get', '/contributions/:id/replies', { items: [] });
    setWindowSize(windowSize);
    await renderTab(['Discover']);
  }

  async function renderDetail(windowSize: typeof TABLET_PORTRAIT_SIZE) {
    await renderFeed(windowSize);
    await pressText(BOILER.title);
    await screen.findByText(BOILER.body);
  }

  async function renderUnsentReply() {
    await renderDetail(TABLET_LANDSCAPE_SIZE);
    fireEvent.changeText(screen.getByPlaceholderText(/^Write /), REPLY_TEXT);
  }

  it('opens an item beside its list in landscape', async () => {
    await renderDetail(TABLET_LANDSCAPE_SIZE);

    expect(screen.getByText(GLUE.title)).toBeVisible();
  });

  it('opens an item over its list in portrait', async () => {
    await renderDetail(TABLET_PORTRAIT_SIZE);

    expect(screen.queryByText(GLUE.title)).toBeNull();
  });

  it('keeps typed text across a rotation', async () => {
    await renderUnsentReply();

    setWindowSize(TABLET_PORTRAIT_SIZE);

    expect(screen.getByDisplayValue(REPLY_TEXT)).toBeVisible();
  });

  it('keeps typed text if the user declines to discard it', async () => {
    await renderUnsentReply();

    await pressText(GLUE.title);
    await pressDialogButton('Keep editing');

    expect(screen.getByDisplayValue(REPLY_TEXT)).toBeVisible();
  });

  it('opens the next item once the user discards typed text', async () => {
    await renderUnsentReply();

    await pressText(GLUE.title);
    await pressDialogButton('Discard');

    expect(await screen.findByText(GLUE.body)).toBeVisible();
  });

  it('asks nothing when the open item is pressed again', async () => {
    await renderFeed(TABLET_LANDSCAPE_SIZE);
    const row = await screen.findByText(BOILER.title);
    fireEvent.press(row);
    fireEvent.changeText(await screen.findByPlaceholderText(/^Write /), REPLY_TEXT);

    fireEvent.press(row);

    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  });

  it('shows a covered list when its tab is pressed', async () => {
    await renderDetail(TABLET_PORTRAIT_SIZE);

    await pressTab('Discover');

    expect(await screen.findByText(GLUE.title)).toBeVisible();
  });

  it('shows a covered list when a button leads to it', async () => {
    mockSuccess('get', '/users/:id', buildProfile(viewer));
    mockSuccess('get', '/me/saved', { items: [] });
    await renderFeed(TABLET_PORTRAIT_SIZE);
    await pressText(viewer.displayName);
    await pressTab('Saved');

    await pressButton('Find something to read');

    expect(await screen.findByText(GLUE.title)).toBeVisible();
  });
});
