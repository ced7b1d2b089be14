import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { countCodePoints } from '../../forms/schemas';
import { radius } from '../../theme/tokens';
import { truncateText } from '../richText/plainText';
import type { Attachment } from './attachment';
import { AttachmentImage } from './AttachmentImage';
import { getMediaName } from './mediaText';

const MAX_LENGTH = limits.AltText.maxLength;

interface AltTextFieldProps {
  initialText: string;
  /** Receives only text that is within the limit. */
  onChange: (altText: string) => void;
}

/** Holds its own text, because props reach a sheet's content one render late and move the cursor. */
function AltTextField({ initialText, onChange }: AltTextFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const isTooLong = countCodePoints(text) > MAX_LENGTH;

  function changeText(nextText: string) {
    setText(nextText);
    onChange(truncateText(nextText.trim(), MAX_LENGTH));
  }

  return (
    <TextField
      label={t('media.altText.label')}
      hint={t('media.altText.hint')}
      error={isTooLong ? t('media.altText.tooLong', { limit: MAX_LENGTH }) : undefined}
      isOptional
      multiline
      lengthLimit={MAX_LENGTH}
      value={text}
      onChangeText={changeText}
    />
  );
}

interface AttachmentSheetProps {
  attachment: Attachment;
  index: number;
  total: number;
  onAltTextChange: (altText: string) => void;
  onMove: (targetIndex: number) => void;
  onClose: () => void;
}

/** Edits one attachment's alt text and position. Each change applies at once. */
export function AttachmentSheet({
  attachment,
  index,
  total,
  onAltTextChange,
  onMove,
  onClose,
}: AttachmentSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={getMediaName(t, attachment.kind, index, total)} onClose={onClose}>
      <Column gap="lg">
        <Row gap="md" justify="center" wrap>
          <AttachmentImage attachment={attachment} style={styles.preview} />
          {total > 1 && (
            <Column gap="xs">
              <Button
                size="pill"
                variant="outline"
                icon="arrow-left"
                label={t('media.field.moveEarlier')}
                isDisabled={index === 0}
                onPress={() => onMove(index - 1)}
              />
              <Button
                size="pill"
                variant="outline"
                icon="arrow-right"
                label={t('media.field.moveLater')}
                isDisabled={index === total - 1}
                onPress={() => onMove(index + 1)}
              />
            </Column>
          )}
        </Row>
        <AltTextField initialText={attachment.altText ?? ''} onChange={onAltTextChange} />
        <Button label={t('common.done')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}

// A small preview keeps the input and Done above the keyboard.
const styles = StyleSheet.create({
  preview: { width: 128, height: 112, borderRadius: radius.card },
});
