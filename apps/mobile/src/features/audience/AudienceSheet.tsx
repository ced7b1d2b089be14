import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../../api/api';
import { Column } from '../../components/Layout';
import { RadioRow } from '../../components/ListRow';
import { usePagedItems } from '../../components/PagedList';
import { PageFooter } from '../../components/PageFooter';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { Skeleton, SkeletonLine } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { describeAudience } from './audienceText';
import {
  AUDIENCE_ICONS,
  type AudienceValue,
  isSameAudience,
  toAudienceValue,
} from './audienceValue';

interface AudienceSheetProps {
  value: AudienceValue;
  onSelect: (value: AudienceValue) => void;
  onClose: () => void;
}

export function AudienceSheet({ value, onSelect, onClose }: AudienceSheetProps) {
  const { t } = useTranslation();
  const query = api.useOwnCommunitiesInfiniteQuery({ state: 'active' });
  const communities = usePagedItems(query);

  function renderOption(option: AudienceValue) {
    return (
      <RadioRow
        key={option.community?.id ?? option.audience}
        {...describeAudience(t, option)}
        icon={AUDIENCE_ICONS[option.audience]}
        isSelected={isSameAudience(option, value)}
        onSelect={() => onSelect(option)}
      />
    );
  }

  return (
    <Sheet title={t('create.audience.sheetTitle')} onClose={onClose}>
      <View role="radiogroup">
        {renderOption({ audience: 'public' })}
        {renderOption({ audience: 'followers' })}
        <Column paddingVertical="md">
          <SectionTitle>{t('create.audience.communities')}</SectionTitle>
        </Column>
        {communities.map((community) => renderOption(toAudienceValue(community)))}
        {query.isSuccess && communities.length === 0 && (
          <Text color="textSecondary">{t('create.audience.noCommunities')}</Text>
        )}
      </View>
      <PageFooter
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonLine />
          </Skeleton>
        }
        nextPageLabel={t('create.audience.showMore')}
        errorMessage={t('create.audience.loadFailed')}
      />
    </Sheet>
  );
}
