import { useTranslation } from 'react-i18next';

import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import type { MessageItem } from './messageItems';
import { dequeueMessage, setMessageError } from './messageQueueSlice';

const STATUS_ICONS = { sending: 'clock-outline', sent: 'check', read: 'check-all' } as const;

export function MessageStatus({ message }: { message: MessageItem }) {
  const { t } = useTranslation();
  const { status, readerCount } = message;
  if (!status) return null;
  if (status === 'failed') return <MessageFailure message={message} />;
  return (
    <Row gap="xs" justify="flex-end">
      <Icon name={STATUS_ICONS[status]} size={14} color="textTertiary" />
      <Text variant="caption" color="textTertiary">
        {readerCount
          ? t('messaging.status.readBy', { value: readerCount })
          : t(`messaging.status.${status}`)}
      </Text>
    </Row>
  );
}

function MessageFailure({ message }: { message: MessageItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Column>
      <Column align="flex-end">
        <FieldError message={`${t('messaging.status.failed')}. ${describeError(message.error)}`} />
      </Column>
      <Row gap="sm" justify="flex-end" wrap>
        <Button
          label={t('common.delete')}
          size="pill"
          variant="outline"
          onPress={() => dispatch(dequeueMessage(message.id))}
        />
        <Button
          label={t('common.retry')}
          size="pill"
          variant="outline"
          onPress={() => dispatch(setMessageError({ id: message.id, error: undefined }))}
        />
      </Row>
    </Column>
  );
}
