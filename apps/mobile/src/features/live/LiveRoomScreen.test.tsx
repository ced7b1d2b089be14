import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { AccessibilityInfo, BackHandler, Platform, ScrollView } from 'react-native';

import type { LiveHandEvent, LiveMessage, LiveRoom } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildLiveMessage, buildLiveRoom, buildLiveSession } from '../../testing/factories/live';
import { buildUser, viewer } from '../../testing/factories/user';
import { acceptSocket, emitServerEvent } from '../../testing/FakeSocket';
import { fillField, pressButton, pressCheckbox } from '../../testing/interactions';
import {
  mockError,
  mockNetworkError,
  mockPending,
  mockRoute,
  mockSuccess,
} from '../../testing/mockApi';
import * as localization from '../../testing/modules/expoLocalization';
import { renderScreen } from '../../testing/renderScreen';
import { FULL_LAYOUT_MIN_HEIGHT } from './RoomStreams';
import { MAX_MESSAGE_COUNT } from './useLiveMessages';

const session = buildLiveSession();
const sessionId = session.id;
const coffee = { id: crypto.randomUUID(), name: 'coffee', coinCost: 5 } as const;
const trophy = { id: crypto.randomUUID(), name: 'trophy', coinCost: 100 } as const;

async function renderRoom(overrides: Partial<LiveRoom> = {}, chatHistory: LiveMessage[] = []) {
  mockSuccess('get', '/live/:id', buildLiveRoom({ session, ...overrides }));
  mockRoute('get', '/live/:id/messages', ({ url }) =>
    HttpResponse.json({ items: url.searchParams.get('stream') === 'chat' ? chatHistory : [] }),
  );
  const app = await renderScreen(['LiveRoom', { id: sessionId }]);
  await screen.findByRole('button', { name: 'More options' });
  await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
  return app;
}

function emitChatMessages(count: number) {
  for (let index = 0; index < count; index++)
    emitServerEvent({
      type: 'live.chat',
      message: buildLiveMessage(sessionId, { body: 'New message' }),
    });
}

function emitHandEvent(overrides: Partial<LiveHandEvent>) {
  emitServerEvent({
    type: 'live.hand',
    sessionId,
    user: viewer,
    role: 'viewer',
    isHandRaised: false,
    ...overrides,
  });
}

function scrollChatUp() {
  const sizes = { contentSize: { height: 1000 }, layoutMeasurement: { height: 400 } };
  for (const y of [600, 0]) {
    fireEvent.scroll(screen.getByTestId('chat-list'), {
      nativeEvent: { ...sizes, contentOffset: { x: 0, y } },
    });
  }
}

describe('room states', () => {
  it('shows a skeleton while loading', async () => {
    mockPending('get', '/live/:id');

    await renderScreen(['LiveRoom', { id: sessionId }]);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('counts down to a scheduled start', async () => {
    await renderRoom({
      session: {
        ...session,
        state: 'scheduled',
        scheduledAt: new Date(Date.now() + 3 * 86_400_000).toISOString(),
      },
    });

    expect(screen.getByText('3 days')).toBeOnTheScreen();
  });

  it.each([
    ['host', "It's time to start"],
    ['viewer', 'Waiting for the host'],
  ] as const)('tells the %s that the start is due', async (role, expectedText) => {
    const scheduledAt = new Date(Date.now() - 60_000).toISOString();

    await renderRoom({ role, session: { ...session, state: 'scheduled', scheduledAt } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('explains a cancellation', async () => {
    await renderRoom({ session: { ...session, state: 'cancelled' } });

    expect(screen.getByText('This Live was cancelled')).toBeOnTheScreen();
  });

  it('shows the host a summary after the end', async () => {
    const statistics = { peakViewerCount: 31, messageCount: 7, giftCount: 2, giftCoins: 25 };

    await renderRoom({ session: { ...session, state: 'ended' }, role: 'host', statistics });

    expect(screen.getByText('31')).toBeOnTheScreen();
  });

  it('says when the host is reconnecting', async () => {
    await renderRoom();

    emitServerEvent({ type: 'live.viewers', sessionId, viewerCount: 3, isHostConnected: false });

    expect(await screen.findByText(/host is reconnecting/)).toBeOnTheScreen();
  });

  it("announces the host's lost connection to the screen reader", async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderRoom();

    emitServerEvent({ type: 'live.viewers', sessionId, viewerCount: 3, isHostConnected: false });

    await waitFor(() =>
      expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/host is reconnecting/)),
    );
  });

  it('tells an offline host when the room ends', async () => {
    const { setOffline } = await renderRoom({ role: 'host' });

    setOffline(true);

    expect(screen.getByText(/Reconnect within 2 minutes/)).toBeOnTheScreen();
  });

  it('says when the room ends', async () => {
    await renderRoom();
    mockSuccess('get', '/live/:id', buildLiveRoom({ session: { ...session, state: 'ended' } }));

    emitServerEvent({ type: 'live.end', sessionId, reason: 'ended' });

    expect(await screen.findByText('This Live has ended.')).toBeOnTheScreen();
  });

  it("shares the room's link", async () => {
    await renderRoom();

    await pressButton('More options');
    await pressButton('Share');

    expect(await screen.findByText(`/l/${sessionId}`, { exact: false })).toBeOnTheScreen();
  });

  it('closes the room for a removed viewer', async () => {
    await renderRoom();
    mockError('get', '/live/:id', 403, 'removed_from_room');

    emitServerEvent({ type: 'live.end', sessionId, reason: 'access_revoked' });

    expect(await screen.findByText('You were removed from this room')).toBeOnTheScreen();
  });

  it('shows only the streams where the height is small', async () => {
    await renderRoom();
    const layout = { height: FULL_LAYOUT_MIN_HEIGHT - 1 };

    fireEvent(screen.getByTestId('live-room'), 'layout', { nativeEvent: { layout } });

    expect(screen.queryByText(session.title)).toBeNull();
  });

  it("keeps a typed message when the device's region changes", async () => {
    await renderRoom();
    fillField('Say something', 'Hello');
    const useLocales = jest.spyOn(localization, 'useLocales');
    useLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'GB' }]);

    emitServerEvent({ type: 'live.viewers', sessionId, viewerCount: 3, isHostConnected: true });
    useLocales.mockRestore();

    expect(screen.getByLabelText('Say something')).toHaveDisplayValue('Hello');
  });

  it('keeps a message that is sent while offline', async () => {
    const { setOffline } = await renderRoom();
    fillField('Say something', 'Hello');
    setOffline(true);

    await pressButton('Send');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Say something')).toHaveDisplayValue('Hello');
  });
});

