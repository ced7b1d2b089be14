import { isRejectedWithValue } from '@reduxjs/toolkit';

import type { StartListening } from '../store/types';
import { api } from './api';
import { listCachedQueries, removeCachedEntity, replaceQueryData } from './cachedEntities';
import { hasErrorCode, isAccessError } from './errors';
import { dropOfflineEntry } from './offlineCacheSlice';

interface EntityEndpoint {
  matchRejected: (action: unknown) => action is {
    type: string;
    payload: unknown;
    meta: { arg: { originalArgs: { id: string } } };
  };
}

const DETAIL_QUERIES: EntityEndpoint[] = [
  api.endpoints.getContribution,
  api.endpoints.getThread,
  api.endpoints.getCommunity,
  api.endpoints.getProfile,
  api.endpoints.getLiveRoom,
];

const CONTRIBUTION_MUTATIONS: EntityEndpoint[] = [
  api.endpoints.markContributionHelpful,
  api.endpoints.saveContribution,
  api.endpoints.castVote,
  api.endpoints.joinChallenge,
];

/** Drops cached copies of whatever the server says that the viewer can no longer see. */
export function registerAccessListeners(startListening: StartListening) {
  startListening({
    predicate: (action) => isRejectedWithValue(action) && isAccessError(action.payload),
    effect: (_action, listener) => {
      const refusedQueries = listCachedQueries(listener.getState()).filter(({ error }) =>
        isAccessError(error),
      );
      for (const query of refusedQueries) {
        listener.dispatch(replaceQueryData(query, undefined));
        listener.dispatch(dropOfflineEntry(query.cacheKey));
      }
    },
  });

  for (const { matchRejected } of DETAIL_QUERIES) {
    startListening({
      matcher: matchRejected,
      effect: ({ payload, meta }, { dispatch }) => {
        if (!isAccessError(payload)) return;
        const { id } = meta.arg.originalArgs;
        dispatch(removeCachedEntity(id));
        dispatch(
          api.util.invalidateTags([
            { type: 'Reply', id },
            { type: 'Message', id },
          ]),
        );
      },
    });
  }

  for (const { matchRejected } of CONTRIBUTION_MUTATIONS) {
    startListening({
      matcher: matchRejected,
      effect: ({ payload, meta }, { dispatch }) => {
        if (!hasErrorCode(payload, 'not_found') && !hasErrorCode(payload, 'membership_required'))
          return;
        const { id } = meta.arg.originalArgs;
        dispatch(removeCachedEntity(id));
        dispatch(api.util.invalidateTags([{ type: 'Contribution', id }]));
      },
    });
  }
}
