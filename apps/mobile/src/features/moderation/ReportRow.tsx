import { useTranslation } from 'react-i18next';

import type { Report } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { truncateText } from '../richText/plainText';
import { ReportBadges } from './ReportBadges';

/** A snapshot can hold a whole guide, which a two-line row should not lay out. */
const EXCERPT_LENGTH = 300;

export function ReportRow({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { id, snapshot, targetUser, community } = report;
  const excerpt = truncateText(snapshot, EXCERPT_LENGTH).replace(/\n+/g, '\n');
  return (
    <Touchable onPress={() => openScreen('ReviewReport', { id })}>
      <Row gap="sm" padding="lg">
        <Column flex={1} gap="sm">
          <ReportBadges report={report} />
          <Text variant="content" numberOfLines={2}>
            {excerpt || t('common.contributionType.media')}
          </Text>
          <Row gap="sm">
            <Avatar user={targetUser} size={24} />
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {targetUser.displayName}
              {community && ` · ${community.name}`}
            </Text>
          </Row>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <Divider />
    </Touchable>
  );
}
