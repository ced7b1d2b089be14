import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setWindowSize, TABLET_LANDSCAPE_SIZE } from '../../testing/device';
import { buildCommunity } from '../../testing/factories/community';
import { buildContribution } from '../../testing/factories/contribution';
import { buildLiveSession } from '../../testing/factories/live';
import { buildPerson } from '../../testing/factories/profile';
import { buildAccount } from '../../testing/factories/user';
import { pressButton, pressCheckbox, pressTab, pressText } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { renderScreen, renderTab } from '../../testing/renderScreen';

const SUGGESTIONS_TITLE = 'Follow a few people or join a community';

function mockForYouItem(title: string) {
  mockSuccess('get', '/feed/for-you', { items: [buildContribution({ title })], hasSources: true });
}

describe('For you', () => {
  it('shows a skeleton while it loads', async () => {
    mockPending('get', '/feed/for-you');

    await renderTab(['Discover']);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    mockError('get', '/feed/for-you', 500, 'internal_error');
    await renderTab(['Discover']);
    await screen.findByText("This didn't load");
    mockForYouItem('Which boiler?');

    await pressButton('Retry');

    expect(await screen.findByText('Which boiler?')).toBeOnTheScreen();
  });

  it('keeps the feed under an "Offline" banner', async () => {
    mockForYouItem('Which boiler?');
    const { setOffline } = await renderTab(['Discover']);
    await screen.findByText('Which boiler?');

    setOffline(true);

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Which boiler?')).toBeOnTheScreen();
  });

  it('shows a room that is live now', async () => {
    mockForYouItem('Which boiler?');
    const session = buildLiveSession({ title: 'Solar quotes', state: 'live' });
    mockSuccess('get', '/live', { items: [session] });

    await renderTab(['Discover']);

    expect(await screen.findByText('Solar quotes')).toBeOnTheScreen();
  });
});

