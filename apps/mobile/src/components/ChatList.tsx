import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';

import { useIsOffline } from '../hooks/useIsOffline';
import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useTabIndex } from './InertView';
import type { PagedQuery } from './PagedList';

/** Within this many points of the end, the list counts as scrolled to the bottom. */
const BOTTOM_THRESHOLD = 40;

export interface ChatListRef {
  /** Call it when the user sends a message. */
  scrollToBottom: () => void;
}

interface ChatListProps<Row> extends Pick<FlashListProps<Row>, 'renderItem' | 'getItemType'> {
  /** Oldest first. Each row supplies its own padding. */
  rows: Row[];
  /** The query whose next page holds older rows. */
  query?: PagedQuery<unknown>;
  /** Whether rows that do not fill the list stay at its top. */
  isTopAligned?: boolean;
  onScrolledUpChange?: (isScrolledUp: boolean) => void;
  ref?: Ref<ChatListRef>;
}

/**
 * A list that stays at the bottom as rows arrive and as the keyboard opens, unless the user has
 * scrolled up. FlashList's own autoscroll compares distances after the content has grown, so it stops
 * following after one tall row.
 */
export function ChatList<Row extends { id: string }>({
  rows,
  query,
  isTopAligned = false,
  onScrolledUpChange,
  ref,
  ...listProps
}: ChatListProps<Row>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const tabIndex = useTabIndex();
  const listRef = useRef<FlashListRef<Row>>(null);
  const previousScroll = useRef({ offset: 0, maxOffset: 0 });
  const heights = useRef({ viewport: 0, content: 0 });
  const isDragging = useRef(false);
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  function updateScrolledUp(value: boolean) {
    setIsScrolledUp(value);
    onScrolledUpChange?.(value);
  }

  function scrollToBottom() {
    updateScrolledUp(false);
    listRef.current?.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ scrollToBottom }));

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const offset = contentOffset.y;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    // A resize can also lower the offset.
    const isUserScroll = isDragging.current || maxOffset === previousScroll.current.maxOffset;
    if (maxOffset - offset <= BOTTOM_THRESHOLD) updateScrolledUp(false);
    else if (isUserScroll && offset < previousScroll.current.offset) updateScrolledUp(true);
    previousScroll.current = { offset, maxOffset };
  }

  function handleResize(change: Partial<typeof heights.current>) {
    heights.current = { ...heights.current, ...change };
    // Content that fits causes no scroll event.
    if (isScrolledUp && heights.current.content <= heights.current.viewport)
      updateScrolledUp(false);
    // In a busy room, each new row would otherwise undo a drag before it passes BOTTOM_THRESHOLD.
    if (!isScrolledUp && !isDragging.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function loadOlderRows() {
    if (query?.hasNextPage && !query.isFetching && !isOffline) query.fetchNextPage();
  }

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        ref={listRef}
        testID="chat-list"
        // tabIndex lets a hardware keyboard scroll rows that have no controls.
        tabIndex={tabIndex}
        data={rows}
        keyExtractor={({ id }) => id}
        // A list without older pages drops its oldest rows, and that correction resembles a scroll up.
        maintainVisibleContentPosition={{
          disabled: !query,
          startRenderingFromBottom: !isTopAligned,
        }}
        onScrollBeginDrag={() => (isDragging.current = true)}
        onScrollEndDrag={() => (isDragging.current = false)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onLayout={({ nativeEvent }) => handleResize({ viewport: nativeEvent.layout.height })}
        onContentSizeChange={(_width, height) => handleResize({ content: height })}
        onStartReached={loadOlderRows}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          query?.hasNextPage ? (
            <Button
              label={t('common.showEarlier')}
              variant="text"
              size="pill"
              isLoading={query.isFetchingNextPage}
              isDisabled={isOffline}
              onPress={loadOlderRows}
            />
          ) : null
        }
      />
      {isScrolledUp && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-double-down"
            label={t('common.jumpToLatest')}
            onPress={scrollToBottom}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  jumpButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
