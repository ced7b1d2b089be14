import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { type Attachment, isUploaded, toUploadFailure } from './attachment';
import { uploadAttachment } from './uploadAttachment';

export type UploadOutcome = Pick<Attachment, 'media' | 'uploadedAt' | 'failure'>;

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
      (error: unknown) => settleUpload({ failure: toUploadFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, pendingAttachment]);

  return pendingAttachment ? percentage : null;
}
