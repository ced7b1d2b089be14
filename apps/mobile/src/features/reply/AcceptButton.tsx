import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Contribution, Reply } from '../../api/generated';
import { Button } from '../../components/Button';
import { useRequest } from '../../hooks/useRequest';
import { playSuccessHaptic } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import { acceptCachedReply } from './cachedReplies';

/** Accepts a reply. Replacing an accepted reply asks first, because its author loses points. */
export function AcceptButton({ question, reply }: { question: Contribution; reply: Reply }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [sendAcceptance, { isLoading }] = api.useAcceptReplyMutation();
  const isChange = question.acceptedReplyId !== undefined;
  const label = t(isChange ? 'reply.accept.changeAction' : 'reply.accept.action');

  async function acceptReply() {
    await sendAcceptance({ id: question.id, acceptedReplyInput: { replyId: reply.id } }).unwrap();
    dispatch(acceptCachedReply(question, reply));
    playSuccessHaptic();
  }

  const changeConfirmation = {
    title: t('reply.accept.changeTitle'),
    description: t('reply.accept.changeDescription'),
    confirmLabel: t('reply.accept.action'),
  };
  return (
    <Button
      label={label}
      accessibilityLabel={t('reply.accept.label', {
        action: label,
        name: reply.author.displayName,
      })}
      icon="check"
      iconColor="reputation"
      variant="outline"
      size="pill"
      isLoading={isLoading}
      onPress={() =>
        void runRequest(acceptReply, {
          confirmation: isChange ? changeConfirmation : undefined,
          successMessage: t('reply.accept.success'),
        })
      }
    />
  );
}
