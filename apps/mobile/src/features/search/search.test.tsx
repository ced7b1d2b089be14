import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { SearchResult } from '../../api/generated';
import { PagedRows } from '../../components/PagedList';
import { buildCommunity } from '../../testing/factories/community';
import { buildContribution } from '../../testing/factories/contribution';
import { buildLiveSession } from '../../testing/factories/live';
import { buildPerson } from '../../testing/factories/profile';
import { pressButton, pressCheckbox, pressTab, pressText } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { addRecentSearch, selectRecentSearches } from './recentSearchesSlice';

const personResult: SearchResult = {
  kind: 'people',
  person: buildPerson({ displayName: 'Heather Lund' }),
};

function renderSearch(recentTerms: string[] = []) {
  return renderScreen(['Search'], {
    prepareStore: (store) => recentTerms.forEach((term) => store.dispatch(addRecentSearch(term))),
  });
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function renderResults(items: SearchResult[], text = 'heat') {
  const requests = mockSuccess('get', '/search', { items });
  const app = await renderSearch();
  typeText(text);
  await screen.findAllByText(items.length > 0 ? 'See all' : /^No results/);
  return { ...app, requests };
}

describe('results', () => {
  it('shows a section for each of the five kinds', async () => {
    const opportunity = buildContribution({ type: 'opportunity', title: 'Heat survey' });

    await renderResults([
      { kind: 'contributions', contribution: buildContribution({ title: 'Heat pumps' }) },
      personResult,
      { kind: 'communities', community: buildCommunity({ name: 'Heat Savers' }) },
      { kind: 'opportunities', contribution: opportunity },
      { kind: 'live', liveSession: buildLiveSession({ title: 'Heat clinic' }) },
    ]);

    for (const text of ['Heat pumps', 'Heather Lund', 'Heat Savers', 'Heat survey', 'Heat clinic'])
      expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getAllByText('See all')).toHaveLength(5);
  });

  it('searches one kind on "See all"', async () => {
    const { requests } = await renderResults([personResult]);

    await pressButton('See all: People');

    await waitFor(() => expect(requests.at(-1)?.url.search).toBe('?query=heat&kind=people'));
  });

  it('opens a tag that starts with the term', async () => {
    mockSuccess('get', '/tag-suggestions', { items: ['heating'] });
    await renderResults([personResult], '#Heat');

    await pressButton('#heating');

    expect(await screen.findByRole('heading', { name: '#heating' })).toBeOnTheScreen();
  });

  it('filters contributions by type', async () => {
    const { requests } = await renderResults([personResult]);

    await pressTab('Contributions');
    await pressCheckbox('Guide');

    await waitFor(() => expect(requests.at(-1)?.url.searchParams.get('type')).toBe('guide'));
  });

  it('offers to ask a question when nothing matches', async () => {
    await renderResults([]);

    expect(screen.getByRole('button', { name: 'Ask a question' })).toBeOnTheScreen();
  });

  it('announces that nothing matches', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await renderResults([]);

    await waitFor(() => expect(announceSpy).toHaveBeenCalledWith('No results for “heat”'));
  });

  it('lists the question that the viewer has just asked', async () => {
    const contribution = buildContribution({ title: 'Is thatch warm?' });
    mockSuccess('post', '/contributions', contribution);
    mockSuccess('get', '/contributions/:id', contribution);
    await renderResults([], 'thatch');
    mockSuccess('get', '/search', { items: [{ kind: 'contributions', contribution }] });

    await pressButton('Ask a question');
    await pressButton('Publish');
    await screen.findByPlaceholderText('Write an answer');
    await pressButton('Back');

    expect(await screen.findByText('See all')).toBeOnTheScreen();
  });

  it('offers to search everything when one kind has no match', async () => {
    await renderResults([]);
    await pressTab('Live');

    await pressButton('Search everything');

    expect(screen.getByRole('tab', { name: 'All' })).toBeSelected();
  });

  it("shows a failure instead of the previous term's results", async () => {
    await renderResults([personResult]);
    mockError('get', '/search', 500, 'internal_error');

    typeText('solar');

    expect(await screen.findByText("This didn't load")).toBeOnTheScreen();
    expect(screen.queryByText('Heather Lund')).toBeNull();
  });
});

describe('typing', () => {
  it('sends one request for a burst of keystrokes', async () => {
    const requests = mockSuccess('get', '/search', { items: [personResult] });
    await renderSearch();

    ['h', 'he', 'heat '].forEach(typeText);

    await screen.findByText('Heather Lund');
    expect(requests.map(({ url }) => url.search)).toEqual(['?query=heat']);
  });

  it('does not render the list again', async () => {
    await renderResults([personResult]);
    const previousProps = screen.UNSAFE_getByType(PagedRows).props;

    typeText('heati');

    expect(screen.UNSAFE_getByType(PagedRows).props).toBe(previousProps);
  });

  it('keeps the previous results while the next ones load', async () => {
    await renderResults([personResult]);
    const requests = mockPending('get', '/search');

    typeText('heating');

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(screen.getByText('Heather Lund')).toBeOnTheScreen();
  });

  it('truncates a long term to 100 code points', async () => {
    const { requests } = await renderResults([], '🔥'.repeat(101));

    expect(requests[0]?.url.searchParams.get('query')).toBe('🔥'.repeat(100));
  });
});

describe('recent searches', () => {
  it('does not record a term that is only typed', async () => {
    const { store } = await renderResults([personResult]);

    expect(selectRecentSearches(store.getState())).toEqual([]);
  });

  it('lists a submitted term once the field is cleared', async () => {
    await renderResults([personResult]);

    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    typeText('');

    expect(await screen.findByRole('button', { name: 'heat' })).toBeOnTheScreen();
  });

  it('records the term when a result is opened', async () => {
    const { store } = await renderResults([personResult]);

    await pressText('Heather Lund');

    await waitFor(() => expect(selectRecentSearches(store.getState())).toEqual(['heat']));
  });

  it('keeps the eight newest terms, each once', async () => {
    const { store } = await renderSearch('a b c d e f g h i C'.split(' '));

    expect(selectRecentSearches(store.getState()).join(' ')).toBe('C i h g f e d b');
  });

  it('repeats a search', async () => {
    mockSuccess('get', '/search', { items: [personResult] });
    await renderSearch(['heat']);

    await pressButton('heat');

    expect(await screen.findByText('Heather Lund')).toBeOnTheScreen();
  });

  it('removes one term', async () => {
    await renderSearch(['heat', 'solar']);

    await pressButton(/Remove “heat”/);

    expect(screen.queryByText('heat')).toBeNull();
    expect(screen.getByText('solar')).toBeOnTheScreen();
  });

  it('clears every term', async () => {
    await renderSearch(['heat', 'solar']);

    await pressButton('Clear all');

    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});
