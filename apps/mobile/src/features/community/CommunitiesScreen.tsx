import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommunityCategory } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useNavigator } from '../../navigation/useNavigator';
import { CategoryChips } from './CategoryChips';
import { CategoryList } from './CategoryList';
import { CommunityOverview } from './CommunityOverview';

export function CommunitiesScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const [category, setCategory] = useState<CommunityCategory>();
  return (
    <Screen
      title={t('common.tabs.Communities')}
      leading={
        <IconButton
          icon="magnify"
          label={t('community.overview.search')}
          onPress={() => openScreen('Search')}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          label={t('community.create')}
          onPress={() => openScreen('CreateCommunity')}
        />
      }
    >
      <ChipStrip>
        <Chip
          role="radio"
          label={t('community.overview.label')}
          isSelected={category === undefined}
          onPress={() => setCategory(undefined)}
        />
        <CategoryChips value={category} onChange={setCategory} />
      </ChipStrip>
      {category ? <CategoryList key={category} category={category} /> : <CommunityOverview />}
    </Screen>
  );
}
