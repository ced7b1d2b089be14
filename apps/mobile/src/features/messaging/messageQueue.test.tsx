import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { startSession } from '../../store/session';
import { selectToken } from '../../store/sessionSlice';
import { buildContribution } from '../../testing/factories/contribution';
import { buildAttachment } from '../../testing/factories/media';
import {
  buildSentMessage,
  buildThread,
  mockSendSuccess,
  mockThread,
  mockThreadLists,
  THREAD_ID,
  THREAD_PATH,
} from '../../testing/factories/thread';
import { buildAccount } from '../../testing/factories/user';
import { emitServerEvent } from '../../testing/FakeSocket';
import { fillField, pressButton, pressText } from '../../testing/interactions';
import {
  mockError,
  mockNetworkError,
  mockPending,
  mockRoute,
  mockSuccess,
} from '../../testing/mockApi';
import { closeApp, renderScreen, renderTab } from '../../testing/renderScreen';
import { buildUploadError } from '../../testing/services/files';
import { waitForStoredText } from '../../testing/storage';
import { MAX_FAILURE_COUNT } from './messageDelivery';
import { enqueueMessage, selectQueuedMessages } from './messageQueueSlice';

jest.mock('../../api/backoff', () => ({ getBackoffDelayMs: () => 0 }));

const MESSAGES_PATH = `${THREAD_PATH}/messages`;

async function renderThread() {
  mockThread();
  const app = await renderScreen(['Thread', { id: THREAD_ID }]);
  await screen.findByTestId('chat-list');
  return app;
}

async function sendText(text: string) {
  fillField('Message', text);
  await pressButton('Send');
}

async function renderRefusedMessage() {
  await renderThread();
  mockError('post', MESSAGES_PATH, 403, 'blocked');
  await sendText('Refused');
  await screen.findByRole('button', { name: 'Retry' });
}

describe('delivery', () => {
  it('shows "Sending" while offline and "Sent" after reconnecting', async () => {
    const { setOffline } = await renderThread();
    mockSendSuccess();
    setOffline(true);
    await sendText('The key is next door');
    expect(screen.getByText('Sending')).toBeOnTheScreen();

    setOffline(false);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('sends queued messages once and in order', async () => {
    const { store, setOffline } = await renderThread();
    const requests = mockSendSuccess();
    const texts = ['First', 'Second', 'Third'];
    setOffline(true);
    for (const text of texts) await sendText(text);

    for (const isOffline of [false, true, false]) setOffline(isOffline);

    await waitFor(() => expect(selectQueuedMessages(store.getState())).toEqual([]));
    expect(requests).toMatchObject(texts.map((body) => ({ body: { body } })));
  });

  it('repeats the same id after a lost response', async () => {
    const { setOffline } = await renderThread();
    const lostRequests = mockNetworkError('post', MESSAGES_PATH);
    await sendText('Once');
    await screen.findByText('Offline');
    const requests = mockSendSuccess();

    for (const isOffline of [true, false]) setOffline(isOffline);

    await screen.findByText('Sent');
    expect(requests).toEqual(lostRequests);
  });

  it('shows one copy when the event arrives before the response', async () => {
    await renderThread();
    const requests = mockPending('post', MESSAGES_PATH);
    await sendText('Once');
    await waitFor(() => expect(requests).toHaveLength(1));

    emitServerEvent({ type: 'message', message: buildSentMessage(requests[0]?.body) });

    await screen.findByText('Sent');
    expect(screen.getAllByText('Once')).toHaveLength(1);
  });

  it('does not wait for a message to another thread', async () => {
    const { store } = await renderThread();
    mockPending('post', '/threads/:id/messages');
    mockSendSuccess();
    store.dispatch(enqueueMessage({ threadId: crypto.randomUUID(), body: 'Slow' }));

    await sendText('Fast');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('sends the queue after a restart', async () => {
    const { store, setOffline } = await renderThread();
    const attachment = buildAttachment();
    setOffline(true);
    store.dispatch(enqueueMessage({ threadId: THREAD_ID, body: 'The loft', attachment }));
    await waitForStoredText('The loft');
    await closeApp();
    const requests = mockSendSuccess();

    await renderThread();

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { body: 'The loft', mediaId: attachment.id } }]),
    );
  });

  it('sends the queue when the user signs in after an expired session', async () => {
    const { store } = await renderThread();
    mockError('post', MESSAGES_PATH, 401, 'unauthorized');
    await sendText('Still here');
    await waitFor(() => expect(selectToken(store.getState())).toBeNull());
    const requests = mockSendSuccess();

    await act(() => store.dispatch(startSession({ token: 'new-token', account: buildAccount() })));

    await waitFor(() => expect(requests).toMatchObject([{ body: { body: 'Still here' } }]));
  });

  it('sends a contribution to the selected thread', async () => {
    const contributionId = crypto.randomUUID();
    const requests = mockSendSuccess();
    mockThreadLists([buildThread()]);
    mockSuccess('get', '/feed/for-you', { items: [buildContribution({ id: contributionId })] });
    await renderTab(['Discover']);

    await pressButton('Share');
    await userEvent.press(await screen.findByRole('radio', { name: /Tomas Keller/ }));
    await pressButton('Send');

    await waitFor(() => expect(requests).toMatchObject([{ body: { contributionId } }]));
  });
});

