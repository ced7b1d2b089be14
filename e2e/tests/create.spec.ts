import { expect, type Page } from '@playwright/test';

import type { ContributionPage } from '../../apps/mobile/src/api/generated';
import { fillFields, openForm, pressButton } from '../support/create';
import { API_URL } from '../support/environment';
import { pickImages } from '../support/media';
import { createCreator, createMember, type Member } from '../support/member';
import { test } from '../support/test';

async function listContributions(member: Member) {
  const path = `/users/${member.account.id}/contributions`;
  return (await member.sendRequest<ContributionPage>('GET', path)).items;
}

async function publishForm(page: Page) {
  await pressButton(page, 'Publish');
  await expect(page).toHaveURL(/\/c\/[\da-f-]{36}$/);
}

test('publishes a post, and Back from Detail goes to the tabs', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/inbox');
  await page.getByRole('tab', { name: 'Create' }).click();
  await openForm(page, 'Post');
  await fillFields(page, { 'Your post': 'Wax the thread first.', Tags: 'sewing' });

  await publishForm(page);

  await expect(page.getByText('Wax the thread first.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'sewing' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});

test('publishes photos from a draft that survived a restart', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/create');
  await openForm(page, 'Photo or video');
  await pressButton(page, 'Add photos or a video');
  await pickImages(page, 2);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto('/create');
  await page.getByRole('button', { name: /^Untitled/ }).click();

  await publishForm(page);

  expect(await listContributions(member)).toMatchObject([
    { type: 'media', media: [{ kind: 'image' }, { kind: 'image' }] },
  ]);
});

test('publishes a question to followers', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/create');
  await openForm(page, 'Question');
  await fillFields(page, { Question: 'Which glue stays flexible?' });
  await pressButton(page, 'Audience: Everyone');
  await page.getByRole('radio', { name: 'Followers' }).click();

  await publishForm(page);

  expect(await listContributions(member)).toMatchObject([
    { type: 'question', title: 'Which glue stays flexible?', audience: 'followers' },
  ]);
});

test('publishes a poll with a picked close date', async ({ openApp }) => {
  const member = await createMember();
  const closeTime = `${new Date().getFullYear() + 1}-06-01T18:30`;
  const page = await openApp(member, '/create');
  await openForm(page, 'Poll');
  await pressButton(page, 'Add an option');
  await fillFields(page, {
    Question: 'Which stitch next?',
    'Option 1': 'Coptic',
    'Option 2': 'Kettle',
    'Option 3': 'Saddle',
  });
  await page.getByRole('button', { name: 'Closes' }).click();
  await page.getByRole('dialog').locator('input').fill(closeTime);
  await pressButton(page, 'Done');

  await publishForm(page);

  const options = [{ label: 'Coptic' }, { label: 'Kettle' }, { label: 'Saddle' }];
  expect(await listContributions(member)).toMatchObject([
    { poll: { options }, endsAt: `${closeTime}:00Z` },
  ]);
});

test('publishes a guide with formatting, an image and reordered steps', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/create');
  await openForm(page, 'Guide');
  await pressButton(page, 'Add a step');
  await fillFields(page, { Title: 'Sew a pamphlet', 'Step 1': 'Sew it' });
  // Unlike fill, key presses report the cursor position, as a phone's keyboard does.
  await page.getByRole('textbox', { name: 'Step 2' }).pressSequentially('Fold it ');
  await pressButton(page, 'Bold');
  await page.keyboard.type('once');
  await pressButton(page, 'Add a photo to step 2');
  await pickImages(page);
  await expect(page.getByText('Photo for step 2')).toBeVisible();
  await pressButton(page, 'Move step 2 up');

  await publishForm(page);

  const [guide] = await listContributions(member);
  expect(
    await member.sendRequest<object>('GET', `/contributions/${guide?.id ?? ''}`),
  ).toMatchObject({
    steps: [{ body: 'Fold it **once**', media: { kind: 'image' } }, { body: 'Sew it' }],
  });
});

test('publishes a resource for Coins', async ({ openApp }) => {
  const creator = await createCreator();
  const page = await openApp(creator, '/create');
  await openForm(page, 'Resource');
  await fillFields(page, { Link: 'example.com/grain', Description: 'Paper grain, explained.' });
  await page.getByRole('radio', { name: 'Coin price' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('5');
  await page.getByRole('textbox', { name: 'Preview' }).fill('Why covers warp.');

  await publishForm(page);

  expect(await listContributions(creator)).toMatchObject([
    { url: 'https://example.com/grain', access: 'coins', coinPrice: 5 },
  ]);
});

test('publishes a challenge', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/create');
  await openForm(page, 'Challenge');
  await fillFields(page, { Description: 'Bind a notebook from scraps.' });
  await pressButton(page, 'In 7 days');

  await publishForm(page);

  await expect(page.getByText('ends in 7 days')).toBeVisible();
});

test('publishes an opportunity', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/create');
  await openForm(page, 'Opportunity');
  await page.getByRole('radio', { name: 'I can help' }).click();
  await fillFields(page, { Title: 'I repair spines', Skills: 'repair' });

  await publishForm(page);

  await expect(page.getByText('Offers help')).toBeVisible();
  await expect(page.getByLabel('Status: Open')).toBeVisible();
});

test('a retry after a lost response creates one item with the latest text', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/create');
  await page.route(
    `${API_URL}/contributions`,
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 503, json: { code: 'service_unavailable', message: '' } });
    },
    { times: 1 },
  );
  await openForm(page, 'Post');
  await fillFields(page, { 'Your post': 'First version' });
  await pressButton(page, 'Publish');
  await expect(page.getByText('Goodturn is unavailable')).toBeVisible();

  await fillFields(page, { 'Your post': 'Second version' });
  await publishForm(page);

  expect(await listContributions(member)).toMatchObject([{ body: 'Second version' }]);
});

test('edits a guide', async ({ openApp }) => {
  const member = await createMember();
  const steps = [{ body: 'Fold it' }, { body: 'Sew it' }];
  const { id } = await member.publishContribution({ type: 'guide', title: 'Pamphlets', steps });
  const page = await openApp(member, `/c/${id}`);
  await page.getByRole('button', { name: 'More options' }).click();
  await pressButton(page, 'Edit');

  await fillFields(page, { 'Step 2': 'Sew it with linen' });
  await pressButton(page, 'Save changes');

  await expect(page).toHaveURL(`/c/${id}`);
  await expect(page.getByText('Sew it with linen')).toBeVisible();
  await expect(page.getByText('Edited')).toBeVisible();
});
