import { expect, type Page } from '@playwright/test';

import {
  addVirtualAuthenticator,
  createUniqueEmail,
  fillIdentity,
  requestCode,
} from '../support/auth';
import { captureScreen } from '../support/capture';
import { pickImages } from '../support/media';
import { createMember, createUniqueHandle, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function captureWithText(page: Page, expectedText: string, name: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureScreen(page, name);
}

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await page.addStyleTag({
    content: '[data-testid="demo-controls"] { display: none !important; }',
  });
  await captureWithText(page, 'Use a passkey', 'auth-sign-in');

  await requestCode(page, createUniqueEmail());
  const codeInput = page.getByLabel('Six-digit code');
  await codeInput.fill('482');
  await captureScreen(page, 'auth-code');

  for (const wrongCode of ['482910', '482911', '482912', '482913', '482914']) {
    await codeInput.fill(wrongCode);
    await expect(page.getByText('That code is wrong')).toBeVisible();
  }
  await codeInput.fill('482915');
  await captureWithText(page, 'Try again in 10 minutes', 'auth-code-rate-limited');
});

test('expired session', async ({ openApp }) => {
  const member = await signInMember('ana@example.com');
  await member.sendRequest('POST', '/auth/sign-out');
  const page = await openApp(member);
  await captureWithText(page, 'Your session has ended', 'auth-sign-in-expired');

  await requestCode(page, createUniqueEmail());
  await expect(page.getByTestId('demo-controls')).toContainText(/\d{6}/);
  await pressButton(page, 'Demo accounts');
  await captureWithText(page, 'Community owner', 'auth-demo-accounts');
  await pressButton(page, 'Community owner');
  await expect(page.getByTestId('demo-controls')).toBeHidden();
});

test('onboarding', async ({ openApp }) => {
  const page = await openApp(await signInMember(createUniqueEmail()));
  const { account: seededAccount } = await signInMember('tomas@example.com');
  await fillIdentity(page, 'Tomas Kowalski', seededAccount.handle);
  await captureWithText(page, 'Handle taken', 'onboarding-identity-invalid');

  await pressButton(page, 'Add: Profile photo');
  await pickImages(page);
  await fillIdentity(page, 'Tomas Kowalski', createUniqueHandle());
  await expect(page.getByRole('button', { name: 'Change: Profile photo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  await captureWithText(page, 'is available', 'onboarding-identity');

  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Skills' }).fill('beekeeping, home repair, c++,');
  await captureWithText(page, 'retrofit', 'onboarding-tags');

  await pressButton(page, 'Finish');
  await captureWithText(page, 'Skip the code next time', 'onboarding-passkey-offer');
});

test('legal texts', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/guidelines');
  await captureWithText(page, 'Share what you know', 'legal-guidelines');
  await page.goto('/privacy');
  await captureWithText(page, 'What we keep', 'legal-privacy');
});

test('settings', async ({ openApp }) => {
  await signInMember('tomas@example.com');
  const page = await openApp(await signInMember('tomas@example.com'), '/settings');
  await captureWithText(page, 'Signing in', 'settings-home');

  for (const [rowName, expectedText, name] of [
    ['Edit profile', 'Bio', 'settings-edit-profile'],
    ['E-mail', 'New e-mail', 'settings-change-email'],
    ['Devices', 'This device', 'settings-devices'],
    ['Notifications', 'Mentions', 'settings-notifications'],
    ['Delete account', 'Unpaid Earnings', 'settings-delete-account'],
  ] as const) {
    await pressButton(page, rowName);
    await captureWithText(page, expectedText, name);
    await pressButton(page, 'Back');
  }

  await page.getByText('Goodturn version').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-home-end');
  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await captureWithText(page, "you'll need a connection", 'settings-sign-out-offline');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(false);

  await pressButton(page, 'Language');
  await captureWithText(page, 'Español', 'settings-language');
});

test('passkeys', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/passkeys', addVirtualAuthenticator);
  await captureWithText(page, 'No passkeys yet', 'settings-passkeys-empty');
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();
  await expect(page.getByText('Passkey added')).toBeHidden();
  await captureWithText(page, 'Remove', 'settings-passkeys');
});

test('extreme content in Spanish', async ({ openApp }) => {
  const member = await createMember({
    displayName: 'María de los Ángeles Fernández-Wolfeschlegelstein',
    handle: `${createUniqueHandle()}_wwww`,
  });
  const page = await openApp(member, '/settings');
  await pressButton(page, 'Language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await captureWithText(page, 'Preferencias', 'settings-home-extreme');

  await pressButton(page, 'Atrás');
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await captureWithText(page, 'Aún no hay aportaciones', 'profile-own-spanish');
});

test('deletion summary states', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/delete', (newPage) =>
    holdRequests(newPage, '/me/deletion-summary'),
  );
  await captureWithText(page, "This can't be undone", 'settings-delete-account-loading');
  await failRequests(page, '/me/deletion-summary');
  await page.reload();
  await captureWithText(page, "This didn't load", 'settings-delete-account-error');
});
