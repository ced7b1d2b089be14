import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Contribution, Opportunity, OpportunityResponse } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildOpportunity, buildOpportunityResponse } from '../../testing/factories/opportunity';
import { buildUser, viewer } from '../../testing/factories/user';
import { fillField, pressButton, pressTab } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';

const id = crypto.randomUUID();
const threadId = crypto.randomUUID();

/** Sets what the server returns from now on for the opportunity and its responses. */
function mockOpportunity(
  opportunity: Partial<Opportunity>,
  responses: OpportunityResponse[] = [],
  overrides: Partial<Contribution> = {},
) {
  const contribution = buildOpportunity(
    { responseCount: responses.length, ...opportunity },
    { id, ...overrides },
  );
  mockSuccess('get', `/contributions/${id}`, contribution);
  mockSuccess('get', `/contributions/${id}/replies`, { items: [] });
  mockSuccess('get', `/opportunities/${id}/responses`, { items: responses });
  mockSuccess('get', `/opportunities/${id}/collaboration`, { collaborator: buildUser(), threadId });
  return contribution;
}

async function renderDetail() {
  await renderScreen(['Contribution', { id }]);
  await screen.findByLabelText(/^Status/);
}

describe('as a member', () => {
  const ownResponse = buildOpportunityResponse({ responder: viewer });

  async function sendResponse(message: string) {
    await pressButton('Respond');
    await screen.findByLabelText('Your message');
    fillField('Your message', message);
    await pressButton('Send response');
  }

  it('shows the response after sending it', async () => {
    mockOpportunity({});
    const requests = mockSuccess('post', `/opportunities/${id}/responses`, ownResponse);
    await renderDetail();
    mockOpportunity({ viewerResponseState: 'pending' }, [ownResponse]);

    await sendResponse(ownResponse.message);

    expect(await screen.findByText('Waiting')).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { message: ownResponse.message } }]);
  });

  it('refuses an empty response', async () => {
    mockOpportunity({});
    await renderDetail();

    await sendResponse(' ');

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
  });

  it('keeps the message when sending fails', async () => {
    mockOpportunity({});
    mockError('post', `/opportunities/${id}/responses`, 500, 'internal_error');
    await renderDetail();

    await sendResponse('I have a camera.');

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('I have a camera.')).toBeOnTheScreen();
  });

  it('offers Respond again after a withdrawal', async () => {
    mockOpportunity({ viewerResponseState: 'pending' }, [ownResponse]);
    mockSuccess('delete', `/opportunity-responses/${ownResponse.id}`);
    await renderDetail();

    await pressButton('Withdraw');
    mockOpportunity({});
    await pressDialogButton('Withdraw');

    expect(await screen.findByRole('button', { name: 'Respond' })).toBeOnTheScreen();
  });

  it.each<[string, Partial<Opportunity>, Partial<Contribution>]>([
    ['The deadline has passed', {}, { endsAt: '2020-01-01T00:00:00Z' }],
    ['Someone has been chosen', { state: 'in_progress' }, {}],
    ['This was cancelled', { state: 'cancelled' }, {}],
  ])('shows "%s" in place of Respond', async (expectedNotice, opportunity, overrides) => {
    mockOpportunity(opportunity, [], overrides);
    await renderDetail();

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Respond' })).not.toBeOnTheScreen();
  });

  it('gives the collaborator the thread but no state controls', async () => {
    mockOpportunity({ state: 'in_progress', viewerResponseState: 'accepted' });
    await renderDetail();

    expect(
      await screen.findByRole('button', { name: 'Open conversation', disabled: false }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Mark complete|Cancel opportunity/)).not.toBeOnTheScreen();
  });
});

