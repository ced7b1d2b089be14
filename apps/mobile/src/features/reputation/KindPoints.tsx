import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import type { TextVariant } from '../../theme/tokens';
import { getPointsColor } from './reputationKinds';

/** The sign keeps "+60" beside "Answers" from reading as a count of answers. */
export function KindPoints({ points, variant }: { points: number; variant: TextVariant }) {
  const { formatNumber, formatSignedNumber } = useFormat();
  return (
    <Text variant={variant} color={points > 0 ? 'textPrimary' : getPointsColor(points)}>
      {points === 0 ? formatNumber(points) : formatSignedNumber(points)}
    </Text>
  );
}
