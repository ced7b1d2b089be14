import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Contribution, Reply, SearchResultPage } from '../../apps/mobile/src/api/generated';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { uploadImage } from '../support/media';
import { createCreator, createMember, type Member, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

const TITLES = {
  question: 'Is a heat pump worth it in a 1930s house?',
  lockedGuide: 'Size a heat pump from your gas bills',
  guide: 'Bleeding a radiator',
  poll: 'Which workshop should we run next?',
  resource: 'How to read a query plan',
  challenge: 'Find your always-on watts',
  opportunity: 'Survey our village hall for heat loss',
  text: 'Put the label above the box',
};

async function findContribution(viewer: Member, title: string): Promise<Contribution> {
  const path = `/search?query=${encodeURIComponent(title)}`;
  const { items } = await viewer.sendRequest<SearchResultPage>('GET', path);
  const contribution = items.find((item) => item.contribution?.title === title)?.contribution;
  if (!contribution) throw new Error(`No seeded contribution has the title "${title}"`);
  return contribution;
}

async function publishPhotos(): Promise<Contribution> {
  const author = await createMember();
  const photos = await Promise.all([0, 1, 2].map((seed) => uploadImage(author, seed)));
  return author.publishContribution({
    type: 'media',
    body: 'The same ridge at three times of day. Photograph a site before you choose where the panels go.',
    mediaIds: photos.map((photo) => photo.id),
    tags: ['photography'],
  });
}

function replaceFeed(items: Contribution[]) {
  return (page: Page) =>
    page.route(`${API_URL}/feed/for-you*`, (route) =>
      route.fulfill({ json: { items, hasSources: true } }),
    );
}

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

for (const [name, titles] of Object.entries({
  'question-guide': [TITLES.question, TITLES.lockedGuide, TITLES.text],
  'poll-resource': [TITLES.poll, TITLES.resource],
  'challenge-opportunity': [TITLES.challenge, TITLES.opportunity],
})) {
  test(`rows: ${name}`, async ({ openApp }) => {
    const viewer = await createMember();
    const items = await Promise.all(titles.map((title) => findContribution(viewer, title)));
    const page = await openApp(viewer, '/', replaceFeed(items));
    await expect(page.getByRole('article').first()).toBeVisible();
    await captureScreen(page, `contribution-rows-${name}`);
  });
}

test('photos', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/', replaceFeed([await publishPhotos()]));
  await expect(page.getByRole('article')).toBeVisible();
  await captureScreen(page, 'contribution-rows-photos');

  await page.getByRole('button', { name: 'The same ridge' }).click();
  await expect(page.getByText('No replies yet')).toBeVisible();
  await captureScreen(page, 'contribution-detail-photos');
});

