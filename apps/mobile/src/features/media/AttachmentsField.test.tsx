import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { useState } from 'react';

import { buildAttachment, buildMedia, buildPickerAsset } from '../../testing/factories/media';
import { pressButton } from '../../testing/interactions';
import { createMockServices } from '../../testing/mockServices';
import * as picker from '../../testing/modules/expoImagePicker';
import { renderComponent } from '../../testing/renderComponent';
import { buildUploadError } from '../../testing/services/files';
import { type Attachment, isUploaded, toAttachment } from './attachment';
import { AttachmentsField } from './AttachmentsField';

jest.mock('../../api/backoff', () => ({ getBackoffDelayMs: () => 0 }));

const photoAsset = buildPickerAsset();
const videoAsset = buildPickerAsset({ type: 'video', uri: 'file:///cache/video.mov' });
const recordChange = jest.fn<undefined, [Attachment[]]>();
const getValue = () => recordChange.mock.lastCall?.[0] ?? [];

function ControlledField({ initialValue }: { initialValue: Attachment[] }) {
  const [value, setValue] = useState(initialValue);
  function changeValue(nextValue: Attachment[]) {
    recordChange(nextValue);
    setValue(nextValue);
  }
  return (
    <AttachmentsField label="Media" value={value} onChange={changeValue} maxCount={3} allowVideo />
  );
}

function renderField(initialValue: Attachment[] = [], services = createMockServices()) {
  return renderComponent(<ControlledField initialValue={initialValue} />, services);
}

async function selectSource(name: string) {
  await pressButton('Add photos or a video');
  await pressButton(name);
}

function pickAssets(assets: (typeof photoAsset)[]) {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  return selectSource('Choose from library');
}

function waitForUploads(expectedCount: number) {
  return waitFor(() => expect(getValue().filter(isUploaded)).toHaveLength(expectedCount));
}

