import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { api } from '../../api/api';
import type { Person } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { createStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';

const MAX_SUGGESTION_COUNT = 8;

/** Removes case and accents. NFD separates accents from their letters. */
function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Search also matches bios and tags. */
function isNameMatch({ handle, displayName }: Person, prefix: string): boolean {
  return foldText(`${handle} ${displayName}`).includes(foldText(prefix));
}

interface MentionSuggestionsProps {
  prefix: string;
  onSelect: (handle: string) => void;
}

/** A strip of the people who match `prefix`. Its parent supplies the horizontal padding. */
export function MentionSuggestions({ prefix, onSelect }: MentionSuggestionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data } = api.useListSearchResultsQuery({
    query: useDebouncedValue(prefix),
    kind: 'people',
    limit: MAX_SUGGESTION_COUNT,
  });
  const people = (data?.items ?? [])
    .flatMap((result) => result.person ?? [])
    .filter((person) => isNameMatch(person, prefix));
  if (people.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.suggestions}
    >
      {people.map((person) => (
        <Touchable
          key={person.id}
          aria-label={t('contribution.mention', {
            name: person.displayName,
            handle: person.handle,
          })}
          onPress={() => onSelect(person.handle)}
          style={styles.suggestion}
        >
          <Avatar user={person} size={32} />
          <Column style={styles.names}>
            <Text variant="label" numberOfLines={1}>
              {person.displayName}
            </Text>
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              @{person.handle}
            </Text>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0 },
  suggestions: { gap: spacing.sm },
  suggestion: {
    minHeight: sizes.touchTarget,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  names: { flexShrink: 1 },
}));
