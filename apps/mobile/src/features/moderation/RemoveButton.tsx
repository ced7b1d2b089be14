import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { removeCachedEntity } from '../../api/cachedEntities';
import type { ReportTargetType } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { useAppDispatch } from '../../store/hooks';
import { DecisionButton } from './DecisionButton';

interface RemoveButtonProps {
  communityId: string;
  targetType: ReportTargetType;
  targetId: string;
  /** States the effects of the removal in the confirmation sheet. */
  description: string;
}

/** Removes a post or a reply from a community, with an optional note to its author. */
export function RemoveButton({
  communityId,
  targetType,
  targetId,
  description,
}: RemoveButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [removeContent] = api.useRemoveCommunityContentMutation();

  async function removeTarget(note: string) {
    await removeContent({ id: communityId, removalInput: { targetType, targetId, note } }).unwrap();
    dispatch(removeCachedEntity(targetId));
  }

  return (
    <DecisionButton
      variant="outline"
      icon="shield-remove-outline"
      iconColor="danger"
      label={t('common.remove')}
      sheet={{
        title: t('moderation.queue.removeTitle'),
        description,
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
  );
}
