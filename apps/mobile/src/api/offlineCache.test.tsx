import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { saveDraft } from '../features/create/draftsSlice';
import { enqueueMessage, saveMessageDraft } from '../features/messaging/messageQueueSlice';
import { addRecentSearch } from '../features/search/recentSearchesSlice';
import { PROBE_INTERVAL_MS } from '../store/connectivity';
import { setInForeground } from '../store/connectivitySlice';
import { endSession, startSession } from '../store/session';
import { expireSession } from '../store/sessionSlice';
import type { AppStore } from '../store/types';
import { buildContribution } from '../testing/factories/contribution';
import { buildDraft } from '../testing/factories/draft';
import { buildProfile } from '../testing/factories/profile';
import { buildReply } from '../testing/factories/reply';
import {
  buildMessage,
  buildThread,
  mockThread,
  mockThreadLists,
  THREAD_ID,
  THREAD_PATH,
} from '../testing/factories/thread';
import { buildAccount, buildUser, viewer } from '../testing/factories/user';
import { emitServerEvent } from '../testing/FakeSocket';
import { installFakeTimers } from '../testing/fakeTimers';
import {
  mockError,
  mockNetworkError,
  mockPending,
  mockServer,
  mockSuccess,
} from '../testing/mockApi';
import { closeApp, renderScreen, renderTab } from '../testing/renderScreen';
import { readStorage, waitForStoredText } from '../testing/storage';
import { api } from './api';
import { SNAPSHOT_INTERVAL_MS } from './offlineCache';

type App = Awaited<ReturnType<typeof renderTab>>;

const TITLE = 'Bleed a radiator';
const contribution = buildContribution({ title: TITLE });
const message = buildMessage({ body: 'The door code is 4821' });

/** Moves the app to the background and back, which stores the cache without waiting for its interval. */
async function storeCache({ store }: App, expectedText: string) {
  act(() => {
    store.dispatch(setInForeground(false));
    store.dispatch(setInForeground(true));
  });
  await waitForStoredText(expectedText);
}

/** Closes the app. Returns the options of a cold start in which the server never answers. */
async function prepareColdStart(app: App, expectedText: string) {
  await storeCache(app, expectedText);
  await closeApp();
  mockPending('all', '/*');
  return { account: null, services: app.services };
}

async function renderFeed() {
  mockSuccess('get', '/feed/for-you', { items: [contribution] });
  mockSuccess('get', `/contributions/${contribution.id}`, { ...contribution, body: 'Full text' });
  const app = await renderTab(['Discover']);
  await screen.findByText(TITLE);
  return app;
}

async function renderInbox() {
  mockThreadLists([buildThread()]);
  const app = await renderTab(['Inbox']);
  await screen.findByText('Tomas Keller');
  return app;
}

async function renderOpenThread() {
  mockThread({}, [message]);
  const app = await renderInbox();
  await userEvent.press(screen.getByText('Tomas Keller'));
  await screen.findByText(message.body);
  return app;
}

afterEach(() => jest.useRealTimers());

it('takes no snapshot for data that is not stored offline', async () => {
  const { store } = await renderScreen(['Guidelines']);
  const previousEntries = store.getState().offlineCache.entries;
  installFakeTimers();

  await store.dispatch(api.endpoints.getUnreadActivityCount.initiate());
  await act(() => jest.advanceTimersByTimeAsync(SNAPSHOT_INTERVAL_MS));

  expect(store.getState().offlineCache.entries).toBe(previousEntries);
});

