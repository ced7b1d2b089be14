import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccount } from '../../hooks/useAccount';
import { RecentSearches } from './RecentSearches';
import { TagSection } from './TagSection';

interface SearchSuggestionsProps {
  onSelectTerm: (term: string) => void;
}

/** What Search shows while its field is empty. */
export const SearchSuggestions = memo(function SearchSuggestions({
  onSelectTerm,
}: SearchSuggestionsProps) {
  const { t } = useTranslation();
  const { tags: ownTags } = useAccount();
  const { data: suggestions } = api.useGetTagSuggestionsQuery({});
  const otherTags = suggestions?.items.filter((tag) => !ownTags.includes(tag)) ?? [];
  return (
    <ScrollContent>
      <RecentSearches onSelect={onSelectTerm} />
      <TagSection title={t('search.ownTags')} tags={ownTags} />
      <TagSection title={t('search.otherTags')} tags={otherTags} />
    </ScrollContent>
  );
});
