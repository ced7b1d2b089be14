import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { truncateText } from '../richText/plainText';
import { normalizeTag } from '../tags/normalizeTag';
import { TagSuggestions } from '../tags/TagSuggestions';

const SUGGESTION_COUNT = 8;

interface SkillSheetProps {
  onSelect: (skill: string) => void;
  onClose: () => void;
}

export function SkillSheet({ onSelect, onClose }: SkillSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('discover.opportunities.skill.title')} onClose={onClose}>
      <SkillPicker onSelect={onSelect} />
    </Sheet>
  );
}

/** Holds its own text, because props reach a sheet's content one render late and move the cursor. */
function SkillPicker({ onSelect }: Pick<SkillSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const { tags } = useAccount();
  const [text, setText] = useState('');
  const skill = truncateText(normalizeTag(text), limits.Tag.maxLength);

  function submitSkill() {
    if (skill !== '') onSelect(skill);
  }

  return (
    <>
      <SearchField
        aria-label={t('discover.opportunities.skill.label')}
        placeholder={t('discover.opportunities.skill.placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitSkill}
      />
      <TagSuggestions
        prefix={skill}
        excludedTags={[]}
        fallbackTags={tags}
        maxCount={SUGGESTION_COUNT}
        onSelect={onSelect}
      />
      <Button
        label={t('discover.opportunities.skill.submit')}
        isDisabled={skill === ''}
        onPress={submitSkill}
      />
    </>
  );
}
