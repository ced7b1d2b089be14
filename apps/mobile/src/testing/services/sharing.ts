import type { Sharing } from '../../services/sharing';

export function createMockSharing() {
  const sharing: Sharing = {
    shareLink: jest.fn(() => Promise.resolve()),
    shareTextFile: jest.fn(() => Promise.resolve()),
    sharePngImage: jest.fn(() => Promise.resolve()),
    deleteSharedFiles: jest.fn(),
  };
  return jest.mocked(sharing);
}
