import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { createStyles } from '../../theme/theme';
import { durations, GUTTER, spacing } from '../../theme/tokens';
import { ContributionList } from '../contribution/ContributionList';
import { LiveNowCard } from '../live/LiveNowCard';
import { EmptyFeed } from './EmptyFeed';
import { FeedSuggestions } from './FeedSuggestions';
import { useForYouFeed } from './useForYouFeed';

export function ForYouFeed({ isSelected }: { isSelected: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, stage, showFeed } = useForYouFeed(isSelected);

  if (stage === 'feed') {
    return (
      <ContributionList
        query={query}
        header={<LiveNowCard />}
        empty={<EmptyFeed feed="forYou" />}
      />
    );
  }
  return (
    <>
      <FeedSuggestions onRefresh={showFeed} />
      {stage === 'feedReady' && (
        <Animated.View entering={FadeIn.duration(durations.medium)} style={styles.footer}>
          <Button
            label={t('discover.suggestions.showFeed')}
            isLoading={query.isFetching}
            onPress={() => void showFeed()}
          />
        </Animated.View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    // Keeps the button clear of the raised Create button.
    paddingBottom: spacing.xxxl,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
