import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';

/** The tags in which the user has earned points, highest first, then the others that they chose. */
export function ProfileTags({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { openScreen } = useNavigator();
  const { byTag } = profile.reputationSummary;
  const unscoredTags = profile.tags.filter((tag) => !byTag.some((entry) => entry.tag === tag));
  return (
    <ChipStrip>
      {byTag.map(({ tag, points }) => (
        <Chip
          key={tag}
          label={tag}
          detail={formatNumber(points)}
          accessibilityLabel={t('reputation.tagPoints', { tag, count: points })}
          onPress={() => openScreen('Tag', { tag })}
        />
      ))}
      {unscoredTags.map((tag) => (
        <Chip key={tag} label={tag} onPress={() => openScreen('Tag', { tag })} />
      ))}
    </ChipStrip>
  );
}
