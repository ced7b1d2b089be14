import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import type { MemberRoutes } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { createContributionSchema } from './contributionSchema';
import { createEmptyValues } from './contributionValues';
import { selectDraft } from './draftsSlice';
import { publishDraft } from './draftThunks';
import { useContributionSubmit } from './useContributionSubmit';
import { useDraftAutosave } from './useDraftAutosave';

/** The form of a stored draft, or of a new one if `params` has no `draftId`. */
export function useDraftForm(params: MemberRoutes['Compose']) {
  const { type, community, title = '', tags = [] } = params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { replaceCreateFlow } = useNavigator();
  const [id] = useState(() => params.draftId ?? randomUUID());
  const [defaultValues] = useState(
    () =>
      selectDraft(store.getState(), id)?.values ?? {
        ...createEmptyValues(type, community),
        title,
        tags,
      },
  );
  const isSaved = useAppSelector((state) => selectDraft(state, id) !== undefined);
  const form = useForm({ resolver: zodResolver(createContributionSchema(type)), defaultValues });
  const { saveForm, stopSaving } = useDraftAutosave(id, form);

  const submitForm = useContributionSubmit(form, {
    saveValues: async (values) => {
      saveForm();
      await dispatch(publishDraft(id, values));
      stopSaving();
    },
    successMessage: t('create.published'),
    failureMessage: t('create.publishFailed'),
    onSaved: () => replaceCreateFlow('Contribution', { id }),
  });

  return { form, isSaved, submitForm };
}
