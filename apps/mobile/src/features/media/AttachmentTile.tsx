import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { fixedColors } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { radius, sizes } from '../../theme/tokens';
import type { Attachment } from './attachment';
import { AttachmentImage } from './AttachmentImage';
import { ImageLabel } from './ImageLabel';
import { formatDuration } from './mediaText';
import { UploadProgress } from './UploadProgress';
import { type UploadOutcome, useAttachmentUpload } from './useAttachmentUpload';

interface AttachmentTileProps {
  attachment: Attachment;
  /** Identifies the attachment for screen readers, as in "Photo 2 of 5". */
  name: string;
  onUploadSettle: (outcome: UploadOutcome) => void;
  onEdit: () => void;
  onRemove: () => void;
}

/** Fills its parent with one attachment, and uploads it. */
export function AttachmentTile({
  attachment,
  name,
  onUploadSettle,
  onEdit,
  onRemove,
}: AttachmentTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percentage = useAttachmentUpload(attachment, onUploadSettle);
  const { altText, durationSec, failure } = attachment;
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={t('media.field.edit', { name })}
        onPress={onEdit}
        style={StyleSheet.absoluteFill}
      >
        <AttachmentImage attachment={attachment} style={StyleSheet.absoluteFill} />
      </Touchable>
      {percentage !== null && <UploadProgress percentage={percentage} />}
      {failure && (
        <View style={[StyleSheet.absoluteFill, styles.failed]}>
          <ImageLabel side="left" icon="alert-circle" text={t('media.upload.failed')} />
        </View>
      )}
      {!failure && percentage === null && (
        <ImageLabel side="left" icon={altText ? 'check' : 'plus'} text={t('media.altText.badge')} />
      )}
      {durationSec !== undefined && (
        <ImageLabel side="right" icon="play" text={formatDuration(durationSec)} />
      )}
      {!failure && (
        <Touchable
          aria-label={t('media.field.remove', { name })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeDisc}>
            <Icon name="close" size={16} color="onImage" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
  failed: {
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.danger,
    backgroundColor: fixedColors.backdrop,
    pointerEvents: 'none',
  },
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: 5, borderRadius: radius.full, backgroundColor: fixedColors.backdrop },
}));
