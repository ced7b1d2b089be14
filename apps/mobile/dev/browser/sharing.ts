import type { Sharing } from '../../src/services/sharing';

export const browserSharing: Sharing = {}; // TODO
