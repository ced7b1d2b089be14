import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import type { Contribution, Reply } from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';
import { addCachedReply } from './cachedReplies';

/** Creates and edits the viewer's replies to `contribution`. Both functions reject on failure. */
export function useSaveReply(contribution: Contribution) {
  const dispatch = useAppDispatch();
  const [sendReply, creation] = api.useCreateReplyMutation();
  const [sendUpdate, update] = api.useUpdateReplyMutation();
  // A retry sends the same id, so the server stores the reply once.
  const [replyId, setReplyId] = useState(randomUUID);

  async function updateReply(reply: Reply, body: string): Promise<void> {
    const updatedReply = await sendUpdate({ id: reply.id, replyUpdate: { body } }).unwrap();
    dispatch(patchCachedEntity(reply, updatedReply));
  }

  async function createReply(body: string, isEntry: boolean): Promise<Reply> {
    const replyInput = { id: replyId, body, isEntry };
    const reply = await sendReply({ id: contribution.id, replyInput }).unwrap();
    dispatch(addCachedReply(contribution, reply));
    // A retry returns the first attempt's reply, which lacks any change made to the text since.
    if (reply.body !== body) await updateReply(reply, body);
    setReplyId(randomUUID());
    return reply;
  }

  return { createReply, updateReply, isSaving: creation.isLoading || update.isLoading };
}
