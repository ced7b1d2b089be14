import { Column } from '../../components/Layout';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';

export function RoomSkeleton() {
  return (
    <Skeleton>
      <Column gap="lg" paddingHorizontal="lg" paddingVertical="xs">
        <SkeletonBlock width="70%" height={24} />
        <SkeletonLine />
        <SkeletonBlock height={220} corner="card" />
        <SkeletonLine />
        <SkeletonLine />
      </Column>
    </Skeleton>
  );
}
