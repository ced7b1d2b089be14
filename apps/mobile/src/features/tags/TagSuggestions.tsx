import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Chip, ChipGroup } from '../../components/Chip';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

interface TagSuggestionsProps {
  prefix: string;
  excludedTags: string[];
  /** Listed after the server's suggestions. */
  fallbackTags: string[];
  maxCount: number;
  onSelect: (tag: string) => void;
}

/** Tags in use that start with `prefix`. A failed request only means fewer suggestions. */
export function TagSuggestions({
  prefix,
  excludedTags,
  fallbackTags,
  maxCount,
  onSelect,
}: TagSuggestionsProps) {
  const { t } = useTranslation();
  const { data } = api.useGetTagSuggestionsQuery({
    prefix: useDebouncedValue(prefix) || undefined,
  });
  const tags = [...new Set([...(data?.items ?? []), ...fallbackTags])]
    .filter((tag) => tag.startsWith(prefix) && !excludedTags.includes(tag))
    .slice(0, maxCount);

  if (tags.length === 0) return null;
  return (
    <ChipGroup>
      {tags.map((tag) => (
        <Chip
          key={tag}
          icon="plus"
          label={tag}
          accessibilityLabel={t('tags.add', { tag })}
          onPress={() => onSelect(tag)}
        />
      ))}
    </ChipGroup>
  );
}
