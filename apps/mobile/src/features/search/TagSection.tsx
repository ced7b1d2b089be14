import { Column } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { TagChips } from '../tags/TagChips';

/** Renders nothing when `tags` is empty. */
export function TagSection({ title, tags }: { title: string; tags: string[] }) {
  if (tags.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionTitle>{title}</SectionTitle>
      <TagChips tags={tags} />
    </Column>
  );
}
