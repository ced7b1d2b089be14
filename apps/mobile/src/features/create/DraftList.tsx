import { useTranslation } from 'react-i18next';

import { Column } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppSelector } from '../../store/hooks';
import { DraftRow } from './DraftRow';
import { selectDrafts } from './draftsSlice';

/** The drafts, most recently edited first. Renders nothing without any. */
export function DraftList() {
  const { t } = useTranslation();
  const drafts = useAppSelector(selectDrafts);
  if (drafts.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionTitle>{t('create.draft.section')}</SectionTitle>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </Column>
  );
}
