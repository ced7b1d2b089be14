import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { renderComponent } from '../../testing/renderComponent';
import { buildUploadError } from '../../testing/services/files';
import { ImageField } from './ImageField';
import type { UploadedImage } from './useImageUpload';

const onChange = jest.fn<undefined, [UploadedImage | null]>();
const onUploadingChange = jest.fn();

function renderField() {
  return renderComponent(
    <ImageField
      label="Profile photo"
      shape="avatar"
      value={{ id: 'previous', url: '/media/previous/thumbnail' }}
      onChange={onChange}
      onUploadingChange={onUploadingChange}
    />,
  );
}

async function pickPhoto() {
  await pressButton('Change: Profile photo');
  await pressButton('Choose from library');
}

it('reports the uploaded image', async () => {
  await renderField();
  await pickPhoto();

  await waitFor(() => expect(onChange.mock.lastCall?.[0]?.url).toMatch(/^\/media\/.{36}\/medium$/));
});

it('reports the start and the end of an upload', async () => {
  await renderField();
  await pickPhoto();

  await waitFor(() => expect(onUploadingChange.mock.calls).toEqual([[true], [false]]));
});

it('reports null on Remove', async () => {
  await renderField();
  await pressButton('Remove: Profile photo');

  expect(onChange).toHaveBeenCalledWith(null);
});

it('keeps the previous image when a failed upload is removed', async () => {
  const { files } = await renderField();
  files.uploadFile.mockResolvedValue(buildUploadError(422, 'corrupt_media'));
  await pickPhoto();
  await pressButton('Remove: Photo');

  expect(onChange).not.toHaveBeenCalled();
});

it('deletes the local file when it unmounts', async () => {
  const { files } = await renderField();
  await pickPhoto();
  await waitFor(() => expect(onChange).toHaveBeenCalled());

  await screen.unmountAsync();

  expect(files.deleteFile).toHaveBeenCalledWith(files.storeImage.mock.lastCall?.[1]);
});
