import { useEffect, useEffectEvent, useState } from 'react';

import { type Attachment, isUploaded } from './attachment';
import { uploadAttachment } from './uploadAttachment';
import { isServerError, NETWORK_ERROR, type RequestError } from '../../api/errors';
import { useAppDispatch } from '../../store/hooks';

export type UploadOutcome = Pick<Attachment, 'media' | 'uploadedAt' | 'failure'>;

/** Copies an error's fields to a plain object, which a draft can persist. */
function toFailure(error: unknown): RequestError {
  if (!isServerError(error)) return NETWORK_ERROR;
  return { status: error.status, code: error.code, message: error.message };
}

/**
 * Uploads an attachment that is neither uploaded nor failed; clearing its `failure` retries.
 * Returns the percentage sent, or null while no upload is running.
 */
export function useAttachmentUpload(
  attachment: Attachment | undefined,
  onSettle: (outcome: UploadOutcome) => void,
): number | null {
  const dispatch = useAppDispatch();
  const [percentage, setPercentage] = useState(0);
  const reportOutcome = useEffectEvent(onSettle);
  const pendingAttachment =
    attachment && !attachment.failure && !isUploaded(attachment) ? attachment : undefined;

  useEffect(() => {
    if (!pendingAttachment) return;
    let isCurrent = true;
    function settleUpload(outcome: UploadOutcome) {
      if (!isCurrent) return;
      setPercentage(0);
      reportOutcome(outcome);
    }
    dispatch(
      uploadAttachment(pendingAttachment, (fraction) => setPercentage(Math.floor(fraction * 100))),
    ).then(
      (media) => settleUpload({ media, uploadedAt: new Date().toISOString() }),
      (error: unknown) => settleUpload({ failure: toFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, pendingAttachment]);

  return pendingAttachment ? percentage : null;
}
