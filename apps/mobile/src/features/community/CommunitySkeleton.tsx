import { View } from 'react-native';

import { Column, Divider } from '../../components/Layout';
import { SkeletonBlock } from '../../components/Skeleton';
import { createStyles } from '../../theme/theme';
import { ContributionListSkeleton } from '../contribution/ContributionList';
import { useHeroMinHeight } from './CommunityHero';

export function CommunitySkeleton() {
  const styles = useStyles();
  const height = useHeroMinHeight();
  return (
    <View style={styles.container}>
      <View style={[styles.hero, { height }]} />
      <Column gap="md" padding="lg">
        <SkeletonBlock />
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="75%" height={24} />
      </Column>
      <Divider />
      <ContributionListSkeleton />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden' },
  hero: { backgroundColor: colors.divider },
}));
