import { Column } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

export function MessagesSkeleton() {
  return (
    <Column flex={1} justify="flex-end" padding="lg">
      <Skeleton>
        <Column gap="sm">
          <SkeletonBlock width="70%" height={62} corner="bubble" />
          <SkeletonBlock width="45%" height={40} corner="bubble" />
          <Column align="flex-end">
            <SkeletonBlock width="60%" height={40} corner="bubble" />
          </Column>
        </Column>
      </Skeleton>
    </Column>
  );
}
