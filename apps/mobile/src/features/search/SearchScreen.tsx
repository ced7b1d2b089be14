import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { GUTTER, spacing } from '../../theme/tokens';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { useSearchInput } from './useSearchInput';

/** Both bodies are memoized, so a keystroke renders only the field. */
export function SearchScreen() {
  const { t } = useTranslation();
  const { text, term, setText, submitText } = useSearchInput();
  const header = (
    <Row gap="xs" style={styles.header}>
      <BackButton />
      <Column flex={1}>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
      </Column>
    </Row>
  );
  return (
    <Screen header={header}>
      {term === '' ? <SearchSuggestions onSelectTerm={setText} /> : <SearchResults term={term} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: GUTTER,
  },
});