describe('chat', () => {
  it('joins the room when the socket is ready', async () => {
    await renderRoom();

    const socket = acceptSocket();

    await waitFor(() =>
      expect(socket.sentCommands).toContainEqual({ type: 'live.join', sessionId }),
    );
  });

  it('shows recent history to a late joiner', async () => {
    await renderRoom({}, [buildLiveMessage(sessionId, { body: 'Earlier message' })]);

    expect(screen.getByText('Earlier message')).toBeOnTheScreen();
  });

  it('drops the oldest message beyond the limit', async () => {
    await renderRoom({}, [buildLiveMessage(sessionId, { body: 'Earlier message' })]);

    emitChatMessages(MAX_MESSAGE_COUNT + 50);

    await waitFor(() =>
      expect(screen.UNSAFE_getByProps({ testID: 'chat-list' }).props.data).toHaveLength(
        MAX_MESSAGE_COUNT,
      ),
    );
  });

  it('keeps its rows while the user has scrolled up', async () => {
    await renderRoom({}, [buildLiveMessage(sessionId, { body: 'Earlier message' })]);
    scrollChatUp();

    emitChatMessages(MAX_MESSAGE_COUNT);
    emitServerEvent({
      type: 'live.stage',
      message: buildLiveMessage(sessionId, { kind: 'stage', body: 'Stage message' }),
    });

    await screen.findByText('Stage message');
    expect(screen.getByText('Earlier message')).toBeOnTheScreen();
  });

  it('does not scroll to a new message during a drag', async () => {
    await renderRoom({}, [buildLiveMessage(sessionId)]);
    const scrollToEnd = jest.spyOn(ScrollView.prototype, 'scrollToEnd').mockClear();
    fireEvent(screen.getByTestId('chat-list'), 'scrollBeginDrag');

    emitChatMessages(1);
    fireEvent(screen.getByTestId('chat-list'), 'contentSizeChange');

    await screen.findByText('New message');
    expect(scrollToEnd).not.toHaveBeenCalled();
  });

  it("shows the viewer's own message after a scroll up", async () => {
    await renderRoom({}, [buildLiveMessage(sessionId)]);
    scrollChatUp();
    const message = buildLiveMessage(sessionId, { user: viewer, body: 'Own message' });

    emitServerEvent({ type: 'live.chat', message });

    expect(await screen.findByText('Own message')).toBeOnTheScreen();
  });

  it('does not restore superseded messages when a later refetch fails', async () => {
    await renderRoom();
    emitChatMessages(1);
    await screen.findByText('New message');
    emitServerEvent({ type: 'live.joined', sessionId });
    await screen.findByText('No messages yet. Say hello.');
    mockNetworkError('get', '/live/*');

    emitServerEvent({ type: 'live.joined', sessionId });

    await screen.findByText('Offline');
    expect(screen.queryByText('New message')).toBeNull();
  });

  it('removes a message that the host deleted', async () => {
    const message = buildLiveMessage(sessionId);
    await renderRoom({}, [message]);

    emitServerEvent({ type: 'live.delete', sessionId, messageId: message.id });

    await waitFor(() => expect(screen.queryAllByText(message.body).length).toBe(0));
  });
});