describe('cold start before any response', () => {
  it('shows the cached feed', async () => {
    const options = await prepareColdStart(await renderFeed(), TITLE);

    await renderTab(['Discover'], options);

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it('shows an item that was opened', async () => {
    const app = await renderFeed();
    await userEvent.press(screen.getByText(TITLE));
    await screen.findByText('Full text');
    const options = await prepareColdStart(app, 'Full text');

    await renderScreen(['Contribution', { id: contribution.id }], options);

    expect(await screen.findByText('Full text')).toBeOnTheScreen();
  });

  it('shows an item that was saved without being opened', async () => {
    const app = await renderFeed();
    mockSuccess('put', `/contributions/${contribution.id}/save`);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Save' }));
    const options = await prepareColdStart(app, 'Full text');

    await renderScreen(['Contribution', { id: contribution.id }], options);

    expect(await screen.findByText('Full text')).toBeOnTheScreen();
  });

  it('shows the replies of an item that was saved without being opened', async () => {
    const app = await renderFeed();
    const reply = buildReply({ body: 'Hold a cloth under the valve' });
    mockSuccess('put', `/contributions/${contribution.id}/save`);
    mockSuccess('get', `/contributions/${contribution.id}/replies`, { items: [reply] });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Save' }));
    const options = await prepareColdStart(app, reply.body);

    await renderScreen(['Contribution', { id: contribution.id }], options);

    expect(await screen.findByText(reply.body)).toBeOnTheScreen();
  });

  it('shows the Saved list', async () => {
    mockSuccess('get', `/users/${viewer.id}`, buildProfile(viewer));
    mockSuccess('get', '/me/saved', { items: [contribution] });
    const app = await renderTab(['OwnProfile']);
    await userEvent.press(await screen.findByRole('tab', { name: 'Saved' }));
    await screen.findByText(TITLE);

    await renderTab(['OwnProfile'], await prepareColdStart(app, TITLE));
    await userEvent.press(await screen.findByRole('tab', { name: 'Saved' }));

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it('shows the Saved list after a save, although Profile was never opened', async () => {
    const app = await renderFeed();
    const bio = 'Repairs radiators';
    mockSuccess('put', `/contributions/${contribution.id}/save`);
    mockSuccess('get', '/me/saved', { items: [contribution] });
    mockSuccess('get', `/users/${viewer.id}`, buildProfile({ ...viewer, bio }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Save' }));

    await renderTab(['OwnProfile'], await prepareColdStart(app, bio));
    await userEvent.press(await screen.findByRole('tab', { name: 'Saved' }));

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it('shows threads and their messages', async () => {
    const options = await prepareColdStart(await renderOpenThread(), message.body);

    await renderTab(['Inbox'], options);
    await userEvent.press(await screen.findByText('Tomas Keller'));

    expect(await screen.findByText(message.body)).toBeOnTheScreen();
  });
});

describe('refused access', () => {
  it('requests no replies when a locked item is saved', async () => {
    const app = await renderFeed();
    const path = `/contributions/${contribution.id}`;
    const preview = 'Ten minutes and a key';
    mockSuccess('put', `${path}/save`);
    mockSuccess('get', path, { ...contribution, isLocked: true, preview });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Save' }));

    await storeCache(app, preview);

    const query = api.endpoints.replies.select({ id: contribution.id })(app.store.getState());
    expect(query.isUninitialized).toBe(true);
  });

  it.each([
    [404, 'not_found'],
    [403, 'membership_required'],
  ] as const)('drops every copy of an item after a %d', async (status, code) => {
    const app = await renderFeed();
    await storeCache(app, TITLE);
    mockError('get', `/contributions/${contribution.id}`, status, code);

    await userEvent.press(screen.getByText(TITLE));

    await waitFor(async () => expect(await readStorage()).not.toContain(TITLE));
    expect(JSON.stringify(app.store.getState())).not.toContain(TITLE);
  });

  it("drops an open thread's messages after a 404", async () => {
    const app = await renderOpenThread();
    await storeCache(app, message.body);
    mockError('get', `${THREAD_PATH}*`, 404, 'not_found');

    emitServerEvent({ type: 'thread', threadId: THREAD_ID });

    await screen.findByText("This isn't available");
    await waitFor(async () => expect(await readStorage()).not.toContain(message.body));
  });

  it('keeps cached content after a server error', async () => {
    await renderInbox();
    mockError('get', '/threads', 500, 'internal_error');

    emitServerEvent({ type: 'thread', threadId: THREAD_ID });

    await screen.findByText("Couldn't refresh.");
    expect(screen.getByText('Tomas Keller')).toBeOnTheScreen();
  });
});

describe('unreachable server', () => {
  async function disconnectServer() {
    mockNetworkError('all', '/*');
    emitServerEvent({ type: 'thread', threadId: THREAD_ID });
    await screen.findByText('Offline');
  }

  it('keeps cached content below the Offline strip', async () => {
    await renderInbox();

    await disconnectServer();

    expect(screen.getByText('Tomas Keller')).toBeOnTheScreen();
  });

  it('offers the composer in a listed thread that was never opened', async () => {
    await renderInbox();
    await disconnectServer();

    await userEvent.press(screen.getByText('Tomas Keller'));

    await screen.findByText("Some messages didn't load.");
    expect(screen.getByLabelText('Message')).toBeVisible();
  });

  it('refetches when the server answers again', async () => {
    await renderInbox();
    installFakeTimers();
    await disconnectServer();
    mockServer.resetHandlers();
    mockThreadLists([buildThread({ kind: 'group', name: 'Workshop crew' })]);

    await act(() => jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS));

    expect(await screen.findByText('Workshop crew')).toBeOnTheScreen();
  });
});

describe('change of user', () => {
  it.each([
    ['a sign-out', (store: AppStore) => store.dispatch(endSession())],
    ['an expired session', (store: AppStore) => store.dispatch(expireSession())],
  ])('keeps nothing of the first user after %s', async (_name, closeSession) => {
    const app = await renderOpenThread();
    mockPending('all', '/*');
    const body = 'Text typed by the first user';
    app.store.dispatch(saveDraft(buildDraft({ body })));
    app.store.dispatch(addRecentSearch(body));
    app.store.dispatch(enqueueMessage({ threadId: THREAD_ID, body }));
    app.store.dispatch(saveMessageDraft({ threadId: THREAD_ID, body, attachments: [] }));
    await storeCache(app, message.body);
    const account = buildAccount({
      ...buildUser({ handle: 'joon', displayName: 'Joon' }),
      email: 'joon@example.com',
    });

    await act(async () => {
      await closeSession(app.store);
    });
    await act(() => app.store.dispatch(startSession({ token: 'second-token', account })));

    await waitForStoredText(account.email);
    const deviceData = JSON.stringify(app.store.getState()) + (await readStorage());
    const firstUserData = [
      viewer.id,
      'ana@example.com',
      'test-token',
      THREAD_ID,
      message.body,
      body,
    ];
    expect(firstUserData.filter((text) => deviceData.includes(text))).toEqual([]);
  });
});
