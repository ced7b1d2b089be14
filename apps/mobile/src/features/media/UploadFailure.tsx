import { useTranslation } from 'react-i18next';

import { describeError, type RequestError } from '../../api/errors';
import type { ErrorCode } from '../../api/generated';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Refusals of the file's content, which a retry would repeat. */
const PERMANENT_ERROR_CODES: readonly ErrorCode[] = [
  'unsupported_media',
  'corrupt_media',
  'too_many_pixels',
  'video_too_long',
  'payload_too_large',
];

interface UploadFailureProps {
  /** Identifies the attachment, as in "Photo 2 of 5". */
  name: string;
  failure: RequestError;
  onRetry: () => void;
  onRemove: () => void;
}

export function UploadFailure({ name, failure, onRetry, onRemove }: UploadFailureProps) {
  const { t } = useTranslation();
  const title = t('media.upload.failedItem', { name });
  const canRetry = !PERMANENT_ERROR_CODES.some((code) => code === failure.code);

  useAnnouncement(title);

  return (
    <Card padding="md">
      <Row gap="md" align="flex-start">
        <Icon name="alert-circle-outline" color="danger" />
        <Column flex={1} gap="sm">
          <Column role="alert">
            <Text isBold>{title}</Text>
            <Text variant="caption" color="textSecondary">
              {describeError(failure)}
            </Text>
          </Column>
          <Row gap="sm" wrap>
            {canRetry && (
              <Button
                size="pill"
                label={t('common.retry')}
                accessibilityLabel={t('media.field.retry', { name })}
                onPress={onRetry}
              />
            )}
            <Button
              size="pill"
              variant="outline"
              label={t('common.remove')}
              accessibilityLabel={t('media.field.remove', { name })}
              onPress={onRemove}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
