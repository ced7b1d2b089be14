import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AppState } from 'react-native';

import { setServerReachable } from '../../store/connectivitySlice';
import { pressDialogButton } from '../../testing/dialog';
import { buildContribution } from '../../testing/factories/contribution';
import { buildDraft } from '../../testing/factories/draft';
import { buildAttachment, buildMedia } from '../../testing/factories/media';
import { fillField, pressButton } from '../../testing/interactions';
import { receiveUrl } from '../../testing/links';
import { mockError, mockNetworkError, mockSuccess } from '../../testing/mockApi';
import { createMockServices } from '../../testing/mockServices';
import { closeApp, renderScreen, waitForScreenClose } from '../../testing/renderScreen';
import { buildUploadError } from '../../testing/services/files';
import { waitForStoredText } from '../../testing/storage';
import { type Draft, saveDraft, selectDraftCount } from './draftsSlice';

function renderPicker(draft: Draft, services = createMockServices()) {
  return renderScreen(['Create'], {
    services,
    prepareStore: (store) => store.dispatch(saveDraft(draft)),
  });
}

async function openDraft(draft: Draft, services = createMockServices()) {
  const app = await renderPicker(draft, services);
  await pressButton(/^Which loft insulation/);
  return app;
}

function mockPublication({ id }: Draft) {
  const contribution = buildContribution({ id, title: 'Published title' });
  mockSuccess('get', `/contributions/${id}`, contribution);
  mockSuccess('get', `/contributions/${id}/replies`, { items: [] });
  return {
    createRequests: mockSuccess('post', '/contributions', contribution),
    updateRequests: mockSuccess('patch', `/contributions/${id}`, contribution),
  };
}

/** Opens a draft whose photo stays in upload until the test calls `finishUpload` or `failUpload`. */
async function openUploadingDraft() {
  const attachment = buildAttachment({ altText: 'A loft' });
  const draft = buildDraft({ type: 'media', attachments: [attachment] });
  const services = createMockServices();
  let resolveUpload: (response: { status: number; body: string }) => void;
  services.files.uploadFile.mockReturnValue(new Promise((resolve) => (resolveUpload = resolve)));
  await openDraft(draft, services);
  return {
    attachment,
    draft,
    finishUpload: () =>
      resolveUpload({ status: 201, body: JSON.stringify(buildMedia({ id: attachment.id })) }),
    failUpload: () => resolveUpload(buildUploadError(422, 'corrupt_media')),
  };
}

async function restartApp(expectedStoredText: string) {
  await waitForStoredText(expectedStoredText);
  await closeApp();
  await renderScreen(['Create']);
}

describe('picker', () => {
  it('lists a draft with its type and last edit', async () => {
    const updatedAt = dayjs().subtract(1, 'day').toISOString();
    await renderPicker({ ...buildDraft({ type: 'guide' }), updatedAt });

    expect(screen.getByText('Guide · edited yesterday')).toBeOnTheScreen();
  });

  it('deletes a draft and its files after confirmation', async () => {
    const attachment = buildAttachment();
    const { services } = await renderPicker(
      buildDraft({ type: 'media', attachments: [attachment] }),
    );

    await pressButton('Delete draft: Which loft insulation?');
    await pressDialogButton('Delete');

    await waitFor(() => expect(screen.queryByText('Drafts')).not.toBeOnTheScreen());
    expect(services.files.deleteFile).toHaveBeenCalledWith(attachment.fileName);
  });
});

describe('autosave', () => {
  it('keeps text that was typed just before leaving', async () => {
    await renderScreen(['Create']);
    await pressButton(/^Question/);

    fillField('Question', 'Why is it cold?');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Why is it cold/ })).toBeOnTheScreen();
  });

  it('saves a change at once when the app enters the background', async () => {
    const { store } = await renderScreen(['Compose', { type: 'question' }]);
    fillField('Question', 'Why is it cold?');

    act(() => {
      for (const [, listener] of jest.spyOn(AppState, 'addEventListener').mock.calls)
        listener('background');
    });

    expect(selectDraftCount(store.getState())).toBe(1);
  });

  it('stores no draft for a form with choices but no content', async () => {
    const { store } = await renderScreen(['Compose', { type: 'poll' }]);

    await pressButton('In 3 days');
    await pressButton('Back');
    await waitForScreenClose();

    expect(selectDraftCount(store.getState())).toBe(0);
  });

  it('stores no draft for a prefilled form that was not edited', async () => {
    const { store } = await renderScreen(['Compose', { type: 'question', tags: ['solar'] }]);

    await pressButton('Back');
    await waitForScreenClose();

    expect(selectDraftCount(store.getState())).toBe(0);
  });

  it('removes a draft whose content was erased', async () => {
    const { store } = await openDraft(buildDraft());

    fillField('Question', ' ');

    await waitFor(() => expect(selectDraftCount(store.getState())).toBe(0));
  });

  it('restores typed text after a restart', async () => {
    await renderScreen(['Compose', { type: 'question' }]);
    fillField('Question', 'Why is it cold?');

    await restartApp('Why is it cold?');
    await pressButton(/^Why is it cold/);

    expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Why is it cold?');
  });

  it('marks an upload that fails after its form has closed', async () => {
    const { failUpload } = await openUploadingDraft();
    await pressButton('Back');

    failUpload();

    expect(await screen.findByText('Photo or video · upload failed')).toBeOnTheScreen();
  });

  it('keeps an attachment marked as failed after a restart', async () => {
    const { services } = await renderScreen(['Compose', { type: 'media' }]);
    services.files.uploadFile.mockResolvedValue(buildUploadError(422, 'corrupt_media'));
    await pressButton('Add photos or a video');
    await pressButton('Choose from library');

    await restartApp('corrupt_media');
    await pressButton(/upload failed/);

    expect(await screen.findByText('Photo failed to upload')).toBeOnTheScreen();
  });
});

