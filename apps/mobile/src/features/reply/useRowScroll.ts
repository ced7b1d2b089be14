import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ConversationRow } from './conversationRows';

/** Scrolls to a row by id, after the render that adds it to `rows`. */
export function useRowScroll(rows: ConversationRow[]) {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ConversationRow>>(null);
  const [targetId, setTargetId] = useState<string>();
  const index = rows.findIndex((row) => row.id === targetId);
  const isTargetListed = index >= 0;
  const scrollToTarget = useEffectEvent(() =>
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced, viewPosition: 0.5 }),
  );
  useEffect(() => {
    if (isTargetListed) void scrollToTarget();
  }, [targetId, isTargetListed]);
  return { listRef, scrollToRow: setTargetId };
}
