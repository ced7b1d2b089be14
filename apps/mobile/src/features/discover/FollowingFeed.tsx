import { api } from '../../api/api';
import { ContributionList } from '../contribution/ContributionList';
import { EmptyFeed } from './EmptyFeed';

export function FollowingFeed() {
  const query = api.useFollowingFeedInfiniteQuery({});
  return <ContributionList query={query} empty={<EmptyFeed feed="following" />} />;
}
