import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LiveSession } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { StageAvatar } from './StageAvatar';
import { useSessionSummary } from './useSessionSummary';

export function LiveSessionRow({ session }: { session: LiveSession }) {
  return (
    <>
      <LiveSessionLink session={session} />
      <Divider />
    </>
  );
}

export function LiveSessionLink({
  session,
  style,
}: {
  session: LiveSession;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const isLive = session.state === 'live';
  const summary = useSessionSummary(session);

  return (
    <Touchable onPress={() => openScreen('LiveRoom', { id: session.id })} style={style}>
      <Row gap="md" paddingHorizontal="lg" paddingVertical="md">
        <StageAvatar user={session.host} isLive={isLive} />
        <Column flex={1}>
          <Text isBold numberOfLines={2}>
            {session.title}
          </Text>
          <Text
            variant="caption"
            color="textTertiary"
          >{`${session.host.displayName} · ${summary}`}</Text>
        </Column>
        {isLive ? (
          <Badge icon="access-point" color="live" label={t('live.state.live')} />
        ) : (
          <Icon name="chevron-right" />
        )}
      </Row>
    </Touchable>
  );
}
