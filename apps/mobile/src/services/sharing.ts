// TODO
export type Sharing = object;

export const deviceSharing: Sharing = {};
