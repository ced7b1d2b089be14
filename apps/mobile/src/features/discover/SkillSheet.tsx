import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { TagsField } from '../tags/TagsField';

const SUGGESTION_COUNT = 10;

interface SkillSheetProps {
  onSelect: (skill: string | undefined) => void;
  onClose: () => void;
}

export function SkillSheet({ onSelect, onClose }: SkillSheetProps) {
  const { t } = useTranslation();
  const { tags } = useAccount();
  const [skills, setSkills] = useState<string[]>([]);
  return (
    <Sheet title={t('discover.opportunities.skill.title')} onClose={onClose}>
      <TagsField
        label={t('discover.opportunities.skill.label')}
        placeholder={t('discover.opportunities.skill.placeholder')}
        value={skills}
        onChange={setSkills}
        maxCount={1}
        suggestionCount={SUGGESTION_COUNT}
        fallbackSuggestions={tags}
      />
      <Button
        label={t('discover.opportunities.skill.submit')}
        isDisabled={skills.length === 0}
        onPress={() => onSelect(skills[0])}
      />
    </Sheet>
  );
}
