// TODO
export type VideoSource = object;

export const deviceVideoSource: VideoSource = {};
