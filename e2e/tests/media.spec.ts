import { expect, type Locator, type Page } from '@playwright/test';

import { createUniqueEmail, fillIdentity, verifyEmail } from '../support/auth';
import { APP_URL } from '../support/environment';
import {
  openMediaPicker,
  pickImages,
  pickVideo,
  publishMedia,
  uploadImage,
} from '../support/media';
import { createMember, createUniqueHandle } from '../support/member';
import { failRequests } from '../support/network';
import { test } from '../support/test';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function expectLoadedImage(container: Locator, expectedWidth: number) {
  return expect(container.locator('img')).toHaveJSProperty('naturalWidth', expectedWidth);
}

test('a failed photo survives a restart and is published after Retry', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/create');
  await failRequests(page, '/media', 503, 'storage_unavailable');
  await openMediaPicker(page);
  await pickImages(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Winter sun');
  await expect(page.getByText('Photo failed to upload')).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('persist:drafts')?.includes('failure'));

  await page.unrouteAll();
  await page.goto('/create');
  await page.getByRole('button', { name: /^Winter sun/ }).click();
  await getButton(page, 'Retry: Photo').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeHidden();
  await getButton(page, 'Publish').click();

  await expectLoadedImage(getButton(page, 'Photo'), 800);
});

test('a picked video is published with a poster and plays', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/create');
  await openMediaPicker(page);
  await pickVideo(page);
  await expect(getButton(page, 'Edit: Video')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeHidden();
  await getButton(page, 'Publish').click();
  await expectLoadedImage(getButton(page, 'Video'), 640);

  await getButton(page, 'Video').click();

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('the viewer pages on a swipe and zooms on a double tap', async ({ openApp }) => {
  const member = await createMember();
  const photos = [await uploadImage(member, 0), await uploadImage(member, 1)];
  const page = await openApp(member, `/c/${(await publishMedia(member, photos)).id}`);
  await getButton(page, 'Photo 1 of 2').click();
  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();

  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(60, 420, { steps: 8 });
  await page.mouse.up();
  const photo = page.getByRole('img', { name: 'Photo 2 of 2' });
  await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 390 });

  await page.mouse.dblclick(195, 420);
  await expect.poll(() => photo.boundingBox()).toMatchObject({ width: 975 });
});

test('a copied link opens for a new member after onboarding, above the tabs', async ({
  openApp,
}) => {
  const author = await createMember();
  const { id } = await author.publishContribution({ body: 'Wax the thread before you sew.' });
  const authorPage = await openApp(author, `/c/${id}`);
  await authorPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(authorPage, 'Share').click();
  await getButton(authorPage, 'Copy link').click();
  await expect(authorPage.getByText('Link copied')).toBeVisible();
  const link = await authorPage.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${APP_URL}/c/${id}`);

  const page = await openApp(null, link);
  await verifyEmail(page, createUniqueEmail());
  await fillIdentity(page, 'Lena Fischer', createUniqueHandle());
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Skills and interests' }).fill('sewing');
  await page.keyboard.press('Enter');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Not now').click();
  await expect(page.getByText('Wax the thread before you sew.')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test("a profile's QR code is shared as an image", async ({ openApp }) => {
  const page = await openApp(await createMember(), '/profile');
  await getButton(page, 'Share profile').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share QR').click();

  expect((await download).suggestedFilename()).toBe('goodturn-qr-code.png');
});
