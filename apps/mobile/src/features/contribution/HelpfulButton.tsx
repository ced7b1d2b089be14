import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';
import { useFormat } from '../../i18n/useFormat';
import { actionStyles } from './actionStyles';
import { LeafIcon } from './LeafIcon';

interface HelpfulButtonProps {
  /** A contribution or a reply. */
  target: { id: string; author: { id: string }; helpfulCount: number; isMarkedHelpful: boolean };
  isReadOnly?: boolean;
  sendMark: (isMarkedHelpful: boolean) => Promise<unknown>;
}

/** The Helpful toggle. A viewer who cannot mark the target, such as its author, sees only the count. */
export function HelpfulButton({ target, isReadOnly = false, sendMark }: HelpfulButtonProps) {
  const { t } = useTranslation();
  const { formatCompactNumber } = useFormat();
  const isOwn = useAccount().id === target.author.id;
  const updateOptimistically = useOptimisticUpdate();
  const { helpfulCount, isMarkedHelpful } = target;

  function toggleMark() {
    updateOptimistically(
      target,
      {
        isMarkedHelpful: !isMarkedHelpful,
        helpfulCount: helpfulCount + (isMarkedHelpful ? -1 : 1),
      },
      () => sendMark(!isMarkedHelpful),
    );
  }

  const color = isMarkedHelpful ? 'reputation' : 'textSecondary';
  const label =
    helpfulCount === 0
      ? t('contribution.helpful')
      : t('contribution.helpfulWithCount', { value: formatCompactNumber(helpfulCount) });
  const content = (
    <>
      <LeafIcon color={color} isFilled={isMarkedHelpful} />
      <Text color={color}>{label}</Text>
    </>
  );

  if (isOwn || isReadOnly)
    return helpfulCount > 0 && <View style={actionStyles.action}>{content}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isMarkedHelpful}
      onPress={toggleMark}
      style={actionStyles.action}
    >
      {content}
    </Touchable>
  );
}
