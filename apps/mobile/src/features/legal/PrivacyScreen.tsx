import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { sections, ...introduction } = t('legal.privacy', { returnObjects: true });
  return (
    <LegalDocument
      {...introduction}
      sections={[
        { icon: 'database-outline', ...sections.storage },
        { icon: 'eye-outline', ...sections.visibility },
        { icon: 'message-outline', ...sections.messages },
        { icon: 'compass-outline', ...sections.usage },
        { icon: 'image-outline', ...sections.media },
        { icon: 'cellphone', ...sections.device },
        { icon: 'export-variant', ...sections.control },
      ]}
    />
  );
}
