import type { Community } from '../../api/generated';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { CommunityRow } from './CommunityRow';

const renderCommunity = ({ item }: { item: Community }) => <CommunityRow community={item} />;

export function CommunityList(props: Pick<PagedListProps<Community>, 'query' | 'empty'>) {
  return <PagedList {...props} renderItem={renderCommunity} />;
}
