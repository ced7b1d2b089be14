import type { ErrorCode } from '../../api/generated';
import type { Files, FileUpload } from '../../services/files';
import { buildMedia } from '../factories/media';

/** Builds the server's response to a successful upload. */
function buildUploadResponse({ url, fileName }: FileUpload) {
  const id = new URL(url).searchParams.get('id') ?? crypto.randomUUID();
  const media = buildMedia({ id, kind: fileName.endsWith('.jpg') ? 'image' : 'video' });
  return { status: 201, body: JSON.stringify(media) };
}

export function buildUploadError(status: number, code: ErrorCode) {
  return { status, body: JSON.stringify({ code, message: code }) };
}

/** By default every file exists and every upload succeeds at once. */
export function createMockFiles() {
  const files: Files = {
    storeImage: jest.fn(() => Promise.resolve({ width: 1600, height: 1200 })),
    measureVideo: jest.fn(() => ({ durationSec: 42, byteCount: 1_000_000 })),
    storeVideo: jest.fn(() => Promise.resolve()),
    storePoster: jest.fn(() => Promise.resolve()),
    getFileUri: jest.fn((fileName) => Promise.resolve(`file:///documents/${fileName}`)),
    uploadFile: jest.fn((upload) => Promise.resolve(buildUploadResponse(upload))),
    deleteFile: jest.fn(),
    deleteAllFiles: jest.fn(),
  };
  return jest.mocked(files);
}
