import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Card, Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes } from '../../theme/tokens';
import { AUDIENCE_ICONS } from '../audience/audienceValue';
import { DraftList } from './DraftList';
import { TypeGrid } from './TypeGrid';

export function CreateScreen({ route }: ScreenProps<'Create'>) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const community = route.params?.community;
  return (
    <Screen
      title={t('common.tabs.Create')}
      leading={<BackButton kind="close" />}
      maxWidth={sizes.formColumn}
    >
      <ScrollContent>
        <Column gap="md">
          <Text role="heading" variant="display">
            {t('create.picker.title')}
          </Text>
          {community && (
            <Row>
              <Badge
                icon={AUDIENCE_ICONS.community}
                label={t('create.picker.community', { name: community.name })}
              />
            </Row>
          )}
          <TypeGrid onSelect={(type) => openScreen('Compose', { type, community })} />
          <Card paddingHorizontal="md" paddingVertical="xs">
            <ListRow
              icon="access-point"
              iconColor="live"
              title={t('create.picker.live')}
              subtitle={t('create.picker.liveDescription')}
              onPress={() => openScreen('LiveForm', { community })}
            />
          </Card>
        </Column>
        <DraftList />
      </ScrollContent>
    </Screen>
  );
}
