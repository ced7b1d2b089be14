import { Column } from '../../components/Layout';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { useLayout } from '../../hooks/useLayout';

export function RoomSkeleton() {
  const { hasTwoPanes } = useLayout();
  return (
    <Skeleton>
      <Column gap="lg" paddingHorizontal="lg" paddingVertical="xs">
        <SkeletonBlock width="70%" height={24} />
        <SkeletonLine />
        <SkeletonBlock width={hasTwoPanes ? '50%' : '100%'} height={220} corner="card" />
        <SkeletonLine />
        <SkeletonLine />
      </Column>
    </Skeleton>
  );
}
