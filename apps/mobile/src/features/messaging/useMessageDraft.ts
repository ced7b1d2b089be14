import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enqueueMessage, saveMessageDraft, selectMessageDraft } from './messageQueueSlice';

/** The composer's content, which is stored so that it survives leaving the thread. */
export function useMessageDraft(threadId: string) {
  const dispatch = useAppDispatch();
  const emptyDraft = { threadId, body: '', attachments: [] };
  const draft = useAppSelector((state) => selectMessageDraft(state, threadId)) ?? emptyDraft;

  function updateDraft(changes: Partial<typeof draft>) {
    dispatch(saveMessageDraft({ ...draft, ...changes }));
  }

  /** Queues one message per photo. The last message carries the text. */
  function sendDraft() {
    for (const attachment of draft.attachments.slice(0, -1)) {
      dispatch(enqueueMessage({ threadId, body: '', attachment }));
    }
    dispatch(
      enqueueMessage({ threadId, body: draft.body.trim(), attachment: draft.attachments.at(-1) }),
    );
    updateDraft(emptyDraft);
  }

  return { ...draft, updateDraft, sendDraft };
}
