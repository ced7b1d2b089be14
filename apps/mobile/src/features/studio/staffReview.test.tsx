import { fireEvent, screen } from '@testing-library/react-native';

import type { PendingCreator } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildPayout } from '../../testing/factories/studio';
import { buildAccount, buildUser, viewer } from '../../testing/factories/user';
import { pressButton } from '../../testing/interactions';
import { mockError, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';

const account = buildAccount({ isStaff: true });
const user = buildUser({ displayName: 'Joon Park', reputation: 120 });
const pendingCreator: PendingCreator = {
  user,
  accountAgeDays: 45,
  pendingSince: '2020-03-01T12:00:00Z',
  topSupporters: [60, 20, 10].map((points) => ({ user: buildUser(), points })),
};

beforeEach(() => {
  mockSuccess('get', '/staff/creators', { items: [pendingCreator] });
  mockSuccess('get', '/staff/payouts', {
    items: [buildPayout({ creator: user, creatorEmail: 'joon@example.com' })],
  });
});

describe('ReviewCreators', () => {
  it('shows the share of reputation from the top three accounts', async () => {
    await renderScreen(['ReviewCreators'], { account });

    expect(await screen.findByText('75%')).toBeVisible();
  });

  it('removes an approved creator from the queue', async () => {
    const requests = mockSuccess('post', `/staff/creators/${user.id}/decision`);
    await renderScreen(['ReviewCreators'], { account });
    await pressButton('Approve: Joon Park');
    mockSuccess('get', '/staff/creators', { items: [] });

    await pressDialogButton('Approve');

    expect(await screen.findByText('Nobody is waiting')).toBeVisible();
    expect(requests[0]?.body).toEqual({ decision: 'approve' });
  });

  it('requires a reason to decline', async () => {
    await renderScreen(['ReviewCreators'], { account });

    await pressButton('Decline: Joon Park');
    await pressButton('Decline creator');

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
  });

  it('sends the reason for a decline', async () => {
    const requests = mockSuccess('post', `/staff/creators/${user.id}/decision`);
    await renderScreen(['ReviewCreators'], { account });

    await pressButton('Decline: Joon Park');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'One source of points');
    await pressButton('Decline creator');

    await screen.findByText('Creator declined');
    expect(requests[0]?.body).toEqual({ decision: 'decline', note: 'One source of points' });
  });

  it('keeps a typed reason when its sheet is closed', async () => {
    await renderScreen(['ReviewCreators'], { account });
    await pressButton('Decline: Joon Park');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'One source of points');

    await pressButton('Close');
    await pressButton('Decline: Joon Park');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('One source of points');
  });

  it("offers no decision on the viewer's own case", async () => {
    mockSuccess('get', '/staff/creators', { items: [{ ...pendingCreator, user: viewer }] });

    await renderScreen(['ReviewCreators'], { account });

    expect(await screen.findByText('Another staff member has to decide this one.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Approve/ })).toBeNull();
  });
});

describe('ReviewPayouts', () => {
  it.each([
    ['paid', 'Payment reference'],
    ['failed', 'Reason'],
  ])('records a payout as %s', async (state, fieldLabel) => {
    const requests = mockSuccess('post', '/staff/payouts/:id/decision', buildPayout());
    await renderScreen(['ReviewPayouts'], { account });

    await pressButton(`Mark ${state}: Joon Park`);
    fireEvent.changeText(await screen.findByLabelText(fieldLabel), 'TR-1042');
    await pressButton(`Record as ${state}`);

    await screen.findByText(`Payout recorded as ${state}`);
    expect(requests[0]?.body).toEqual({ state, reference: 'TR-1042' });
  });

  it('keeps the reference when the request fails', async () => {
    mockError('post', '/staff/payouts/:id/decision', 500, 'internal_error');
    await renderScreen(['ReviewPayouts'], { account });

    await pressButton('Mark paid: Joon Park');
    fireEvent.changeText(await screen.findByLabelText('Payment reference'), 'TR-1042');
    await pressButton('Record as paid');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByLabelText('Payment reference')).toHaveDisplayValue('TR-1042');
  });
});
