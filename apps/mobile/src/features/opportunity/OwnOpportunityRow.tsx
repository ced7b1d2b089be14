import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Contribution } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { OpportunityStatus } from './OpportunityStatus';
import { ResponseStateBadge } from './ResponseStateBadge';

/** An opportunity with its response count for the poster, or the response's state for a responder. */
export function OwnOpportunityRow({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { openScreen } = useNavigator();
  const { id, title, author, opportunity, createdAt } = contribution;
  if (!opportunity) return null;

  const { viewerResponseState, responseCount } = opportunity;
  return (
    <Touchable onPress={() => openScreen('Contribution', { id })}>
      <Row gap="sm" padding="lg">
        <Column flex={1} gap="sm">
          <OpportunityStatus contribution={contribution} />
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {viewerResponseState ? (
            <Row gap="sm" wrap>
              <Row gap="sm" style={styles.poster}>
                <Avatar user={author} size={22} />
                <Text variant="caption" color="textTertiary">
                  {t('opportunity.own.responseTo', { name: author.displayName })}
                </Text>
              </Row>
              <ResponseStateBadge state={viewerResponseState} />
            </Row>
          ) : (
            <Text variant="caption" color="textTertiary">
              {t('opportunity.responseCount', { count: responseCount })} · {formatAge(createdAt)}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <Divider />
    </Touchable>
  );
}

const styles = StyleSheet.create({ poster: { maxWidth: '100%' } });
