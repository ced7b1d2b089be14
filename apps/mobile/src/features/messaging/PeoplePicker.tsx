import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { PagedRows, usePagedItems } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { useAccount } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

interface PeoplePickerProps {
  renderUser: (user: UserSummary, clearSearch: () => void) => ReactNode;
  /** Shown between the search field and the list. */
  children?: ReactNode;
}

/** Lists the people whom the viewer follows, or those who match the search text. */
export function PeoplePicker({ renderUser, children }: PeoplePickerProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const isSearching = query !== '';
  const followeeQuery = api.useFolloweesInfiniteQuery({ id: account.id });
  const searchQuery = api.useSearchResultsInfiniteQuery(
    { query, kind: 'people' },
    { skip: !isSearching },
  );
  const followees = usePagedItems(followeeQuery);
  const matches = usePagedItems(searchQuery).flatMap(({ person }) => person ?? []);
  const users = (isSearching ? matches : followees).filter(({ id }) => id !== account.id);
  const emptyKey = isSearching ? 'noMatches' : 'noFollowees';

  return (
    <>
      <Column gap="xs" paddingHorizontal="lg" paddingVertical="xs">
        <SearchField
          placeholder={t('messaging.picker.search')}
          value={text}
          onChangeText={setText}
          maxLength={limits.SearchQuery.maxLength}
        />
        {children}
      </Column>
      <PagedRows
        query={isSearching ? searchQuery : followeeQuery}
        rows={users}
        header={
          !isSearching &&
          users.length > 0 && (
            <Column paddingHorizontal="lg" paddingVertical="sm">
              <SectionTitle>{t('messaging.picker.followees')}</SectionTitle>
            </Column>
          )
        }
        renderItem={({ item }) => (
          <Column paddingHorizontal="lg" paddingVertical="sm">
            {renderUser(item, () => setText(''))}
          </Column>
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t(`messaging.picker.${emptyKey}.title`)}
            description={t(`messaging.picker.${emptyKey}.description`)}
          />
        }
      />
    </>
  );
}
