import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { useAccount } from '../../hooks/useAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNavigator } from '../../navigation/useNavigator';
import { TagSection } from './TagSection';

interface NoResultsProps {
  term: string;
  isFiltered: boolean;
  onClearFilter: () => void;
}

/** Offers a wider search while a filter is set, and otherwise to ask the network. */
export function NoResults({ term, isFiltered, onClearFilter }: NoResultsProps) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { tags } = useAccount();
  const variant = isFiltered ? 'filtered' : 'unfiltered';
  const title = t('search.noResults.title', { term });
  useAnnouncement(title);
  return (
    <Column>
      <EmptyState
        icon="magnify"
        title={title}
        description={t(`search.noResults.${variant}.description`)}
        action={{
          label: t(`search.noResults.${variant}.action`),
          onPress: isFiltered
            ? onClearFilter
            : () => openScreen('Compose', { type: 'question', title: term }),
        }}
      />
      <Column paddingHorizontal="lg">
        <TagSection title={t('search.noResults.browseTags')} tags={tags} />
      </Column>
    </Column>
  );
}
