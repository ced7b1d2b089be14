import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { AuditAction, AuditEntry } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import type { ColorName } from '../../theme/colors';

const ACTION_ICONS: Record<AuditAction, { icon: IconName; color?: ColorName }> = {
  request_approved: { icon: 'account-check-outline' },
  request_declined: { icon: 'account-minus-outline' },
  member_removed: { icon: 'account-remove-outline', color: 'danger' },
  role_changed: { icon: 'shield-account-outline' },
  ownership_transferred: { icon: 'key-outline' },
  settings_updated: { icon: 'cog-outline' },
  post_removed: { icon: 'text-box-remove-outline', color: 'danger' },
  reply_removed: { icon: 'comment-remove-outline', color: 'danger' },
  report_dismissed: { icon: 'flag-off-outline' },
  report_upheld: { icon: 'gavel', color: 'danger' },
  report_overturned: { icon: 'undo-variant' },
  creator_approved: { icon: 'account-star-outline' },
  creator_declined: { icon: 'account-minus-outline' },
  payout_paid: { icon: 'bank-check' },
  payout_failed: { icon: 'bank-remove', color: 'danger' },
  staff_granted: { icon: 'shield-plus-outline' },
};

function describeEntry(t: TFunction, { action, actor, targetUser, note }: AuditEntry) {
  const names = {
    actor: actor?.displayName ?? t('moderation.log.deletedActor'),
    target: targetUser?.displayName ?? t('moderation.log.deletedTarget'),
  };
  if (action !== 'role_changed')
    return { summary: t(`moderation.log.action.${action}`, names), note };
  // The note of a role change is the new role.
  const roleChange = note === 'moderator' ? 'moderator_added' : 'moderator_removed';
  return { summary: t(`moderation.log.action.${roleChange}`, names) };
}

export function AuditEntryRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { summary, note } = describeEntry(t, entry);
  return (
    <Row accessible align="flex-start" gap="md" paddingHorizontal="lg" paddingVertical="md">
      <IconDisc {...ACTION_ICONS[entry.action]} />
      <Column flex={1}>
        <Text>{summary}</Text>
        {note !== undefined && (
          <Text color="textSecondary">{t('moderation.log.note', { note })}</Text>
        )}
        <Text variant="caption" color="textTertiary">
          {formatDateTime(entry.createdAt)}
        </Text>
      </Column>
    </Row>
  );
}
