import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { HttpResponse } from 'msw';
import { AccessibilityInfo, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Message, Thread } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildMedia } from '../../testing/factories/media';
import {
  buildMessage,
  mockThread,
  peer,
  THREAD_ID,
  THREAD_PATH,
} from '../../testing/factories/thread';
import { buildUser, viewer } from '../../testing/factories/user';
import { acceptSocket, emitServerEvent } from '../../testing/FakeSocket';
import { pressButton } from '../../testing/interactions';
import { mockError, mockPending, mockRoute, mockSuccess } from '../../testing/mockApi';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';

const MESSAGES_PATH = `${THREAD_PATH}/messages`;
const firstMessage = buildMessage({ body: 'Message 1' });
const secondMessage = buildMessage({ body: 'Message 2', sequence: 2 });
const thirdMessage = buildMessage({ body: 'Message 3', sequence: 3 });
const guide = { id: crypto.randomUUID(), type: 'guide', excerpt: 'Size a heat pump' } as const;
const opportunity = {
  contributionId: guide.id,
  title: 'Hall survey',
  state: 'in_progress',
} as const;

async function renderThread(thread: Partial<Thread> = {}, messages: Message[] = [firstMessage]) {
  const requests = mockThread(thread, messages);
  await renderScreen(['Thread', { id: THREAD_ID }]);
  await screen.findByTestId('chat-list');
  return requests;
}

function getTopOffset(element: typeof screen.root | null): number {
  if (!element) return 0;
  // The test renderer's props are untyped.
  const { top } = StyleSheet.flatten([element.props.style as StyleProp<ViewStyle>]);
  return typeof top === 'number' ? top : getTopOffset(element.parent);
}

/** Sorts by position, because FlashList does not keep recycled rows in tree order. */
function listMessageTexts() {
  return screen
    .getAllByText(/^Message \d$/)
    .sort((first, second) => getTopOffset(first) - getTopOffset(second))
    .flatMap((element) => element.children);
}

