export interface VideoRequest {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoSource {
  /** Returns a source that the platform's player can load. It is valid until `signal` aborts. */
  resolveSource: (request: VideoRequest, signal: AbortSignal) => Promise<VideoRequest>;
}

/** The native players send the headers with each Range request. */
export const deviceVideoSource: VideoSource = {
  resolveSource: (request) => Promise.resolve(request),
};
