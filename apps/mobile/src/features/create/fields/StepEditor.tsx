import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../../api/limits.generated';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { AttachmentsField } from '../../media/AttachmentsField';
import { deleteAttachmentFiles } from '../../media/uploadAttachment';
import { useAttachmentPicker } from '../../media/useAttachmentPicker';
import type { ContributionValues } from '../contributionValues';
import { RichTextField } from './RichTextField';

const ICON_PROPS = { size: 20, color: 'textSecondary' } as const;

interface StepEditorProps {
  control: Control<ContributionValues>;
  index: number;
  stepCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function StepEditor({ control, index, stepCount, onMove, onRemove }: StepEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const body = useWatch({ control, name: `steps.${index}.body` });
  const {
    field: { value: attachments, onChange: setAttachments },
    fieldState,
  } = useController({ control, name: `steps.${index}.attachments` });
  const picker = useAttachmentPicker({ maxCount: 1, onPick: setAttachments });
  const hasImage = attachments.length > 0;
  const number = index + 1;

  async function removeStep() {
    const isConfirmed =
      (body.trim() === '' && !hasImage) ||
      (await confirmAction({
        title: t('create.guide.removeTitle', { number }),
        description: t('create.guide.removeDescription'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    onRemove();
    for (const attachment of attachments) dispatch(deleteAttachmentFiles(attachment));
  }

  return (
    <Column>
      <Column gap="md">
        <RichTextField
          control={control}
          name={`steps.${index}.body`}
          label={t('create.guide.step', { number })}
          placeholder={t('create.guide.stepPlaceholder')}
          lengthLimit={limits.GuideStepInput.body.maxLength}
          isMarkdown
          style={styles.body}
        />
        {hasImage && (
          <AttachmentsField
            label={t('create.guide.stepImage', { number })}
            value={attachments}
            onChange={setAttachments}
            maxCount={1}
            error={fieldState.error?.message}
          />
        )}
      </Column>
      <Row wrap style={styles.controls}>
        {!hasImage && (
          <Button
            size="pill"
            variant="text"
            icon="image-plus-outline"
            label={picker.title}
            accessibilityLabel={t('create.guide.addImage', { number })}
            isLoading={picker.isPreparing}
            onPress={picker.openPicker}
          />
        )}
        {stepCount > 1 && (
          <Row style={styles.orderControls}>
            <IconButton
              {...ICON_PROPS}
              icon="arrow-up"
              label={t('create.guide.moveUp', { number })}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              {...ICON_PROPS}
              icon="arrow-down"
              label={t('create.guide.moveDown', { number })}
              isDisabled={number === stepCount}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              {...ICON_PROPS}
              icon="trash-can-outline"
              label={t('create.guide.removeStep', { number })}
              onPress={() => void removeStep()}
            />
          </Row>
        )}
      </Row>
      {picker.pickerSheet}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 76 },
  // Aligns the controls' glyphs, not their touch targets, with the field's edges.
  controls: { marginHorizontal: -spacing.md },
  orderControls: { marginLeft: 'auto' },
});
