import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useColors } from '../../theme/theme';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
}

/** A row that acts in place, so it has no chevron. */
export function ActionRow({ isLoading = false, ...rowProps }: ActionRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      isDisabled={isLoading}
      trailing={
        isLoading && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.textPrimary} />
        )
      }
    />
  );
}
