import { screen, waitFor } from '@testing-library/react-native';

import type { ReputationEvent, ReputationSummary } from '../../api/generated';
import { buildProfile } from '../../testing/factories/profile';
import { viewer } from '../../testing/factories/user';
import { pressButton } from '../../testing/interactions';
import { mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';

function buildEvent(overrides: Partial<ReputationEvent> = {}): ReputationEvent {
  return {
    id: crypto.randomUUID(),
    kind: 'accepted_answer',
    points: 15,
    isReversal: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

async function renderReputation(
  summary: Partial<ReputationSummary>,
  events: ReputationEvent[] = [],
) {
  const reputationSummary = { peopleHelpedCount: 0, byKind: [], byTag: [], ...summary };
  mockSuccess('get', '/users/:id', buildProfile({ ...viewer, reputationSummary }));
  mockSuccess('get', '/users/:id/reputation-events', { items: events });
  await renderScreen(['Reputation', { userId: viewer.id }]);
  await screen.findByRole('heading', { name: 'History' });
}

it('shows the number of people helped', async () => {
  await renderReputation({ peopleHelpedCount: 1 });

  expect(screen.getByText('Helped 1 person')).toBeOnTheScreen();
});

it("shows each kind's points with the rule that earns them", async () => {
  await renderReputation({ byKind: [{ kind: 'helpful_mark', points: 338 }] });

  expect(screen.getByText('+338')).toBeOnTheScreen();
  expect(screen.getByText('+2 each, up to 20 points a day')).toBeOnTheScreen();
});

it('shows the points of every tag on request', async () => {
  const tags = ['retrofit', 'heating', 'solar', 'plumbing', 'insulation'];
  await renderReputation({ byTag: tags.map((tag) => ({ tag, points: 15 })) });

  await pressButton('Show all 5 tags');

  expect(screen.getByRole('button', { name: 'insulation, 15 points' })).toBeOnTheScreen();
});

it("opens an event's source", async () => {
  const id = crypto.randomUUID();
  const requests = mockPending('get', `/contributions/${id}`);
  const event = buildEvent({ contribution: { id, type: 'question', excerpt: 'Which boiler?' } });
  await renderReputation({}, [event]);

  await pressButton(/Which boiler\?/);

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('lists an event without a link when the viewer cannot see its source', async () => {
  await renderReputation({}, [buildEvent()]);

  expect(await screen.findByText('Answer accepted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Answer accepted/ })).toBeNull();
});

it('sums consecutive marks on one source in one row', async () => {
  const contribution = { id: crypto.randomUUID(), type: 'guide', excerpt: 'Radiators' } as const;
  const buildMark = () => buildEvent({ kind: 'helpful_mark', points: 2, contribution });

  await renderReputation({}, [buildMark(), buildMark(), buildEvent({ contribution })]);

  expect(await screen.findByRole('button', { name: /Marked helpful 2 times/ })).toHaveTextContent(
    /\+4$/,
  );
});

it('describes a reversal', async () => {
  await renderReputation({}, [buildEvent({ kind: 'helpful_mark', points: -2, isReversal: true })]);

  expect(await screen.findByText('Helpful mark removed')).toBeOnTheScreen();
  expect(screen.getByText('−2')).toBeOnTheScreen();
});

it('offers to find questions when the history is empty', async () => {
  await renderReputation({});

  expect(await screen.findByRole('button', { name: 'Find questions to answer' })).toBeOnTheScreen();
});
