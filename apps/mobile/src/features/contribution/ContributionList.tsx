import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';

import type { Contribution } from '../../api/generated';
import { Column, Divider } from '../../components/Layout';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { ContributionRow, type ContributionRowProps } from './ContributionRow';

type ContributionListProps = Pick<
  PagedListProps<Contribution>,
  'query' | 'empty' | 'header' | 'onRefresh' | 'onScroll'
> &
  Omit<ContributionRowProps, 'contribution'>;

const getItemType = (contribution: Contribution) => contribution.type;

export function ContributionList({
  isInCommunity,
  canModerate,
  ...listProps
}: ContributionListProps) {
  const renderItem = useCallback<ListRenderItem<Contribution>>(
    ({ item }) => (
      <ContributionRow
        contribution={item}
        isInCommunity={isInCommunity}
        canModerate={canModerate}
      />
    ),
    [isInCommunity, canModerate],
  );
  return (
    <PagedList
      {...listProps}
      renderItem={renderItem}
      getItemType={getItemType}
      skeleton={<ContributionListSkeleton />}
    />
  );
}

export function ContributionListSkeleton() {
  return (
    <Skeleton count={6}>
      <Column gap="md" padding="lg">
        <SkeletonLine />
        <SkeletonBlock width="85%" height={20} />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="35%" height={20} corner="full" />
      </Column>
      <Divider />
    </Skeleton>
  );
}
