import { expect, type Page } from '@playwright/test';

import { createUniqueHandle, readLatestCode } from './member';

export function createUniqueEmail(): string {
  return `${createUniqueHandle()}@example.com`;
}

/** Submits the sign-in form or the e-mail change form, and waits for the code input. */
export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
}

export async function verifyEmail(page: Page, email: string) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(await readLatestCode(email));
}

export async function fillIdentity(page: Page, displayName: string, handle: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
}

/** Adds a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
