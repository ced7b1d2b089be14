import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { setWindowSize, TABLET_LANDSCAPE_SIZE } from '../../testing/device';
import { pressDialogButton } from '../../testing/dialog';
import { buildPerson } from '../../testing/factories/profile';
import {
  buildMessage,
  buildThread,
  mockThread,
  mockThreadLists,
  peer,
  THREAD_ID,
  THREAD_PATH,
} from '../../testing/factories/thread';
import { buildUser, viewer } from '../../testing/factories/user';
import { emitServerEvent } from '../../testing/FakeSocket';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressTab,
  pressText,
} from '../../testing/interactions';
import { mockSuccess } from '../../testing/mockApi';
import { renderScreen, renderTab, waitForScreenClose } from '../../testing/renderScreen';
import { saveMessageDraft } from '../messaging/messageQueueSlice';

const group = { kind: 'group', name: 'Workshop crew' } as const;
const followee = buildPerson({ displayName: 'Priya Nair', handle: 'priya' });

beforeEach(() => {
  mockSuccess('get', `/users/${viewer.id}/following`, { items: [followee, buildPerson(peer)] });
});

describe('Messages', () => {
  it('opens the new message screen from the empty state', async () => {
    mockThreadLists([]);
    await renderTab(['Inbox']);

    await pressButton('Write a message');

    expect(await screen.findByRole('heading', { name: 'New message' })).toBeVisible();
  });

  it("updates a thread's preview and unread count on a message event", async () => {
    const message = buildMessage({ body: 'On my way' });
    mockThreadLists([buildThread()]);
    await renderTab(['Inbox']);
    await screen.findByText('Tomas Keller');
    mockThreadLists([buildThread({ lastMessage: message, unreadCount: 1 })]);

    emitServerEvent({ type: 'message', message });

    expect(
      await screen.findByRole('button', { name: 'Tomas Keller, On my way, 1 unread' }),
    ).toBeOnTheScreen();
  });

  it('marks the thread in the detail pane as selected', async () => {
    setWindowSize(TABLET_LANDSCAPE_SIZE);
    mockThreadLists([buildThread(), buildThread({ ...group, id: crypto.randomUUID() })]);
    await renderTab(['Inbox']);

    await pressButton(/Tomas Keller/);

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Tomas Keller/);
  });

  it('keeps the last message as the preview when the draft is blank', async () => {
    mockThreadLists([buildThread({ lastMessage: buildMessage({ body: 'On my way' }) })]);
    const draft = { threadId: THREAD_ID, body: ' \n', attachments: [] };

    await renderTab(['Inbox'], {
      prepareStore: (store) => store.dispatch(saveMessageDraft(draft)),
    });

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
  });

  it('shows each unread count on its segment and their sum on the tab', async () => {
    mockSuccess('get', '/me/unread-thread-counts', { unreadThreadCount: 1, requestCount: 2 });
    mockSuccess('get', '/activity/unread-count', { count: 4 });
    await renderTab(['Inbox']);

    for (const label of ['Messages, 1', 'Requests, 2', 'Activity, 4', 'Inbox, 7']) {
      expect(await screen.findByRole('tab', { name: `${label} unread` })).toBeVisible();
    }
  });

  it('clears the badge when another device reads the thread', async () => {
    mockSuccess('get', '/me/unread-thread-counts', { unreadThreadCount: 1, requestCount: 0 });
    await renderTab(['Inbox']);
    await screen.findByRole('tab', { name: 'Inbox, 1 unread' });
    mockSuccess('get', '/me/unread-thread-counts', { unreadThreadCount: 0, requestCount: 0 });

    emitServerEvent({ type: 'read', threadId: THREAD_ID, userId: viewer.id, sequence: 1 });

    await waitForElementToBeRemoved(() => screen.queryByLabelText('Inbox, 1 unread'));
  });
});

