import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContributionType } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';
import { SearchResultList } from './SearchResultList';
import type { SearchFilter } from './useSearchRows';

const TABS = ['all', 'contributions', 'people', 'communities', 'opportunities', 'live'] as const;

/** Opportunities have a tab of their own. */
const FILTER_TYPES: ContributionType[] = [
  'question',
  'guide',
  'resource',
  'text',
  'media',
  'poll',
  'challenge',
];

export const SearchResults = memo(function SearchResults({ term }: { term: string }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<SearchFilter>({});
  return (
    <>
      <UnderlineTabs
        tabs={TABS.map((key) => ({ key, label: t(`search.tabs.${key}`) }))}
        selectedKey={filter.kind ?? 'all'}
        onSelect={(key) => setFilter(key === 'all' ? {} : { kind: key })}
      />
      {filter.kind === 'contributions' && (
        <ChipStrip>
          {FILTER_TYPES.map((type) => (
            <Chip
              key={type}
              icon={CONTRIBUTION_ICONS[type]}
              label={t(`common.contributionType.${type}`)}
              isSelected={type === filter.type}
              onPress={() =>
                setFilter({ ...filter, type: type === filter.type ? undefined : type })
              }
            />
          ))}
        </ChipStrip>
      )}
      {/* The key discards one filter's results instead of showing them while the next loads. */}
      <SearchResultList
        key={filter.type ?? filter.kind}
        term={term}
        filter={filter}
        onChangeFilter={setFilter}
      />
    </>
  );
});
