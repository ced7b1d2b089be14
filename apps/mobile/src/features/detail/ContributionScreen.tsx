import { api } from '../../api/api';
import { isServerError } from '../../api/errors';
import { ErrorState } from '../../components/ErrorState';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { CommunityGate } from '../communityList/CommunityGate';
import { ContributionDetail } from './ContributionDetail';

export function ContributionScreen({ route }: ScreenProps<'Contribution'>) {
  const query = api.useGetContributionQuery({ id: route.params.id });
  const { currentData: contribution, error } = query;
  if (contribution) return <ContributionDetail contribution={contribution} query={query} />;

  function renderPlaceholder() {
    if (!error) return <ContributionSkeleton />;
    if (isServerError(error) && error.community) return <CommunityGate gate={error.community} />;
    return <ErrorState error={error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  return <Screen>{renderPlaceholder()}</Screen>;
}

function ContributionSkeleton() {
  return (
    <Skeleton>
      <Column gap="md" paddingHorizontal="lg" paddingVertical="sm">
        <SkeletonLine />
        <SkeletonBlock height={26} />
        <SkeletonBlock width="55%" height={26} />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="40%" height={32} corner="full" />
      </Column>
    </Skeleton>
  );
}
