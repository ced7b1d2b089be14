import type { SystemSettings } from '../../src/services/systemSettings';

export const browserSystemSettings: SystemSettings = {}; // TODO