describe('For you without follows or communities', () => {
  const community = buildCommunity({ name: 'Home Energy' });

  async function renderSuggestions() {
    const people = [
      buildPerson({ displayName: 'Maya Okafor', sharedTags: ['retrofit', 'solar'] }),
      buildPerson({ displayName: 'Joon Park' }),
    ];
    mockSuccess('get', '/feed/for-you', { items: [], hasSources: false });
    mockSuccess('get', '/suggestions/people', { items: people });
    mockSuccess('get', '/suggestions/communities', { items: [community] });
    mockSuccess('put', '/users/:id/follow');
    await renderTab(['Discover']);
    await screen.findByText('Maya Okafor');
    await screen.findByText('Home Energy');
    mockForYouItem('Which boiler?');
  }

  it('suggests people with their shared tags', async () => {
    await renderSuggestions();

    expect(screen.getByRole('heading', { name: SUGGESTIONS_TITLE })).toBeOnTheScreen();
    expect(screen.getByText('You both chose retrofit, solar')).toBeOnTheScreen();
  });

  it('keeps the suggestions in place after the first follow', async () => {
    await renderSuggestions();
    mockSuccess('get', '/suggestions/people', { items: [] });

    await pressButton('Follow Maya Okafor');

    await screen.findByRole('button', { name: 'Show my feed' });
    expect(screen.getByRole('button', { name: 'Following Maya Okafor' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow Joon Park' })).toBeOnTheScreen();
  });

  it('keeps the suggestions in place after the first join', async () => {
    await renderSuggestions();
    const membership = { role: 'member', state: 'active' };
    mockSuccess('post', '/communities/:id/join', { ...community, membership });
    mockSuccess('get', '/suggestions/communities', { items: [] });

    await pressButton(/^Join/);

    await screen.findByRole('button', { name: 'Show my feed' });
    expect(screen.getByText('Home Energy')).toBeOnTheScreen();
  });

  it('loads a feed that includes every pick on "Show my feed"', async () => {
    await renderSuggestions();
    await pressButton('Follow Maya Okafor');
    await screen.findByRole('button', { name: 'Show my feed' });
    await pressButton('Follow Joon Park');
    mockForYouItem('A post by Joon');

    await pressButton('Show my feed');

    expect(await screen.findByText('A post by Joon')).toBeOnTheScreen();
  });

  it('becomes the feed when the first follow happens elsewhere', async () => {
    await renderSuggestions();
    await pressTab('People');

    await pressButton('Follow Maya Okafor');
    await screen.findByText('Which boiler?', { includeHiddenElements: true });
    await pressTab('For you');

    expect(screen.getByText('Which boiler?')).toBeOnTheScreen();
    expect(screen.queryByText(SUGGESTIONS_TITLE)).toBeNull();
  });
});

describe('segments', () => {
  it('opens at the segment in the route', async () => {
    mockSuccess('get', '/feed/following', { items: [buildContribution({ title: 'Newest post' })] });

    await renderTab(['Discover', { segment: 'following' }]);

    expect(await screen.findByText('Newest post')).toBeOnTheScreen();
  });

  it('selects People each time that an empty Following feed leads there', async () => {
    mockSuccess('get', '/feed/following', { items: [] });
    await renderTab(['Discover', { segment: 'following' }]);
    await pressButton('Find people to follow');
    await pressTab('Following');

    await pressButton('Find people to follow');

    expect(await screen.findByRole('tab', { name: 'People', selected: true })).toBeOnTheScreen();
  });
});

describe('two panes', () => {
  beforeEach(() => setWindowSize(TABLET_LANDSCAPE_SIZE));

  it('marks only the open contribution as selected', async () => {
    const items = ['Which boiler?', 'Which pump?'].map((title) => buildContribution({ title }));
    mockSuccess('get', '/feed/following', { items });
    await renderTab(['Discover', { segment: 'following' }]);

    await pressButton('Which pump?');

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Which pump?');
  });

  it('marks the open person as selected', async () => {
    mockSuccess('get', '/suggestions/people', { items: [buildPerson()] });
    await renderTab(['Discover', { segment: 'people' }]);

    await pressText('Tomas Keller');

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Tomas Keller/);
  });
});

describe('Opportunities', () => {
  async function renderOpportunities() {
    const requests = mockSuccess('get', '/opportunities', { items: [] });
    await renderTab(['Discover', { segment: 'opportunities' }]);
    await screen.findByText('No open opportunities');
    return requests;
  }

  it('filters by kind', async () => {
    const requests = await renderOpportunities();

    await pressCheckbox('Offers help');

    await waitFor(() => expect(requests.at(-1)?.url.search).toBe('?kind=offer'));
  });

  it('filters by skill', async () => {
    const requests = await renderOpportunities();

    await pressButton('Skill');
    fireEvent.changeText(await screen.findByLabelText('Skill'), 'Surveying');
    await pressButton('Show opportunities');

    await waitFor(() => expect(requests.at(-1)?.url.search).toBe('?skill=surveying'));
  });

  it('filters by a suggested skill in one press', async () => {
    const requests = await renderOpportunities();

    await pressButton('Skill');
    await pressText('retrofit');

    await waitFor(() => expect(requests.at(-1)?.url.search).toBe('?skill=retrofit'));
  });

  it('clears filters that match nothing', async () => {
    await renderOpportunities();
    await pressCheckbox('Needs help');

    await pressButton('Clear filters');

    expect(screen.getByRole('checkbox', { name: 'Needs help' })).not.toBeChecked();
  });

  it("opens the viewer's own opportunities", async () => {
    const requests = mockSuccess('get', '/me/opportunities', { items: [] });
    await renderOpportunities();

    await pressButton(/Your opportunities/);

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe('Tag', () => {
  it('requests only unanswered questions on the Unanswered tab', async () => {
    const requests = mockSuccess('get', '/tags/contributions', { items: [] });
    await renderScreen(['Tag', { tag: 'c++' }]);
    await screen.findByText('Be the first to share something about c++.');

    await pressTab('Unanswered');

    await waitFor(() => expect(requests.at(-1)?.url.search).toBe('?tag=c%2B%2B&unanswered=true'));
  });

  it('lists the most helpful people with their points', async () => {
    mockSuccess('get', '/tags/people', { items: [buildPerson({ tagPoints: 410 })] });
    await renderScreen(['Tag', { tag: 'retrofit' }]);

    await pressTab('Most helpful');

    expect(await screen.findByText('410 points in this tag')).toBeOnTheScreen();
  });

  it("adds the tag to the viewer's tags and keeps the rest of the profile", async () => {
    const profileFields = { bio: 'Assessor.', avatarMediaId: crypto.randomUUID() };
    const account = buildAccount({ ...profileFields, tags: ['retrofit'] });
    const tags = ['retrofit', 'solar'];
    const requests = mockSuccess('put', '/me/profile', { ...account, tags });
    await renderScreen(['Tag', { tag: 'solar' }], { account });

    await pressButton('Add to your tags');

    expect(await screen.findByRole('button', { name: 'Added to your tags' })).toBeOnTheScreen();
    expect(requests[0]?.body).toMatchObject({ ...profileFields, tags });
  });

  it("refuses to remove the viewer's only tag", async () => {
    await renderScreen(['Tag', { tag: 'solar' }], { account: buildAccount({ tags: ['solar'] }) });

    await pressButton('Added to your tags');

    expect(await screen.findByText(/This is your only tag/)).toBeOnTheScreen();
  });
});
