import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { Card, Row } from '../../components/Layout';
import { BackButton } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';

/** Thanks the reporter, and offers to block `author` if the reported item has one. */
export function ReportConfirmation({ author }: { author: UserSummary | undefined }) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const title = t('moderation.report.successTitle');
  useAnnouncement(title);

  return (
    <FormScreen
      title={t('common.report')}
      leading={<BackButton kind="close" />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <EmptyState
        icon="shield-check-outline"
        title={title}
        description={t('moderation.report.successDescription')}
      />
      {author && <BlockOffer user={author} />}
    </FormScreen>
  );
}

/** The card states the consequences itself, so its button needs no confirmation dialog. */
function BlockOffer({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [blockUser, { isLoading, isSuccess: isBlocked }] = api.useBlockUserMutation();
  const { id, displayName: name } = user;
  const title = t(isBlocked ? 'people.block.success' : 'people.block.title', { name });
  useAnnouncement(isBlocked ? title : undefined);
  return (
    <Card>
      <Row gap="md">
        <Avatar user={user} />
        <Text variant="heading">{title}</Text>
      </Row>
      <Text color="textSecondary">
        {t(isBlocked ? 'moderation.report.unblockHint' : 'people.block.description')}
      </Text>
      {!isBlocked && (
        <Button
          variant="outline"
          icon="account-cancel-outline"
          iconColor="danger"
          label={t('people.block.confirm')}
          accessibilityLabel={t('people.block.action', { name })}
          isLoading={isLoading}
          onPress={() => void runRequest(() => blockUser({ id }).unwrap())}
        />
      )}
    </Card>
  );
}
