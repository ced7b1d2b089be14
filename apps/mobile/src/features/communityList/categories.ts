import type { CommunityCategory } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export const CATEGORIES: readonly CommunityCategory[] = [
  'industry',
  'interest',
  'profession',
  'cause',
  'goal',
];

export const CATEGORY_ICONS: Record<CommunityCategory, IconName> = {
  industry: 'factory',
  interest: 'palette-outline',
  profession: 'briefcase-outline',
  cause: 'hand-heart-outline',
  goal: 'bullseye-arrow',
};
