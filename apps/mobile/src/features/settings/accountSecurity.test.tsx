import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { api } from '../../api/api';
import type { DeletionSummary } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import {
  buildDeletionSummary,
  buildPasskey,
  buildPasskeyChallenge,
  buildSession,
} from '../../testing/factories/auth';
import { buildAccount } from '../../testing/factories/user';
import { fillField, pressButton } from '../../testing/interactions';
import { mockError, mockPending, mockRoute, mockSuccess } from '../../testing/mockApi';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';

describe('Change e-mail', () => {
  const newEmail = 'ana.ribeiro@example.com';

  async function verifyNewEmail() {
    mockSuccess('post', '/auth/email/code');
    fillField('New e-mail', newEmail);
    await pressButton('Send me a code');
    await screen.findByText('Check your e-mail');
    fillField('Six-digit code', '123456');
  }

  it('changes the address after a correct code', async () => {
    const requests = mockSuccess('put', '/auth/email', buildAccount({ email: newEmail }));
    const { store } = await renderScreen(['ChangeEmail']);

    await verifyNewEmail();

    await waitForScreenClose();
    expect(requests[0]?.body).toEqual({ email: newEmail, code: '123456' });
    expect(store.getState().session.account?.email).toBe(newEmail);
  });

  it('refuses the current address', async () => {
    await renderScreen(['ChangeEmail']);
    fillField('New e-mail', 'Ana@example.com');

    await pressButton('Send me a code');

    expect(await screen.findByText("That's already your address.")).toBeVisible();
  });

  it('returns to the address if another account uses it', async () => {
    mockError('put', '/auth/email', 409, 'email_taken');
    await renderScreen(['ChangeEmail']);

    await verifyNewEmail();

    expect(await screen.findByText('Another account uses that address.')).toBeVisible();
    expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue(newEmail);
  });
});

describe('Passkeys', () => {
  const listPath = '/auth/passkey/credentials';

  async function renderEmptyList() {
    mockSuccess('get', listPath, { items: [] });
    mockSuccess('post', '/auth/passkey/register/options', buildPasskeyChallenge());
    const app = await renderScreen(['Passkeys']);
    await screen.findByText('No passkeys yet');
    return app;
  }

  it('lists a passkey after its registration', async () => {
    const passkey = buildPasskey();
    await renderEmptyList();
    mockSuccess('post', '/auth/passkey/register', passkey);
    mockSuccess('get', listPath, { items: [passkey] });

    await pressButton('Add a passkey');

    expect(await screen.findByText(passkey.name)).toBeOnTheScreen();
  });

  it('explains a failure of the authenticator', async () => {
    const { services } = await renderEmptyList();
    services.passkeys.createCredential.mockRejectedValue(new Error('InvalidStateError'));

    await pressButton('Add a passkey');

    expect(await screen.findByText(/This device may already have one/)).toBeOnTheScreen();
  });

  it('removes a passkey after confirmation', async () => {
    const passkey = buildPasskey();
    mockSuccess('get', listPath, { items: [passkey] });
    mockSuccess('delete', `${listPath}/${passkey.id}`);
    await renderScreen(['Passkeys']);
    await pressButton(`Remove passkey ${passkey.name}`);
    mockSuccess('get', listPath, { items: [] });

    await pressDialogButton('Remove');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });
});

describe('Devices', () => {
  it('shows a skeleton while loading', async () => {
    mockPending('get', '/auth/sessions');

    await renderScreen(['Devices']);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers no revocation of the current session', async () => {
    mockSuccess('get', '/auth/sessions', { items: [buildSession({ isCurrent: true })] });

    await renderScreen(['Devices']);

    await screen.findByText('This device');
    expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
  });

  it('revokes another session after confirmation', async () => {
    const session = buildSession({ deviceName: 'iPad' });
    mockSuccess('get', '/auth/sessions', { items: [session] });
    const requests = mockSuccess('delete', `/auth/sessions/${session.id}`);
    await renderScreen(['Devices']);

    await pressButton('Sign out of iPad');
    await pressDialogButton('Sign out');

    await screen.findByText('Device signed out');
    expect(requests).toHaveLength(1);
  });
});

describe('Delete account', () => {
  function renderDeletion(overrides?: Partial<DeletionSummary>) {
    mockSuccess('get', '/me/deletion-summary', buildDeletionSummary(overrides));
    return renderScreen(['DeleteAccount']);
  }

  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressDialogButton('Delete for good');
  }

  it('states the Coins and Earnings that are forfeited', async () => {
    await renderDeletion({ coinBalance: 85, unpaidEarningsMinor: 18_410 });

    expect(await screen.findByText('85 Coins')).toBeVisible();
    expect(screen.getByText('$184.10')).toBeVisible();
  });

  it('states that owned communities are transferred', async () => {
    await renderDeletion({ ownedCommunityCount: 2 });

    expect(await screen.findByText('Your 2 communities get new owners')).toBeVisible();
  });

  it('is disabled while a payout is in progress', async () => {
    await renderDeletion({ hasPayoutInProgress: true });

    await screen.findByText('A payout is in progress');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('is not offered until the summary has loaded', async () => {
    mockError('get', '/me/deletion-summary', 500, 'internal_error');

    await renderScreen(['DeleteAccount']);

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });

  it('clears the device after deletion', async () => {
    mockSuccess('delete', '/me');
    const { services } = await renderDeletion();

    await confirmDeletion();

    await screen.findByText('Your account has been deleted');
    expect(await services.tokenStore.readToken()).toBeNull();
  });

  it('clears the device if another request gets 401 before the response arrives', async () => {
    const { store } = await renderDeletion();
    mockRoute('delete', '/me', async () => {
      mockError('get', '/me', 401, 'unauthorized');
      await store.dispatch(api.endpoints.getAccount.initiate(undefined, { forceRefetch: true }));
      return new HttpResponse(null, { status: 204 });
    });

    await confirmDeletion();

    await screen.findByText('Your account has been deleted');
    expect(store.getState().session.account).toBeNull();
  });

  it('keeps the session if the server refuses', async () => {
    mockError('delete', '/me', 409, 'payout_in_progress');
    const { services } = await renderDeletion();

    await confirmDeletion();

    await screen.findByText('A payout is still in progress.');
    expect(await services.tokenStore.readToken()).not.toBeNull();
  });
});
