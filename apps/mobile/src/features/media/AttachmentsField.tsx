import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { spacing } from '../../theme/tokens';
import { AddTile } from './AddTile';
import type { Attachment } from './attachment';
import { AttachmentSheet } from './AttachmentSheet';
import { AttachmentTile } from './AttachmentTile';
import { getMediaName } from './mediaText';
import { UploadFailure } from './UploadFailure';
import { useAttachmentList } from './useAttachmentList';
import { useAttachmentPicker } from './useAttachmentPicker';

interface AttachmentsFieldProps {
  label: string;
  value: Attachment[];
  /** Also called when an upload succeeds or fails. */
  onChange: (value: Attachment[]) => void;
  maxCount: number;
  /** Allows one video in place of the photos. */
  allowVideo?: boolean;
  isOptional?: boolean;
  error?: string;
}

/** Picks, uploads, orders and describes photos or a video. */
export function AttachmentsField({
  value,
  onChange,
  maxCount,
  allowVideo = false,
  ...fieldProps
}: AttachmentsFieldProps) {
  const { t } = useTranslation();
  const list = useAttachmentList(value, onChange);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedIndex = value.findIndex(({ id }) => id === editedId);
  const editedAttachment = value[editedIndex];

  const isEmpty = value.length === 0;
  const hasVideo = value.some(({ kind }) => kind === 'video');
  const isGrid = !isEmpty && !hasVideo && maxCount > 1;
  const picker = useAttachmentPicker({
    maxCount: maxCount - value.length,
    allowVideo: allowVideo && isEmpty,
    onPick: list.addAttachments,
  });
  const addTileProps = {
    label: picker.title,
    hint: t(allowVideo ? 'media.field.photoOrVideoLimit' : 'media.field.photoLimit', { maxCount }),
    isLoading: picker.isPreparing,
    onPress: picker.openPicker,
  };

  return (
    <Field
      {...fieldProps}
      counter={isGrid ? `${value.length}/${maxCount}` : undefined}
      hint={value.length > 1 ? t('media.field.editHint') : undefined}
    >
      {isEmpty ? (
        <AddTile {...addTileProps} variant={maxCount > 1 ? 'panel' : 'row'} />
      ) : (
        <View style={styles.grid}>
          {value.map((attachment, index) => (
            <View key={attachment.id} style={isGrid ? styles.squareCell : styles.wideCell}>
              <AttachmentTile
                attachment={attachment}
                name={getMediaName(t, attachment.kind, index, value.length)}
                onUploadSettle={(outcome) => list.updateAttachment(attachment.id, outcome)}
                onEdit={() => setEditedId(attachment.id)}
                onRemove={() => list.removeAttachment(attachment)}
              />
            </View>
          ))}
          {isGrid && value.length < maxCount && (
            <View style={styles.squareCell}>
              <AddTile {...addTileProps} variant="cell" />
            </View>
          )}
        </View>
      )}
      {value.map(
        (attachment, index) =>
          attachment.failure && (
            <UploadFailure
              key={attachment.id}
              name={getMediaName(t, attachment.kind, index, value.length)}
              failure={attachment.failure}
              onRetry={() => list.updateAttachment(attachment.id, { failure: undefined })}
              onRemove={() => list.removeAttachment(attachment)}
            />
          ),
      )}
      {picker.pickerSheet}
      {editedAttachment && (
        <AttachmentSheet
          attachment={editedAttachment}
          index={editedIndex}
          total={value.length}
          onAltTextChange={(altText) => list.updateAttachment(editedAttachment.id, { altText })}
          onMove={(targetIndex) => list.moveAttachment(editedIndex, targetIndex)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  squareCell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  wideCell: { width: '100%', aspectRatio: 16 / 9, padding: spacing.xs },
});
