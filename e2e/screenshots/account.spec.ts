import { expect, type Page } from '@playwright/test';

import {
  addVirtualAuthenticator,
  createUniqueEmail,
  fillIdentity,
  requestCode,
} from '../support/auth';
import { captureScreen } from '../support/capture';
import { captureLoadedScreen } from '../support/loadedScreen';
import { pickImages } from '../support/media';
import { createMember, createUniqueHandle, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function captureLoadingScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, name);
}

function hideDemoControls(page: Page) {
  return page.addStyleTag({
    content: '[data-testid="demo-controls"] { display: none !important; }',
  });
}

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await hideDemoControls(page);
  await captureLoadedScreen(page, 'Use a passkey', 'auth-sign-in');

  await requestCode(page, createUniqueEmail());
  const codeInput = page.getByLabel('Six-digit code');
  await codeInput.fill('482');
  await captureScreen(page, 'auth-code');

  for (const wrongCode of ['482910', '482911', '482912', '482913', '482914']) {
    await codeInput.fill(wrongCode);
    await expect(page.getByText('That code is wrong')).toBeVisible();
  }
  await captureScreen(page, 'auth-code-invalid');
  await codeInput.fill('482915');
  await captureLoadedScreen(page, 'Try again in 10 minutes', 'auth-code-rate-limited');
});

test('sign-in states', async ({ openApp }) => {
  const page = await openApp(null, '/', (newPage) => holdRequests(newPage, '/auth/code'));
  await hideDemoControls(page);
  const emailInput = page.getByRole('textbox', { name: 'E-mail' });
  await emailInput.fill('ana@example');
  await pressButton(page, 'Send me a code');
  await captureLoadedScreen(page, 'Enter an address like', 'auth-sign-in-invalid');

  await emailInput.fill('ana@example.com');
  await page.context().setOffline(true);
  await captureLoadedScreen(page, 'Offline', 'auth-sign-in-offline');
  await page.context().setOffline(false);
  await expect(page.getByText('Offline')).toBeHidden();

  await pressButton(page, 'Send me a code');
  await captureScreen(page, 'auth-sign-in-submitting');
});

test('expired session', async ({ openApp }) => {
  const member = await signInMember('ana@example.com');
  await member.sendRequest('POST', '/auth/sign-out');
  const page = await openApp(member);
  await captureLoadedScreen(page, 'Your session has ended', 'auth-sign-in-expired');

  await requestCode(page, createUniqueEmail());
  await expect(page.getByTestId('demo-controls')).toContainText(/\d{6}/);
  await pressButton(page, 'Demo accounts');
  await captureLoadedScreen(page, 'Community owner', 'auth-demo-accounts');
  await pressButton(page, 'Community owner');
  await expect(page.getByTestId('demo-controls')).toBeHidden();
});

test('onboarding', async ({ openApp }) => {
  const page = await openApp(await signInMember(createUniqueEmail()));
  const { account: seededAccount } = await signInMember('tomas@example.com');
  await fillIdentity(page, 'Tomas Kowalski', seededAccount.handle);
  await captureLoadedScreen(page, 'Handle taken', 'onboarding-identity-invalid');

  await pressButton(page, 'Add: Profile photo');
  await pickImages(page);
  await fillIdentity(page, 'Tomas Kowalski', createUniqueHandle());
  await expect(page.getByRole('button', { name: 'Change: Profile photo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  await captureLoadedScreen(page, 'is available', 'onboarding-identity');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
  await captureLoadedScreen(page, 'Choose at least one tag', 'onboarding-tags-invalid');

  await page.getByRole('textbox', { name: 'Skills' }).fill('beekeeping, home repair, c++,');
  await captureLoadedScreen(page, 'retrofit', 'onboarding-tags');

  await pressButton(page, 'Finish');
  await captureLoadedScreen(page, 'Skip the code next time', 'onboarding-passkey-offer');
});

test('legal texts', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/guidelines');
  await captureLoadedScreen(page, 'Share what you know', 'legal-guidelines');
  await page.goto('/privacy');
  await captureLoadedScreen(page, 'What we keep', 'legal-privacy');
});

test('settings', async ({ openApp }) => {
  await signInMember('tomas@example.com');
  const page = await openApp(await signInMember('tomas@example.com'), '/settings');
  await captureLoadedScreen(page, 'Signing in', 'settings-home');

  for (const [rowName, expectedText, name] of [
    ['Edit profile', 'Bio', 'settings-edit-profile'],
    ['E-mail', 'New e-mail', 'settings-change-email'],
    ['Devices', 'This device', 'settings-devices'],
    ['Notifications', 'Mentions', 'settings-notifications'],
    ['Delete account', 'Unpaid Earnings', 'settings-delete-account'],
  ] as const) {
    await pressButton(page, rowName);
    await captureLoadedScreen(page, expectedText, name);
    await pressButton(page, 'Back');
  }

  await page.getByText('Goodturn version').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-home-end');
  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await captureLoadedScreen(page, "you'll need a connection", 'settings-sign-out-offline');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(false);

  await pressButton(page, 'Language');
  await captureLoadedScreen(page, 'Español', 'settings-language');
});

test('profile form states', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/profile');
  await fillIdentity(page, '', 'noor haddad');
  await pressButton(page, 'Save');
  await captureLoadedScreen(page, 'Fill this in', 'settings-edit-profile-invalid');

  await pressButton(page, 'Back');
  await captureLoadedScreen(page, 'Discard your changes?', 'settings-edit-profile-discard');
  await pressButton(page, 'Keep editing');

  await holdRequests(page, '/me/profile');
  await fillIdentity(page, 'Noor Haddad', createUniqueHandle());
  await pressButton(page, 'Save');
  await captureLoadedScreen(page, 'is available', 'settings-edit-profile-submitting');
});

test('device list states', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/devices', (newPage) =>
    holdRequests(newPage, '/auth/sessions'),
  );
  await captureLoadingScreen(page, 'settings-devices-loading');

  await page.unrouteAll();
  await page.goto('/settings');
  await expect(page.getByText('Signing in')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Devices');
  await captureLoadedScreen(page, "You're offline", 'settings-devices-offline');
});

test('passkeys', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/passkeys', addVirtualAuthenticator);
  await captureLoadedScreen(page, 'No passkeys yet', 'settings-passkeys-empty');
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();
  await expect(page.getByText('Passkey added')).toBeHidden();
  await captureLoadedScreen(page, 'Remove', 'settings-passkeys');
});

test('extreme content in Spanish', async ({ openApp }) => {
  const member = await createMember({
    displayName: 'María de los Ángeles Fernández-Wolfeschlegelstein',
    handle: `${createUniqueHandle()}_wwww`,
  });
  const page = await openApp(member, '/settings');
  await pressButton(page, 'Language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await captureLoadedScreen(page, 'Preferencias', 'settings-home-extreme');

  await pressButton(page, 'Atrás');
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await captureLoadedScreen(page, 'Aún no hay aportaciones', 'profile-own-spanish');
});

test('deletion summary states', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/delete', (newPage) =>
    holdRequests(newPage, '/me/deletion-summary'),
  );
  await captureLoadingScreen(page, 'settings-delete-account-loading');
  await failRequests(page, '/me/deletion-summary');
  await page.reload();
  await captureLoadedScreen(page, "This didn't load", 'settings-delete-account-error');
});
