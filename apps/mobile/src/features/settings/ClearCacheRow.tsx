import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { clearOfflineCache } from '../../api/offlineCacheSlice';
import { useConfirm } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toast';
import { useAppDispatch } from '../../store/hooks';
import { ActionRow } from './ActionRow';

export function ClearCacheRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const showToast = useToast();

  async function clearCache() {
    const isConfirmed = await confirmAction({
      title: t('settings.cache.confirmTitle'),
      description: t('settings.cache.confirmDescription'),
      confirmLabel: t('settings.cache.title'),
    });
    if (!isConfirmed) return;
    // Without the reset, the next snapshot would store the responses that are in memory again.
    dispatch(api.util.resetApiState());
    dispatch(clearOfflineCache());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    showToast(t('settings.cache.cleared'));
  }

  return (
    <ActionRow
      icon="broom"
      title={t('settings.cache.title')}
      subtitle={t('settings.cache.subtitle')}
      onPress={() => void clearCache()}
    />
  );
}
