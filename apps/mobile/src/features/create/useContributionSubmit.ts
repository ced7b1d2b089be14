import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isServerError } from '../../api/errors';
import { useToast } from '../../components/Toast';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { playSuccessHaptic } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import { describeAudience } from '../audience/audienceText';
import { waitForUploads } from './contributionRequests';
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
  /** Not called if the user left the screen while the request was in progress. */
  onSaved: () => void;
}

/** Returns the submit handler of a contribution form, which waits for uploads and then saves. */
export function useContributionSubmit(
  form: UseFormReturn<ContributionValues>,
  { saveValues, successMessage, onSaved }: SubmitOptions,
): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useFormSubmit(form, async (values) => {
    Keyboard.dismiss();
    try {
      await dispatch(waitForUploads(values));
      await saveValues(values);
    } catch (error) {
      if (!(error instanceof AudienceConflictError)) throw renameErrorFields(error);
      const audience = describeAudience(t, error.publishedAudience).title;
      form.setError('audience', { message: t('create.error.audienceConflict', { audience }) });
      return;
    }
    playSuccessHaptic();
    showToast(successMessage);
    if (isMounted.current) onSaved();
  });
}
