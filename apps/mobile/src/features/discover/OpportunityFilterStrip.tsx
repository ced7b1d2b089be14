import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListOpportunitiesApiArg } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { OPPORTUNITY_KINDS } from '../opportunity/opportunityKinds';
import { SkillSheet } from './SkillSheet';

export type OpportunityFilter = Pick<ListOpportunitiesApiArg, 'kind' | 'skill'>;

interface OpportunityFilterStripProps {
  filter: OpportunityFilter;
  onChange: (filter: OpportunityFilter) => void;
}

export function OpportunityFilterStrip({ filter, onChange }: OpportunityFilterStripProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSkill(skill: string | undefined) {
    setIsSheetOpen(false);
    onChange({ ...filter, skill });
  }

  return (
    <>
      <ChipStrip>
        {OPPORTUNITY_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`opportunity.kind.${kind}`)}
            isSelected={kind === filter.kind}
            onPress={() => onChange({ ...filter, kind: kind === filter.kind ? undefined : kind })}
          />
        ))}
        {filter.skill === undefined ? (
          <Chip
            icon="tune-variant"
            label={t('discover.opportunities.skill.label')}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Chip
            icon="close"
            label={filter.skill}
            isSelected
            onPress={() => selectSkill(undefined)}
          />
        )}
      </ChipStrip>
      {isSheetOpen && <SkillSheet onSelect={selectSkill} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
