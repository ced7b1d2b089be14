import { useTranslation } from 'react-i18next';

import type { CommunityCategory } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { CATEGORIES, CATEGORY_ICONS } from '../communityList/categories';

interface CategoryChipsProps {
  value: CommunityCategory | undefined;
  onChange: (value: CommunityCategory) => void;
}

/** One chip per category, for a ChipStrip or a ChipGroup. */
export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      role="radio"
      icon={CATEGORY_ICONS[category]}
      label={t(`community.category.${category}`)}
      isSelected={category === value}
      onPress={() => onChange(category)}
    />
  ));
}
