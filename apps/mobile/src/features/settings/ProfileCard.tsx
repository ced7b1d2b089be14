import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';

export function ProfileCard() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const account = useAccount();
  return (
    <Touchable onPress={() => openScreen('EditProfile')}>
      <Card>
        <Row gap="md">
          <Avatar user={account} size={56} />
          <Column flex={1}>
            <Text variant="heading" numberOfLines={2}>
              {account.displayName}
            </Text>
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              @{account.handle}
            </Text>
            <Text variant="caption" color="accent" isBold>
              {t('settings.profile.title')}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Card>
    </Touchable>
  );
}
