import type { Files } from '../../services/files';

export function createMockFiles() {
  return {} satisfies Files; // TODO
}
