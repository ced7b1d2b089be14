import { useTranslation } from 'react-i18next';

import type { Report } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';

/** A report's reason, the type of its target and its age. */
export function ReportBadges({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  return (
    <Row gap="sm" wrap>
      <Badge color="danger" icon="flag" label={t(`moderation.reason.${report.reason}.label`)} />
      <Text variant="caption" color="textTertiary">
        {t(`moderation.targetType.${report.targetType}`)} · {formatAge(report.createdAt)}
      </Text>
    </Row>
  );
}
