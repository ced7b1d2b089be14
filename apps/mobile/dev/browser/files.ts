import type { Files } from '../../src/services/files';

export const browserFiles: Files = {}; // TODO
