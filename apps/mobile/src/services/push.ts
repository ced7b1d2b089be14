// TODO
export type Push = object;

export const devicePush: Push = {};
