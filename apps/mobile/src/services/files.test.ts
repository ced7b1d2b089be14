import { File, Paths } from 'expo-file-system';

import { deviceFiles } from './files';

const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Stores an image whose decoded size is given. Returns the mock of the encoder. */
async function storeImage(width: number, height: number) {
  const encodedFile = new File(Paths.cache, 'encoded.jpg');
  encodedFile.write('pixels');
  const saveAsync = jest.fn(() => Promise.resolve({ uri: encodedFile.uri, width, height }));
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: jest.fn() });
  await deviceFiles.storeImage('file:///cache/photo.heic', 'photo.jpg');
  return saveAsync;
}

afterEach(() => deviceFiles.deleteAllFiles());

it('encodes a HEIC photo as JPEG', async () => {
  const saveAsync = await storeImage(800, 600);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it.each([
  { width: 4032, height: 3024, expectedCalls: [[{ width: 2560 }]] },
  { width: 3024, height: 4032, expectedCalls: [[{ height: 2560 }]] },
  { width: 800, height: 600, expectedCalls: [] },
])('fits $width×$height within 2560 pixels', async ({ width, height, expectedCalls }) => {
  await storeImage(width, height);

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('resolves a stored name against the document directory', async () => {
  await storeImage(800, 600);

  expect(await deviceFiles.getFileUri('photo.jpg')).toBe(
    `${Paths.document.uri}attachments/photo.jpg`,
  );
});

it('finds no file after deleteAllFiles', async () => {
  await storeImage(800, 600);

  deviceFiles.deleteAllFiles();

  expect(await deviceFiles.getFileUri('photo.jpg')).toBeNull();
});

it('ignores the deletion of a missing file', () => {
  expect(() => deviceFiles.deleteFile('missing.jpg')).not.toThrow();
});
