import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useColors } from '../../theme/theme';
import { parseWebUrl } from './webUrl';

/** Returns a function that opens an http or https URL in the in-app browser and refuses any other. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const colors = useColors();
  const showToast = useToast();
  const showFailure = () => showToast(t('contribution.link.failed'), 'error');

  return function openLink(url) {
    const webUrl = parseWebUrl(url);
    const options = { toolbarColor: colors.background, controlsColor: colors.accent };
    if (webUrl) openBrowserAsync(webUrl.href, options).catch(showFailure);
    else showFailure();
  };
}
