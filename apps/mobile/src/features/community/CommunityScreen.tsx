import { api } from '../../api/api';
import { ErrorState } from '../../components/ErrorState';
import { HeroHeader, useHeroScroll } from '../../components/HeroHeader';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { CommunityContent } from './CommunityContent';
import { CommunityMenu } from './CommunityMenu';
import { CommunitySkeleton } from './CommunitySkeleton';

export function CommunityScreen({ route }: ScreenProps<'Community'>) {
  const query = api.useGetCommunityQuery({ id: route.params.id });
  const { isPastHero, onHeroLayout, onScroll } = useHeroScroll();
  const community = query.currentData;

  if (!community && query.error) {
    return (
      <Screen>
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      </Screen>
    );
  }
  return (
    <Screen header={null}>
      <HeroHeader
        title={community?.name ?? ''}
        isPastHero={isPastHero}
        renderTrailing={(color) =>
          community && <CommunityMenu community={community} color={color} />
        }
      />
      {community ? (
        <CommunityContent
          community={community}
          onHeroLayout={onHeroLayout}
          onScroll={onScroll}
          onRefresh={query.refetch}
        />
      ) : (
        <CommunitySkeleton />
      )}
    </Screen>
  );
}
