import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';

export function SkillsLine({ skills }: { skills: string[] }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textTertiary">
      {t('opportunity.skills')}{' '}
      <Text variant="caption" color="textSecondary" isBold>
        {skills.join(' · ')}
      </Text>
    </Text>
  );
}
