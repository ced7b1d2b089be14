import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes } from '../../theme/tokens';
import { FormIntro } from '../auth/FormIntro';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DeletionConsequences } from './DeletionConsequences';
import { ExportRow } from './ExportRow';
import { SettingsSection } from './SettingsSection';

const SKELETON = (
  <Skeleton>
    <Column gap="xxxl">
      <SkeletonBlock height={129} corner="card" />
      <SkeletonLine />
      <SkeletonLine />
    </Column>
  </Skeleton>
);

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useGetDeletionSummaryQuery();
  return (
    <Screen title={t('settings.deletion.title')} maxWidth={sizes.formColumn}>
      <ScrollContent onRefresh={query.refetch}>
        <FormIntro title={t('settings.deletion.headline')}>
          {t('settings.deletion.description')}
        </FormIntro>
        <QueryView query={query} skeleton={SKELETON}>
          {(summary) => (
            <>
              {summary.hasPayoutInProgress && (
                <Notice
                  icon="bank-outline"
                  title={t('settings.deletion.payout.title')}
                  description={t('settings.deletion.payout.description')}
                >
                  <Button
                    size="pill"
                    variant="outline"
                    label={t('settings.deletion.payout.action')}
                    onPress={() => openScreen('Payouts')}
                  />
                </Notice>
              )}
              <DeletionConsequences summary={summary} />
              <SettingsSection title={t('settings.deletion.preparation')}>
                <ExportRow />
              </SettingsSection>
              <DeleteAccountButton isDisabled={summary.hasPayoutInProgress} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