describe('thread content', () => {
  it('shows a skeleton while loading', async () => {
    mockPending('get', THREAD_PATH);
    await renderScreen(['Thread', { id: THREAD_ID }]);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('announces an incoming message to the screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderThread();

    emitServerEvent({ type: 'message', message: secondMessage });

    expect(announce).toHaveBeenLastCalledWith('Tomas Keller: Message 2');
  });

  it('invites a first message in an empty thread', async () => {
    mockThread({}, []);
    await renderScreen(['Thread', { id: THREAD_ID }]);

    expect(await screen.findByText('Say hello')).toBeVisible();
  });

  it('loads the messages on Retry after a failure', async () => {
    mockThread();
    mockError('get', MESSAGES_PATH, 500, 'internal_error');
    await renderScreen(['Thread', { id: THREAD_ID }]);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockThread({}, [firstMessage]);

    await userEvent.press(retryButton);

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('shows one separator per day', async () => {
    const oldMessage = { ...firstMessage, createdAt: dayjs().subtract(1, 'day').toISOString() };
    await renderThread({}, [thirdMessage, secondMessage, oldMessage]);

    expect(screen.getByText(/^Yesterday, /)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Today, /)).toHaveLength(1);
  });

  it('names the sender once per series in a group', async () => {
    await renderThread({ kind: 'group', name: 'Workshop crew' }, [secondMessage, firstMessage]);

    expect(screen.getAllByText('Tomas Keller')).toHaveLength(1);
  });

  it('shows a photo', async () => {
    await renderThread({}, [buildMessage({ body: '', media: buildMedia() })]);

    expect(screen.getByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
  });

  it('says when a shared contribution is not visible', async () => {
    await renderThread({}, [buildMessage({ contributionId: guide.id })]);

    expect(screen.getByText("This contribution isn't available.")).toBeOnTheScreen();
  });

  it("shows a collaboration's opportunity and state", async () => {
    await renderThread({ kind: 'collaboration', opportunity });

    expect(screen.getByRole('button', { name: 'Hall survey' })).toHaveTextContent(/In progress/);
  });

  it("hides a collaboration's opportunity while the keyboard is open", async () => {
    await jest.mocked(useKeyboardState).withImplementation(
      () => true,
      () => renderThread({ kind: 'collaboration', opportunity }),
    );

    expect(screen.queryByText('Hall survey')).toBeNull();
  });

  it('puts an older page above the newer messages', async () => {
    mockThread();
    mockRoute('get', MESSAGES_PATH, ({ url }) =>
      HttpResponse.json(
        url.searchParams.has('cursor')
          ? { items: [firstMessage] }
          : { items: [secondMessage], nextCursor: 'older' },
      ),
    );
    await renderScreen(['Thread', { id: THREAD_ID }]);

    await waitFor(() => expect(listMessageTexts()).toEqual(['Message 1', 'Message 2']));
  });

  it('offers a jump to the latest message after a scroll up', async () => {
    await renderThread();
    const sizes = { contentSize: { height: 2000 }, layoutMeasurement: { height: 800 } };

    for (const y of [1200, 900]) {
      fireEvent.scroll(screen.getByTestId('chat-list'), {
        nativeEvent: { ...sizes, contentOffset: { y } },
      });
    }

    expect(screen.getByRole('button', { name: 'Jump to the latest message' })).toBeVisible();
  });
});

describe('read state', () => {
  it('marks the newest received message as read', async () => {
    const { readRequests } = await renderThread({}, [secondMessage, firstMessage]);

    await waitFor(() => expect(readRequests).toMatchObject([{ body: { sequence: 2 } }]));
  });

  it('changes "Sent" to "Read" on a read event', async () => {
    await renderThread({}, [buildMessage({ sender: viewer })]);
    await screen.findByText('Sent');

    emitServerEvent({ type: 'read', threadId: THREAD_ID, userId: peer.id, sequence: 1 });

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  it('counts the readers in a group', async () => {
    const members = [1, 1, 0].map((readSequence) => ({ user: buildUser(), readSequence }));
    await renderThread({ kind: 'group', name: 'Crew', members }, [
      buildMessage({ sender: viewer }),
    ]);

    expect(screen.getByText('Read by 2')).toBeOnTheScreen();
  });

  it('sends the read state of a request only after Accept', async () => {
    const beforeAccept = await renderThread({ state: 'requested', inviter: peer });
    await screen.findByText('Tomas Keller wants to message you');
    const afterAccept = mockThread();
    mockSuccess('put', `${THREAD_PATH}/membership`);

    await pressButton('Accept: Tomas Keller');

    await waitFor(() => expect(afterAccept.readRequests).toHaveLength(1));
    expect(beforeAccept.readRequests).toHaveLength(0);
  });
});

describe('realtime events', () => {
  it('shows repeated and reordered events once and in sequence', async () => {
    await renderThread();

    for (const message of [thirdMessage, secondMessage, thirdMessage]) {
      emitServerEvent({ type: 'message', message });
    }

    await waitFor(() =>
      expect(listMessageTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']),
    );
  });

  it('keeps a message that arrives during a refetch', async () => {
    await renderThread();
    mockRoute('get', MESSAGES_PATH, () => {
      emitServerEvent({ type: 'message', message: thirdMessage });
      return HttpResponse.json({ items: [secondMessage, firstMessage] });
    });

    acceptSocket();

    await waitFor(() =>
      expect(listMessageTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']),
    );
  });

  it('fetches missed messages when the socket is ready', async () => {
    await renderThread();
    mockThread({}, [secondMessage, firstMessage]);

    acceptSocket();

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  it('fetches the summary of a shared contribution', async () => {
    await renderThread();
    const message = { ...secondMessage, contributionId: guide.id };
    mockThread({}, [{ ...message, contribution: guide }, firstMessage]);

    emitServerEvent({ type: 'message', message });

    expect(await screen.findByRole('button', { name: /Size a heat pump/ })).toBeOnTheScreen();
  });

  it('shows a new group name on a thread event', async () => {
    await renderThread({ kind: 'group', name: 'Crew' });
    mockThread({ kind: 'group', name: 'Hall crew' });

    emitServerEvent({ type: 'thread', threadId: THREAD_ID });

    expect(await screen.findByRole('heading', { name: 'Hall crew' })).toBeVisible();
  });
});

describe('safety', () => {
  it('closes a declined request', async () => {
    await renderThread({ state: 'requested', inviter: peer });
    mockSuccess('delete', `${THREAD_PATH}/membership`);

    await pressButton('Decline: Tomas Keller');

    expect(await waitForScreenClose()).toBeVisible();
  });

  it('replaces the composer after a block', async () => {
    await renderThread();
    mockSuccess('put', `/users/${peer.id}/block`);
    mockThread({ canSend: false });

    await pressButton('More options');
    await pressButton('Block Tomas Keller');
    await pressDialogButton('Block');

    expect(await screen.findByText("You can't send messages in this conversation.")).toBeVisible();
  });

  it('opens the report form from a long press on a message', async () => {
    await renderThread();

    fireEvent(screen.getByText('Message 1'), 'longPress');
    await pressButton('Report');

    expect(await screen.findByRole('heading', { name: /^Report/ })).toBeVisible();
  });
});
