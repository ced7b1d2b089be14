import { createContext, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionMenu';
import { useToast } from '../../components/Toast';
import { useServices } from '../../services/services';
import type { MediaPermission } from '../../services/systemSettings';
import { useAppDispatch } from '../../store/hooks';
import type { Attachment } from './attachment';
import { createAttachments } from './createAttachments';
import { launchPicker, type PickerOptions, type PickerSource } from './launchPicker';
import { PermissionSheet } from './PermissionSheet';
import { deleteAttachmentFiles } from './uploadAttachment';

/** Lets a form count the picks whose files are not yet in its values. */
export const PendingPickContext = createContext<((countChange: 1 | -1) => void) | null>(null);

interface AttachmentPickerOptions extends PickerOptions {
  /** Receives at least one attachment, stored on the device and not yet uploaded. */
  onPick: (attachments: Attachment[]) => void;
}

/** Picks from the camera or the library. The caller renders `pickerSheet`. */
export function useAttachmentPicker({ onPick, ...options }: AttachmentPickerOptions) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files, systemSettings } = useServices();
  const showToast = useToast();
  const changePendingPickCount = use(PendingPickContext);
  const [sheet, setSheet] = useState<'source' | MediaPermission | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);
  const closeSheet = () => setSheet(null);

  // A pick spans many renders, and can outlast the screen.
  const onPickRef = useRef<typeof onPick>(null);
  useEffect(() => {
    onPickRef.current = onPick;
    return () => {
      onPickRef.current = null;
    };
  });

  async function pickAttachments(source: PickerSource) {
    const permission = source === 'library' ? 'library' : 'camera';
    if (!(await systemSettings.requestMediaPermission(permission))) {
      setSheet(permission);
      return;
    }
    const assets = await launchPicker(source, options);
    const { attachments, rejection } = await createAttachments(assets, options.maxCount, files);
    if (rejection) showToast(t(`media.rejection.${rejection}`), 'error');
    if (attachments.length === 0) return;
    if (onPickRef.current) onPickRef.current(attachments);
    else for (const attachment of attachments) dispatch(deleteAttachmentFiles(attachment));
  }

  function selectSource(source: PickerSource) {
    setIsPreparing(true);
    changePendingPickCount?.(1);
    pickAttachments(source)
      .catch(() => showToast(t('media.picker.failed'), 'error'))
      .finally(() => {
        setIsPreparing(false);
        changePendingPickCount?.(-1);
      });
  }

  const title = options.allowVideo
    ? t('media.picker.addPhotosOrVideo')
    : t('media.picker.addPhotos', { count: options.maxCount });
  const sourceSheet = (
    <ActionSheet
      title={title}
      onClose={closeSheet}
      actions={[
        {
          label: t('media.picker.library'),
          icon: 'image-multiple-outline',
          onPress: () => selectSource('library'),
        },
        {
          label: t('media.picker.photoCamera'),
          icon: 'camera-outline',
          onPress: () => selectSource('photoCamera'),
        },
        options.allowVideo === true && {
          label: t('media.picker.videoCamera'),
          icon: 'video-outline',
          onPress: () => selectSource('videoCamera'),
        },
      ]}
    />
  );

  return {
    /** Names what can be picked, as in "Add a photo". */
    title,
    openPicker: () => setSheet('source'),
    /** True from the choice of a source until the picked files are stored. */
    isPreparing,
    pickerSheet:
      sheet === 'source'
        ? sourceSheet
        : sheet && <PermissionSheet permission={sheet} onClose={closeSheet} />,
  };
}
