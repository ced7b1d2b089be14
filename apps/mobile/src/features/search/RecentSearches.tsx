import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme/tokens';
import {
  clearRecentSearches,
  removeRecentSearch,
  selectRecentSearches,
} from './recentSearchesSlice';

/** Lists the recent searches, or says what can be searched when there are none. */
export function RecentSearches({ onSelect }: { onSelect: (term: string) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const terms = useAppSelector(selectRecentSearches);

  function selectTerm(term: string) {
    Keyboard.dismiss();
    onSelect(term);
  }

  if (terms.length === 0) {
    return (
      <Column paddingVertical="sm">
        <Text color="textSecondary">{t('search.introduction')}</Text>
      </Column>
    );
  }
  return (
    <View style={styles.section}>
      <Row justify="space-between">
        <SectionTitle>{t('search.recent.title')}</SectionTitle>
        <Button
          variant="text"
          size="pill"
          label={t('search.recent.clear')}
          onPress={() => dispatch(clearRecentSearches())}
        />
      </Row>
      {terms.map((term) => (
        <Row key={term}>
          <Touchable onPress={() => selectTerm(term)} style={styles.term}>
            <Icon name="history" size={20} color="textTertiary" />
            <Text numberOfLines={1}>{term}</Text>
          </Touchable>
          <IconButton
            icon="close"
            size={18}
            color="textTertiary"
            label={t('search.recent.remove', { term })}
            onPress={() => dispatch(removeRecentSearch(term))}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the glyphs of the trailing controls, not their touch targets, with the gutter.
  section: { marginRight: -spacing.md },
  term: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
