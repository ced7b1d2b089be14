import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import type { Media } from '../../apps/mobile/src/api/generated';
import { API_URL } from './environment';
import { drawLandscape } from './landscape';
import type { Member } from './member';

/** Four seconds of drawLandscape(0), as VP9 in MP4, which every Chromium build decodes. */
const VIDEO_PATH = `${import.meta.dirname}/landscape.mp4`;

async function pickFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}

/** Picks generated images. Call it after pressing the control that opens the picker's sheet. */
export function pickImages(page: Page, count = 1) {
  const images = Array.from({ length: count }, (_, index) => ({
    name: `landscape-${index}.png`,
    mimeType: 'image/png',
    buffer: drawLandscape(index),
  }));
  return pickFiles(page, images);
}

/** Picks a short video. Call it after pressing the control that opens the picker's sheet. */
export function pickVideo(page: Page) {
  return pickFiles(page, VIDEO_PATH);
}

async function uploadFile(member: Member, content: Buffer<ArrayBuffer>, query = '') {
  const body = new FormData();
  body.append('file', new Blob([content]));
  const response = await fetch(`${API_URL}/media${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${member.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /media returned ${response.status}: ${await response.text()}`);
  }
  // The contract defines the body of a successful response.
  return (await response.json()) as Media;
}

/** Uploads a generated image through the API. */
export function uploadImage(member: Member, seed = 0): Promise<Media> {
  return uploadFile(member, drawLandscape(seed));
}

/** Uploads a short video and its poster through the API. */
export async function uploadVideo(member: Member): Promise<Media> {
  const poster = await uploadImage(member);
  return uploadFile(member, await readFile(VIDEO_PATH), `?posterMediaId=${poster.id}`);
}

/** Publishes photos or a video for followers only, so that each download needs the bearer header. */
export function publishMedia(member: Member, media: Media[], altText = '') {
  return member.publishContribution({
    type: 'media',
    audience: 'followers',
    title: 'Where the winter sun reaches our field',
    body: 'I took these an hour apart before choosing a place for the panels.',
    mediaIds: media.map(({ id }) => id),
    mediaAltTexts: Object.fromEntries(media.map(({ id }) => [id, altText])),
  });
}

/** Opens the media form from the Create screen, and then its picker's sheet. */
export async function openMediaPicker(page: Page) {
  await page.getByRole('button', { name: /^Photo or video/ }).click();
  await page.getByRole('button', { name: 'Add photos or a video' }).click();
}
