import { Image } from 'expo-image';

import { setNetworkConnected } from '../../store/connectivitySlice';
import { endSession } from '../../store/session';
import { setSession } from '../../store/sessionSlice';
import { createAppStore } from '../../store/store';
import { buildAttachment } from '../../testing/factories/media';
import { buildAccount } from '../../testing/factories/user';
import { API_URL } from '../../testing/mockApi';
import { createMockServices } from '../../testing/mockServices';
import { buildUploadError } from '../../testing/services/files';
import { deleteAttachmentFiles, uploadAttachment } from './uploadAttachment';

jest.mock('../../api/backoff', () => ({ getBackoffDelayMs: () => 0 }));

let stopListeners: () => void;

function createSignedInStore() {
  const services = createMockServices();
  const { store, startListeners } = createAppStore(services);
  store.dispatch(setSession({ token: 'test-token', account: buildAccount() }));
  stopListeners = startListeners();
  return { store, ...services };
}

function buildVideoAttachment() {
  const poster = { id: crypto.randomUUID(), fileName: 'poster.jpg' };
  return { ...buildAttachment({ kind: 'video', fileName: 'video.mp4' }), poster };
}

afterEach(() => stopListeners());

describe('uploadAttachment', () => {
  it("sends the attachment's id and the bearer header", async () => {
    const { store, files } = createSignedInStore();
    const attachment = buildAttachment();

    await store.dispatch(uploadAttachment(attachment));

    expect(files.uploadFile.mock.lastCall?.[0]).toMatchObject({
      url: `${API_URL}/media?id=${attachment.id}`,
      headers: { Authorization: 'Bearer test-token' },
    });
  });

  it("uploads a video's poster first", async () => {
    const { store, files } = createSignedInStore();
    const video = buildVideoAttachment();

    await store.dispatch(uploadAttachment(video));

    expect(files.uploadFile.mock.calls.map(([upload]) => upload.url)).toEqual([
      `${API_URL}/media?id=${video.poster.id}`,
      `${API_URL}/media?id=${video.id}&posterMediaId=${video.poster.id}`,
    ]);
  });

  it('sends the file once for repeated calls', async () => {
    const { store, files } = createSignedInStore();
    const upload = uploadAttachment(buildAttachment());

    await Promise.all([store.dispatch(upload), store.dispatch(upload)]);
    await store.dispatch(upload);

    expect(files.uploadFile).toHaveBeenCalledTimes(1);
  });

  it('succeeds on the third retry', async () => {
    const { store, files } = createSignedInStore();
    files.uploadFile
      .mockRejectedValueOnce(new Error('connection reset'))
      .mockResolvedValueOnce({ status: 502, body: '<h1>Bad Gateway</h1>' })
      .mockResolvedValueOnce(buildUploadError(503, 'storage_unavailable'));
    const attachment = buildAttachment();

    const media = await store.dispatch(uploadAttachment(attachment));

    expect(media.id).toBe(attachment.id);
  });

  it('fails after three retries', async () => {
    const { store, files } = createSignedInStore();
    files.uploadFile.mockRejectedValue(new Error('connection reset'));

    const result = store.dispatch(uploadAttachment(buildAttachment()));

    await expect(result).rejects.toMatchObject({ code: 'network_error' });
    expect(files.uploadFile).toHaveBeenCalledTimes(4);
  });

  it.each([
    { response: buildUploadError(422, 'corrupt_media'), code: 'corrupt_media' },
    { response: buildUploadError(429, 'rate_limited'), code: 'rate_limited' },
    { response: { status: 413, body: '<h1>Too large</h1>' }, code: 'payload_too_large' },
  ])('does not retry status $response.status', async ({ response, code }) => {
    const { store, files } = createSignedInStore();
    files.uploadFile.mockResolvedValue(response);

    const result = store.dispatch(uploadAttachment(buildAttachment()));

    await expect(result).rejects.toMatchObject({ code });
    expect(files.uploadFile).toHaveBeenCalledTimes(1);
  });

  it('fails without a request while offline', async () => {
    const { store, files } = createSignedInStore();
    store.dispatch(setNetworkConnected(false));

    const result = store.dispatch(uploadAttachment(buildAttachment()));

    await expect(result).rejects.toMatchObject({ code: 'network_error' });
    expect(files.uploadFile).not.toHaveBeenCalled();
  });

  it('reports a missing local file as unreadable', async () => {
    const { store, files } = createSignedInStore();
    files.getFileUri.mockResolvedValue(null);

    const result = store.dispatch(uploadAttachment(buildAttachment()));

    await expect(result).rejects.toMatchObject({ code: 'corrupt_media' });
  });

  it('expires the session on a 401', async () => {
    const { store, files } = createSignedInStore();
    files.uploadFile.mockResolvedValue(buildUploadError(401, 'unauthorized'));

    await expect(store.dispatch(uploadAttachment(buildAttachment()))).rejects.toThrow();

    expect(store.getState().session.hasExpired).toBe(true);
  });
});

describe('deleteAttachmentFiles', () => {
  it('deletes a video and its poster', () => {
    const { store, files } = createSignedInStore();

    store.dispatch(deleteAttachmentFiles(buildVideoAttachment()));

    expect(files.deleteFile.mock.calls).toEqual([['video.mp4'], ['poster.jpg']]);
  });

  it('stops the retries of a running upload', async () => {
    const { store, files } = createSignedInStore();
    const attachment = buildAttachment();
    files.uploadFile.mockImplementation(() => {
      store.dispatch(deleteAttachmentFiles(attachment));
      return Promise.reject(new Error('aborted'));
    });

    await expect(store.dispatch(uploadAttachment(attachment))).rejects.toThrow('cancelled');
    expect(files.uploadFile).toHaveBeenCalledTimes(1);
  });
});

describe('sign-out', () => {
  it('deletes every stored attachment', async () => {
    const { store, files } = createSignedInStore();

    await store.dispatch(endSession());

    expect(files.deleteAllFiles).toHaveBeenCalled();
  });

  it('deletes the files that were shared', async () => {
    const { store, sharing } = createSignedInStore();

    await store.dispatch(endSession());

    expect(sharing.deleteSharedFiles).toHaveBeenCalled();
  });

  it.each(['clearMemoryCache', 'clearDiskCache'] as const)('calls Image.%s', async (method) => {
    const clearCache = jest.spyOn(Image, method);
    const { store } = createSignedInStore();

    await store.dispatch(endSession());

    expect(clearCache).toHaveBeenCalled();
  });
});
