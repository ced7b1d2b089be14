import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { limits } from '../../api/limits.generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppDispatch } from '../../store/hooks';
import { truncateText } from '../richText/plainText';
import { addRecentSearch } from './recentSearchesSlice';

function toSearchTerm(text: string): string {
  return truncateText(text.trim(), limits.SearchQuery.maxLength);
}

/**
 * Holds the typed `text` and the debounced `term` to search for. A term becomes a recent search
 * when the user submits it or opens a result.
 */
export function useSearchInput() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const term = useDebouncedValue(toSearchTerm(text));

  useEffect(() => {
    if (!isFocused) dispatch(addRecentSearch(term));
  }, [dispatch, isFocused, term]);

  function submitText() {
    dispatch(addRecentSearch(toSearchTerm(text)));
  }

  return { text, term, setText, submitText };
}