describe('publish', () => {
  async function publishWithLostResponse(draft: Draft) {
    const lostRequests = mockNetworkError('post', '/contributions');
    const { store } = await openDraft(draft);
    await pressButton('Publish');
    await screen.findByText(/^You're offline/);
    store.dispatch(setServerReachable(true));
    await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
    return lostRequests;
  }

  it('opens Detail, from which Back skips the form and the picker', async () => {
    const draft = buildDraft();
    mockPublication(draft);
    await openDraft(draft);

    await pressButton('Publish');
    await screen.findByRole('heading', { name: 'Published title' });
    await pressButton('Back');

    expect(await waitForScreenClose()).toBeOnTheScreen();
  });

  it('deletes the draft, including a change that was not yet saved', async () => {
    const draft = buildDraft();
    mockPublication(draft);
    const { store } = await openDraft(draft);

    fillField('Details', 'The loft is boarded.');
    await pressButton('Publish');
    await screen.findByRole('heading', { name: 'Published title' });

    expect(selectDraftCount(store.getState())).toBe(0);
  });

  it("repeats the draft's id in a retry", async () => {
    const draft = buildDraft();
    const lostRequests = await publishWithLostResponse(draft);
    const { createRequests, updateRequests } = mockPublication(draft);

    await pressButton('Publish');
    await screen.findByText('Published');

    const expectedRequest = { body: { id: draft.id } };
    expect([...lostRequests, ...createRequests]).toMatchObject([expectedRequest, expectedRequest]);
    expect(updateRequests).toEqual([]);
  });

  it('applies an edit made between a lost response and the retry', async () => {
    const draft = buildDraft();
    await publishWithLostResponse(draft);
    const { updateRequests } = mockPublication(draft);

    fillField('Details', 'The loft is boarded.');
    await pressButton('Publish');
    await screen.findByText('Published');

    expect(updateRequests).toMatchObject([{ body: { body: 'The loft is boarded.' } }]);
  });

  it('withholds an edit if the lost request published to another audience', async () => {
    const draft = buildDraft();
    await publishWithLostResponse(draft);
    const { updateRequests } = mockPublication(draft);
    await pressButton('Audience: Everyone');
    await userEvent.press(await screen.findByRole('radio', { name: /^Followers/ }));

    await pressButton('Publish');

    expect(await screen.findByText(/^This was already published to Everyone/)).toBeOnTheScreen();
    expect(updateRequests).toEqual([]);
  });

  it('waits for a running upload', async () => {
    const { attachment, draft, finishUpload } = await openUploadingDraft();
    const { createRequests } = mockPublication(draft);

    await pressButton('Publish');
    await screen.findByText('Waiting for 1 upload to finish');
    expect(createRequests).toEqual([]);
    finishUpload();

    await screen.findByText('Published');
    expect(createRequests).toMatchObject([
      { body: { mediaIds: [attachment.id], mediaAltTexts: { [attachment.id]: 'A loft' } } },
    ]);
  });

  it('disables a draft that is still being published', async () => {
    await openUploadingDraft();

    await pressButton('Publish');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /publishing…/ })).toBeDisabled();
  });

  async function refuseDraftAfterClose() {
    const { finishUpload } = await openUploadingDraft();
    mockError('post', '/contributions', 422, 'validation_failed', {
      fields: { title: { code: 'required' } },
    });
    await pressButton('Publish');
    await pressButton('Back');
    finishUpload();
  }

  it('reports a field error that arrives after the form has closed', async () => {
    await refuseDraftAfterClose();

    expect(await screen.findByText(/^That wasn't published/)).toBeOnTheScreen();
  });

  it('marks a refused draft in the picker', async () => {
    await refuseDraftAfterClose();

    expect(await screen.findByText('Photo or video · publishing failed')).toBeOnTheScreen();
  });

  it('enables a draft whose publishing a restart interrupted', async () => {
    await openUploadingDraft();
    await pressButton('Publish');
    await screen.findByText('Waiting for 1 upload to finish');

    await restartApp('Which loft insulation?');

    expect(screen.getByRole('button', { name: /^Which loft insulation/ })).toBeEnabled();
  });

  it('keeps a screen that a link opened over the form while it was publishing', async () => {
    const { draft, finishUpload } = await openUploadingDraft();
    mockPublication(draft);
    const linkedContribution = buildContribution({ title: 'Linked title' });
    mockSuccess('get', `/contributions/${linkedContribution.id}`, linkedContribution);
    mockSuccess('get', `/contributions/${linkedContribution.id}/replies`, { items: [] });
    await pressButton('Publish');
    receiveUrl(`goodturn://c/${linkedContribution.id}`);

    finishUpload();

    await screen.findByText('Published');
    expect(await screen.findByRole('heading', { name: 'Linked title' })).toBeOnTheScreen();
  });

  it('refuses a draft with a failed upload', async () => {
    const attachment = buildAttachment({ failure: { code: 'network_error' } });
    await openDraft(buildDraft({ type: 'media', attachments: [attachment] }));

    await pressButton('Publish');

    expect(await screen.findByText("Retry or remove what didn't upload.")).toBeOnTheScreen();
  });

  it('disables Publish and says why while offline', async () => {
    const { setOffline } = await openDraft(buildDraft());

    setOffline(true);

    expect(await screen.findByText("You can publish when you're back online.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});
