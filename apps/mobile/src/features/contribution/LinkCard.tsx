import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../richText/useOpenLink';
import { parseWebUrl } from '../richText/webUrl';
import { CONTRIBUTION_ICONS } from './contributionTypes';

/** A resource's link. A URL that is not http or https is shown as plain text. */
export function LinkCard({ url }: { url: string }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const webUrl = parseWebUrl(url);
  if (!webUrl) return <Text color="textSecondary">{url}</Text>;

  const host = webUrl.host.replace(/^www\./, '');
  return (
    <Touchable
      role="link"
      aria-label={t('contribution.link.open', { host })}
      onPress={() => openLink(url)}
    >
      <Card padding="md">
        <Row gap="md">
          <IconDisc icon={CONTRIBUTION_ICONS.resource} color="link" />
          <Column flex={1}>
            <Text isBold numberOfLines={1} ellipsizeMode="head">
              {host}
            </Text>
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {webUrl.pathname === '/' ? t('contribution.link.website') : webUrl.pathname}
            </Text>
          </Column>
          <Icon name="open-in-new" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}
