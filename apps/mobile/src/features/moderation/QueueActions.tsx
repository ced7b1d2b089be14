import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { removeCachedEntity } from '../../api/cachedEntities';
import type { Report } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';
import { DecisionButton } from './DecisionButton';

/** A moderator's two answers to a report: keep its target, or remove it. */
export function QueueActions({ communityId, report }: { communityId: string; report: Report }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [dismissReport, { isLoading }] = api.useDismissCommunityReportMutation();
  const [removeContent] = api.useRemoveCommunityContentMutation();
  const { targetType, targetId } = report;

  function keepTarget() {
    void runRequest(() => dismissReport({ id: communityId, reportId: report.id }).unwrap(), {
      successMessage: t('moderation.queue.kept'),
    });
  }

  async function removeTarget(note: string) {
    await removeContent({ id: communityId, removalInput: { targetType, targetId, note } }).unwrap();
    dispatch(removeCachedEntity(targetId));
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
      <DecisionButton
        variant="outline"
        icon="shield-remove-outline"
        iconColor="danger"
        label={t('common.remove')}
        sheet={{
          title: t('moderation.queue.removeTitle'),
          description: t('moderation.queue.removeDescription'),
          confirmLabel: t('moderation.queue.removeConfirm'),
          isDestructive: true,
        }}
        noteField={{
          label: t('moderation.queue.note'),
          placeholder: t('moderation.queue.notePlaceholder'),
          lengthLimit: limits.DecisionNote.maxLength,
          isOptional: true,
          multiline: true,
        }}
        successMessage={t('moderation.queue.removed')}
        sendDecision={removeTarget}
      />
    </ButtonRow>
  );
}
