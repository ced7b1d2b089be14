import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Passkey } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { PagedList, usePagedItems } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePasskeyRegistration } from '../auth/usePasskeyRegistration';
import { PasskeyRow } from './PasskeyRow';

const renderPasskey = ({ item }: { item: Passkey }) => <PasskeyRow key={item.id} passkey={item} />;

export function PasskeysScreen() {
  const { t } = useTranslation();
  const query = api.usePasskeysInfiniteQuery({});
  const hasPasskeys = usePagedItems(query).length > 0;
  const { openPrompt, isPending } = usePasskeyRegistration();
  const addAction = { label: t('auth.passkey.add'), isLoading: isPending, onPress: openPrompt };

  return (
    <Screen
      title={t('settings.passkeys.title')}
      footer={
        hasPasskeys && (
          <Column paddingHorizontal="lg" paddingVertical="md">
            <Button {...addAction} />
          </Column>
        )
      }
    >
      <PagedList
        query={query}
        renderItem={renderPasskey}
        header={
          hasPasskeys && (
            <Column paddingHorizontal="lg" paddingVertical="sm">
              <Text color="textSecondary">{t('settings.passkeys.description')}</Text>
            </Column>
          )
        }
        empty={
          <EmptyState
            icon="key-outline"
            title={t('settings.passkeys.empty')}
            description={t('settings.passkeys.description')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
