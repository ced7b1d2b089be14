import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

export function GuidelinesScreen() {
  const { t } = useTranslation();
  const { sections, ...introduction } = t('legal.guidelines', { returnObjects: true });
  return (
    <LegalDocument
      {...introduction}
      sections={[
        { icon: 'lightbulb-outline', ...sections.usefulness },
        { icon: 'hand-heart-outline', ...sections.respect },
        { icon: 'shield-check-outline', ...sections.safety },
        { icon: 'leaf', ...sections.reputation },
        { icon: 'scale-balance', ...sections.selling },
        { icon: 'account-group-outline', ...sections.communities },
        { icon: 'flag-outline', ...sections.enforcement },
      ]}
    />
  );
}
