import { api } from '../../api/api';
import { limits } from '../../api/limits.generated';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { countCodePoints } from '../../forms/schemas';
import { useNavigator } from '../../navigation/useNavigator';
import { normalizeTag } from '../tags/normalizeTag';

/** The tags in use that start with `term`. Renders nothing without any. */
export function MatchingTags({ term }: { term: string }) {
  const { openScreen } = useNavigator();
  const prefix = normalizeTag(term);
  const { data } = api.useGetTagSuggestionsQuery(
    { prefix: prefix || undefined },
    { skip: countCodePoints(prefix) > limits.Tag.maxLength },
  );
  const tags = data?.items.filter((tag) => tag.startsWith(prefix)) ?? [];
  if (tags.length === 0) return null;
  return (
    <ChipStrip>
      {tags.map((tag) => (
        <Chip key={tag} label={`#${tag}`} onPress={() => openScreen('Tag', { tag })} />
      ))}
    </ChipStrip>
  );
}
