import { useLayoutEffect, useRef } from 'react';

import { useAppDispatch } from '../../store/hooks';
import type { Attachment } from './attachment';
import { deleteAttachmentFiles } from './uploadAttachment';

/** Returns the operations on a controlled list of attachments. */
export function useAttachmentList(value: Attachment[], onChange: (value: Attachment[]) => void) {
  const dispatch = useAppDispatch();
  // Several uploads can finish between two renders, and each must build on the previous change.
  const latestValue = useRef(value);
  useLayoutEffect(() => {
    latestValue.current = value;
  }, [value]);

  function setAttachments(attachments: Attachment[]) {
    latestValue.current = attachments;
    onChange(attachments);
  }

  return {
    addAttachments: (attachments: Attachment[]) => {
      setAttachments([...latestValue.current, ...attachments]);
    },
    updateAttachment: (id: string, changes: Partial<Attachment>) => {
      setAttachments(
        latestValue.current.map((item) => (item.id === id ? { ...item, ...changes } : item)),
      );
    },
    moveAttachment: (index: number, targetIndex: number) => {
      const attachments = [...latestValue.current];
      attachments.splice(targetIndex, 0, ...attachments.splice(index, 1));
      setAttachments(attachments);
    },
    removeAttachment: (attachment: Attachment) => {
      setAttachments(latestValue.current.filter((item) => item.id !== attachment.id));
      dispatch(deleteAttachmentFiles(attachment));
    },
  };
}
