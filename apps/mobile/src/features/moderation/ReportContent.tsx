import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../api/generated';
import { ExpandableText } from '../../components/ExpandableText';
import { IconButton } from '../../components/IconButton';
import { Card, Column } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { type PaneRoute, useNavigator } from '../../navigation/useNavigator';
import { spacing } from '../../theme/tokens';
import { MediaCarousel } from '../media/MediaCarousel';
import { ReportBadges } from './ReportBadges';

const COLLAPSED_SNAPSHOT_LINE_COUNT = 6;

/** Returns undefined if the target has no screen of its own, or staff have removed it. */
function getTargetRoute(report: Report): PaneRoute | undefined {
  if (report.state === 'upheld') return undefined;
  if (report.contributionId) return ['Contribution', { id: report.contributionId }];
  return report.targetType === 'community' ? ['Community', { id: report.targetId }] : undefined;
}

/** What moderators and staff decide on. The snapshot is plain text, so its links cannot be pressed. */
export function ReportContent({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { targetUser, community, snapshot, media, details } = report;
  const targetRoute = getTargetRoute(report);
  return (
    <Column gap="md">
      <ReportBadges report={report} />
      <Card>
        <UserLine
          user={targetUser}
          caption={community && `@${targetUser.handle} · ${community.name}`}
        >
          {targetRoute && (
            <View style={styles.targetLink}>
              <IconButton
                icon="open-in-new"
                size={20}
                color="textSecondary"
                label={t('moderation.content.openTarget')}
                onPress={() => openScreen(...targetRoute)}
              />
            </View>
          )}
        </UserLine>
        {snapshot !== '' && (
          <ExpandableText variant="content" numberOfLines={COLLAPSED_SNAPSHOT_LINE_COUNT}>
            {snapshot}
          </ExpandableText>
        )}
        <MediaCarousel media={media} variant="row" />
        <Text variant="caption" color="textTertiary">
          {t(media.length > 0 ? 'moderation.content.mediaHint' : 'moderation.content.snapshotHint')}
        </Text>
      </Card>
      {details !== undefined && (
        <Column gap="xs">
          <SectionTitle>{t('moderation.content.details')}</SectionTitle>
          <Text color="textSecondary">{details}</Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ targetLink: { marginRight: -spacing.md } });
