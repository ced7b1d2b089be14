import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Contribution } from '../../api/generated';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme/tokens';
import { ContributionForm } from './ContributionForm';
import { useEditForm } from './useEditForm';

export function EditContributionScreen({ route }: ScreenProps<'EditContribution'>) {
  const { t } = useTranslation();
  const query = api.useGetContributionQuery({ id: route.params.id });
  if (query.currentData) return <EditForm contribution={query.currentData} />;
  return (
    <Screen title={t('common.edit')} maxWidth={sizes.formColumn}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function EditForm({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const { form, submitForm } = useEditForm(contribution);
  return (
    <ContributionForm
      form={form}
      type={contribution.type}
      published={contribution}
      title={t(`create.type.${contribution.type}.editTitle`)}
      submitLabel={t('create.edit.submit')}
      onSubmit={submitForm}
    />
  );
}

function FormSkeleton() {
  return (
    <Skeleton count={4}>
      <Column gap="md" padding="lg">
        <SkeletonBlock width="25%" />
        <SkeletonBlock height={sizes.button} corner="card" />
      </Column>
    </Skeleton>
  );
}
