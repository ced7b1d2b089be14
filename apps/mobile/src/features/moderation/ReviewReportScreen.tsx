import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { ReportDecision, ReportState } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormScreen } from '../../components/FormScreen';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { FormTextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { ReportContent } from './ReportContent';
import { ReportOutcome } from './ReportOutcome';
import { useDecisionForm } from './useDecisionForm';

const DECISIONS_BY_STATE: Partial<Record<ReportState, ReportDecision[]>> = {
  open: ['dismiss', 'uphold'],
  upheld: ['overturn'],
};

export function ReviewReportScreen({ route: { params } }: ScreenProps<'ReviewReport'>) {
  const { t } = useTranslation();
  const query = api.useGetReportQuery({ id: params.id });
  const { control, submitDecision, pendingDecision } = useDecisionForm(query.currentData);
  const decisions = query.currentData && DECISIONS_BY_STATE[query.currentData.state];

  const footer = decisions && (
    <ButtonRow>
      {decisions.map((decision) => (
        <Button
          key={decision}
          variant={decision === 'uphold' ? 'danger' : 'outline'}
          label={t(`moderation.decision.${decision}.label`)}
          isLoading={pendingDecision === decision}
          onPress={() => submitDecision(decision)}
        />
      ))}
    </ButtonRow>
  );

  return (
    <FormScreen title={t('moderation.review.report')} footer={footer}>
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {(report) => (
          <>
            <ReportContent report={report} />
            <ReportOutcome report={report} />
            {decisions && (
              <FormTextField
                control={control}
                name="note"
                label={t('moderation.decision.note')}
                hint={t(
                  `moderation.decision.${report.state === 'open' ? 'uphold' : 'overturn'}.hint`,
                )}
                lengthLimit={limits.DecisionNote.maxLength}
                multiline
              />
            )}
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}

function ReportSkeleton() {
  return (
    <Skeleton>
      <Column gap="md">
        <SkeletonBlock width="50%" height={20} corner="full" />
        <SkeletonBlock height={200} corner="card" />
        <SkeletonBlock width="70%" />
      </Column>
    </Skeleton>
  );
}
