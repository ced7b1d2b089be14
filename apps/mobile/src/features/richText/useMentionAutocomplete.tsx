import { useState } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';

import { MentionSuggestions } from './MentionSuggestions';
import { completeMention, findMentionPrefix } from './textSegments';

interface ControlledText {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Suggests people while the cursor follows a partial mention. Spread `inputProps` on the input and
 * render `suggestionStrip` next to it.
 */
export function useMentionAutocomplete({ value, onChangeText }: ControlledText) {
  const [selectionEnd, setSelectionEnd] = useState<number>();
  const cursorIndex = selectionEnd ?? value.length;
  const prefix = findMentionPrefix(value, cursorIndex);

  function insertMention(handle: string) {
    const completion = completeMention(value, cursorIndex, handle);
    setSelectionEnd(completion.cursorIndex);
    onChangeText(completion.text);
  }

  return {
    inputProps: {
      value,
      onChangeText,
      onSelectionChange: (event: TextInputSelectionChangeEvent) =>
        setSelectionEnd(event.nativeEvent.selection.end),
    },
    suggestionStrip:
      prefix === undefined ? null : <MentionSuggestions prefix={prefix} onSelect={insertMention} />,
  };
}
