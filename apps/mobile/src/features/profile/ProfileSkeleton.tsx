import { Column } from '../../components/Layout';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { sizes } from '../../theme/tokens';
import { PROFILE_AVATAR_SIZE } from './ProfileIdentity';

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <Column gap="md" paddingHorizontal="lg">
        <Column align="center" gap="md">
          <SkeletonBlock width={PROFILE_AVATAR_SIZE} height={PROFILE_AVATAR_SIZE} corner="full" />
          <SkeletonBlock width="40%" height={22} />
          <SkeletonBlock width="65%" />
          <SkeletonBlock width="85%" />
          <SkeletonBlock width="80%" height={sizes.pill} corner="full" />
        </Column>
        <SkeletonBlock height={132} corner="card" />
        <SkeletonBlock width="75%" height={32} corner="full" />
        <SkeletonBlock width="55%" height={32} />
        <SkeletonLine />
      </Column>
    </Skeleton>
  );
}