for (const [name, title] of Object.entries({
  locked: TITLES.lockedGuide,
  guide: TITLES.guide,
  resource: TITLES.resource,
  opportunity: TITLES.opportunity,
})) {
  test(`detail: ${name}`, async ({ openApp }) => {
    const viewer = await createMember();
    const page = await openApp(viewer, `/c/${(await findContribution(viewer, title)).id}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `contribution-detail-${name}`);
  });
}

test('question', async ({ openApp }) => {
  const viewer = await signInMember('ana@example.com');
  const page = await openApp(viewer, `/c/${(await findContribution(viewer, TITLES.question)).id}`);
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await captureScreen(page, 'contribution-detail-question');

  await page.getByRole('button', { name: 'More options' }).click();
  await expect(page.getByRole('button', { name: 'Block' })).toBeInViewport();
  await captureScreen(page, 'contribution-detail-menu');
});

test("the viewer's own question", async ({ openApp }) => {
  const viewer = await signInMember('priya@example.com');
  const page = await openApp(viewer, `/c/${(await findContribution(viewer, TITLES.question)).id}`);
  await scrollToCenter(page.getByRole('button', { name: 'Accept instead' }).first());
  await page.getByPlaceholder('Write an answer').pressSequentially('Thanks @ma');
  await expect(page.getByRole('button', { name: '@maya_o' })).toBeVisible();
  await captureScreen(page, 'contribution-detail-answers-mention');
});

test('poll results', async ({ openApp }) => {
  const viewer = await createMember();
  const page = await openApp(viewer, `/c/${(await findContribution(viewer, TITLES.poll)).id}`);
  await page.getByRole('button', { name: 'Vote for' }).first().click();
  await expect(page.getByText(/^\d+ votes$/)).toBeVisible();
  await captureScreen(page, 'contribution-detail-poll');
});

test('challenge', async ({ openApp }) => {
  const viewer = await createMember();
  const page = await openApp(viewer, `/c/${(await findContribution(viewer, TITLES.challenge)).id}`);
  await page.getByRole('button', { name: 'Join the challenge' }).click();
  await expect(page.getByRole('heading', { name: 'Entries' })).toBeVisible();
  await captureScreen(page, 'contribution-detail-challenge');

  await page.getByRole('button', { name: /participants/ }).click();
  await expect(page.getByRole('button', { name: 'Follow Omar' })).toBeVisible();
  await captureScreen(page, 'contribution-participants');
});

test('a removed contribution that the viewer bought', async ({ openApp }) => {
  const [creator, buyer] = await Promise.all([createCreator(), createMember()]);
  const { id } = await creator.publishContribution({
    title: 'Wheat paste that keeps for a month',
    body: 'One part starch to five parts water, cooked until it turns clear. Sieve it twice.',
    preview: 'My workshop recipe.',
    access: 'coins',
    coinPrice: 5,
  });
  const receipt = `coins_20:${randomUUID()}`;
  await buyer.sendRequest('POST', '/coins/purchase', { store: 'app_store', receipt });
  await buyer.sendRequest('POST', '/coins/unlock', { contributionId: id, expectedPrice: 5 });
  await creator.sendRequest('DELETE', `/contributions/${id}`);

  const page = await openApp(buyer, `/c/${id}`);
  await expect(page.getByText('This was taken down')).toBeVisible();
  await captureScreen(page, 'contribution-detail-removed');
});

test('extreme content', async ({ openApp }) => {
  const author = await createMember({
    displayName: 'Maximiliana Wolkenstein-Featherstonehaugh de Silva',
  });
  const guide = await author.publishContribution({
    type: 'guide',
    audience: 'followers',
    title: 'Donaudampfschifffahrtsgesellschaftskapitänsmütze repair',
    steps: [
      {
        body: '## Tools\n\n- A **bone** folder\n- *Linen* thread, `18/3`\n\n> Ask @tomas_k or read [the manual](https://example.com).',
      },
      {
        body: `ابدأ من الزاوية اليمنى ثم اسحب الخيط\n\nhttps://example.com/${'stitch'.repeat(12)}`,
      },
    ],
  });
  await author.sendRequest<Reply>('POST', `/contributions/${guide.id}/replies`, {
    id: randomUUID(),
    body: 'Wax the thread first.',
  });
  const row = { ...guide, helpfulCount: 1_284_000, replyCount: 98_400 };

  const page = await openApp(author, '/', replaceFeed([row]));
  await expect(page.getByRole('article')).toBeVisible();
  await captureScreen(page, 'contribution-rows-extreme');

  await page.getByRole('button', { name: '98,400 replies' }).click();
  await expect(page.getByRole('heading', { name: 'Tools' })).toBeVisible();
  await captureScreen(page, 'contribution-detail-extreme');

  await page.getByRole('button', { name: 'Reply options' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'contribution-detail-edit-reply');
});

test('placeholder states', async ({ openApp }) => {
  const viewer = await createMember();
  const id = randomUUID();
  const apiPath = `/contributions/${id}`;

  const loadingPage = await openApp(viewer, `/c/${id}`, (page) => holdRequests(page, apiPath));
  await expect(loadingPage.getByRole('progressbar')).toBeVisible();
  await captureScreen(loadingPage, 'contribution-detail-loading');

  const errorPage = await openApp(viewer, `/c/${id}`, (page) => failRequests(page, apiPath));
  await expect(errorPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(errorPage, 'contribution-detail-error');

  const unavailablePage = await openApp(viewer, `/c/${id}`);
  await expect(unavailablePage.getByText("This isn't available")).toBeVisible();
  await captureScreen(unavailablePage, 'contribution-detail-unavailable');
});

test('replies that fail to load, and a reply past the limit', async ({ openApp }) => {
  const viewer = await createMember();
  const { id } = await findContribution(viewer, TITLES.question);
  const page = await openApp(viewer, `/c/${id}`, (newPage) =>
    failRequests(newPage, `/contributions/${id}/replies`),
  );
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'contribution-detail-replies-error');

  await page.getByPlaceholder('Write an answer').fill('Do the loft first. '.repeat(300));
  await expect(page.getByText(/^Use at most/)).toBeVisible();
  await captureScreen(page, 'contribution-detail-reply-invalid');
});
