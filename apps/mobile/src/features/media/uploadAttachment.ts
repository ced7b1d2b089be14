import type { Media } from '../../api/generated';
import type { AppDispatch, AppThunk } from '../../store/types';
import { type Attachment, markUploadFailed, toUploadFailure } from './attachment';
import { uploadMediaFile } from './uploadMediaFile';

type ProgressListener = (fraction: number) => void;

interface Upload {
  result: Promise<Media>;
  controller: AbortController;
  onProgress?: ProgressListener;
}

/** Running and successful uploads by attachment id. They outlive the screen that started them. */
const uploads = new Map<string, Upload>();

async function uploadFiles(attachment: Attachment, signal: AbortSignal, dispatch: AppDispatch) {
  const { id, kind, fileName, poster, media } = attachment;
  if (fileName === undefined) {
    if (media) return media;
    throw new Error(`attachment ${id} has neither fileName nor media`);
  }
  if (poster) await dispatch(uploadMediaFile({ ...poster, kind: 'image', signal }));
  const onProgress: ProgressListener = (fraction) => uploads.get(id)?.onProgress?.(fraction);
  return dispatch(
    uploadMediaFile({ id, kind, fileName, posterMediaId: poster?.id, signal, onProgress }),
  );
}

/**
 * Uploads an attachment, after its poster. A repeated call shares the first call's upload unless
 * that has failed. Rejects with a RequestError.
 */
export function uploadAttachment(
  attachment: Attachment,
  onProgress?: ProgressListener,
): AppThunk<Promise<Media>> {
  return async (dispatch) => {
    let upload = uploads.get(attachment.id);
    if (!upload) {
      const controller = new AbortController();
      upload = { controller, result: uploadFiles(attachment, controller.signal, dispatch) };
      uploads.set(attachment.id, upload);
    }
    upload.onProgress = onProgress ?? upload.onProgress;
    try {
      return await upload.result;
    } catch (error) {
      uploads.delete(attachment.id);
      if (!upload.controller.signal.aborted)
        dispatch(markUploadFailed({ id: attachment.id, failure: toUploadFailure(error) }));
      throw error;
    }
  };
}

function cancelUpload(attachmentId: string) {
  uploads.get(attachmentId)?.controller.abort();
  uploads.delete(attachmentId);
}

/** Cancels the attachment's upload and deletes its local files. */
export function deleteAttachmentFiles({ id, fileName, poster }: Attachment): AppThunk {
  return (_dispatch, _getState, { files }) => {
    cancelUpload(id);
    if (fileName !== undefined) files.deleteFile(fileName);
    if (poster) files.deleteFile(poster.fileName);
  };
}

export function deleteAllAttachmentFiles(): AppThunk {
  return (_dispatch, _getState, { files }) => {
    for (const attachmentId of uploads.keys()) cancelUpload(attachmentId);
    files.deleteAllFiles();
  };
}
