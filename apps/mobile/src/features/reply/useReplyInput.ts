import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Contribution, Reply } from '../../api/generated';
import { useConfirm } from '../../components/ConfirmDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequest } from '../../hooks/useRequest';
import { playSuccessHaptic } from '../../services/haptics';
import { useSaveReply } from './useSaveReply';

/**
 * Holds the text of a new reply, and that of an edited reply while there is one. The new reply's
 * text survives an edit and a failed request, and any other loss of text needs a confirmation.
 */
export function useReplyInput(contribution: Contribution, onCreated: (replyId: string) => void) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const confirmAction = useConfirm();
  const { createReply, updateReply, isSaving } = useSaveReply(contribution);
  const [draftText, setDraftText] = useState('');
  const [edit, setEdit] = useState<{ reply: Reply; text: string } | null>(null);
  const hasUnsavedEdit = edit !== null && edit.text.trim() !== edit.reply.body;
  const releaseGuard = useDiscardGuard(hasUnsavedEdit || draftText.trim() !== '');

  const confirmDiscard = () =>
    confirmAction({
      title: t('reply.edit.discardTitle'),
      description: t('reply.edit.discardDescription'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });

  /** Starts editing `reply`, or returns to the new reply for null. */
  async function selectEditedReply(reply: Reply | null) {
    if (hasUnsavedEdit && !(await confirmDiscard())) return;
    setEdit(reply && { reply, text: reply.body });
  }

  async function saveText(isEntry: boolean) {
    if (edit) {
      await updateReply(edit.reply, edit.text.trim());
      setEdit((currentEdit) => (currentEdit === edit ? null : currentEdit));
      return;
    }
    const reply = await createReply(draftText.trim(), isEntry);
    // Keeps whatever was typed while the request was in progress.
    setDraftText((currentText) => currentText.replace(draftText, '').trimStart());
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(t('reply.sent'));
    onCreated(reply.id);
  }

  return {
    text: edit?.text ?? draftText,
    setText: (text: string) => (edit ? setEdit({ ...edit, text }) : setDraftText(text)),
    isEditing: edit !== null,
    isSaving,
    releaseGuard,
    selectEditedReply,
    closeEdit: (replyId: string) =>
      setEdit((currentEdit) => (currentEdit?.reply.id === replyId ? null : currentEdit)),
    submitText: (isEntry: boolean) => void runRequest(() => saveText(isEntry)),
  };
}
