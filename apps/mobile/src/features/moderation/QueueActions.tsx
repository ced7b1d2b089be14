import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Report } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useRequest } from '../../hooks/useRequest';
import { RemoveButton } from './RemoveButton';

/** A moderator's two answers to a report: keep its target, or remove it. */
export function QueueActions({ communityId, report }: { communityId: string; report: Report }) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [dismissReport, { isLoading }] = api.useDismissCommunityReportMutation();

  function keepTarget() {
    void runRequest(() => dismissReport({ id: communityId, reportId: report.id }).unwrap(), {
      successMessage: t('moderation.queue.kept'),
    });
  }

  return (
    <ButtonRow>
      <Button
        size="pill"
        variant="outline"
        icon="check"
        label={t('moderation.queue.keep')}
        isLoading={isLoading}
        onPress={keepTarget}
      />
      <RemoveButton
        communityId={communityId}
        targetType={report.targetType}
        targetId={report.targetId}
        description={t('moderation.queue.removeDescription')}
      />
    </ButtonRow>
  );
}