describe('failures', () => {
  it('shows why a message was refused', async () => {
    await renderRefusedMessage();

    expect(screen.getByText("Not sent. You can't reach this person.")).toBeOnTheScreen();
  });

  it('replaces the composer when a refusal reveals a block', async () => {
    await renderThread();
    mockError('post', MESSAGES_PATH, 403, 'blocked');
    mockThread({ canSend: false });

    await sendText('Refused');

    expect(await screen.findByText("You can't send messages in this conversation.")).toBeVisible();
  });

  it('sends later messages past a refused one', async () => {
    await renderRefusedMessage();
    const requests = mockSendSuccess();

    await sendText('Later');

    await screen.findByText('Sent');
    expect(requests).toMatchObject([{ body: { body: 'Later' } }]);
  });

  it('sends a refused message on Retry', async () => {
    await renderRefusedMessage();
    mockSendSuccess();

    await pressButton('Retry');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('removes a refused message on Delete', async () => {
    await renderRefusedMessage();

    await pressButton('Delete');

    expect(screen.queryByText('Refused')).toBeNull();
  });

  it('stops retrying after MAX_FAILURE_COUNT server errors', async () => {
    await renderThread();
    const requests = mockError('post', MESSAGES_PATH, 503, 'service_unavailable');

    await sendText('Unlucky');

    await screen.findByRole('button', { name: 'Retry' });
    expect(requests).toHaveLength(MAX_FAILURE_COUNT);
  });

  it("keeps a message queued on a proxy's error page", async () => {
    await renderThread();
    mockRoute('post', MESSAGES_PATH, () => HttpResponse.text('Bad Gateway', { status: 502 }));

    await sendText('Queued');

    await screen.findByText('Offline');
    expect(screen.getByText('Sending')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  async function sendPhoto() {
    await pressButton('Add photos');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await sendText('The loft');
  }

  it("keeps a photo's file until its message is sent", async () => {
    const { services, setOffline } = await renderThread();
    mockSendSuccess();
    setOffline(true);
    await sendPhoto();
    expect(services.files.deleteFile).not.toHaveBeenCalled();

    setOffline(false);

    await waitFor(() => expect(services.files.deleteFile).toHaveBeenCalledTimes(1));
  });

  it('shows why a photo was refused', async () => {
    const { services } = await renderThread();
    services.files.uploadFile.mockResolvedValue(buildUploadError(422, 'too_many_pixels'));

    await sendPhoto();

    expect(
      await screen.findByText('Not sent. Photos can be up to 60 megapixels.'),
    ).toBeOnTheScreen();
  });

  it('keeps unsent text after leaving the thread', async () => {
    mockThread();
    mockThreadLists([buildThread()]);
    await renderTab(['Inbox']);
    await pressText('Tomas Keller');
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');

    await pressButton('Back');
    await pressText('Draft: Half a thought');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });
});
