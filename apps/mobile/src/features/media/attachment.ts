import { createAction } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import { isServerError, NETWORK_ERROR, type RequestError } from '../../api/errors';
import type { Media } from '../../api/generated';

/** The server deletes an upload that is still unattached after 30 days. */
const UPLOAD_LIFETIME_DAYS = 29;

/** A photo or video in a form, a draft or a queued message. Its id is also its Media's id. */
export interface Attachment extends Pick<
  Media,
  'id' | 'kind' | 'width' | 'height' | 'durationSec' | 'altText'
> {
  /** The name of the local copy in the Files service. Published media has none. */
  fileName?: string;
  poster?: { id: string; fileName: string };
  /** The server's record, once the upload has succeeded. */
  media?: Media;
  uploadedAt?: string;
  /** Set when the upload has failed and waits for the user to retry it. */
  failure?: RequestError;
}

/** Lets a slice mark its stored copy of an attachment, because an upload can outlive its form. */
export const markUploadFailed = createAction<{ id: string; failure: RequestError }>(
  'media/markUploadFailed',
);

/** Copies an error's fields to a plain object, which a draft can persist. */
export function toUploadFailure(error: unknown): RequestError {
  if (!isServerError(error)) return NETWORK_ERROR;
  return { status: error.status, code: error.code, message: error.message };
}

export function toAttachment(media: Media): Attachment {
  const { id, kind, width, height, durationSec, altText } = media;
  return { id, kind, width, height, durationSec, altText, media };
}

/** Whether the server holds the attachment, so that a request can name its id. */
export function isUploaded({ media, uploadedAt }: Attachment): boolean {
  const hasExpired =
    uploadedAt !== undefined && dayjs().diff(uploadedAt, 'day') >= UPLOAD_LIFETIME_DAYS;
  return media !== undefined && !hasExpired;
}
