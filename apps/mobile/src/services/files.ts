// TODO
export type Files = object;

export const deviceFiles: Files = {};
