import { screen } from '@testing-library/react-native';

import type { Contribution } from '../../api/generated';
import { buildContribution } from '../../testing/factories/contribution';
import { buildOpportunity } from '../../testing/factories/opportunity';
import { viewer } from '../../testing/factories/user';
import { fillField, pressButton } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';

async function renderEditForm(contribution: Contribution) {
  const { id } = contribution;
  mockSuccess('get', `/contributions/${id}`, contribution);
  await renderScreen(['EditContribution', { id }]);
  await screen.findByRole('button', { name: 'Save changes' });
  return mockSuccess('patch', `/contributions/${id}`, contribution);
}

async function saveChanges() {
  await pressButton('Save changes');
  await waitForScreenClose();
}

function buildPoll(areOptionsEditable: boolean, overrides: Partial<Contribution> = {}) {
  const options = ['Wool', 'Foam'].map((label) => ({ id: crypto.randomUUID(), label }));
  return buildContribution({
    type: 'poll',
    poll: { options, areOptionsEditable },
    endsAt: '2099-01-01T00:00:00Z',
    ...overrides,
  });
}

it('shows a skeleton while loading', async () => {
  mockPending('get', '/contributions/:id');
  await renderScreen(['EditContribution', { id: crypto.randomUUID() }]);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('says that a deleted contribution is unavailable', async () => {
  mockError('get', '/contributions/:id', 404, 'not_found');
  await renderScreen(['EditContribution', { id: crypto.randomUUID() }]);

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});

it('shows the audience without a control', async () => {
  await renderEditForm(buildContribution({ audience: 'followers' }));

  expect(screen.getByText('Followers')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Audience/ })).not.toBeOnTheScreen();
});

it('edits poll options before the first vote', async () => {
  const requests = await renderEditForm(buildPoll(true));

  fillField('Option 2', 'Cork');
  await saveChanges();

  expect(requests).toMatchObject([{ body: { pollOptions: ['Wool', 'Cork'] } }]);
});

it('fixes poll options after the first vote', async () => {
  await renderEditForm(buildPoll(false));

  expect(screen.getByText("Options can't change after the first vote.")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Option 1')).not.toBeOnTheScreen();
});

it('saves a closed poll with its past end date', async () => {
  const endsAt = '2020-01-01T00:00:00Z';
  const requests = await renderEditForm(buildPoll(false, { state: 'closed', endsAt }));

  fillField('Details', 'Wool won.');
  await saveChanges();

  expect(requests).toMatchObject([{ body: { body: 'Wool won.', endsAt } }]);
});

it("saves an open opportunity's skills", async () => {
  const contribution = buildOpportunity();
  const requests = mockSuccess('patch', `/opportunities/${contribution.id}`, contribution);
  await renderEditForm(contribution);

  fillField('Skills', 'retrofit');
  await saveChanges();

  expect(requests).toMatchObject([{ body: { skills: ['surveying', 'retrofit'] } }]);
});

it('asks before discarding changes', async () => {
  await renderEditForm(buildContribution());

  fillField('Details', 'Solid walls.');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes an unchanged guide without asking', async () => {
  await renderEditForm(buildContribution({ type: 'guide', steps: [{ body: 'Cool it' }] }));

  await pressButton('Back');

  expect(await waitForScreenClose()).toBeOnTheScreen();
});

it('removes a cleared title from Detail', async () => {
  const post = buildContribution({ type: 'text', author: viewer, title: 'Old title', body: 'Tip' });
  mockSuccess('get', `/contributions/${post.id}`, post);
  mockSuccess('get', `/contributions/${post.id}/replies`, { items: [] });
  mockSuccess('patch', `/contributions/${post.id}`, { ...post, title: undefined });
  await renderScreen(['Contribution', { id: post.id }]);
  await pressButton('More options');
  await pressButton('Edit');
  await screen.findByDisplayValue('Old title');

  fillField('Title', '');
  await pressButton('Save changes');

  await screen.findByText('Tip');
  expect(screen.queryByText('Old title')).not.toBeOnTheScreen();
});
