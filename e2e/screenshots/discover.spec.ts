import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { createLiveSession } from '../support/live';
import { captureLoadedScreen } from '../support/loadedScreen';
import { createMember, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

test('Discover for a new member', async ({ openApp }) => {
  const member = await createMember({ tags: ['retrofit', 'solar'] });
  const page = await openApp(member);
  await captureLoadedScreen(page, 'People to follow', 'discover-suggestions');

  await page
    .getByRole('button', { name: /^Follow / })
    .first()
    .click();
  await page.getByRole('button', { name: /^Join/ }).first().click();
  await captureLoadedScreen(page, 'Show my feed', 'discover-suggestions-picked');

  await page.getByRole('button', { name: 'Show my feed' }).click();
  await page.getByText('Helpful').first().waitFor();
  // Otherwise this member would lead the suggestions in later captures.
  await page.close();
  await member.sendRequest('DELETE', '/me');
});

test('Discover with an opened question', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'));
  await page.getByText('Is a heat pump worth it').click();
  await captureLoadedScreen(page, 'Set your boiler', 'discover-opened-question');
});

test('Discover segments', async ({ openApp }) => {
  const host = await signInMember('maya@example.com');
  const roomPath = await createLiveSession(host);
  const page = await openApp(await signInMember('ana@example.com'));
  await captureLoadedScreen(page, 'Ask me about solar quotes', 'discover-for-you');
  await host.sendRequest('POST', `${roomPath}/end`);

  await page.getByRole('tab', { name: 'People' }).click();
  await captureLoadedScreen(page, '@', 'discover-people');

  await page.getByRole('tab', { name: 'Opportunities' }).click();
  await captureLoadedScreen(page, 'Your opportunities', 'discover-opportunities');

  await page.getByRole('button', { name: 'Skill', exact: true }).click();
  await captureLoadedScreen(page, 'Filter by skill', 'discover-opportunities-skill');

  await page.getByRole('searchbox', { name: 'Skill' }).fill('thatching');
  await page.getByRole('button', { name: 'Show opportunities' }).click();
  await captureLoadedScreen(page, 'Clear filters', 'discover-opportunities-no-matches');
});

test('Communities segment', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/?segment=communities');
  await captureLoadedScreen(page, 'Repair Café', 'discover-communities');
});

test('Live segment for a host', async ({ openApp }) => {
  const host = await createMember();
  await createLiveSession(host, undefined, { title: 'Rebinding a family cookbook' });
  const page = await openApp(host, '/?segment=live');
  await captureLoadedScreen(page, 'Your Lives', 'discover-live');
});

test('empty Live segment', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/?segment=live', (newPage) =>
    newPage.route(`${API_URL}/live*`, (route) => route.fulfill({ json: { items: [] } })),
  );
  await captureLoadedScreen(page, 'Nobody is Live yet', 'discover-live-empty');
});

test('Discover while offline', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/?segment=following');
  await page.getByText('Helpful').first().waitFor();
  await page.context().setOffline(true);
  await captureLoadedScreen(page, 'Offline', 'discover-following-offline');
});

test('Discover while loading and after a failure', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/', (newPage) =>
    holdRequests(newPage, '/feed/for-you'),
  );
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'discover-loading');

  await failRequests(page, '/feed/following');
  await page.getByRole('tab', { name: 'Following' }).click();
  await captureLoadedScreen(page, "This didn't load", 'discover-error');
});

test('tag', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/tags/retrofit');
  await captureLoadedScreen(page, '#retrofit', 'discover-tag');

  await page.getByRole('tab', { name: 'Most helpful' }).click();
  await captureLoadedScreen(page, 'points in this tag', 'discover-tag-people');
});

test('search', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/search');
  const searchField = page.getByRole('searchbox');
  await captureLoadedScreen(page, 'More to explore', 'search-start');

  await searchField.fill('cafe');
  await searchField.press('Enter');
  await captureLoadedScreen(page, 'See all', 'search-results');

  await searchField.fill('heat');
  await searchField.press('Enter');
  await captureLoadedScreen(page, '#heating', 'search-results-tags');

  await page.getByRole('tab', { name: 'Contributions' }).click();
  await page.getByRole('checkbox', { name: 'Guide' }).click();
  await captureLoadedScreen(page, 'Size a heat pump', 'search-type-filter');

  await page.getByRole('tab', { name: 'All' }).click();
  await searchField.fill('thatched roof repair');
  await captureLoadedScreen(page, 'No results', 'search-no-results');

  await searchField.clear();
  await captureLoadedScreen(page, 'Recent searches', 'search-recent');
});

test('search while loading, after a failure and offline', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/search');
  const searchField = page.getByRole('searchbox');

  await holdRequests(page, '/search');
  await searchField.fill('heat');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'search-loading');

  await failRequests(page, '/search');
  await searchField.fill('loft boards');
  await captureLoadedScreen(page, "This didn't load", 'search-error');

  await page.route(`${API_URL}/search?*`, (route) => route.abort());
  await page.context().setOffline(true);
  await searchField.fill('loft ladder');
  await captureLoadedScreen(page, "You're offline", 'search-offline');
});

test('empty feeds', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/?segment=following');
  await captureLoadedScreen(page, 'Nothing to read yet', 'discover-following-empty');

  await page.goto('/tags/mechanical ventilation systems');
  await captureLoadedScreen(page, 'Nothing here yet', 'discover-tag-empty-extreme');
});
