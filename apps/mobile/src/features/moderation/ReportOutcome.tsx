import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Report } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { REPORT_STATE_ICONS } from './reportStates';

/** The latest decision on `report`. Renders nothing while it is open. */
export function ReportOutcome({ report: { state, decidedAt, decisionNote } }: { report: Report }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (state === 'open') return null;
  return (
    <View>
      <SectionTitle>{t('moderation.decision.title')}</SectionTitle>
      <ListRow
        icon={REPORT_STATE_ICONS[state]}
        iconColor={state === 'upheld' ? 'danger' : 'accent'}
        title={t(`moderation.state.${state}.label`)}
        subtitle={decidedAt && formatDateTime(decidedAt)}
      />
      {decisionNote !== undefined && <Text color="textSecondary">{decisionNote}</Text>}
    </View>
  );
}
