import { View } from 'react-native';

import type { ReputationSummary } from '../../api/generated';
import { createStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { EARNING_KINDS, getKindPoints } from './reputationKinds';

const SEGMENT_OPACITIES = {
  accepted_answer: 1,
  helpful_mark: 0.72,
  collab_completed: 0.48,
  participation_week: 0.28,
};

/** Draws each kind's share of the earned points. The figures beside it serve screen readers. */
export function ReputationBar({ summary }: { summary: ReputationSummary }) {
  const styles = useStyles();
  const earnedKinds = EARNING_KINDS.filter((kind) => getKindPoints(summary, kind) > 0);
  return (
    <View aria-hidden style={[styles.bar, earnedKinds.length === 0 && styles.emptyBar]}>
      {earnedKinds.map((kind) => (
        <View
          key={kind}
          style={[
            styles.segment,
            { flexGrow: getKindPoints(summary, kind), opacity: SEGMENT_OPACITIES[kind] },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 8, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.full },
  emptyBar: { backgroundColor: colors.divider },
  segment: { flexBasis: 4, backgroundColor: colors.reputation },
}));
