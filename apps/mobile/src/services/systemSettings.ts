// TODO
export type SystemSettings = object;

export const deviceSystemSettings: SystemSettings = {};
