import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Person } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { RowHighlight } from '../../components/RowHighlight';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useAccount } from '../../hooks/useAccount';
import { useIsOpenInPane } from '../../navigation/useIsOpenInPane';
import { spacing } from '../../theme/tokens';
import { FollowButton } from './FollowButton';
import { UserActionLine } from './UserActionLine';

const AVATAR_SIZE = 40;

interface PersonRowProps {
  person: Person;
  /** Replaces the FollowButton. */
  children?: ReactNode;
}

/** Returns why a person is worth following: their points in a tag, or else the shared tags. */
function getRelevance(t: TFunction, { tagPoints, sharedTags }: Person, isViewer: boolean) {
  if (tagPoints !== undefined) {
    const label = t('people.tagPoints', { count: tagPoints });
    return { icon: 'leaf', color: 'reputation', label } as const;
  }
  if (isViewer || sharedTags.length === 0) return null;
  const label = t('people.sharedTags', { tags: sharedTags.join(', ') });
  return { icon: 'tag-outline', color: 'textTertiary', label } as const;
}

/** A list row with its own padding and hairline. */
export const PersonRow = memo(function PersonRow({ person, children }: PersonRowProps) {
  const { t } = useTranslation();
  const isViewer = useAccount().id === person.id;
  const isOpen = useIsOpenInPane(person.id);
  const relevance = getRelevance(t, person, isViewer);
  return (
    <>
      <Column gap="xs" paddingHorizontal="lg" paddingVertical="md">
        {isOpen && <RowHighlight />}
        <UserActionLine action={children ?? <FollowButton user={person} isPrimary />}>
          <UserLine user={person} avatarSize={AVATAR_SIZE} isSelected={isOpen} />
        </UserActionLine>
        {person.bio !== '' && (
          <Text color="textSecondary" numberOfLines={2} style={styles.indented}>
            {person.bio}
          </Text>
        )}
        {relevance && (
          <Row gap="xs" style={styles.indented}>
            <Icon name={relevance.icon} size={14} color={relevance.color} />
            <Text variant="caption" color={relevance.color} numberOfLines={1}>
              {relevance.label}
            </Text>
          </Row>
        )}
      </Column>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({ indented: { marginLeft: AVATAR_SIZE + spacing.md } });
