import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Community } from '../../api/generated';
import { Card, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useNavigator } from '../../navigation/useNavigator';
import { CommunityIdentity } from '../communityList/CommunityIdentity';
import { isOwner } from '../communityList/membership';
import { QueueLink } from '../moderation/QueueLink';
import { CommunityShareSheet } from './CommunityShareSheet';

/** The links to a community's management screens, above its member list. */
export function ManagementHeader({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { id, pendingRequestCount = 0, openReportCount = 0 } = community;
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  return (
    <Column gap="lg" paddingHorizontal="lg" paddingVertical="sm">
      <Card>
        <CommunityIdentity community={community} />
      </Card>
      <View>
        <ListRow
          icon="account-plus-outline"
          title={t('community.invite.title')}
          subtitle={t('community.invite.summary')}
          onPress={() => setIsShareSheetOpen(true)}
        />
        <QueueLink
          icon="account-clock-outline"
          title={t('community.requests.title')}
          count={pendingRequestCount}
          onPress={() => openScreen('JoinRequests', { id })}
        />
        <QueueLink
          icon="flag-outline"
          title={t('moderation.queue.title')}
          count={openReportCount}
          onPress={() => openScreen('ModerationQueue', { communityId: id })}
        />
        <ListRow
          icon="history"
          title={t('moderation.log.community.title')}
          subtitle={t('moderation.log.community.summary')}
          onPress={() => openScreen('AuditLog', { communityId: id })}
        />
        {isOwner(community) && (
          <ListRow
            icon="cog-outline"
            title={t('community.manage.settings')}
            subtitle={t('community.manage.settingsSummary')}
            onPress={() => openScreen('CommunitySettings', { id })}
          />
        )}
      </View>
      <Column gap="xs">
        <SectionTitle>{t('community.tabs.members.label')}</SectionTitle>
        {isOwner(community) && (
          <Text variant="caption" color="textTertiary">
            {t('community.manage.membersHint')}
          </Text>
        )}
      </Column>
      {isShareSheetOpen && (
        <CommunityShareSheet community={community} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </Column>
  );
}
