import { StyleSheet, View } from 'react-native';

import { Column, Divider } from '../../components/Layout';
import { SkeletonBlock } from '../../components/Skeleton';
import { palettes } from '../../theme/colors';
import { ContributionListSkeleton } from '../contribution/ContributionList';
import { useHeroMinHeight } from './CommunityHero';

export function CommunitySkeleton() {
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

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  // The header's scrim and white controls assume a dark hero in both themes.
  hero: { backgroundColor: palettes.dark.divider },
});
