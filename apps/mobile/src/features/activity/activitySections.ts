import dayjs from 'dayjs';

import type { Activity } from '../../api/generated';
import { ACTIVITY_KINDS } from './activityKinds';

const SECTIONS = ['today', 'yesterday', 'thisWeek', 'earlier'] as const;
const DAYS_PER_WEEK = 7;

type Section = (typeof SECTIONS)[number];

export function getActivitySection({ createdAt }: Activity): Section {
  const ageInDays = dayjs().startOf('day').diff(dayjs(createdAt).startOf('day'), 'day');
  if (ageInDays <= 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  return ageInDays < DAYS_PER_WEEK ? 'thisWeek' : 'earlier';
}

/** Returns the items of known kinds, with a title row before each section. */
export function buildActivityRows(items: Activity[]): (Activity | { id: Section })[] {
  const knownItems = items.filter(({ kind }) => kind in ACTIVITY_KINDS);
  return SECTIONS.flatMap((section) => {
    const sectionItems = knownItems.filter((item) => getActivitySection(item) === section);
    return sectionItems.length > 0 ? [{ id: section }, ...sectionItems] : [];
  });
}
