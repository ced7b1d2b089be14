import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isServerError } from '../../api/errors';
import { useToast } from '../../components/Toast';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { playSuccessHaptic } from '../../services/haptics';
import { describeAudience } from '../audience/audienceText';
import type { ContributionValues } from './contributionValues';
import { AudienceConflictError } from './draftThunks';

/** Converts the name of a request field to the path of the form value that it came from. */
function toFormPath(fieldName: string): string {
  return fieldName
    .replace(/^(coinPrice|tierId|preview)$/, 'access.$1')
    .replace(/^(mediaIds|mediaAltTexts).*/, 'attachments')
    .replace(/^(tags|skills)\.\d+$/, '$1')
    .replace(/^pollOptions\.\d+$/, '$&.label')
    .replace(/^communityId$/, 'audience');
}

function renameErrorFields(error: unknown): unknown {
  if (!isServerError(error) || !error.fields) return error;
  const fields = Object.entries(error.fields).map(
    ([fieldName, fieldError]) => [toFormPath(fieldName), fieldError] as const,
  );
  return { ...error, fields: Object.fromEntries(fields) };
}

interface SubmitOptions {
  saveValues: (values: ContributionValues) => Promise<void>;
  successMessage: string;
  /** Reports a failure that arrives while the form is closed or covered, and its fields are hidden. */
  failureMessage: string;
  /** Deferred while another screen covers the form, and not called once the form has closed. */
  onSaved: () => void;
}

/** Returns the submit handler of a contribution form. */
export function useContributionSubmit(
  form: UseFormReturn<ContributionValues>,
  { saveValues, successMessage, failureMessage, onSaved }: SubmitOptions,
): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isSaved, setIsSaved] = useState(false);
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved && isFocused) handleSaved();
  }, [isSaved, isFocused]);

  return useFormSubmit(form, async (values) => {
    Keyboard.dismiss();
    try {
      await saveValues(values);
    } catch (error) {
      if (!navigation.isFocused()) {
        showToast(failureMessage, 'error');
        return;
      }

      if (!(error instanceof AudienceConflictError)) throw renameErrorFields(error);
      const audience = describeAudience(t, error.publishedAudience).title;
      form.setError('audience', { message: t('create.error.audienceConflict', { audience }) });
      return;
    }
    playSuccessHaptic();
    showToast(successMessage);
    setIsSaved(true);
  });
}