describe('as the poster', () => {
  const response = buildOpportunityResponse();
  const decisionPath = `/opportunity-responses/${response.id}`;

  const mockOwnOpportunity = (state: Opportunity['state'], ...responses: OpportunityResponse[]) =>
    mockOpportunity({ state }, responses, { author: viewer });

  it('says when there are no responses', async () => {
    mockOwnOpportunity('open');
    await renderDetail();

    expect(screen.getByText('No responses yet')).toBeOnTheScreen();
  });

  it("shows each responder's collaboration record", async () => {
    const firstResponse = buildOpportunityResponse({ completedCollaborationCount: 0 });
    mockOwnOpportunity('open', response, firstResponse);
    await renderDetail();

    expect(await screen.findByText('10 completed collaborations')).toBeOnTheScreen();
    expect(screen.getByText('First collaboration')).toBeOnTheScreen();
  });

  it('loads the responses on Retry', async () => {
    mockOwnOpportunity('open', response);
    mockError('get', `/opportunities/${id}/responses`, 500, 'internal_error');
    await renderDetail();
    await screen.findByText("Couldn't load responses.");
    mockOwnOpportunity('open', response);

    await pressButton('Retry');

    expect(await screen.findByText(response.message)).toBeOnTheScreen();
  });

  it('drops a withdrawn response on pull-to-refresh', async () => {
    mockOwnOpportunity('open', response, buildOpportunityResponse({ message: 'I can come.' }));
    await renderDetail();
    await screen.findByText('I can come.');
    mockOwnOpportunity('open', response);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await waitFor(() => expect(screen.queryByText('I can come.')).not.toBeOnTheScreen());
  });

  it('opens the edit form to extend a past deadline', async () => {
    mockOpportunity({}, [], { author: viewer, endsAt: '2020-01-01T00:00:00Z' });
    await renderDetail();

    await pressButton('Extend deadline');

    expect(await screen.findByRole('button', { name: /^Deadline/ })).toBeOnTheScreen();
  });

  it('starts the collaboration on Accept', async () => {
    mockOwnOpportunity('open', response);
    const requests = mockSuccess('patch', decisionPath, { ...response, state: 'accepted' });
    await renderDetail();

    await pressButton('Accept Tomas Keller');
    mockOwnOpportunity('in_progress', { ...response, state: 'accepted' });
    await pressDialogButton('Accept');

    expect(await screen.findByText("You're working with Tomas Keller")).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { state: 'accepted' } }]);
  });

  it('marks a response as declined', async () => {
    mockOwnOpportunity('open', response);
    const requests = mockSuccess('patch', decisionPath, { ...response, state: 'declined' });
    await renderDetail();

    await pressButton('Decline Tomas Keller');
    mockOwnOpportunity('open', { ...response, state: 'declined' });
    await pressDialogButton('Decline');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { state: 'declined' } }]);
  });

  it.each([
    ['Mark complete', 'completed', 'Status: Completed'],
    ['Cancel opportunity', 'cancelled', 'Status: Cancelled'],
  ] as const)('"%s" moves the state to %s', async (action, state, expectedStatus) => {
    mockOwnOpportunity('in_progress');
    await renderDetail();
    const requests = mockSuccess('patch', `/opportunities/${id}`, mockOwnOpportunity(state));

    await pressButton(action);
    await pressDialogButton(action);

    expect(await screen.findByLabelText(expectedStatus)).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { state } }]);
  });
});

describe('own opportunities', () => {
  it('shows a skeleton while loading', async () => {
    mockPending('get', '/me/opportunities');
    await renderScreen(['OwnOpportunities']);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('opens the form from the empty state', async () => {
    mockSuccess('get', '/me/opportunities', { items: [] });
    await renderScreen(['OwnOpportunities']);

    await pressButton('Post an opportunity');

    expect(await screen.findByRole('radio', { name: 'I need help' })).toBeChecked();
  });

  it('opens the form from the header of a filled list', async () => {
    mockSuccess('get', '/me/opportunities', { items: [buildOpportunity()] });
    await renderScreen(['OwnOpportunities']);

    await pressButton('New opportunity');

    expect(await screen.findByRole('radio', { name: 'I need help' })).toBeChecked();
  });

  it("names a completed opportunity's kind in the past tense", async () => {
    mockSuccess('get', '/me/opportunities', { items: [buildOpportunity({ state: 'completed' })] });

    await renderScreen(['OwnOpportunities']);

    expect(await screen.findByText('Asked for help')).toBeOnTheScreen();
  });

  it('lists posted opportunities with their response counts', async () => {
    mockSuccess('get', '/me/opportunities', { items: [buildOpportunity({ responseCount: 2 })] });
    await renderScreen(['OwnOpportunities']);

    expect(await screen.findByText(/^2 responses/)).toBeOnTheScreen();
  });

  it("lists the viewer's responses with their states", async () => {
    mockSuccess('get', '/me/opportunities', { items: [] });
    await renderScreen(['OwnOpportunities']);
    await screen.findByText('Nothing posted yet');
    const items = [buildOpportunity({ viewerResponseState: 'declined' })];
    const requests = mockSuccess('get', '/me/opportunities', { items });

    await pressTab('Responded');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
    expect(requests[0]?.url.searchParams.get('role')).toBe('responder');
  });
});
