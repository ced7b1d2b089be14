import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { Account } from '../../apps/mobile/src/api/generated';
import {
  addVirtualAuthenticator,
  createUniqueEmail,
  fillIdentity,
  verifyEmail,
} from '../support/auth';
import { createMember, createUniqueHandle, signInMember } from '../support/member';
import { test } from '../support/test';

function pressDialogButton(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

async function signOut(page: Page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await pressDialogButton(page, 'Sign out');
}

test.describe('handles', () => {
  // Both checks claim one handle, so they run in order and each releases it. Projects share a database.
  test.describe.configure({ mode: 'default' });
  const getHandleSuffix = () => (test.info().project.name === 'phone' ? '' : '_tablet');
  const getOwnerEmail = () => `ana_build${getHandleSuffix()}@example.com`;

  test.afterEach(async () => {
    const owner = await signInMember(getOwnerEmail());
    await owner.sendRequest('DELETE', '/me');
  });

  test('acceptance check 1: sign-up leads to the empty state with suggestions', async ({
    openApp,
  }) => {
    const tag = createUniqueHandle();
    const suggestedName = `Iris ${tag}`;
    await createMember({ displayName: suggestedName, tags: [tag] });
    const page = await openApp(null);

    await verifyEmail(page, getOwnerEmail());
    await fillIdentity(page, 'Ana Ribeiro', `ana_build${getHandleSuffix()}`);
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('textbox', { name: 'Skills and interests' }).fill(tag);
    await page.getByRole('button', { name: 'Finish' }).click();
    await page.getByRole('button', { name: 'Not now' }).click();

    await expect(page.getByText('Follow a few people or join a community')).toBeVisible();
    await expect(page.getByText(suggestedName)).toBeVisible();
  });

  test('acceptance check 2: a handle in another case is taken', async ({ openApp }) => {
    const owner = await signInMember(getOwnerEmail());
    await owner.sendRequest('PUT', '/me/profile', {
      handle: `ana_build${getHandleSuffix()}`,
      displayName: 'Ana Ribeiro',
      tags: ['retrofit'],
    });
    const page = await openApp(await signInMember(createUniqueEmail()));

    await fillIdentity(page, 'Ana Torres', `Ana_Build${getHandleSuffix()}`);

    await expect(page.getByText('Handle taken')).toBeVisible();
  });
});

test('a passkey added after onboarding signs in without an address', async ({ openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp(await signInMember(email), '/', addVirtualAuthenticator);
  await fillIdentity(page, 'Noor Haddad', createUniqueHandle());
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Add tag' }).first().click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Passkey added')).toBeVisible();
  await signOut(page);

  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText(email)).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/passkeys', addVirtualAuthenticator);
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByRole('button', { name: 'Remove passkey' }).click();
  await pressDialogButton(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await signOut(page);

  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(page.getByText("That passkey didn't work")).toBeVisible();
});

test('a code moves the account to a new address', async ({ openApp }) => {
  const member = await createMember();
  const newEmail = createUniqueEmail();
  const page = await openApp(member, '/settings/email');

  await verifyEmail(page, newEmail);

  await expect(page.getByText('E-mail changed')).toBeVisible();
  expect(await member.sendRequest<Account>('GET', '/me')).toMatchObject({ email: newEmail });
});

test('signing out another device ends its session', async ({ openApp }) => {
  const member = await createMember();
  const otherPage = await openApp(await signInMember(member.account.email), '/settings');
  const page = await openApp(member, '/settings/devices');

  await page.getByRole('button', { name: 'Sign out of' }).click();
  await pressDialogButton(page, 'Sign out');

  await expect(otherPage.getByText('Your session has ended')).toBeVisible();
});

test('the data export contains the profile', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/settings');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const json = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(json)).toMatchObject({ profile: [{ email: member.account.email }] });
});

test('deleting the account signs out and invalidates the token', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/settings/delete');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await pressDialogButton(page, 'Delete for good');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeEmpty();
  await expect(member.sendRequest('GET', '/me')).rejects.toThrow('401');
});
