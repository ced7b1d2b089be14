import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { LiveReminder } from '../../api/generated';
import { endSession } from '../../store/session';
import { buildLiveRoom, buildLiveSession } from '../../testing/factories/live';
import { emitServerEvent } from '../../testing/FakeSocket';
import { fillField, pressButton } from '../../testing/interactions';
import { mockSuccess } from '../../testing/mockApi';
import { createMockServices } from '../../testing/mockServices';
import { renderScreen, renderTab } from '../../testing/renderScreen';

function buildReminder(minutesUntilStart: number): LiveReminder {
  const addMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
  return {
    sessionId: crypto.randomUUID(),
    title: 'Solar quotes',
    hostName: 'Maya Okafor',
    scheduledAt: addMinutes(minutesUntilStart),
    remindAt: addMinutes(minutesUntilStart - 10),
  };
}

async function renderWithReminder(reminder: LiveReminder) {
  mockSuccess('get', '/me/live-reminders', { items: [reminder] });
  const { store, services } = await renderTab(['Discover', { segment: 'live' }]);
  await waitFor(() => expect(services.push.scheduleReminder).toHaveBeenCalled());
  return { store, push: services.push };
}

function changeReminders(items: LiveReminder[]) {
  mockSuccess('get', '/me/live-reminders', { items });
  emitServerEvent({ type: 'ready' });
}

describe('reminders', () => {
  it('schedules an upcoming reminder for its time', async () => {
    const reminder = buildReminder(60);

    const { push } = await renderWithReminder(reminder);

    expect(push.scheduleReminder.mock.calls).toMatchObject([
      [{ sessionId: reminder.sessionId, date: new Date(reminder.remindAt) }],
    ]);
  });

  it('shows a due reminder once', async () => {
    const [dueReminder, laterReminder] = [buildReminder(5), buildReminder(60)];
    const { push } = await renderWithReminder(dueReminder);

    changeReminders([dueReminder, laterReminder]);

    await waitFor(() =>
      expect(push.scheduleReminder.mock.calls).toMatchObject([
        [{ sessionId: dueReminder.sessionId, date: null }],
        [{ sessionId: laterReminder.sessionId }],
      ]),
    );
  });

  it('withdraws the reminder of a cancelled Live', async () => {
    const reminder = buildReminder(60);
    const { push } = await renderWithReminder(reminder);

    changeReminders([]);

    await waitFor(() => expect(push.cancelReminder).toHaveBeenCalledWith(reminder.sessionId));
  });

  it('schedules nothing without permission', async () => {
    const services = createMockServices();
    services.push.getPermissionStatus.mockResolvedValue('denied');
    mockSuccess('get', '/me/live-reminders', { items: [buildReminder(5)] });

    await renderTab(['Discover', { segment: 'live' }], { services });

    await waitFor(() => expect(services.push.getPermissionStatus).toHaveBeenCalled());
    expect(services.push.scheduleReminder).not.toHaveBeenCalled();
  });

  it('opens the room of a tapped reminder', async () => {
    const reminder = buildReminder(5);
    mockSuccess(
      'get',
      `/live/${reminder.sessionId}`,
      buildLiveRoom({ session: buildLiveSession({ state: 'scheduled' }) }),
    );
    const { push } = await renderWithReminder(reminder);

    act(() => push.onReceive.mock.lastCall?.[0](reminder.sessionId));

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  });

  it('clears reminders on sign-out', async () => {
    const { store, push } = await renderWithReminder(buildReminder(60));

    await act(() => store.dispatch(endSession()));

    expect(push.clearReminders).toHaveBeenCalled();
  });
});

describe('Live form', () => {
  it('starts now without a start time', async () => {
    const requests = mockSuccess('post', '/live', buildLiveSession());
    await renderScreen(['LiveForm']);
    fillField('Title', ' Solar quotes ');

    await pressButton('Go Live now');

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { title: 'Solar quotes', audience: 'public' } }]),
    );
    expect(requests[0]?.body).not.toHaveProperty('scheduledAt');
  });

  it('requires a start time to schedule', async () => {
    await renderScreen(['LiveForm']);
    fillField('Title', 'Solar quotes');
    await userEvent.press(screen.getByRole('radio', { name: /Schedule for later/ }));

    await pressButton('Schedule');

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
  });

  it('says that only creators can enable gifts', async () => {
    await renderScreen(['LiveForm']);

    expect(screen.getByText('For eligible creators')).toBeOnTheScreen();
  });

  it('opens a scheduled Live with its values', async () => {
    const session = buildLiveSession({ state: 'scheduled' });
    mockSuccess('get', '/live/:id', buildLiveRoom({ session, role: 'host' }));

    await renderScreen(['LiveForm', { sessionId: session.id }]);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(session.title);
  });
});

describe('hosted Lives', () => {
  it('lists a session with its viewer count', async () => {
    mockSuccess('get', '/me/live-sessions', { items: [buildLiveSession()] });

    await renderScreen(['HostedLives']);

    expect(await screen.findByText('128 here')).toBeOnTheScreen();
  });

  it('shows "On now" instead of a viewer count of zero', async () => {
    mockSuccess('get', '/me/live-sessions', { items: [buildLiveSession({ viewerCount: 0 })] });

    await renderScreen(['HostedLives']);

    expect(await screen.findByText('On now')).toBeOnTheScreen();
  });

  it('opens from Discover for a host who is not a creator', async () => {
    mockSuccess('get', '/me/live-sessions', { items: [buildLiveSession({ state: 'ended' })] });
    await renderTab(['Discover', { segment: 'live' }]);

    await pressButton(/Your Lives/);

    expect(await screen.findByRole('heading', { name: 'Past' })).toBeOnTheScreen();
  });

  it('lists the next Live first and past ones last', async () => {
    const items = [
      buildLiveSession({ state: 'scheduled', title: 'Later session' }),
      buildLiveSession({ state: 'cancelled', title: 'Cancelled session' }),
      buildLiveSession({ state: 'scheduled', title: 'Next session' }),
    ];
    mockSuccess('get', '/me/live-sessions', { items });

    await renderScreen(['HostedLives']);

    const titles = await screen.findAllByText(/session$/);
    expect(titles.flatMap((title) => title.children)).toEqual([
      'Next session',
      'Later session',
      'Cancelled session',
    ]);
  });

  it('has an empty state', async () => {
    mockSuccess('get', '/me/live-sessions', { items: [] });

    await renderScreen(['HostedLives']);

    expect(await screen.findByText('No Lives yet')).toBeOnTheScreen();
  });
});
