import { useState } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContributionType } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/Field';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ContributionValues } from './contributionValues';
import { GuidePreview } from './GuidePreview';
import { UploadStatus } from './UploadStatus';

export interface FormActionsProps {
  form: UseFormReturn<ContributionValues>;
  type: ContributionType;
  submitLabel: string;
  offlineMessage: string;
  /** Submitting would omit the picked files that are still being converted. */
  hasPendingPick: boolean;
  onSubmit: () => void;
}

/** The pinned footer of a contribution form. */
export function FormActions({
  form,
  type,
  submitLabel,
  offlineMessage,
  hasPendingPick,
  onSubmit,
}: FormActionsProps) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isOffline = useIsOffline();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <>
      {/* An invalid field that takes no focus, such as a date, can be out of view. */}
      {Object.keys(errors).length > 0 && <FieldError message={t('create.error.summary')} />}
      {isSubmitting && <UploadStatus control={form.control} />}
      {isOffline && (
        <Text variant="caption" color="textSecondary" isCentered>
          {offlineMessage}
        </Text>
      )}
      <ButtonRow>
        {type === 'guide' && (
          <Button
            variant="outline"
            label={t('create.guide.preview')}
            onPress={() => setIsPreviewOpen(true)}
          />
        )}
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          isDisabled={hasPendingPick || isOffline}
          onPress={onSubmit}
        />
      </ButtonRow>
      {isPreviewOpen && (
        <GuidePreview values={form.getValues()} onClose={() => setIsPreviewOpen(false)} />
      )}
    </>
  );
}
