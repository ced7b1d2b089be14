import { type ReactNode, useReducer, useState } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Contribution, ContributionType } from '../../api/generated';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { Column, Row } from '../../components/Layout';
import { PendingPickContext } from '../media/useAttachmentPicker';
import type { ContributionValues } from './contributionValues';
import { ContentField } from './fields/ContentField';
import { PublicationFields } from './fields/PublicationFields';
import { FORM_LAYOUTS } from './formLayouts';
import { GuidePreview } from './GuidePreview';
import { InputAccessoryProvider, InputAccessoryScope, InputAccessorySlot } from './InputAccessory';
import { UploadStatus } from './UploadStatus';

interface FormActionsProps {
  form: UseFormReturn<ContributionValues>;
  type: ContributionType;
  submitLabel: string;
  /** Submitting would omit the picked files that are still being converted. */
  hasPendingPick: boolean;
  onSubmit: () => void;
}

interface ContributionFormProps extends Omit<FormActionsProps, 'hasPendingPick'> {
  title: string;
  trailing?: ReactNode;
  /** The contribution that the form edits. It is absent for a draft. */
  published?: Contribution;
  /** Gives the first required field focus. */
  autoFocus?: boolean;
}

/** The form of one type, for a draft or an edit. */
export function ContributionForm({
  title,
  trailing,
  published,
  autoFocus,
  ...props
}: ContributionFormProps) {
  const { form, type } = props;
  const fieldProps = { control: form.control, setFocus: form.setFocus, type, published };
  const { fields, requiredFields } = FORM_LAYOUTS[type];
  const [pendingPickCount, changePendingPickCount] = useReducer(
    (count, countChange: number) => count + countChange,
    0,
  );
  return (
    <InputAccessoryProvider>
      <FormScreen
        title={title}
        trailing={trailing}
        footer={<FormActions {...props} hasPendingPick={pendingPickCount > 0} />}
      >
        <InputAccessoryScope>
          {/* A change of pointerEvents would otherwise reparent the native inputs and drop their focus. */}
          <Column
            collapsable={false}
            gap="xl"
            style={form.formState.isSubmitting && styles.submitting}
          >
            <PendingPickContext value={changePendingPickCount}>
              {fields.map((name) => (
                <ContentField
                  key={name}
                  name={name}
                  autoFocus={autoFocus && name === requiredFields[0]}
                  {...fieldProps}
                />
              ))}
            </PendingPickContext>
            <PublicationFields {...fieldProps} />
          </Column>
        </InputAccessoryScope>
      </FormScreen>
    </InputAccessoryProvider>
  );
}

function FormActions({ form, type, submitLabel, hasPendingPick, onSubmit }: FormActionsProps) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <>
      <InputAccessorySlot />
      {/* An invalid field that takes no focus, such as a date, can be out of view. */}
      {Object.keys(errors).length > 0 && <FieldError message={t('create.error.summary')} />}
      {isSubmitting && <UploadStatus control={form.control} />}
      <Row gap="sm" wrap>
        {type === 'guide' && (
          <Button
            variant="outline"
            label={t('create.guide.preview')}
            onPress={() => setIsPreviewOpen(true)}
            style={styles.action}
          />
        )}
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          isDisabled={hasPendingPick}
          onPress={onSubmit}
          style={styles.action}
        />
      </Row>
      {isPreviewOpen && (
        <GuidePreview values={form.getValues()} onClose={() => setIsPreviewOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The submitted values are already fixed, so a further change would be lost.
  submitting: { pointerEvents: 'none' },
  action: { flexGrow: 1 },
});
