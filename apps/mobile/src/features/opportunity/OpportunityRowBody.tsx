import type { Contribution } from '../../api/generated';
import { Column } from '../../components/Layout';
import { OpportunityStatus } from './OpportunityStatus';
import { SkillsLine } from './SkillsLine';

/** Renders nothing for other types of contribution. */
export function OpportunityRowBody({ contribution }: { contribution: Contribution }) {
  if (!contribution.opportunity) return null;
  return (
    <Column gap="sm">
      <OpportunityStatus contribution={contribution} />
      <SkillsLine skills={contribution.opportunity.skills} />
    </Column>
  );
}
