import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { storeOfflineEntries } from '../../api/offlineCacheSlice';
import type { AppStore } from '../../store/types';
import { pressDialogButton } from '../../testing/dialog';
import { buildDraft } from '../../testing/factories/draft';
import { buildAccount } from '../../testing/factories/user';
import { fillField, pressButton } from '../../testing/interactions';
import { mockError, mockPending, mockSuccess } from '../../testing/mockApi';
import { createMockServices } from '../../testing/mockServices';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';
import { palettes } from '../../theme/colors';
import { saveDraft, selectDraftCount } from '../create/draftsSlice';
import { enqueueMessage } from '../messaging/messageQueueSlice';

function addDraft(store: AppStore) {
  store.dispatch(saveDraft(buildDraft()));
}

describe('Settings', () => {
  it('applies the chosen appearance', async () => {
    await renderScreen(['Settings']);
    await pressButton(/Appearance/);

    await userEvent.press(await screen.findByRole('radio', { name: 'Light' }));

    expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: palettes.light.textPrimary,
    });
  });

  it("applies the chosen appearance to the system's dialogs", async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    await renderScreen(['Settings']);

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('keeps the account current after the cache is cleared', async () => {
    await renderScreen(['Settings']);
    await pressButton(/Clear cache/);
    mockSuccess('get', '/me', buildAccount({ displayName: 'Ana R.' }));

    await pressDialogButton('Clear cache');

    expect(await screen.findByText('Ana R.')).toBeVisible();
  });

  it('applies the chosen language', async () => {
    await renderScreen(['Settings']);
    await pressButton(/Language/);

    await userEvent.press(await screen.findByRole('radio', { name: 'Español' }));

    expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeVisible();
  });

  it('hides passkeys where they are unsupported', async () => {
    const services = createMockServices();
    services.passkeys.isSupported.mockReturnValue(false);

    await renderScreen(['Settings'], { services });

    expect(screen.queryByText('Passkeys')).toBeNull();
  });

  it('shares the data export as a JSON file', async () => {
    mockSuccess('get', '/me/export', { profile: [{ handle: 'ana_build' }] });
    const { services } = await renderScreen(['Settings']);

    await pressButton(/Export my data/);

    await waitFor(() =>
      expect(services.sharing.shareTextFile).toHaveBeenCalledWith(
        'goodturn-data.json',
        'application/json',
        expect.stringContaining('"handle": "ana_build"'),
      ),
    );
  });

  it('clears cached responses but not drafts', async () => {
    const { store } = await renderScreen(['Settings'], { prepareStore: addDraft });
    store.dispatch(
      storeOfflineEntries([{ cacheKey: 'feed', data: {}, characterCount: 2, isPinned: false }]),
    );

    await pressButton(/Clear cache/);
    await pressDialogButton('Clear cache');

    await screen.findByText('Cache cleared');
    expect(store.getState().offlineCache.entries).toEqual([]);
    expect(selectDraftCount(store.getState())).toBe(1);
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressDialogButton('Sign out');
    await screen.findByText('Be known for being useful.');
  }

  it('revokes the session', async () => {
    const requests = mockSuccess('post', '/auth/sign-out');
    await renderScreen(['Settings']);

    await signOut();

    expect(requests).toHaveLength(1);
  });

  it('warns about drafts', async () => {
    await renderScreen(['Settings'], { prepareStore: addDraft });

    await pressButton('Sign out');

    expect(await screen.findByText(/Your draft will be deleted/)).toBeOnTheScreen();
  });

  it('warns about unsent messages', async () => {
    mockPending('post', '/threads/:id/messages');
    const message = { threadId: crypto.randomUUID(), body: 'On my way' };
    await renderScreen(['Settings'], {
      prepareStore: (store) => store.dispatch(enqueueMessage(message)),
    });

    await pressButton('Sign out');

    expect(await screen.findByText(/Messages you haven't sent will be lost/)).toBeOnTheScreen();
  });

  it('clears the device while offline', async () => {
    const { store, services, setOffline } = await renderScreen(['Settings'], {
      prepareStore: addDraft,
    });
    setOffline(true);

    await signOut();

    expect(await services.tokenStore.readToken()).toBeNull();
    expect(selectDraftCount(store.getState())).toBe(0);
  });

  it('deletes the token even if the server fails', async () => {
    mockError('post', '/auth/sign-out', 500, 'internal_error');
    const { services } = await renderScreen(['Settings']);

    await signOut();

    expect(await services.tokenStore.readToken()).toBeNull();
  });
});

describe('Edit profile', () => {
  it('saves a changed bio with the unchanged fields', async () => {
    const account = buildAccount({
      avatarMediaId: crypto.randomUUID(),
      avatarUrl: '/media/avatar',
    });
    const requests = mockSuccess('put', '/me/profile', account);
    await renderScreen(['EditProfile'], { account });
    fillField('Bio', 'Trainee energy assessor.');

    await pressButton('Save');

    await waitForScreenClose();
    expect(requests[0]?.body).toEqual({
      displayName: account.displayName,
      handle: account.handle,
      tags: account.tags,
      avatarMediaId: account.avatarMediaId,
      bio: 'Trainee energy assessor.',
    });
  });

  it('refuses a bio over 300 characters', async () => {
    await renderScreen(['EditProfile']);
    fillField('Bio', 'x'.repeat(301));

    await pressButton('Save');

    expect(await screen.findByText('Use at most 300 characters.')).toBeVisible();
  });

  it('shows a handle conflict beside the field', async () => {
    mockError('put', '/me/profile', 409, 'handle_taken');
    await renderScreen(['EditProfile']);
    fillField('Handle', 'tomas_k');

    await pressButton('Save');

    expect(await screen.findByText('Handle taken')).toBeVisible();
  });

  it('asks before discarding changes', async () => {
    await renderScreen(['EditProfile']);
    fillField('Name', 'Ana R.');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Notifications', () => {
  const getSwitch = (name: string) => screen.getByRole('switch', { name });

  it('mutes a kind in addition to those already muted', async () => {
    const requests = mockPending('put', '/me/notification-settings');
    await renderScreen(['NotificationSettings'], {
      account: buildAccount({ mutedKinds: ['follow'] }),
    });

    fireEvent(getSwitch('Replies'), 'valueChange', false);

    await waitFor(() => expect(requests[0]?.body).toEqual({ mutedKinds: ['follow', 'reply'] }));
  });

  it('asks for permission if it has not been requested', async () => {
    const services = createMockServices();
    services.push.getPermissionStatus.mockResolvedValue('undetermined');
    await renderScreen(['NotificationSettings'], { services });

    await pressButton('Allow notifications');

    expect(services.push.register).toHaveBeenCalled();
  });

  it('links to the system settings after a denial', async () => {
    const services = createMockServices();
    services.push.getPermissionStatus.mockResolvedValue('denied');
    await renderScreen(['NotificationSettings'], { services });

    await pressButton('Open Settings');

    expect(services.systemSettings.openSettings).toHaveBeenCalled();
  });

  it('restores the switch if saving fails', async () => {
    mockError('put', '/me/notification-settings', 500, 'internal_error');
    await renderScreen(['NotificationSettings']);

    fireEvent(getSwitch('Replies'), 'valueChange', false);

    await screen.findByText(/Something went wrong on our side/);
    expect(getSwitch('Replies')).toBeChecked();
  });
});
