import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Community } from '../../api/generated';
import { Chip, ChipGroup } from '../../components/Chip';
import { ExpandableText } from '../../components/ExpandableText';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { GUTTER, spacing } from '../../theme/tokens';

/** The description, followed for moderators by a link to each queue that is not empty. */
export function CommunityDescription({ community }: { community: Community }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openScreen } = useNavigator();
  const { id, description, pendingRequestCount = 0, openReportCount = 0 } = community;
  return (
    <View style={styles.container}>
      <View style={styles.description}>
        <ExpandableText color="textSecondary" numberOfLines={3}>
          {description}
        </ExpandableText>
      </View>
      <ChipGroup>
        {pendingRequestCount > 0 && (
          <Chip
            icon="account-clock-outline"
            label={t('community.home.requestCount', { count: pendingRequestCount })}
            onPress={() => openScreen('JoinRequests', { id })}
          />
        )}
        {openReportCount > 0 && (
          <Chip
            icon="flag-outline"
            label={t('community.home.reportCount', { count: openReportCount })}
            onPress={() => openScreen('ModerationQueue', { communityId: id })}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingTop: spacing.md },
  description: { paddingLeft: spacing.md, borderLeftWidth: 2, borderColor: colors.accent },
}));
