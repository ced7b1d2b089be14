import { useImperativeHandle, useRef, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useMentionAutocomplete } from '../../richText/useMentionAutocomplete';
import type { ContributionValues } from '../contributionValues';
import { useInputAccessory } from '../InputAccessory';
import type { EditorState, Selection } from './markdownFormats';
import { MarkdownToolbar } from './MarkdownToolbar';

interface RichTextFieldProps extends TextFieldProps {
  control: Control<ContributionValues>;
  name: 'body' | `steps.${number}.body`;
  isMarkdown: boolean;
}

/** A multiline field with mention suggestions or a Markdown toolbar above the keyboard. */
export function RichTextField({ control, name, isMarkdown, ...props }: RichTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));
  const selection = useRef<Selection>({ start: value.length, end: value.length });
  // A permanently controlled selection makes the cursor jump on Android, so only an edit sets it.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  const { inputProps, suggestionStrip } = useMentionAutocomplete({
    value,
    onChangeText: (text) => {
      setRequestedSelection(undefined);
      onChange(text);
    },
  });

  function applyEdit(editText: (state: EditorState) => EditorState) {
    const state = editText({ text: value, selection: selection.current });
    selection.current = state.selection;
    setRequestedSelection(state.selection);
    onChange(state.text);
    inputRef.current?.focus();
  }

  // Both strips together would leave a small phone no room for the text.
  const handleFocus = useInputAccessory(
    suggestionStrip ?? (isMarkdown && <MarkdownToolbar onEdit={applyEdit} />),
  );

  return (
    <TextField
      {...props}
      {...inputProps}
      ref={inputRef}
      multiline
      isContent
      // The input grows and the form scrolls, which keeps the cursor above the keyboard.
      scrollEnabled={false}
      selection={requestedSelection}
      onSelectionChange={(event) => {
        selection.current = event.nativeEvent.selection;
        setRequestedSelection(undefined);
        inputProps.onSelectionChange(event);
      }}
      onFocus={handleFocus}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
