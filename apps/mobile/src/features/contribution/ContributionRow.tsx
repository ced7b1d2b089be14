import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Contribution } from '../../api/generated';
import { Column } from '../../components/Layout';
import { RowHighlight } from '../../components/RowHighlight';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOpenInPane } from '../../navigation/useIsOpenInPane';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { GUTTER, sizes, spacing } from '../../theme/tokens';
import { MediaCarousel } from '../media/MediaCarousel';
import { OpportunityRowBody } from '../opportunity/OpportunityRowBody';
import { actionStyles } from './actionStyles';
import { AuthorLine } from './AuthorLine';
import { ChallengeCard } from './ChallengeCard';
import { ContributionActions } from './ContributionActions';
import { ContributionMenu } from './ContributionMenu';
import { getExcerpt } from './contributionText';
import { LinkCard } from './LinkCard';
import { PollOptions } from './PollOptions';
import { RowBadges } from './RowBadges';

const EXCERPT_LINE_COUNT = { withTitle: 2, withoutTitle: 5 };

export interface ContributionRowProps {
  contribution: Contribution;
  /** Omits the community's name, for that community's own feed. */
  isInCommunity?: boolean;
  /** Whether the viewer moderates the contribution's community, which list responses omit. */
  canModerate?: boolean;
}

/** A contribution in any list, with the hairline below it. */
export const ContributionRow = memo(function ContributionRow({
  contribution,
  isInCommunity = false,
  canModerate = false,
}: ContributionRowProps) {
  const styles = useStyles();
  const { openScreen } = useNavigator();
  const { id, title, poll, challenge, url } = contribution;
  const isOpen = useIsOpenInPane(id);
  const excerpt = title && contribution.isLocked ? undefined : getExcerpt(contribution);
  const openDetail = () => openScreen('Contribution', { id });

  return (
    // A press between the controls also opens Detail. Screen readers use the title or the reply count.
    <Pressable
      role="article"
      accessible={false}
      tabIndex={-1}
      onPress={openDetail}
      style={styles.row}
    >
      {isOpen && <RowHighlight />}
      <Column gap="sm">
        <AuthorLine
          contribution={contribution}
          omittedPart={isInCommunity ? 'community' : undefined}
        >
          <View style={actionStyles.trailingIcon}>
            <ContributionMenu key={id} contribution={{ ...contribution, canModerate }} />
          </View>
        </AuthorLine>
        {(title ?? excerpt) !== undefined && (
          <Touchable
            accessibilityState={{ selected: isOpen }}
            onPress={openDetail}
            style={styles.text}
          >
            {title !== undefined && (
              <Text variant="title" numberOfLines={3}>
                {title}
              </Text>
            )}
            {excerpt !== undefined && (
              <Text
                variant="content"
                color={title ? 'textSecondary' : 'textPrimary'}
                numberOfLines={
                  title ? EXCERPT_LINE_COUNT.withTitle : EXCERPT_LINE_COUNT.withoutTitle
                }
              >
                {excerpt}
              </Text>
            )}
          </Touchable>
        )}
        <MediaCarousel media={contribution.media} variant="row" />
        {poll && <PollOptions key={id} contribution={contribution} poll={poll} />}
        {url !== undefined && <LinkCard url={url} />}
        {challenge && <ChallengeCard contribution={contribution} challenge={challenge} />}
        <OpportunityRowBody contribution={contribution} />
        <RowBadges contribution={contribution} />
      </Column>
      <ContributionActions contribution={contribution} onPressReplies={openDetail} />
    </Pressable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  // The touch target extends into the gaps, so that a one-line title adds no blank space.
  text: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
