import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import type { Attachment } from './attachment';
import { deleteAttachmentFiles } from './uploadAttachment';
import { useAttachmentPicker } from './useAttachmentPicker';
import { useAttachmentUpload } from './useAttachmentUpload';

export interface UploadedImage {
  id: string;
  /** A path relative to the API's base URL. */
  url: string;
}

export interface ImageUploadOptions {
  shape: 'avatar' | 'banner';
  /** Called when an upload has succeeded, or with null when the user removes the image. */
  onChange: (value: UploadedImage | null) => void;
  onUploadingChange: (isUploading: boolean) => void;
}

/** The state of an ImageField. No draft keeps its attachment, so the file goes with the field. */
export function useImageUpload({ shape, onChange, onUploadingChange }: ImageUploadOptions) {
  const dispatch = useAppDispatch();
  const [attachment, setAttachment] = useState<Attachment>();

  function replaceAttachment(nextAttachment: Attachment | undefined) {
    if (attachment) dispatch(deleteAttachmentFiles(attachment));
    setAttachment(nextAttachment);
  }

  function updateAttachment(changes: Partial<Attachment>) {
    setAttachment((current) => current && { ...current, ...changes });
  }

  /** Removing a pending or failed upload returns to the previous image. */
  function removeImage() {
    if (!attachment || attachment.media) onChange(null);
    replaceAttachment(undefined);
  }

  const picker = useAttachmentPicker({
    maxCount: 1,
    cropsToSquare: shape === 'avatar',
    onPick: ([pickedAttachment]) => replaceAttachment(pickedAttachment),
  });
  const uploadPercentage = useAttachmentUpload(attachment, (outcome) => {
    updateAttachment(outcome);
    const { media } = outcome;
    if (media) onChange({ id: media.id, url: media.mediumUrl ?? media.url });
  });
  const percentage = picker.isPreparing ? 0 : uploadPercentage;
  const isUploading = percentage !== null;

  const reportUploading = useEffectEvent(onUploadingChange);
  useEffect(() => {
    if (!isUploading) return;
    reportUploading(true);
    return () => reportUploading(false);
  }, [isUploading]);

  const discardAttachment = useEffectEvent(() => replaceAttachment(undefined));
  useEffect(() => () => discardAttachment(), []);

  const retryUpload = () => updateAttachment({ failure: undefined });
  return { picker, attachment, percentage, retryUpload, removeImage };
}
