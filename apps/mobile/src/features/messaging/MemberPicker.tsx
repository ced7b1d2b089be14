import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ThreadMember, UserSummary } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/tokens';
import { PeoplePicker } from './PeoplePicker';

interface MemberPickerProps {
  value: UserSummary[];
  onChange: (users: UserSummary[]) => void;
  /** The group's current members, other than the viewer. */
  members?: ThreadMember[];
}

/** Selects people for a group, up to its size limit. */
export function MemberPicker({ value, onChange, members = [] }: MemberPickerProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isSelected = (user: UserSummary) => value.some(({ id }) => id === user.id);
  const isFull = members.length + value.length >= limits.ThreadMemberIds.maxItems;

  function toggleUser(user: UserSummary) {
    if (isSelected(user)) onChange(value.filter(({ id }) => id !== user.id));
    else if (isFull) showToast(t('errors.code.group_full'), 'error');
    else onChange([user, ...value]);
  }

  function renderUser(user: UserSummary, clearSearch: () => void) {
    const isMember = members.some((member) => member.user.id === user.id);
    const isChecked = isMember || isSelected(user);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        disabled={isMember}
        onPress={() => {
          toggleUser(user);
          clearSearch();
        }}
      >
        <Row gap="md" style={styles.user}>
          <Avatar user={user} />
          <Column flex={1}>
            <Text variant="label" numberOfLines={1}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {isMember ? t('messaging.picker.alreadyMember') : `@${user.handle}`}
            </Text>
          </Column>
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isChecked ? 'accent' : 'border'}
          />
        </Row>
      </Touchable>
    );
  }

  return (
    <PeoplePicker renderUser={renderUser}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {value.map((user) => (
          <Chip
            key={user.id}
            icon="close"
            label={user.displayName}
            accessibilityLabel={t('messaging.picker.remove', { name: user.displayName })}
            onPress={() => toggleUser(user)}
          />
        ))}
      </ScrollView>
    </PeoplePicker>
  );
}

const styles = StyleSheet.create({
  user: { minHeight: sizes.touchTarget },
  chips: { gap: spacing.sm },
});