describe('Requests', () => {
  async function renderRequest() {
    mockThreadLists([
      buildThread({ state: 'requested', inviter: peer, lastMessage: buildMessage() }),
    ]);
    await renderTab(['Inbox', { segment: 'requests' }]);
    await screen.findByText('Tomas Keller');
    mockThreadLists([]);
  }

  it('moves an accepted request to Messages', async () => {
    await renderRequest();
    mockSuccess('put', `${THREAD_PATH}/membership`, buildThread());
    mockThreadLists([buildThread()]);

    await pressButton('Accept: Tomas Keller');
    await screen.findByText('No requests');
    await pressTab('Messages');

    expect(await screen.findByText('Tomas Keller')).toBeOnTheScreen();
  });

  it('removes a declined request', async () => {
    await renderRequest();
    mockSuccess('delete', `${THREAD_PATH}/membership`);

    await pressButton('Decline: Tomas Keller');

    expect(await screen.findByText('No requests')).toBeVisible();
  });

  it('blocks the sender after confirmation', async () => {
    await renderRequest();
    const requests = mockSuccess('put', `/users/${peer.id}/block`);

    await pressButton('Block Tomas Keller');
    await pressDialogButton('Block');

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe('new message', () => {
  it('opens the direct thread with a search result', async () => {
    const person = buildPerson({ displayName: 'Joon Park' });
    mockSuccess('get', '/search', { items: [{ kind: 'people', person }] });
    const requests = mockSuccess('post', '/threads', buildThread());
    mockThread();
    await renderScreen(['NewThread']);

    fillField('Search by name or handle', 'joon');
    await pressText('Joon Park');

    await screen.findByLabelText('Message');
    expect(requests).toMatchObject([{ body: { memberIds: [person.id] } }]);
  });

  it('says when the search matches nobody', async () => {
    mockSuccess('get', '/search', { items: [] });
    await renderScreen(['NewThread']);

    fillField('Search by name or handle', 'zzz');

    expect(await screen.findByText('No one found')).toBeVisible();
  });
});

describe('groups', () => {
  async function submitNewGroup(name: string) {
    await renderScreen(['NewThread']);
    await pressButton('New group');
    await pressCheckbox(/Priya Nair/);
    await pressButton('Continue');
    fireEvent.changeText(await screen.findByLabelText('Group name'), name);
    await pressButton('Create group');
  }

  it('creates a named group with the selected people', async () => {
    const requests = mockSuccess('post', '/threads', buildThread(group));

    await submitNewGroup('Crew');

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { name: 'Crew', memberIds: [followee.id] } }]),
    );
  });

  it('requires a name', async () => {
    await submitNewGroup('  ');

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
  });

  it('renames a group', async () => {
    const requests = mockSuccess('patch', THREAD_PATH, buildThread(group));
    mockThread(group);
    await renderScreen(['ThreadDetails', { id: THREAD_ID }]);

    await pressButton('Rename group');
    fireEvent.changeText(await screen.findByLabelText('Group name'), 'Hall crew');
    await pressButton('Save');

    await waitFor(() => expect(requests).toMatchObject([{ body: { name: 'Hall crew' } }]));
  });

  it('adds the selected people', async () => {
    const requests = mockSuccess('post', `${THREAD_PATH}/members`, buildThread(group));
    mockThread(group);
    await renderScreen(['AddThreadMembers', { id: THREAD_ID }]);

    await pressCheckbox(/Priya Nair/);
    await pressButton('Add to group');

    await waitForScreenClose();
    expect(requests).toMatchObject([{ body: { memberIds: [followee.id] } }]);
  });

  it('disables people who are already members', async () => {
    mockThread(group);
    await renderScreen(['AddThreadMembers', { id: THREAD_ID }]);

    expect(await screen.findByRole('checkbox', { name: /Tomas Keller/ })).toBeDisabled();
  });

  it('refuses a 51st member', async () => {
    const members = Array.from({ length: 49 }, () => ({ user: buildUser(), readSequence: 0 }));
    mockThread({ ...group, members });
    await renderScreen(['AddThreadMembers', { id: THREAD_ID }]);

    await pressCheckbox(/Priya Nair/);

    expect(screen.getByText('A group can have up to 50 people.')).toBeOnTheScreen();
  });

  it('returns to the Inbox after leaving', async () => {
    mockSuccess('delete', `${THREAD_PATH}/membership`);
    mockThread(group);
    await renderScreen(['ThreadDetails', { id: THREAD_ID }]);

    await pressButton('Leave group');
    await pressDialogButton('Leave');

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
  });
});
