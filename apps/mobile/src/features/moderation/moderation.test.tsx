import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Contribution, Report, UserSummary } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildContribution } from '../../testing/factories/contribution';
import { buildMedia } from '../../testing/factories/media';
import { buildAuditEntry, buildReport } from '../../testing/factories/report';
import { fillField, pressButton, pressTab } from '../../testing/interactions';
import { mockError, mockSuccess } from '../../testing/mockApi';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';

const report = buildReport();
const target = { targetType: report.targetType, targetId: report.targetId };
const communityId = crypto.randomUUID();
const communityPath = `/communities/${communityId}`;

describe('Report', () => {
  async function submitReport(author?: UserSummary) {
    await renderScreen(['Report', { ...target, author }]);
    await userEvent.press(screen.getByRole('radio', { name: /Spam/ }));
    fillField('Details', 'Posted five times.');
    await pressButton('Send report');
  }

  it('sends the reason and details, and thanks the reporter', async () => {
    const requests = mockSuccess('post', '/reports');

    await submitReport();

    expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
    expect(requests[0]?.body).toMatchObject({
      ...target,
      reason: 'spam',
      details: 'Posted five times.',
    });
  });

  it('closes without a discard question after it is sent', async () => {
    mockSuccess('post', '/reports');
    await submitReport();

    await pressButton('Done');

    expect(await waitForScreenClose()).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await renderScreen(['Report', target]);

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('keeps the details after a failure', async () => {
    mockError('post', '/reports', 429, 'rate_limited');

    await submitReport();

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Posted five times.');
  });

  it('blocks the author from the confirmation', async () => {
    mockSuccess('post', '/reports');
    mockSuccess('put', `/users/${report.targetUser.id}/block`);
    await submitReport(report.targetUser);

    await pressButton('Block Tomas Keller');

    expect(await screen.findByText('You blocked Tomas Keller')).toBeOnTheScreen();
  });
});

describe('Moderation queue', () => {
  /** The queue holds `report` until it is refetched. */
  async function renderQueue() {
    mockSuccess('get', `${communityPath}/reports`, { items: [report] });
    await renderScreen(['ModerationQueue', { communityId }]);
    await screen.findByText(report.snapshot);
    mockSuccess('get', `${communityPath}/reports`, { items: [] });
  }

  it('dequeues a report whose target is kept', async () => {
    mockSuccess('delete', `${communityPath}/reports/${report.id}`);
    await renderQueue();

    await pressButton('Keep');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it('removes a target with a note to its author', async () => {
    const requests = mockSuccess('post', `${communityPath}/removals`);
    await renderQueue();

    await pressButton('Remove');
    fireEvent.changeText(await screen.findByLabelText('Note to the author'), 'No selling.');
    await pressButton('Remove from community');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ ...target, note: 'No selling.' });
  });

  it('is unavailable to a viewer who does not moderate', async () => {
    mockError('get', `${communityPath}/reports`, 403, 'forbidden');
    await renderScreen(['ModerationQueue', { communityId }]);

    expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
  });
});

describe('All posts', () => {
  async function renderPostList(post: Contribution) {
    mockSuccess('get', `${communityPath}/reports`, { items: [] });
    mockSuccess('get', `${communityPath}/moderated-contributions`, { items: [post] });
    await renderScreen(['ModerationQueue', { communityId }]);
    await pressTab('All posts');
  }

  it('shows the steps of a guide', async () => {
    await renderPostList(buildContribution({ type: 'guide', steps: [{ body: 'Pay a deposit.' }] }));

    expect(await screen.findByText('Pay a deposit.')).toBeOnTheScreen();
  });

  it('says that a locked post shows only its title and preview', async () => {
    await renderPostList(buildContribution({ access: 'coins', coinPrice: 5, isLocked: true }));

    expect(await screen.findByText(/only the title and preview/)).toBeOnTheScreen();
  });

  it('removes an unreported post', async () => {
    const post = buildContribution();
    const requests = mockSuccess('post', `${communityPath}/removals`);
    await renderPostList(post);

    await pressButton('Remove');
    await pressButton('Remove from community');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
    expect(requests[0]?.body).toMatchObject({ targetType: 'contribution', targetId: post.id });
  });
});

describe('Audit log', () => {
  it.each([
    ['Priya Nair made Tomas Keller a moderator', { action: 'role_changed', note: 'moderator' }],
    ['Priya Nair removed Tomas Keller as a moderator', { action: 'role_changed', note: 'member' }],
    ['Priya Nair removed a former member', { targetUser: undefined }],
    ['“No selling.”', { action: 'post_removed', note: 'No selling.' }],
  ] as const)('shows %s', async (expectedText, overrides) => {
    mockSuccess('get', `${communityPath}/audit-log`, { items: [buildAuditEntry(overrides)] });
    await renderScreen(['AuditLog', { communityId }]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reads the staff log without a community id', async () => {
    mockSuccess('get', '/staff/audit-log', {
      items: [buildAuditEntry({ action: 'report_upheld' })],
    });
    await renderScreen(['AuditLog']);

    expect(
      await screen.findByText('Priya Nair upheld a report about Tomas Keller'),
    ).toBeOnTheScreen();
  });
});

describe('Staff review', () => {
  const decisionPath = `/staff/reports/${report.id}/decision`;

  async function renderReport(overrides: Partial<Report> = {}) {
    mockSuccess('get', `/staff/reports/${report.id}`, { ...report, ...overrides });
    const requests = mockSuccess('post', decisionPath, report);
    await renderScreen(['ReviewReport', { id: report.id }]);
    await screen.findByText(report.snapshot);
    return requests;
  }

  it('shows the length of each queue', async () => {
    mockSuccess('get', '/staff/counts', {
      openReportCount: 3,
      pendingCreatorCount: 1,
      requestedPayoutCount: 0,
    });
    await renderScreen(['Review']);

    expect(await screen.findByRole('button', { name: /Reports/ })).toHaveTextContent(/3 waiting/);
    expect(screen.getByRole('button', { name: /Creators/ })).toHaveTextContent(/1 waiting/);
    expect(screen.getByRole('button', { name: /Payouts/ })).toHaveTextContent(/Nothing waiting/);
  });

  it('lists the reports of the selected state', async () => {
    mockSuccess('get', '/staff/reports', { items: [] });
    await renderScreen(['ReviewReports']);
    await screen.findByText('No open reports');
    const requests = mockSuccess('get', '/staff/reports', { items: [report] });

    await pressTab('Upheld');

    expect(await screen.findByText(report.snapshot)).toBeOnTheScreen();
    expect(requests[0]?.url.searchParams.get('state')).toBe('upheld');
  });

  it('shows the media and the details of a report', async () => {
    await renderReport({ media: [buildMedia({ altText: 'A flyer' })], details: 'Asks for money.' });

    expect(screen.getByRole('button', { name: /A flyer/ })).toBeOnTheScreen();
    expect(screen.getByText('Asks for money.')).toBeOnTheScreen();
  });

  it('requires a note to uphold', async () => {
    await renderReport();

    await pressButton('Uphold');

    expect(await screen.findByText('Tell the author why before you uphold.')).toBeOnTheScreen();
  });

  it.each([
    ['Uphold', 'open', { decision: 'uphold', note: 'This is a scam.' }],
    ['Dismiss', 'open', { decision: 'dismiss', note: '' }],
    ['Overturn', 'upheld', { decision: 'overturn', note: 'The offer was real.' }],
  ] as const)('sends %s after a confirmation', async (label, state, expectedBody) => {
    const requests = await renderReport({ state });
    fillField('Your note', expectedBody.note);

    await pressButton(label);
    await pressDialogButton(label);

    await waitForScreenClose();
    expect(requests[0]?.body).toEqual(expectedBody);
  });

  it('offers no decision on a dismissed report', async () => {
    await renderReport({ state: 'dismissed' });

    expect(screen.getByText('Dismissed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Uphold|Overturn/ })).not.toBeOnTheScreen();
  });

  it("explains the refusal of the viewer's own case", async () => {
    await renderReport();
    mockError('post', decisionPath, 403, 'own_case');

    await pressButton('Dismiss');
    await pressDialogButton('Dismiss');

    expect(
      await screen.findByText('Another staff member has to decide this one.'),
    ).toBeOnTheScreen();
  });
});
