import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import {
  openMediaPicker,
  pickImages,
  pickVideo,
  publishMedia,
  uploadImage,
  uploadVideo,
} from '../support/media';
import { createMember, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

const ALT_TEXT = 'A low sun over three green ridges, with the nearest field in shade.';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function expectUploadCount(page: Page, expectedCount: number) {
  return expect(page.getByRole('progressbar', { name: 'Uploading' })).toHaveCount(expectedCount);
}

test('photo field', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/create');
  await openMediaPicker(page);
  await expect(getButton(page, 'Record a video')).toBeInViewport();
  await captureScreen(page, 'media-picker');

  // Chromium denies every permission that the list leaves out.
  await page.context().grantPermissions([]);
  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Open Settings')).toBeInViewport();
  await captureScreen(page, 'media-permission-denied');
  await getButton(page, 'Not now').click();

  await getButton(page, 'Add photos or a video').click();
  await pickImages(page, 3);
  await getButton(page, 'Edit: Photo 2 of 3').click();
  // Focusing the input while the sheet slides in makes the browser scroll the sheet's container.
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await page.getByRole('textbox', { name: 'Alt text' }).fill(ALT_TEXT);
  await captureScreen(page, 'media-alt-text');
  await getButton(page, 'Done').click();
  await expectUploadCount(page, 0);

  await failRequests(page, '/media', 429, 'rate_limited');
  await getButton(page, 'Add photos').click();
  await pickImages(page);
  await expect(page.getByText(/failed to upload/)).toBeVisible();
  await holdRequests(page, '/media');
  await getButton(page, 'Add photos').click();
  await pickImages(page);
  await expectUploadCount(page, 1);
  await captureScreen(page, 'media-field-uploading-and-failed');
});

test('video field', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/create');
  await openMediaPicker(page);
  await pickVideo(page);
  await expect(getButton(page, 'Edit: Video')).toBeVisible();
  await expectUploadCount(page, 0);
  await captureScreen(page, 'media-field-video');
});

test('avatar field', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/profile');
  await getButton(page, 'Add: Profile photo').click();
  await pickImages(page);
  await expect(getButton(page, 'Change: Profile photo')).toBeVisible();
  await expectUploadCount(page, 0);
  await captureScreen(page, 'media-avatar');

  await failRequests(page, '/media', 422, 'corrupt_media');
  await getButton(page, 'Change: Profile photo').click();
  await pickImages(page);
  await expect(page.getByText('Photo failed to upload')).toBeVisible();
  await captureScreen(page, 'media-avatar-refused');
});

test('photo viewer', async ({ openApp }) => {
  const member = await createMember();
  const photos = await Promise.all([0, 1, 2].map((seed) => uploadImage(member, seed)));
  const failingPhoto = await uploadImage(member, 3);
  const { id } = await publishMedia(member, [...photos, failingPhoto], ALT_TEXT);
  const page = await openApp(member, `/c/${id}`);
  await failRequests(page, `/media/${failingPhoto.id}/medium`);
  await expect(getButton(page, /^Photo 1 of 4/).locator('img')).toBeVisible();
  await captureScreen(page, 'media-hero');

  await getButton(page, /^Photo 1 of 4/).click();
  await getButton(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 4' }).locator('img')).toHaveCount(2);
  await captureScreen(page, 'media-viewer');

  await getButton(page, 'Zoom in').click();
  await expect(getButton(page, 'Zoom out')).toBeVisible();
  await captureScreen(page, 'media-viewer-zoomed');

  await getButton(page, 'Next photo').click();
  await expect(page.getByRole('heading', { name: '3 of 4' })).toBeVisible();
  await getButton(page, 'Next photo').click();
  await expect(page.getByText("This photo didn't load")).toBeVisible();
  await captureScreen(page, 'media-viewer-error');
});

test('video player', async ({ openApp }) => {
  const member = await createMember();
  const video = await uploadVideo(member);
  const page = await openApp(member, `/c/${(await publishMedia(member, [video])).id}`);
  await expect(getButton(page, 'Video').locator('img')).toBeVisible();
  await captureScreen(page, 'media-hero-video');

  await failRequests(page, video.url);
  await getButton(page, 'Video').click();
  await expect(page.getByText("This video didn't play")).toBeVisible();
  await captureScreen(page, 'media-player-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureScreen(page, 'media-player');
});

test('carousel row and share sheet', async ({ openApp }) => {
  const title = 'How we rebound a water-damaged parish register '.repeat(4).slice(0, 150);
  const author = await createMember();
  const photos = [await uploadImage(author, 0), await uploadImage(author, 1)];
  await author.publishContribution({ type: 'media', title, mediaIds: photos.map(({ id }) => id) });
  const page = await openApp(
    await signInMember('tomas@example.com'),
    `/u/${author.account.handle}`,
  );
  await getButton(page, 'Photo 2 of 2').scrollIntoViewIfNeeded();
  await expect(page.getByText('2/2')).toBeVisible();
  await captureScreen(page, 'media-carousel-row');

  await getButton(page, 'Share').click();
  await expect(getButton(page, 'Copy link')).toBeInViewport();
  await captureScreen(page, 'share-contribution-extreme');

  await page.goto('/profile');
  await getButton(page, 'Share profile').click();
  await expect(getButton(page, 'Copy link')).toBeInViewport();
  await captureScreen(page, 'share-profile');
});
