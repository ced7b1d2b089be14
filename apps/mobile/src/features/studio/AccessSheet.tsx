import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import type { Contribution } from '../../api/generated';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useAppDispatch } from '../../store/hooks';
import { AccessField } from '../access/AccessField';
import { accessSchema, toAccessFields, toAccessValue } from '../access/accessValue';
import { getHeadline } from '../contribution/contributionText';

const formSchema = z.object({ terms: accessSchema });

interface AccessSheetProps {
  contribution: Contribution;
  onClose: () => void;
}

/** Edits a paid contribution's price, tier and preview, or makes it free. */
export function AccessSheet(props: AccessSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('studio.lockedContent.editTitle')} onClose={props.onClose}>
      <AccessForm {...props} />
    </Sheet>
  );
}

function AccessForm({ contribution, onClose }: AccessSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updateContribution] = api.useUpdateContributionMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { terms: toAccessValue(contribution) },
  });
  const { field } = useController({ control: form.control, name: 'terms' });
  const { errors, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async ({ terms }) => {
    // A field that the response omits is patched to undefined, which clears its cached value.
    const { access, coinPrice, tier, preview, buyerFeedback } = await updateContribution({
      id: contribution.id,
      contributionUpdate: toAccessFields(terms),
    }).unwrap();
    dispatch(patchCachedEntity(contribution, { access, coinPrice, tier, preview, buyerFeedback }));
    showToast(t(`studio.lockedContent.${access === 'free' ? 'madeFree' : 'saved'}`));
    onClose();
  });

  return (
    <Column gap="lg">
      <Text color="textSecondary" numberOfLines={2}>
        {getHeadline(t, contribution)}
      </Text>
      <AccessField value={field.value} onChange={field.onChange} errors={errors.terms} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
    </Column>
  );
}
