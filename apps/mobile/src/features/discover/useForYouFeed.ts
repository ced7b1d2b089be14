import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { api } from '../../api/api';

/**
 * - `feed`: the feed shows.
 * - `noSources`: suggestions show, because the viewer follows nobody and has joined no community.
 * - `feedReady`: the viewer has picked a suggestion. They stay, so that the viewer can pick more.
 */
type ForYouStage = 'feed' | 'noSources' | 'feedReady';

/**
 * Loads For you and decides between the feed and the suggestions. An empty feed refetches after
 * each follow or join; see the `forYouFeed` tags in api.ts.
 */
export function useForYouFeed(isSelected: boolean) {
  const query = api.useForYouFeedInfiniteQuery({});
  const isVisible = useIsFocused() && isSelected;
  const [stage, setStage] = useState<ForYouStage>('feed');
  const hasSources = query.currentData?.pages[0]?.hasSources;

  if (hasSources === false && stage !== 'noSources') setStage('noSources');
  if (hasSources === true && stage === 'noSources') setStage(isVisible ? 'feedReady' : 'feed');

  async function showFeed() {
    // The loaded page reflects only the first pick.
    await query.refetch();
    setStage('feed');
  }

  return { query, stage, showFeed };
}