describe('stage', () => {
  it('lets an approved viewer post to the stage', async () => {
    await renderRoom({ isHandRaised: true });

    emitHandEvent({ role: 'speaker' });

    expect(await screen.findByLabelText('Post to the stage')).toBeOnTheScreen();
  });

  it('keeps a half-typed chat message off the stage after an approval', async () => {
    await renderRoom({ isHandRaised: true });
    fillField('Say something', 'Same here');

    emitHandEvent({ role: 'speaker' });

    expect(await screen.findByRole('radio', { name: 'Chat' })).toBeChecked();
  });

  it.each([
    [{ isHandRaised: true }, { role: 'speaker' }, "You're on stage."],
    [{ isHandRaised: true }, { role: 'viewer' }, 'Your hand is no longer raised.'],
    [{ role: 'speaker' }, { role: 'viewer' }, "You're back in the audience."],
  ] as const)(
    'tells a viewer with %j about the decision %j',
    async (room, event, expectedNotice) => {
      await renderRoom(room);

      emitHandEvent(event);

      expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
    },
  );

  it('tells the host about the first raised hand', async () => {
    await renderRoom({ role: 'host' });

    emitHandEvent({ user: buildUser(), isHandRaised: true });

    expect(await screen.findByText('Tomas Keller asks to speak.')).toBeOnTheScreen();
  });

  it('shows the raised hands while the host types', async () => {
    await renderRoom({ role: 'host', raisedHands: [buildUser()] });

    fillField('Post to the stage', 'Welcome');

    expect(screen.getByRole('button', { name: 'Raised hands: 1' })).toBeOnTheScreen();
  });

  it('announces a stage message to the screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderRoom();
    const message = buildLiveMessage(sessionId, {
      kind: 'stage',
      user: buildUser(),
      body: 'Welcome',
    });

    emitServerEvent({ type: 'live.stage', message });

    expect(announce).toHaveBeenLastCalledWith('Tomas: Welcome');
  });

  it('lets the host approve a raised hand', async () => {
    const requests = mockSuccess('put', '/live/:id/participants/:userId');
    await renderRoom({ role: 'host', raisedHands: [buildUser()] });

    await pressButton('Raised hands: 1');
    await pressButton('Approve Tomas Keller');

    await waitFor(() => expect(requests).toMatchObject([{ body: { role: 'speaker' } }]));
  });

  it('lets the host remove the sender of a message', async () => {
    const requests = mockSuccess('put', '/live/:id/participants/:userId');
    await renderRoom({ role: 'host' }, [buildLiveMessage(sessionId)]);

    await pressButton(/battery/);
    await pressButton('Remove from room');
    await pressDialogButton('Remove');

    await waitFor(() => expect(requests).toMatchObject([{ body: { role: 'removed' } }]));
  });
});

describe('gifts', () => {
  it('hides the tray when the viewer cannot send gifts', async () => {
    await renderRoom({ gifts: [] });

    expect(screen.queryByRole('checkbox', { name: 'Gifts' })).not.toBeOnTheScreen();
  });

  it('shows the balance in the tray', async () => {
    mockSuccess('get', '/coins/balance', { balance: 85 });
    await renderRoom({ gifts: [coffee] });

    await pressCheckbox('Gifts');

    expect(await screen.findByText(/You have 85 Coins/)).toBeOnTheScreen();
  });

  it("closes the tray on Android's back action", async () => {
    await renderRoom({ gifts: [coffee] });
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressCheckbox('Gifts');
    platform.restore();

    act(() => void addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('checkbox', { name: 'Gifts' })).not.toBeChecked();
  });

  it('disables gifts while offline', async () => {
    const { setOffline } = await renderRoom({ gifts: [coffee] });
    await pressCheckbox('Gifts');

    setOffline(true);

    expect(screen.getByRole('button', { name: /Coffee/ })).toBeDisabled();
  });

  it('asks before sending a costly gift', async () => {
    const requests = mockSuccess('post', '/live/:id/gift');
    await renderRoom({ gifts: [trophy] });
    await pressCheckbox('Gifts');

    await pressButton(/Trophy/);

    expect(await screen.findByText('Send a Trophy?')).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  it('offers Wallet when the balance is short', async () => {
    mockError('post', '/live/:id/gift', 409, 'insufficient_coins');
    await renderRoom({ gifts: [coffee] });
    await pressCheckbox('Gifts');

    await pressButton(/Coffee/);

    expect(await screen.findByText('Not enough Coins')).toBeOnTheScreen();
  });

  it('retries an unanswered gift with the same id', async () => {
    const requests = mockNetworkError('post', '/live/:id/gift');
    const { setOffline } = await renderRoom({ gifts: [coffee] });
    await pressCheckbox('Gifts');
    await pressButton(/Coffee/);
    await screen.findByText(/You're offline/);
    setOffline(true);
    setOffline(false);

    await pressButton(/Coffee/);

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });
});
