import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../services/services';
import { ActionRow } from './ActionRow';

const EXPORT_FILE_NAME = 'goodturn-data.json';

export function ExportRow() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const runRequest = useRequest();
  const [exportAccount, { isFetching }] = api.useLazyExportAccountQuery();

  async function shareExport() {
    const json = JSON.stringify(await exportAccount().unwrap(), null, 2);
    await sharing.shareTextFile(EXPORT_FILE_NAME, 'application/json', json);
  }

  return (
    <ActionRow
      icon="tray-arrow-down"
      title={t('settings.export.title')}
      subtitle={t('settings.export.subtitle')}
      isLoading={isFetching}
      onPress={() => void runRequest(shareExport)}
    />
  );
}