describe('picking', () => {
  it('keeps every result of uploads that finish together', async () => {
    await renderField();
    await pickAssets([photoAsset, photoAsset, photoAsset]);

    await waitForUploads(3);
  });

  it('adds a photo from the camera', async () => {
    await renderField();
    await selectSource('Take a photo');

    await waitForUploads(1);
    expect(picker.launchCameraAsync).toHaveBeenCalled();
  });

  it('leaves out photos past the limit', async () => {
    await renderField();
    await pickAssets([photoAsset, photoAsset, photoAsset, photoAsset]);

    expect(await screen.findByText("There wasn't room for all of those photos.")).toBeOnTheScreen();
    expect(getValue()).toHaveLength(3);
  });

  it('leaves out a video that was picked with photos', async () => {
    await renderField();
    await pickAssets([videoAsset, photoAsset]);

    expect(await screen.findByText(/photos or one video/)).toBeOnTheScreen();
    expect(getValue()).toMatchObject([{ kind: 'image' }]);
  });

  it('keeps the readable photos of a pick', async () => {
    const { files } = await renderField();
    files.storeImage.mockRejectedValueOnce(new Error('cannot decode'));
    await pickAssets([photoAsset, photoAsset]);

    expect(await screen.findByText(/A file couldn't be added/)).toBeOnTheScreen();
    expect(getValue()).toHaveLength(1);
  });

  it.each([
    { durationSec: 181, byteCount: 1, expectedText: /up to 3 minutes long/ },
    { durationSec: 10, byteCount: 500 * 2 ** 20 + 1, expectedText: /up to 500 MB/ },
  ])(
    'refuses a video of $durationSec s and $byteCount bytes',
    async ({ expectedText, ...size }) => {
      const { files } = await renderField();
      files.measureVideo.mockReturnValue(size);
      await pickAssets([videoAsset]);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(files.storeVideo).not.toHaveBeenCalled();
    },
  );

  it('accepts a recording that is a few frames over 3 minutes', async () => {
    const { files } = await renderField();
    files.measureVideo.mockReturnValue({ durationSec: 180.2, byteCount: 1 });
    await pickAssets([videoAsset]);

    await waitForUploads(1);
  });

  it('uploads a video whose poster cannot be generated', async () => {
    const { files } = await renderField();
    files.storePoster.mockRejectedValue(new Error('cannot decode'));
    await pickAssets([videoAsset]);

    await waitForUploads(1);
  });
});

describe('a denied permission', () => {
  it('explains the camera permission', async () => {
    await renderField();
    picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await selectSource('Record a video');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('links from the photo permission to the system settings', async () => {
    const { systemSettings } = await renderField();
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await selectSource('Choose from library');
    await screen.findByText('Photo access is off');
    await pressButton('Open Settings');

    expect(systemSettings.openSettings).toHaveBeenCalled();
  });
});

describe('uploading', () => {
  it('shows the progress of each photo', async () => {
    const services = createMockServices();
    services.files.uploadFile.mockReturnValue(new Promise(() => undefined));
    await renderField([buildAttachment(), buildAttachment()], services);

    act(() => services.files.uploadFile.mock.lastCall?.[0].onProgress(0.4));

    expect(screen.getByRole('progressbar', { value: { now: 0 } })).toBeVisible();
    expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeVisible();
  });

  it('marks a photo as failed in the value after its retries', async () => {
    const { files } = await renderField();
    files.uploadFile.mockResolvedValue(buildUploadError(503, 'storage_unavailable'));
    await pickAssets([photoAsset]);

    expect(await screen.findByText('Photo failed to upload')).toBeVisible();
    expect(getValue()).toMatchObject([{ failure: { code: 'storage_unavailable' } }]);
  });

  it('uploads a failed photo only on Retry', async () => {
    const { files } = await renderField([buildAttachment({ failure: { code: 'network_error' } })]);
    expect(files.uploadFile).not.toHaveBeenCalled();

    await pressButton('Retry: Photo');

    await waitForUploads(1);
  });

  it('deletes the file of a failed photo on Remove', async () => {
    const attachment = buildAttachment({ failure: { code: 'network_error' } });
    const { files } = await renderField([attachment]);
    await pressButton('Remove: Photo');

    expect(recordChange).toHaveBeenLastCalledWith([]);
    expect(files.deleteFile).toHaveBeenCalledWith(attachment.fileName);
  });

  it('names the cause of a refusal and offers no Retry', async () => {
    const { files } = await renderField();
    files.uploadFile.mockResolvedValue(buildUploadError(422, 'corrupt_media'));
    await pickAssets([photoAsset]);

    expect(await screen.findByText("That file is damaged and can't be read.")).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retry: Photo' })).toBeNull();
  });

  it('repeats an upload that is old enough for the server to have deleted it', async () => {
    const uploadedAt = dayjs().subtract(30, 'day').toISOString();
    await renderField([buildAttachment({ media: buildMedia(), uploadedAt })]);

    await waitForUploads(1);
  });
});

describe('editing', () => {
  const firstPhoto = toAttachment(buildMedia());
  const secondPhoto = toAttachment(buildMedia());

  it('moves a photo', async () => {
    await renderField([firstPhoto, secondPhoto]);
    await pressButton('Edit: Photo 2 of 2');
    await pressButton('Move earlier');

    expect(getValue()).toEqual([secondPhoto, firstPhoto]);
  });

  it('stores alt text as it is typed', async () => {
    await renderField([firstPhoto, secondPhoto]);
    await pressButton('Edit: Photo 2 of 2');
    fireEvent.changeText(await screen.findByLabelText('Alt text'), 'A lagged pipe ');

    expect(getValue()).toEqual([firstPhoto, { ...secondPhoto, altText: 'A lagged pipe' }]);
  });

  it('limits alt text to 500 code points and says so', async () => {
    await renderField([firstPhoto]);
    await pressButton('Edit: Photo');
    fireEvent.changeText(await screen.findByLabelText('Alt text'), '🌿'.repeat(501));

    expect(screen.getByText('Only the first 500 characters will be kept.')).toBeOnTheScreen();
    expect(getValue()).toMatchObject([{ altText: '🌿'.repeat(500) }]);
  });
});
