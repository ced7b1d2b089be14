import { useTranslation } from 'react-i18next';

import type { Thread } from '../../api/generated';
import { Column, Divider } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNavigator } from '../../navigation/useNavigator';
import { MessageComposer } from './MessageComposer';
import { RequestActions } from './RequestActions';

/** The composer, or the reason why the viewer cannot write yet or any longer. */
export function ThreadFooter({ thread, onSend }: { thread: Thread; onSend: () => void }) {
  const { t } = useTranslation();
  if (thread.canSend && thread.state === 'active') {
    return <MessageComposer threadId={thread.id} onSend={onSend} />;
  }
  return (
    <>
      <Divider />
      <Column padding="lg">
        {thread.canSend ? (
          <RequestPrompt thread={thread} />
        ) : (
          <Text color="textSecondary" isCentered>
            {t('messaging.cannotSend')}
          </Text>
        )}
      </Column>
    </>
  );
}

function RequestPrompt({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const name = thread.inviter?.displayName ?? t('messaging.deletedAccount');
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="label" isCentered numberOfLines={2}>
          {t(thread.kind === 'group' ? 'messaging.request.group' : 'messaging.request.direct', {
            name,
          })}
        </Text>
        <Text variant="caption" color="textTertiary" isCentered>
          {t('messaging.request.threadHint')}
        </Text>
      </Column>
      <RequestActions thread={thread} onDeclined={goBack} />
    </Column>
  );
}
