import { Chip, ChipGroup } from '../../components/Chip';
import { useNavigator } from '../../navigation/useNavigator';

/** Each chip opens its tag's screen. Renders nothing for an empty list. */
export function TagChips({ tags }: { tags: string[] }) {
  const { openScreen } = useNavigator();
  if (tags.length === 0) return null;
  return (
    <ChipGroup>
      {tags.map((tag) => (
        <Chip key={tag} label={tag} onPress={() => openScreen('Tag', { tag })} />
      ))}
    </ChipGroup>
  );
}
