import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { fillFields, openForm, pressButton } from '../support/create';
import { pickImages } from '../support/media';
import { createMember, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

test('picker and drafts', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/create');
  await openForm(page, 'Guide');
  await fillFields(page, { Title: 'Bleeding a radiator' });
  await pressButton(page, 'Back');
  await expect(page.getByText('Drafts')).toBeVisible();
  await captureScreen(page, 'create-picker');

  await failRequests(page, '/media', 503, 'storage_unavailable');
  await openForm(page, 'Photo or video');
  await fillFields(page, { Title: 'عزل العلية قبل الشتاء '.repeat(6) });
  await pressButton(page, 'Add photos or a video');
  await pickImages(page);
  await expect(page.getByText('Photo failed to upload')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'create-media-failed');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Bleeding a radiator/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'create-picker-drafts-extreme');
});

test('post, question, resource and challenge forms', async ({ openApp }) => {
  const page = await openApp(await signInMember('priya@example.com'), '/create');
  await openForm(page, 'Post');
  await captureScreen(page, 'create-post-empty');
  await pressButton(page, 'Audience: Everyone');
  await expect(page.getByRole('radio', { name: 'Home Energy' })).toBeVisible();
  await captureScreen(page, 'create-audience');
  await page.getByRole('radio', { name: 'Home Energy' }).click();
  await pressButton(page, 'Back');

  await openForm(page, 'Question');
  await fillFields(page, {
    Question: 'Should I insulate a suspended floor from above or below?',
    Details: 'There is a 40 cm crawl space. Any advice, @to',
  });
  await expect(page.getByRole('button', { name: '@tomas_k' })).toBeVisible();
  await captureScreen(page, 'create-question-mention');
  await pressButton(page, 'Back');

  await openForm(page, 'Resource');
  await fillFields(page, { Link: 'heat loss calculator' });
  await pressButton(page, 'Publish');
  await expect(page.getByText('Enter a web address')).toBeVisible();
  await captureScreen(page, 'create-resource-invalid');
  await pressButton(page, 'Back');

  await openForm(page, 'Challenge');
  await fillFields(page, { Description: 'Read your meter every morning for two weeks.' });
  await pressButton(page, 'In 14 days');
  await page.context().setOffline(true);
  await expect(page.getByText('Offline').last()).toBeVisible();
  await captureScreen(page, 'create-challenge-offline');
});

test('media, poll and opportunity forms', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/create');
  await openForm(page, 'Poll');
  await pressButton(page, 'Add an option');
  await pressButton(page, 'In 3 days');
  await fillFields(page, {
    'Option 1': 'Draught-proofing',
    'Option 2': 'Reading a smart meter',
    'Option 3': 'Balancing radiators',
    Question: 'Which workshop should we run next?',
  });
  await captureScreen(page, 'create-poll');
  await pressButton(page, 'Back');

  await openForm(page, 'Opportunity');
  await fillFields(page, { Skills: 'retrofit,surveying,', Title: 'Survey our hall for heat loss' });
  await captureScreen(page, 'create-opportunity');
  await pressButton(page, 'Back');

  await holdRequests(page, '/media');
  await openForm(page, 'Photo or video');
  await captureScreen(page, 'create-media-empty');
  await pressButton(page, 'Add photos or a video');
  await pickImages(page, 2);
  await expect(page.getByText('2/10')).toBeVisible();
  await pressButton(page, 'Publish');
  await expect(page.getByText('Waiting for 2 uploads')).toBeVisible();
  await captureScreen(page, 'create-media-submitting');

  await pressButton(page, 'Back');
  await page.getByText('publishing…').scrollIntoViewIfNeeded();
  await captureScreen(page, 'create-picker-publishing');
});

test('guide editor', async ({ openApp }) => {
  const page = await openApp(await signInMember('tomas@example.com'), '/create');
  await openForm(page, 'Guide');
  await pressButton(page, 'Add a step');
  await fillFields(page, {
    'Step 2': 'Open the valve a quarter turn. Close it when the hiss becomes a _dribble_.',
    Title: 'Bleeding a radiator',
    Introduction: 'Cold at the top? You need:\n- A radiator key\n- An old towel',
    'Step 1': 'Turn the heating **off** and wait an hour.',
  });
  await captureScreen(page, 'create-guide');

  await pressButton(page, 'Add a photo to step 1');
  await pickImages(page);
  await expect(page.getByText('Photo for step 1')).toBeVisible();
  await page.getByRole('button', { name: 'Add a step' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'create-guide-step-image');

  await page.getByRole('radio', { name: 'Coin price' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('5');
  await page.getByRole('textbox', { name: 'Preview' }).fill('A ten-minute fix for cold radiators.');
  await captureScreen(page, 'create-access');

  await page.getByRole('radio', { name: /^Members/ }).click();
  await page.getByRole('radio', { name: 'Coins' }).first().click();
  await captureScreen(page, 'create-access-tier');

  await pressButton(page, 'Preview');
  await expect(page.getByRole('heading', { name: 'Bleeding a radiator' })).toBeVisible();
  await captureScreen(page, 'create-guide-preview');
});

test('edit form', async ({ openApp }) => {
  const author = await createMember();
  const { id, poll } = await author.publishContribution({
    type: 'poll',
    audience: 'followers',
    title: 'Which stitch should I teach next?',
    pollOptions: ['Coptic', 'Long stitch'],
    endsAt: `${new Date().getFullYear() + 1}-02-01T18:00:00Z`,
  });
  await author.sendRequest('POST', `/contributions/${id}/vote`, { optionId: poll?.options[0]?.id });

  const page = await openApp(author, `/c/${id}/edit`);
  await expect(page.getByText('Long stitch')).toBeVisible();
  await captureScreen(page, 'create-edit-poll-voted');

  const loadingPage = await openApp(author, `/c/${id}/edit`, (newPage) =>
    holdRequests(newPage, `/contributions/${id}`),
  );
  await expect(loadingPage.getByRole('heading', { name: 'Edit' })).toBeVisible();
  await captureScreen(loadingPage, 'create-edit-loading');
});
